import { commitChange } from '@/storage/changes';
import { newId } from '@/utils/ids';

const timed = (at: string) => {
  const occurredAt = new Date(at).toISOString();
  return { id: newId(), occurredAt, createdAt: occurredAt, updatedAt: occurredAt };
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
export const note = (at, text) => ({ kind: 'note', ...timed(at), text });
export const wellBeing = (date, value) => ({ kind: 'well-being', date, value });
export const mass = (date, value) => ({ kind: 'mass', date, value });
export const complications = (date, value) => ({ kind: 'complications', date, value });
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
