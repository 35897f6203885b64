import isEqual from 'fast-deep-equal';
import type { DailyAssessment, DiaryRecords, Instant, WeightEntry } from '@/types/records';
import { entriesOf, recordsOf } from './entries';
import { noRecords } from './records';

/** The records that differ once each incoming one is combined with the one that has its key. */
function mergeBy<Item>(
  stored: Item[],
  incoming: Item[],
  keyOf: (item: Item) => string,
  combine: (held: Item | undefined, item: Item) => Item | undefined,
): Item[] {
  const known = new Map(stored.map((item) => [keyOf(item), item]));
  const changed = new Map<string, Item>();
  for (const item of incoming) {
    const key = keyOf(item);
    const held = changed.get(key) ?? known.get(key);
    const merged = combine(held, item);
    if (merged && merged !== held) changed.set(key, merged);
  }
  return [...changed.values()];
}

function newer<Item extends { updatedAt: Instant }>(held: Item | undefined, item: Item): Item {
  return held && held.updatedAt >= item.updatedAt ? held : item;
}

/** Each of a day's answers is the newer of the two. */
function combineAssessments(
  held: DailyAssessment | undefined,
  item: DailyAssessment,
): DailyAssessment | undefined {
  const answers = entriesOf({ ...noRecords(), dailyAssessments: held ? [held, item] : [item] });
  answers.sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));
  return recordsOf(answers).dailyAssessments.at(0);
}

/** A Health sample imported on two phones has two ids, and must stay one weight. */
function withoutRepeatedSamples(stored: WeightEntry[], incoming: WeightEntry[]): WeightEntry[] {
  const owners = new Map(stored.map(({ externalId, id }) => [externalId, id]));
  return incoming.filter(({ externalId, id }) => {
    if (!owners.has(externalId)) owners.set(externalId, id);
    return externalId === null || owners.get(externalId) === id;
  });
}

/** The records to write so that `stored` takes in `incoming`. Nothing stored is ever erased. */
export function mergeDiaries(stored: DiaryRecords, incoming: DiaryRecords): DiaryRecords {
  const byId = ({ id }: { id: string }): string => id;
  return {
    bowelMovements: mergeBy(stored.bowelMovements, incoming.bowelMovements, byId, newer),
    painReadings: mergeBy(stored.painReadings, incoming.painReadings, byId, newer),
    notes: mergeBy(stored.notes, incoming.notes, byId, newer),
    weightEntries: mergeBy(
      stored.weightEntries,
      withoutRepeatedSamples(stored.weightEntries, incoming.weightEntries),
      byId,
      newer,
    ),
    dailyAssessments: mergeBy(
      stored.dailyAssessments,
      incoming.dailyAssessments,
      ({ date }) => date,
      (held, item) => {
        const merged = combineAssessments(held, item);
        return isEqual(merged, held) ? held : merged;
      },
    ),
  };
}
