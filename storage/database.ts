import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { connect, deleteDatabaseFile, type Connection } from './connection';

/** Only a job given to `read` or `write` holds one, so statements never interleave. */
export type Db = SqliteRemoteDatabase & { connection: Connection };

let open: Db | null = null;
let queue: Promise<unknown> = Promise.resolve();

async function openDb(): Promise<Db> {
  const connection = await connect();
  const orm = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  return Object.assign(orm, { connection });
}

function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = queue.then(job);
  queue = result.catch(() => {});
  return result;
}

/** Runs a job once all earlier ones are done. A job must not wait for another `read` or `write`. */
export function read<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
  return inTurn(async () => job((open ??= await openDb())));
}

/** Like `read`, in a transaction: resolves after the commit, or rejects with nothing changed. */
export function write<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
  return read((db) => db.connection.transaction(() => job(db)));
}

async function close(): Promise<void> {
  const closing = open;
  open = null;
  await closing?.connection.close();
}

/** Waits for pending jobs. The next job opens the database again. */
export function closeDatabase(): Promise<void> {
  return inTurn(close);
}

/** Waits for pending jobs. The next job starts an empty database. */
export function destroyDatabase(): Promise<void> {
  return read(async () => {
    await close();
    await deleteDatabaseFile();
  });
}
