import * as z from 'zod/mini';
import {
  BRISTOL_TYPES,
  COMPLICATIONS,
  MASS_LEVELS,
  PAIN_REGIONS,
  PAIN_SCORES,
  WELL_BEING_LEVELS,
} from '@/constants/scales';
import { NOTE_LIMIT, noteLength, tidyNote } from '@/utils/validation';
import { isWeightInRange } from '@/utils/weight';
import type { Deletion, DiaryRecords, Instant, Reminder } from '@/types/records';
import { APPEARANCES, LOCALES, WEIGHT_UNITS, type Settings } from '@/types/settings';

/** A backup file's content. Health links and notification ids belong to one phone, and stay there. */
export interface Backup extends DiaryRecords {
  exportedAt?: Instant;
  deletions: Deletion[];
  importedSampleIds: string[];
  reminders: Omit<Reminder, 'notificationIds'>[];
  settings: Partial<Pick<Settings, 'locale' | 'weightUnit' | 'appearance'>>;
}

const id = z.string().check(z.minLength(1));
const day = z.iso.date();
const instant = z.string().check(
  // ISO 8601 also allows a space before the time, and an offset without its colon.
  z.overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  z.iso.datetime({ offset: true, abort: true }),
  // Instants are compared as text, so all must be spelled alike.
  z.overwrite((text) => new Date(text).toISOString()),
);
const orNull = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z._default(z.nullable(schema), null);

/** A list of codes, each once and in the order of its scale. */
const codes = <const Code extends string | number>(scale: readonly Code[]) =>
  z
    .array(z.literal(scale))
    .check(z.overwrite((list) => scale.filter((code) => list.includes(code))));

const timed = { id, occurredAt: instant, loggedOn: day, createdAt: instant, updatedAt: instant };

const note = z.pipe(
  z.object({
    ...timed,
    createdAt: z.optional(instant),
    updatedAt: z.optional(instant),
    text: z.string().check(
      z.overwrite(tidyNote),
      z.refine((text) => text !== '' && noteLength(text) <= NOTE_LIMIT),
    ),
  }),
  z.transform(({ createdAt, updatedAt, ...rest }) => ({
    ...rest,
    createdAt: createdAt ?? rest.occurredAt,
    updatedAt: updatedAt ?? rest.occurredAt,
  })),
);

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

const reminder = z.object({
  id,
  time: z.iso.time({ precision: -1 }),
  weekdays: codes([1, 2, 3, 4, 5, 6, 7]).check(z.minLength(1)),
  enabled: z.boolean(),
  updatedAt: instant,
});

export const backupSchema: z.ZodMiniType<Backup> = z.object({
  exportedAt: z.optional(instant),
  bowelMovements: z.array(
    z.object({
      ...timed,
      bristolType: z.literal(BRISTOL_TYPES),
      urgent: z.boolean(),
      blood: z.boolean(),
    }),
  ),
  painReadings: z.array(
    z.object({ ...timed, score: z.literal(PAIN_SCORES), regions: codes(PAIN_REGIONS) }),
  ),
  dailyAssessments: z.array(
    z.object({
      date: day,
      wellBeing: orNull(z.literal(WELL_BEING_LEVELS)),
      wellBeingAt: orNull(instant),
      abdominalMass: orNull(z.literal(MASS_LEVELS)),
      abdominalMassAt: orNull(instant),
      complications: orNull(codes(COMPLICATIONS)),
      complicationsAt: orNull(instant),
    }),
  ),
  weightEntries: z.array(weight),
  notes: z.array(note),
  deletions: z._default(z.array(z.object({ key: id, deletedAt: instant })), []),
  importedSampleIds: z._default(z.array(id), []),
  reminders: z._default(z.array(reminder), []),
  settings: z._default(
    z.partial(
      z.object({
        locale: z.literal(LOCALES),
        weightUnit: z.literal(WEIGHT_UNITS),
        appearance: z.literal(APPEARANCES),
      }),
    ),
    {},
  ),
});
