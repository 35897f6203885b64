// SQLite's worker locks a pool of files until the page closes, so they are handled before it starts.
// The marks are in localStorage, which outlives a pool that is emptied or cut short.

const POOL_FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const SET_ASIDE = 'set-aside';
const MARKS = {
  pool: 'diary.pool',
  started: 'diary.started',
  setAside: 'diary.setAside',
  damaged: 'diary.damaged',
};

type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function namesIn(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

async function movePoolAside(): Promise<void> {
  const [pool, aside] = [await folder(POOL_FOLDER), await folder(SET_ASIDE)];
  for (const name of await namesIn(pool)) {
    await ((await pool.getFileHandle(name)) as Movable).move(aside, `${Date.now()}-${name}`);
  }
  localStorage.removeItem(MARKS.setAside);
}

/** The worker fills only an empty pool, so one that was cut short would stay too small. */
async function topUpPool(): Promise<void> {
  const pool = await folder(POOL_FOLDER);
  const { length } = await namesIn(pool);
  for (let count = length; count > 0 && count < POOL_SIZE; count++) {
    await pool.getFileHandle(`spare-${count}`, { create: true });
  }
}

export async function whileOpening<Result>(open: () => Promise<Result>): Promise<Result> {
  const openedLastTime = localStorage.getItem(MARKS.pool) !== null;
  localStorage.removeItem(MARKS.pool);
  if (localStorage.getItem(MARKS.setAside)) await movePoolAside();
  if (!openedLastTime) await topUpPool();
  const result = await open();
  localStorage.setItem(MARKS.pool, 'yes');
  return result;
}

/** The pool's only I/O error is a write that the browser cut short for want of quota. */
export function plainError(error: unknown): unknown {
  return /disk I\/O error/.test(String(error)) ? new Error('database or disk is full') : error;
}

export function setFilesAside(): void {
  localStorage.setItem(MARKS.setAside, 'yes');
  localStorage.removeItem(MARKS.started);
  localStorage.removeItem(MARKS.damaged);
}

export function markDamaged(): void {
  localStorage.setItem(MARKS.damaged, 'yes');
}

export function isMarkedDamaged(): boolean {
  return localStorage.getItem(MARKS.damaged) !== null;
}

export function rememberDiary(): void {
  localStorage.setItem(MARKS.started, 'yes');
  void navigator.storage.persist();
}

export function hadDiary(): boolean {
  return localStorage.getItem(MARKS.started) !== null;
}

export async function forgetDiary(): Promise<void> {
  localStorage.removeItem(MARKS.started);
  localStorage.removeItem(MARKS.damaged);
  await folder(SET_ASIDE);
  await (await navigator.storage.getDirectory()).removeEntry(SET_ASIDE, { recursive: true });
}
