import type { TimedRecord } from '@/types/records';
import { newId } from './ids';

/** The id and times of a record saved now. An edit keeps the original's id and creation time. */
export function stampRecord(occurredAt: Date, original?: TimedRecord | null): TimedRecord {
  const now = new Date().toISOString();
  return {
    id: original?.id ?? newId(),
    occurredAt: occurredAt.toISOString(),
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
}
