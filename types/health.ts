import type { DayRange, Instant, WeightEntry } from './records';

/** iOS never reveals a refused read, so there `granted` and `read-only` mean "may be readable". */
export type HealthAccess = 'granted' | 'read-only' | 'write-only' | 'denied' | 'unavailable';

export interface HealthSample {
  externalId: string;
  measuredAt: Instant;
  kg: number;
  /** The diary wrote it. */
  own: boolean;
}

export interface ImportResult {
  /** How many samples Health showed, and how many of those the diary wrote. */
  found: number;
  own: number;
  /** Newest first. */
  added: WeightEntry[];
  outOfRange: number;
}

/** The phone's health data store. A refusal is an answer; only a fault rejects. */
export interface HealthStore {
  /** Never prompts. */
  checkAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  readWeights(range: DayRange): Promise<HealthSample[] | 'denied' | 'unavailable'>;
  /** Writing an entry again replaces its sample. */
  writeWeight(entry: WeightEntry): Promise<'written' | 'denied' | 'unavailable'>;
}
