import type { Day } from '@/types/records';
import type { DayValue, Series, Tally } from '@/types/summary';

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** The latest of the highest. */
export function highestOf<Point extends { value: number }>(points: Point[]): Point {
  return points.reduce((highest, point) => (point.value >= highest.value ? point : highest));
}

/** From points in date order, none of them after today. */
export function seriesOf<Point extends DayValue>(
  points: Point[],
  today: Day,
): Series<Point> | null {
  if (points.length === 0) return null;
  const finished = points.filter(({ day }) => day < today);
  const sum = finished.reduce((total, { value }) => total + value, 0);
  const days = finished.length;
  const average = days > 0 ? { value: sum / days, days } : null;
  return { points, highest: highestOf(points), average };
}

export function tallyOf(days: { day: Day }[]): Tally {
  return { days: days.length, last: days.at(-1)?.day ?? null };
}

export function countEach<Key extends string | number>(
  keys: readonly Key[],
  found: Key[],
): Record<Key, number> {
  const counts = Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
  for (const key of found) counts[key] += 1;
  return counts;
}
