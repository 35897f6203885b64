import { commitChange } from './changes';
import { dayOf, utcOffsetAt } from '@/utils/days';
import { newId } from '@/utils/ids';

const timed = (at: string) => {
  const occurredAt = new Date(at).toISOString();
  return {
    id: newId(),
    occurredAt,
    loggedOn: dayOf(occurredAt),
    utcOffset: utcOffsetAt(occurredAt),
    createdAt: occurredAt,
    updatedAt: occurredAt,
  };
};

export const bowel = (at, bristolType, flags = {}) => ({
  kind: 'bowel',
  ...timed(at),
  bristolType,
  urgent: false,
  blood: false,
  ...flags,
});
export const pain = (at, score, regions = []) => ({ kind: 'pain', ...timed(at), score, regions });
export const note = (at, text, pinned = false) => ({ kind: 'note', ...timed(at), text, pinned });
const answer = (kind) => (date, value) => ({
  kind,
  date,
  value,
  updatedAt: `${date}T20:00:00.000Z`,
});
export const wellBeing = answer('well-being');
export const mass = answer('mass');
export const complications = answer('complications');
export const signs = answer('signs');
export const noMovement = (date) => answer('no-movement')(date, true);
export const weight = (date, kg, recordedAt = `${date}T08:00:00.000Z`) => ({
  kind: 'weight',
  id: newId(),
  date,
  kg,
  source: 'manual',
  externalId: null,
  recordedAt,
  updatedAt: recordedAt,
});

/** Stores entries as the app does. */
export async function add(...entries) {
  for (const after of entries) await commitChange({ before: null, after });
}
