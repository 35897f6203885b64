import { and, desc, lte, ne } from 'drizzle-orm';
import type { Day, WeightEntry } from '@/types/records';
import type { Db } from './database';
import { weightEntries } from './schema';

export interface WeightsUpTo {
  day: Day;
  /** The id of a weight that is being edited. */
  except?: string;
}

export async function readLastWeight(
  db: Db,
  { day, except = '' }: WeightsUpTo,
): Promise<WeightEntry | null> {
  const { id, date, recordedAt } = weightEntries;
  const [last] = await db
    .select()
    .from(weightEntries)
    .where(and(lte(date, day), ne(id, except)))
    .orderBy(desc(date), desc(recordedAt))
    .limit(1);
  return last ?? null;
}
