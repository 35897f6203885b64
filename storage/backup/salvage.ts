import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_VERSION } from '@/constants/backup';
import type { Backup, BackupList, BackupLists, Loss } from '@/types/backup';
import { dayOf, isDay } from '@/utils/days';
import { Refusal } from '@/utils/refusal';
import type { Connection } from '../connection';
import { readDamaged } from '../database';
import { ITEM_SCHEMAS, preferencesSchema } from '../validation';
import { BACKUP_LISTS, BACKUP_TABLES, itemsOfRows, keyColumnOf, timeColumnOf } from './tables';
import { upgradeBackup } from './upgrade';

type Key = string | number;
type Row = unknown[];

/** The values of a key at which reading starts afresh, so that damage stops only one stretch. */
function stretchStarts(key: string): Key[] {
  const steps = Array.from({ length: 200 }, (_, step) => step);
  if (key === 'rowid') {
    // Each stretch is a little longer than the last, to suit small and large diaries alike.
    const rowids = steps.map((step) => Math.floor(1000 * 1.035 ** step) - 1000);
    return [...rowids, Number.MAX_SAFE_INTEGER];
  }
  if (key === 'date') return ['', ...steps.map((step) => dayOf(new Date(2010, step * 2))), '~'];
  return ['', ...'123456789AD~'];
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

/**
 * Every row that can be reached, each led by its key. SQLite stops at a damaged page, so the rows
 * that lie behind it in the same stretch are reached by reading that stretch backwards.
 */
async function readRows(connection: Connection, table: SQLiteTable): Promise<Row[]> {
  const name = getTableName(table);
  const hasRowid = await attempt(connection, `SELECT rowid FROM ${name} LIMIT 0`);
  const key = hasRowid ? 'rowid' : keyColumnOf(table).name;
  const starts = stretchStarts(key);
  const select = `SELECT ${key}, * FROM ${name} WHERE ${key} >= ? AND ${key} < ? ORDER BY ${key}`;
  const found = new Map<unknown, Row>();
  for (let index = 1; index < starts.length; index++) {
    const range = starts.slice(index - 1, index + 1);
    const rows = (await attempt(connection, select, range)) ?? [
      ...(await rowsBeforeDamage(connection, select, range)),
      ...(await rowsBeforeDamage(connection, `${select} DESC`, range)),
    ];
    for (const row of rows) found.set(row[0], row);
  }
  return [...found.values()];
}

/** A row as a backup holds it, or undefined if the damage has garbled it. */
function itemOf(list: BackupList, names: string[], row: Row, version: number): unknown {
  const columns = getTableColumns(BACKUP_TABLES[list]) as Record<string, SQLiteColumn | undefined>;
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
  const file = { [list]: itemsOfRows(list, [fields]) };
  const [item] = upgradeBackup(file, version)[list] as unknown[];
  return ITEM_SCHEMAS[list].safeParse(item).data;
}

/** The days of the rows that were not saved, from the table's index of times if that can be read. */
async function lostDays(
  connection: Connection,
  table: SQLiteTable,
  saved: Set<unknown>,
): Promise<string[]> {
  const time = timeColumnOf(table)?.name;
  if (!time) return [];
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
  const table = BACKUP_TABLES[list];
  const info = await attempt(connection, `PRAGMA table_info(${getTableName(table)})`);
  if (!info?.length) {
    // An earlier format may not have had this table.
    return { items: [], loss: version < BACKUP_VERSION ? null : { list, extent: null } };
  }
  const names = info.map(([, name]) => name as string);
  const rows = await readRows(connection, table);
  const items = new Map<unknown, unknown>();
  for (const row of rows) {
    const item = itemOf(list, names, row, version);
    if (item !== undefined) items.set(row[0], item);
  }
  const days = await lostDays(connection, table, new Set(items.keys()));
  const range = { start: days[0], end: days[days.length - 1] };
  const extent = days.length > 0 ? { count: days.length, range } : null;
  const check = await attempt(connection, `PRAGMA integrity_check(${getTableName(table)})`);
  const intact = check?.[0][0] === 'ok' && items.size === rows.length && !extent;
  return { items: [...items.values()], loss: intact ? null : { list, extent } };
}

/** The settings as they are stored. None if they cannot be read. */
async function salvageSettings(connection: Connection): Promise<Backup['settings']> {
  const rows = await attempt(connection, 'SELECT locale, weight_unit, appearance FROM settings');
  const [locale, weightUnit, appearance] = rows?.at(0) ?? [];
  return preferencesSchema.safeParse({ locale, weightUnit, appearance }).data ?? {};
}

interface Salvage {
  lists: BackupLists;
  settings: Backup['settings'];
  /** What is known to be lost. Damage can also take rows without a trace. */
  losses: Loss[];
}

/** Reads what it can of a diary that is damaged or will not migrate, and changes nothing. */
export function salvageDiary(): Promise<Salvage> {
  return readDamaged(async (connection) => {
    const version =
      Number((await attempt(connection, 'PRAGMA user_version'))?.[0][0]) || BACKUP_VERSION;
    const lists: Record<string, unknown[]> = {};
    const losses: Loss[] = [];
    for (const list of BACKUP_LISTS) {
      const { items, loss } = await salvageList(connection, list, version);
      lists[list] = items;
      if (loss) losses.push(loss);
    }
    if (Object.values(lists).every((items) => items.length === 0)) {
      throw new Refusal('startup.rescue.nothing');
    }
    const settings = await salvageSettings(connection);
    // Each item has passed its list's schema.
    return { lists: lists as unknown as BackupLists, settings, losses };
  });
}
