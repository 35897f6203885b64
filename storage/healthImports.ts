import type { HealthSample, ImportResult } from '@/types/health';
import type { WeightEntry } from '@/types/records';
import { dayOf } from '@/utils/days';
import { newId } from '@/utils/ids';
import { isWeightInRange } from '@/utils/weight';
import type { Db } from './database';
import { putRows } from './rows';
import { importedSamples, weightEntries } from './schema';
import { rescoreRange } from './snapshots';
import { validItem } from './validation';

/** Adds other apps' samples that were never imported before, and scores their days. */
export async function importSamples(db: Db, samples: HealthSample[]): Promise<ImportResult> {
  const foreign = samples.filter(({ own }) => !own);
  const unseen = new Map(foreign.map((sample) => [sample.externalId, sample]));
  for (const { externalId } of await db.select().from(importedSamples)) unseen.delete(externalId);
  const fresh = [...unseen.values()]
    .filter(({ kg }) => isWeightInRange(kg))
    .sort((a, b) => Date.parse(b.measuredAt) - Date.parse(a.measuredAt));

  const entries = fresh.map(({ externalId, measuredAt, kg }): WeightEntry =>
    validItem('weightEntries', {
      id: newId(),
      date: dayOf(measuredAt),
      kg,
      source: 'health',
      externalId,
      recordedAt: measuredAt,
      // An import is no edit: in a restore it must lose to a correction made on another phone.
      updatedAt: measuredAt,
    }),
  );
  if (entries.length > 0) {
    await putRows(db, weightEntries, entries);
    await putRows(db, importedSamples, fresh);
    // One read for the whole span: a first import can touch thousands of days.
    await rescoreRange(db, { start: entries[entries.length - 1].date, end: entries[0].date });
  }
  return {
    found: samples.length,
    own: samples.length - foreign.length,
    added: entries,
    outOfRange: unseen.size - fresh.length,
  };
}
