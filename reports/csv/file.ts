import type { TFunction } from 'i18next';
import { parse, unparse } from 'papaparse';
import type { DiaryDay } from '@/types/records';
import { entriesShown } from '@/utils/entries';
import { infoSections } from '@/wording/infoPages';
import { CSV_COLUMN_NAMES, CSV_COLUMNS, rowsOf, type Cell } from './columns';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run as a formula, and the guard itself so that it can be undone. */
const NEEDS_GUARD = /^[=+\-@\t\r']/;

const headerOf = (names: string[]): string => `${BYTE_ORDER_MARK}${names.join()}\r\n`;

function linesOf(rows: Cell[][]): string {
  const body = unparse(rows, {
    quotes: (cell) => typeof cell === 'string',
    escapeFormulae: NEEDS_GUARD,
  });
  return body && `${body}\r\n`;
}

export const CSV_HEADER = headerOf(CSV_COLUMN_NAMES);

/** The rows of some days, in the order of the diary. A file is the header and any run of these. */
export function csvRows(days: DiaryDay[]): string {
  const columns = Object.values(CSV_COLUMNS);
  return linesOf(
    days.flatMap((day) =>
      entriesShown(day.records)
        .flatMap(rowsOf)
        .map((entry) => columns.map(({ cell }) => cell(entry, day.snapshot))),
    ),
  );
}

/** Explains each column, then each of its codes, and ends with the scales. */
export function csvKey(zone: string, t: TFunction): string {
  const columns = CSV_COLUMN_NAMES.flatMap((name): Cell[][] => {
    const column = CSV_COLUMNS[name];
    const codes = 'codes' in column ? (column.codes?.(t) ?? []) : [];
    return [
      [name, null, t(`reports.key.column.${name}`, { zone })],
      ...codes.map(([code, meaning]) => [name, code, meaning]),
    ];
  });
  const scales = infoSections('scales', t).map(({ heading, lines }) => {
    const body = lines.map(({ text, bullet }) => (bullet ? `• ${text}` : text));
    return [null, null, [heading, ...body].join('\n')];
  });
  return headerOf(['column', 'code', 'meaning']) + linesOf([...columns, ...scales]);
}

/** The header and the first rows of a file made here. */
export function firstRows(csv: string, count: number): { rows: string[][]; more: boolean } {
  const { data } = parse<string[]>(csv, {
    delimiter: ',',
    newline: '\r\n',
    preview: count + 2,
    skipEmptyLines: true,
  });
  return { rows: data.slice(0, count + 1), more: data.length > count + 1 };
}
