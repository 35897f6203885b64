import type { DayRange, Instant, WeightEntry } from './records';

/** iOS never reveals a refused read, so there `granted` and `read-only` mean "may be readable". */
export type HealthAccess = 'granted' | 'read-only' | 'write-only' | 'denied' | 'unavailable';

export interface HealthSample {
  externalId: string;
  measuredAt: Instant;
  kg: number;
}

/** The phone's health data store. A refusal is an answer; only a fault rejects. */
export interface HealthStore {
  /** Never prompts. */
  checkAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Every weight in the range, but for those that this app wrote. */
  readWeights(range: DayRange): Promise<HealthSample[] | 'denied' | 'unavailable'>;
  writeWeight(entry: WeightEntry): Promise<'written' | 'denied' | 'unavailable'>;
}
