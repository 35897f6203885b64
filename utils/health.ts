import { min } from 'date-fns/min';
import type { HealthAccess } from '@/types/health';
import type { WeightEntry } from '@/types/records';
import { atClockTime } from './days';

export type HealthUse = 'read' | 'write';

export function accessFrom({ read, write }: Record<HealthUse, boolean>): HealthAccess {
  if (read) return write ? 'granted' : 'read-only';
  return write ? 'write-only' : 'denied';
}

export function allows(access: HealthAccess, use: HealthUse): boolean {
  return access === 'granted' || access === `${use}-only`;
}

/** Why `use` is not possible, or null if it is. */
export function obstacleTo(use: HealthUse, access: HealthAccess): 'denied' | 'unavailable' | null {
  if (allows(access, use)) return null;
  return access === 'unavailable' ? access : 'denied';
}

/** A weight has only a date, and Health wants a moment that is not in the future. */
export function sampleMoment({ date, recordedAt }: WeightEntry): Date {
  return min([atClockTime(date, new Date(recordedAt)), new Date()]);
}
