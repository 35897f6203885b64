// expo-sqlite's native module, over real SQLite. Everything above it is the app's own code.

export const disk = {
  /** The database file as it was when last closed. */
  bytes: undefined as Uint8Array | undefined,
  /** The open database, for looking behind the app's back. */
  open: null as any,
  /** Sees each statement before it runs, and may throw in its place. */
  onStatement: null as ((sql: string) => void) | null,
  rows(sql: string) {
    return disk.open.exec(sql)[0]?.values ?? [];
  },
  /** Leaves no room to grow, so that SQLite itself reports a full disk. */
  fill() {
    disk.open.exec(`PRAGMA max_page_count = ${disk.rows('PRAGMA page_count')[0][0]}`);
  },
  /** Makes every write fail as it does on a full disk, until `onStatement` is cleared. */
  refuseWrites() {
    disk.onStatement = (sql) => {
      if (/^\s*(insert|update|delete)/i.test(sql)) throw new Error('database or disk is full');
    };
  },
};

class NativeStatement {
  sql = '';
  statement: any;

  async runAsync(database, params) {
    disk.onStatement?.(this.sql);
    this.statement.reset();
    this.statement.bind(Object.values(params));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { lastInsertRowId: 0, changes: database.db.getRowsModified(), firstRowValues };
  }
  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }
  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  db: any;

  async initAsync() {
    this.db = disk.open = new globalThis.SQL.Database(disk.bytes?.slice());
  }
  async execAsync(sql) {
    disk.onStatement?.(sql);
    this.db.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.sql = sql;
    statement.statement = this.db.prepare(sql);
  }
  async closeAsync() {
    // An export is a fresh copy, which an unreadable file cannot give and a read-only one does not need.
    const [[readOnly]] = this.db.exec('PRAGMA query_only')[0].values;
    if (!readOnly) disk.bytes = this.db.export();
    this.db.close();
  }
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: async () => void (disk.bytes = undefined),
};
