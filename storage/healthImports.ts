import type { HealthSample } from '@/types/health';
import type { WeightEntry } from '@/types/records';
import { dayOf } from '@/utils/days';
import { newId } from '@/utils/ids';
import { isWeightInRange } from '@/utils/weight';
import type { Db } from './database';
import { putRows } from './rows';
import { importedSamples, weightEntries } from './schema';
import { rescoreRange } from './snapshots';

export interface ImportResult {
  found: number;
  added: number;
  outOfRange: number;
}

/** Adds the samples that were never imported before, and scores their days. */
export async function importSamples(db: Db, samples: HealthSample[]): Promise<ImportResult> {
  const unseen = new Map(samples.map((sample) => [sample.externalId, sample]));
  for (const { externalId } of await db.select().from(importedSamples)) unseen.delete(externalId);
  const fresh = [...unseen.values()].filter(({ kg }) => isWeightInRange(kg));

  const updatedAt = new Date().toISOString();
  const entries = fresh.map(({ externalId, measuredAt, kg }): WeightEntry => ({
    id: newId(),
    date: dayOf(measuredAt),
    kg,
    source: 'health',
    externalId,
    recordedAt: measuredAt,
    updatedAt,
  }));
  if (entries.length > 0) {
    await putRows(db, weightEntries, entries);
    await putRows(db, importedSamples, fresh);
    // One read for the whole span: a first import can touch thousands of days.
    const dates = entries.map(({ date }) => date).sort();
    await rescoreRange(db, { start: dates[0], end: dates[dates.length - 1] });
  }
  return { found: samples.length, added: fresh.length, outOfRange: unseen.size - fresh.length };
}
