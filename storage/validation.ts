import * as z from 'zod/mini';
import { DAILY_KINDS, KINDS, RECORD_LISTS, type DailyKind } from '@/constants/kinds';
import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  MASS_LEVELS,
  PAIN_REGIONS,
  PAIN_SCORES,
  SIGNS,
  WELL_BEING_LEVELS,
} from '@/constants/scales';
import type { Backup, BackupList } from '@/types/backup';
import type { TimedRecord } from '@/types/records';
import { APPEARANCES, LOCALES, WEIGHT_UNITS } from '@/types/settings';
import { dayOf, utcOffsetAt } from '@/utils/days';
import { Refusal } from '@/utils/refusal';
import { NOTE_LIMIT, noteLength, tidyNote } from '@/utils/validation';
import { isWeightInRange } from '@/utils/weight';

const DAY_MINUTES = 24 * 60;
const DAY_MS = DAY_MINUTES * 60_000;

/** Dates are compared as text, so each needs a year of four digits in every time zone. */
const inCalendar = z.refine<string>((text) => text >= '0001' && text < '9999');

const id = z.string().check(z.minLength(1));
const day = z.iso.date().check(inCalendar);

const ISO_INSTANT = z.regexes.datetime({ offset: true });

/** An instant as `toISOString` writes it, since they are compared as text. Empty if it is none. */
function respell(text: string): string {
  if (text.length === 24 && text.endsWith('Z') && ISO_INSTANT.test(text)) return text;
  // ISO 8601 also allows a space before the time, and an offset without its colon.
  const strict = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return ISO_INSTANT.test(strict) ? new Date(strict).toISOString() : '';
}

const instant = z.string().check(z.overwrite(respell), inCalendar);
const orNull = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z._default(z.nullable(schema), null);

/** A list of codes, each once and in the order of its scale. */
const codes = <const Code extends string | number>(scale: readonly Code[]) =>
  z
    .array(z.literal(scale))
    .check(z.overwrite((list) => scale.filter((code) => list.includes(code))));

const timed = {
  id,
  occurredAt: instant,
  loggedOn: z.optional(z.iso.date()),
  utcOffset: z.optional(z.int().check(z.gt(-DAY_MINUTES), z.lt(DAY_MINUTES))),
  createdAt: instant,
  updatedAt: instant,
};

type Sparse = Pick<TimedRecord, 'occurredAt'> & Partial<TimedRecord>;

/** In any time zone, an instant's day is within one of its day in UTC. */
const fitsSomeZone = z.refine<Sparse>(
  ({ occurredAt, loggedOn }) =>
    !loggedOn ||
    occurredAt.startsWith(loggedOn) ||
    Math.abs(Date.parse(loggedOn) - Date.parse(occurredAt.slice(0, 10))) <= DAY_MS,
  { path: ['loggedOn'] },
);

/** Without `loggedOn` or `utcOffset`, as in earlier formats, a record counts as logged in the phone's time zone. */
const timedRecord = <Fields extends Sparse>(schema: z.ZodMiniType<Fields>) =>
  z.pipe(
    schema.check(fitsSomeZone),
    z.transform((record: Fields) =>
      Object.assign(record, {
        loggedOn: record.loggedOn ?? dayOf(record.occurredAt),
        utcOffset: record.utcOffset ?? utcOffsetAt(record.occurredAt),
        createdAt: record.createdAt ?? record.occurredAt,
        updatedAt: record.updatedAt ?? record.occurredAt,
      }),
    ),
  );

const note = z.object({
  ...timed,
  createdAt: z.optional(instant),
  updatedAt: z.optional(instant),
  text: z.string().check(
    z.overwrite(tidyNote),
    z.refine((text) => text !== '' && noteLength(text) <= NOTE_LIMIT),
  ),
  pinned: z._default(z.boolean(), false),
});

const answers = z.object({
  date: day,
  wellBeing: orNull(z.literal(WELL_BEING_LEVELS)),
  wellBeingAt: orNull(instant),
  abdominalMass: orNull(z.literal(MASS_LEVELS)),
  abdominalMassAt: orNull(instant),
  complications: orNull(codes(COMPLICATIONS)),
  complicationsAt: orNull(instant),
  signs: orNull(codes(SIGNS).check(z.minLength(1))),
  signsAt: orNull(instant),
  noMovement: orNull(z.literal(true)),
  noMovementAt: orNull(instant),
});

function stamped(kind: DailyKind) {
  const { answer } = KINDS[kind];
  const path = `${answer}At` as const;
  return z.refine<z.infer<typeof answers>>((row) => row[answer] === null || row[path] !== null, {
    path: [path],
  });
}

const weight = z.pipe(
  z.object({
    id,
    date: day,
    kg: z.number().check(z.refine(isWeightInRange)),
    source: z.literal(['manual', 'health']),
    externalId: orNull(id),
    recordedAt: z.optional(instant),
    updatedAt: z.optional(instant),
  }),
  z.transform(({ recordedAt, updatedAt, ...rest }) => {
    const midnight = `${rest.date}T00:00:00.000Z`;
    return { ...rest, recordedAt: recordedAt ?? midnight, updatedAt: updatedAt ?? midnight };
  }),
);

/** One item of each of a backup's lists. */
export const ITEM_SCHEMAS = {
  bowelMovements: timedRecord(
    z.object({
      ...timed,
      bristolType: z.literal(BRISTOL_TYPES),
      urgent: z.boolean(),
      blood: z.boolean(),
    }),
  ),
  painReadings: timedRecord(
    z.object({ ...timed, score: z.literal(PAIN_SCORES), regions: codes(PAIN_REGIONS) }),
  ),
  dailyAssessments: answers.check(...DAILY_KINDS.map(stamped)),
  weightEntries: weight,
  notes: timedRecord(note),
  deletions: z.object({ key: id, deletedAt: instant }),
  importedSampleIds: id,
  reminders: z.object({
    id,
    time: z.iso.time({ precision: -1 }),
    weekdays: codes([1, 2, 3, 4, 5, 6, 7]).check(z.minLength(1)),
    enabled: z.boolean(),
    updatedAt: instant,
  }),
} satisfies { [List in BackupList]: z.ZodMiniType<Backup[List][number]> };

/** Each list of a backup, as a whole file holds it. Only the diary's own must be there. */
const LISTS = Object.fromEntries(
  Object.entries<z.ZodMiniType>(ITEM_SCHEMAS).map(([name, item]) => {
    const required = RECORD_LISTS.some((list) => list === name);
    return [name, required ? z.array(item) : z._default(z.array(item), [])];
  }),
) as unknown as { [List in BackupList]: z.ZodMiniType<Backup[List]> };

/** An item as a restore would read it. Every save passes here, so whatever is saved also restores. */
export function validItem<List extends BackupList>(
  list: List,
  item: unknown,
): Backup[List][number] {
  const result = ITEM_SCHEMAS[list].safeParse(item);
  if (result.success) return result.data;
  throw new Refusal('backup.unstorable', { field: String(result.error.issues[0].path[0]) });
}

export const preferencesSchema = z.partial(
  z.object({
    locale: z.literal(LOCALES),
    weightUnit: z.literal(WEIGHT_UNITS),
    appearance: z.literal(APPEARANCES),
  }),
);

export const backupSchema: z.ZodMiniType<Backup> = z.object({
  exportedAt: z.optional(instant),
  ...LISTS,
  settings: z._default(preferencesSchema, {}),
});
