import type { Day } from '@/types/records';
import type { DayValue, Tally, Trend } from '@/types/summary';

export function meanOf(points: DayValue[]): number {
  return points.reduce((sum, { value }) => sum + value, 0) / points.length;
}

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** The whole number that an average stands for. It is rounded from the figure as shown. */
export const toWhole = (average: number): number => Math.round(toTenths(average));

/** The latest of the highest. */
export function highestOf<Point extends { value: number }>(points: Point[]): Point {
  return points.reduce((highest, point) => (point.value >= highest.value ? point : highest));
}

/** From points in date order, none of them after today. */
export function trendOf<Point extends DayValue>(points: Point[], today: Day): Trend<Point> | null {
  if (points.length === 0) return null;
  const last = points[points.length - 1];
  const fullDays = last.day === today ? points.slice(0, -1) : points;
  return {
    fullDays,
    today: last.day === today ? last : null,
    average: fullDays.length > 0 ? meanOf(fullDays) : null,
    worst: highestOf([last, ...fullDays]),
  };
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
