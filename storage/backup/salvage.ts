import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_VERSION } from '@/constants/backup';
import type { BackupList, BackupLists, Loss } from '@/types/backup';
import { dayOf, isDay } from '@/utils/days';
import { Refusal } from '@/utils/refusal';
import { ITEM_SCHEMAS } from '../validation';
import type { Connection } from '../connection';
import { readDamaged } from '../database';
import { deletions, importedSamples, RECORD_TABLES, reminders } from '../schema';
import { upgradeBackup } from './upgrade';

type Key = string | number;
type Row = unknown[];

const TABLES: Record<BackupList, SQLiteTable> = {
  ...RECORD_TABLES,
  reminders,
  deletions,
  importedSampleIds: importedSamples,
};

/** The key that orders a table in the file, and values of it at which reading starts afresh. */
function stretchesOf(list: BackupList): { key: string; starts: Key[] } {
  if (list === 'importedSampleIds') return { key: 'external_id', starts: ['', ...'123456789AD~'] };
  if (list === 'dailyAssessments') {
    const months = Array.from({ length: 200 }, (_, step) => dayOf(new Date(2010, step * 2)));
    return { key: 'date', starts: ['', ...months, '~'] };
  }
  const rowids = Array.from({ length: 200 }, (_, step) => Math.floor(1000 * 1.035 ** step) - 1000);
  return { key: 'rowid', starts: [...rowids, Number.MAX_SAFE_INTEGER] };
}

function attempt(connection: Connection, sql: string, params?: Key[]): Promise<Row[] | null> {
  return connection.query(sql, params).catch(() => null);
}

/** The rows of a query that come before the damage that stops it. */
async function rowsBeforeDamage(connection: Connection, sql: string, range: Key[]): Promise<Row[]> {
  let rows: Row[] = [];
  for (let more = 1; more >= 1;) {
    const wanted = rows.length + more;
    const longer = await attempt(connection, `${sql} LIMIT ?`, [...range, wanted]);
    rows = longer ?? rows;
    more = longer?.length === wanted ? more * 2 : Math.floor(more / 4);
  }
  return rows;
}

/** Every row that can be reached, each led by its key. A damaged stretch is read from both ends. */
async function readRows(
  connection: Connection,
  list: BackupList,
): Promise<{ rows: Row[]; whole: boolean }> {
  const { key, starts } = stretchesOf(list);
  const select = `SELECT ${key}, * FROM ${getTableName(TABLES[list])}
    WHERE ${key} >= ? AND ${key} < ? ORDER BY ${key}`;
  const found = new Map<unknown, Row>();
  let whole = true;
  for (let index = 1; index < starts.length; index++) {
    const range = starts.slice(index - 1, index + 1);
    const all = await attempt(connection, select, range);
    whole &&= all !== null;
    const rows = all ?? [
      ...(await rowsBeforeDamage(connection, select, range)),
      ...(await rowsBeforeDamage(connection, `${select} DESC`, range)),
    ];
    for (const row of rows) found.set(row[0], row);
  }
  return { rows: [...found.values()], whole };
}

/** A row as a backup holds it, or undefined if the damage has garbled it. */
function itemOf(list: BackupList, names: string[], row: Row, version: number): unknown {
  const columns = getTableColumns(TABLES[list]) as Record<string, SQLiteColumn | undefined>;
  const fields: Record<string, unknown> = {};
  try {
    names.forEach((name, index) => {
      const field = name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
      const value = row[index + 1];
      fields[field] = value === null ? null : (columns[field]?.mapFromDriverValue(value) ?? value);
    });
  } catch {
    return undefined;
  }
  const file = { [list]: [list === 'importedSampleIds' ? fields.externalId : fields] };
  const [item] = upgradeBackup(file, version)[list] as unknown[];
  return ITEM_SCHEMAS[list].safeParse(item).data;
}

/** The days of the rows that were not saved, from the table's index of times if that can be read. */
async function lostDays(
  connection: Connection,
  list: BackupList,
  saved: Set<unknown>,
): Promise<string[]> {
  const table = TABLES[list];
  if (!('occurredAt' in table || list === 'weightEntries')) return [];
  const time = list === 'weightEntries' ? 'date' : 'occurred_at';
  const sql = `SELECT rowid, ${time} FROM ${getTableName(table)} ORDER BY ${time}`;
  return ((await attempt(connection, sql)) ?? [])
    .filter(([rowid]) => !saved.has(rowid))
    .map(([, moment]) => String(moment))
    .filter((moment) => !Number.isNaN(Date.parse(moment)))
    .map((moment) => (isDay(moment) ? moment : dayOf(moment)));
}

async function salvageList(
  connection: Connection,
  list: BackupList,
  version: number,
): Promise<{ items: unknown[]; loss: Loss | null }> {
  if (version === 1 && list === 'deletions') return { items: [], loss: null };
  const info = await attempt(connection, `PRAGMA table_info(${getTableName(TABLES[list])})`);
  if (!info?.length) return { items: [], loss: { list, extent: null } };
  const names = info.map(([, name]) => name as string);
  const { rows, whole } = await readRows(connection, list);
  const items = new Map<unknown, unknown>();
  for (const row of rows) {
    const item = itemOf(list, names, row, version);
    if (item !== undefined) items.set(row[0], item);
  }
  const days = await lostDays(connection, list, new Set(items.keys()));
  const range = { start: days[0], end: days[days.length - 1] };
  const extent = days.length > 0 ? { count: days.length, range } : null;
  const intact = whole && items.size === rows.length && !extent;
  return { items: [...items.values()], loss: intact ? null : { list, extent } };
}

interface Salvage {
  lists: BackupLists;
  losses: Loss[];
}

/** Reads what it can of a diary that is damaged or will not migrate, and changes nothing. */
export function salvageDiary(): Promise<Salvage> {
  return readDamaged(async (connection) => {
    const version =
      Number((await attempt(connection, 'PRAGMA user_version'))?.[0][0]) || BACKUP_VERSION;
    const lists: Record<string, unknown[]> = {};
    const losses: Loss[] = [];
    for (const list of Object.keys(TABLES) as BackupList[]) {
      const { items, loss } = await salvageList(connection, list, version);
      lists[list] = items;
      if (loss) losses.push(loss);
    }
    if (Object.values(lists).every((items) => items.length === 0)) {
      throw new Refusal('startup.rescue.nothing');
    }
    // Each item has passed its list's schema.
    return { lists: lists as unknown as BackupLists, losses };
  });
}
