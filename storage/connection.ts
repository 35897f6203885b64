import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteStatement,
} from 'expo-sqlite';

const DATABASE_NAME = 'diary.db';

/** Enough for every fixed query. Statements past it are prepared for one use. */
const KEPT_STATEMENTS = 64;

// A rollback journal is emptied at each commit, where a WAL would keep deleted text.
const PRAGMAS = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;`;

// With a writable schema, SQLite also reads a file that is shorter than its header says.
const SALVAGE_PRAGMAS = `
  PRAGMA query_only = ON;
  PRAGMA writable_schema = ON;
  PRAGMA cell_size_check = ON;`;

export interface Connection {
  /** Runs one statement and returns its rows as lists of values. */
  query(sql: string, params?: SQLiteBindValue[]): Promise<unknown[][]>;
  exec(sql: string): Promise<void>;
  transaction<Result>(job: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Clean-up after a failure often fails too, and must not hide the first error. */
const ignore = (): void => {};

async function open(prepare: (connection: Connection) => Promise<void>): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const statements = new Map<string, SQLiteStatement>();

  const connection: Connection = {
    async query(sql, params = []) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        if (statements.size < KEPT_STATEMENTS) statements.set(sql, statement);
        return rows;
      } finally {
        if (!statements.has(sql)) await statement.finalizeAsync().catch(ignore);
      }
    },
    exec: (sql) => database.execAsync(sql),
    async transaction(job) {
      await database.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await job();
        await database.execAsync('COMMIT');
        return result;
      } catch (error) {
        await database.execAsync('ROLLBACK').catch(ignore);
        throw error;
      }
    },
    async close() {
      for (const statement of statements.values()) await statement.finalizeAsync().catch(ignore);
      await database.closeAsync();
    },
  };

  try {
    await prepare(connection);
    return connection;
  } catch (error) {
    await connection.close().catch(ignore);
    throw error;
  }
}

/** Opens the diary's database, and closes it again if `prepare` fails. */
export function connect(prepare: (connection: Connection) => Promise<void>): Promise<Connection> {
  return open(async (connection) => {
    await connection.exec(PRAGMAS);
    await prepare(connection);
  });
}

/** Opens the file as it is, for reading alone. */
export function connectToDamaged(): Promise<Connection> {
  return open((connection) => connection.exec(SALVAGE_PRAGMAS));
}

/** Needs no free space, and leaves no page behind. The connection must be closed. */
export function deleteDatabaseFile(): Promise<void> {
  return deleteDatabaseAsync(DATABASE_NAME);
}
