import { router } from 'expo-router';
import type { Day } from '@/types/records';
import { dayPath, isDay } from '@/utils/days';

export function openDay(date: Day): void {
  router.push(dayPath(date));
}

/** The earlier day goes on the left. */
export function openComparison(one: Day, other: Day): void {
  const [first, second] = [one, other].sort();
  router.push({ pathname: '/compare', params: { first, second } });
}

/** A link can hold anything. */
export function isDiaryDay(param: unknown): param is Day {
  return typeof param === 'string' && isDay(param);
}
