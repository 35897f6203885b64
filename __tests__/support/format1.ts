import { toFormat1 } from '@/storage/migrations/format1';

/** Records as format 1 held them: no day of logging, and one stamp for a day's answers. */
export function asFormat1(records) {
  const plain = (list) => list.map(({ loggedOn, utcOffset, pinned, kind, ...record }) => record);
  return {
    bowelMovements: plain(records.bowelMovements),
    painReadings: plain(records.painReadings),
    notes: plain(records.notes),
    weightEntries: plain(records.weightEntries),
    dailyAssessments: records.dailyAssessments.map((row) => ({
      date: row.date,
      wellBeing: row.wellBeing,
      abdominalMass: row.abdominalMass,
      complications: row.complications ?? [],
      updatedAt: row.wellBeingAt,
    })),
  };
}

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The bytes of a database with the released tables, and these rows in them. */
export async function format1Database(tables) {
  const db = new globalThis.SQL.Database();
  await toFormat1({ exec: async (sql) => db.exec(sql) } as never);
  db.exec('PRAGMA user_version = 1; BEGIN');
  for (const [table, rows] of Object.entries<object[]>(tables)) {
    for (const row of rows) {
      const names = Object.keys(row).map(snakeCase);
      db.run(
        `INSERT INTO ${snakeCase(table)} (${names}) VALUES (${names.map(() => '?')})`,
        Object.values(row).map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)),
      );
    }
  }
  db.exec('COMMIT');
  const bytes = db.export();
  db.close();
  return bytes;
}
