import type { Instant, TimedRecord } from '@/types/records';
import { dayOf, utcOffsetAt } from './days';
import { newId } from './ids';

/** The id and times of a record saved now. An edit keeps the original's id and creation time. */
export function stampRecord(moment: Date, original?: TimedRecord | null): TimedRecord {
  const now = new Date().toISOString();
  const occurredAt = moment.toISOString();
  const unmoved = original?.occurredAt === occurredAt ? original : null;
  return {
    id: original?.id ?? newId(),
    occurredAt,
    loggedOn: unmoved?.loggedOn ?? dayOf(moment),
    utcOffset: unmoved?.utcOffset ?? utcOffsetAt(moment),
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
}

/** Now, or if the clock is behind what is being replaced, just after that. */
export function stampAfter(replaced: Instant | null | undefined): Instant {
  return new Date(Math.max(Date.now(), replaced ? Date.parse(replaced) + 1 : 0)).toISOString();
}
