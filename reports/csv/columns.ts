import type { TFunction } from 'i18next';
import { ENTRY_KINDS } from '@/constants/kinds';
import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  HBI_BANDS,
  MASS_LEVELS,
  PAIN_REGIONS,
  PAIN_SCORES,
  SIGNS,
  WELL_BEING_LEVELS,
} from '@/constants/scales';
import type { Entry, EntryKind, EntryOf } from '@/types/entry';
import type { HbiSnapshot } from '@/types/records';
import { nameBandRange } from '@/wording/describeSummary';
import { painLevelOf } from '@/utils/hbi';

/** Null is a blank cell. Text is quoted, and numbers and flags are not. */
export type Cell = string | number | boolean | null;

interface Column {
  cell(entry: Entry, day: HbiSnapshot): Cell;
  /** Every code that the column can hold, with its meaning. */
  codes?(t: TFunction): [code: Cell, meaning: string][];
}

/** A sign's row has the sign itself as its type. */
const TYPE_CODES: Record<Exclude<EntryKind, 'signs'>, string> = {
  bowel: 'bowel_movement',
  'no-movement': 'no_bowel_movement',
  pain: 'pain',
  'well-being': 'well_being',
  complications: 'complications',
  mass: 'abdominal_mass',
  weight: 'weight',
  note: 'note',
};

function typeCodes(kind: EntryKind, t: TFunction): [code: Cell, meaning: string][] {
  if (kind === 'no-movement') return [[TYPE_CODES[kind], t('reports.key.noMovement')]];
  if (kind !== 'signs') return [[TYPE_CODES[kind], t(`entry.kind.${kind}`)]];
  return SIGNS.map((sign) => [
    sign,
    [
      t(`scales.sign.${sign}.name`),
      t(`scales.sign.${sign}.detail`),
      t('reports.key.unscored'),
    ].join('. '),
  ]);
}

/** An entry is one row, but for a day's signs, which are a row each. */
export function rowsOf(entry: Entry): Entry[] {
  return entry.kind === 'signs'
    ? entry.value.map((sign) => ({ ...entry, value: [sign] }))
    : [entry];
}

function only<Kind extends EntryKind>(kind: Kind, cell: (entry: EntryOf<Kind>) => Cell) {
  return (entry: Entry): Cell => (entry.kind === kind ? cell(entry as EntryOf<Kind>) : null);
}

function each<Code extends Cell>(
  codes: readonly Code[],
  meaning: (code: Code, t: TFunction) => string,
): Column['codes'] {
  return (t) => codes.map((code) => [code, meaning(code, t)]);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');
/** Several times quicker than a format pattern, over a diary's worth of rows. */
const clockTime = (moment: Date): string =>
  `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;

const NONE = 'none';

const FLAG_CODES = each([true, false], (flag, t) => t(flag ? 'reports.key.yes' : 'reports.key.no'));

/** The data file and its key are both made from this, in this order. */
export const CSV_COLUMNS = {
  type: {
    cell: (entry) => (entry.kind === 'signs' ? entry.value[0] : TYPE_CODES[entry.kind]),
    codes: (t) => ENTRY_KINDS.flatMap((kind) => typeCodes(kind, t)),
  },
  date: { cell: (_, day) => day.date },
  time: {
    cell: (entry) => ('occurredAt' in entry ? clockTime(new Date(entry.occurredAt)) : null),
  },
  bristol_type: {
    cell: only('bowel', ({ bristolType }) => bristolType),
    codes: each(
      BRISTOL_TYPES,
      (type, t) => `${t(`scales.bristol.${type}.name`)}. ${t(`scales.bristol.${type}.detail`)}`,
    ),
  },
  urgent: { cell: only('bowel', ({ urgent }) => urgent), codes: FLAG_CODES },
  blood: { cell: only('bowel', ({ blood }) => blood), codes: FLAG_CODES },
  pain_score: {
    cell: only('pain', ({ score }) => score),
    codes: each(
      PAIN_SCORES,
      (score, t) => `${t(`scales.painLevel.${painLevelOf(score)}`)}. ${t(`scales.pain.${score}`)}`,
    ),
  },
  pain_regions: {
    cell: only('pain', ({ regions }) => regions.join(';') || null),
    codes: each(
      PAIN_REGIONS,
      (code, t) => `${t(`scales.region.${code}.term`)} (${t(`scales.region.${code}.name`)})`,
    ),
  },
  well_being: {
    cell: only('well-being', ({ value }) => value),
    codes: each(WELL_BEING_LEVELS, (level, t) => t(`scales.wellBeing.${level}.name`)),
  },
  abdominal_mass: {
    cell: only('mass', ({ value }) => value),
    codes: each(MASS_LEVELS, (level, t) => t(`scales.mass.${level}.term`)),
  },
  complications: {
    cell: only('complications', ({ value }) => value.join(';') || NONE),
    codes: each([NONE, ...COMPLICATIONS], (code, t) =>
      code === NONE
        ? t('reports.key.none')
        : `${t(`scales.complication.${code}.term`)}. ${t(`scales.complication.${code}.detail`)}`,
    ),
  },
  weight_kg: { cell: only('weight', ({ kg }) => Number(kg.toFixed(3))) },
  note: { cell: only('note', ({ text }) => text) },
  hbi_total: { cell: (_, day) => day.total },
  hbi_band: {
    cell: (_, day) => day.band,
    codes: (t) => [
      ...HBI_BANDS.map(({ name }): [Cell, string] => [name, nameBandRange(name, t)]),
      ['incomplete', t('reports.key.incomplete')],
    ],
  },
} satisfies Record<string, Column>;

export const CSV_COLUMN_NAMES = Object.keys(CSV_COLUMNS) as (keyof typeof CSV_COLUMNS)[];
