import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createJobQueue } from '@/utils/jobQueue';
import { causeOf, rootError } from '@/utils/refusal';
import { connect, connectToDamaged, deleteDatabaseFile, type Connection } from './connection';
import { forgetDiary, plainError, setFilesAside, whileOpening } from './diaryFiles';
import { migrate } from './migrations';

/** Only a job given to `read` or `write` holds one, so two jobs never interleave. */
export type Db = SqliteRemoteDatabase & { connection: Connection };

let opening: Promise<Db> | null = null;
let onDamage = (): void => {};
const inTurn = createJobQueue();

async function openDb(): Promise<Db> {
  const connection = await whileOpening(() => connect(migrate));
  const orm = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  return Object.assign(orm, { connection });
}

async function opened(): Promise<Db> {
  try {
    return await (opening ??= openDb());
  } catch (error) {
    opening = null;
    throw error;
  }
}

/** Sets what to do whenever a job finds the file damaged. */
export function watchForDamage(listener: () => void): void {
  onDamage = listener;
}

/** Runs a job once all earlier ones are done. A job must not wait for another `read` or `write`. */
export function read<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    try {
      return await job(await opened());
    } catch (error) {
      if (causeOf(error) === 'damaged') onDamage();
      throw plainError(rootError(error));
    }
  });
}

/** Like `read`, in a transaction: resolves after the commit, or rejects with nothing changed. */
export function write<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
  return read((db) => db.connection.transaction(() => job(db)));
}

/** The error for damage that the app finds itself, in the words that SQLite has for it. */
export function damageError(detail: unknown): Error {
  return new Error(`database disk image is malformed: ${detail}`);
}

/** Rejects if the file is damaged. A bad index gives no error when read, only a day with less in it. */
export async function checkIntegrity({ connection }: Db): Promise<void> {
  const [[verdict]] = await connection.query('PRAGMA integrity_check(1)');
  if (verdict !== 'ok') throw damageError(verdict);
}

async function close(): Promise<void> {
  const closing = await opening?.catch(() => null);
  opening = null;
  await closing?.connection.close();
}

/** Waits for pending jobs. The next job opens the database again. */
export function closeDatabase(): Promise<void> {
  return inTurn(close);
}

/** Like `read`, on a connection of its own that neither migrates nor writes. */
export function readDamaged<Result>(
  job: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  return inTurn(async () => {
    await close();
    const connection = await connectToDamaged();
    return job(connection).finally(connection.close);
  });
}

/** Keeps the file under another name. Once the app has restarted, it has an empty database. */
export function setDatabaseAside(): Promise<void> {
  return inTurn(async () => {
    await close();
    setFilesAside();
  });
}

/** Waits for pending jobs, and removes what was set aside too. The next job starts afresh. */
export function destroyDatabase(): Promise<void> {
  return read(async () => {
    await close();
    await deleteDatabaseFile();
    await forgetDiary();
  });
}
