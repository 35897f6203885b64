import type { TFunction } from 'i18next';
import type { Day, HbiSnapshot } from '@/types/records';
import { doubtsOf, mayBeTooLow, missingParts, pointsSoFar, standingOf } from '@/utils/hbi';
import { capitalise } from './phrases';

/** A day's points, with a * if they may be too low, or a dash if no part was recorded. */
export function markedScore(snapshot: HbiSnapshot, today: Day): string {
  const points = pointsSoFar(snapshot);
  return points === null ? '–' : `${points}${mayBeTooLow(snapshot, today) ? '*' : ''}`;
}

/** "Remission", "Low score" or "Incomplete", and while the day lasts "Moderate so far". */
export function nameScore(snapshot: HbiSnapshot, today: Day, t: TFunction): string {
  const standing = standingOf(snapshot, today);
  const unfinished = snapshot.date >= today;
  if (standing === 'low') return t(unfinished ? 'hbi.lowSoFar' : 'hbi.low');
  const band = t(`hbi.band.${standing}`);
  return unfinished && standing !== 'incomplete' ? t('hbi.bandSoFar', { band }) : band;
}

/** A low score with no warning sign is said, in small type, to be in the remission range. */
export function isInRemissionRange(snapshot: HbiSnapshot, today: Day): boolean {
  return standingOf(snapshot, today) === 'low' && snapshot.warningSigns.length === 0;
}

/** The small type under `nameScore`: what the day still needs, or how far to trust its total. */
export function explainScore(snapshot: HbiSnapshot, today: Day, t: TFunction): string {
  const missing = missingParts(snapshot).map((part) => t(`hbi.question.${part}`));
  if (missing.length > 0) return t('hbi.stillToAnswer', { parts: missing.join(', ') });

  const inRange = isInRemissionRange(snapshot, today);
  // While the day lasts, "so far" has already said that the score may be too low.
  const reasons = doubtsOf(snapshot, today)
    .flatMap((doubt) => (doubt === 'dayNotOver' ? [] : t(`hbi.doubt.${doubt}`)))
    .join(', ');
  const doubt = reasons && snapshot.date < today ? `${t('hbi.tooLow')}: ${reasons}` : reasons;
  return [inRange ? t('hbi.remissionRange') : '', doubt].filter(Boolean).map(capitalise).join('. ');
}

/** "HBI 10, moderate", or "HBI incomplete, 6 points". */
export function speakScore(snapshot: HbiSnapshot, today: Day, t: TFunction): string {
  // Joined here, because a month asks for thirty and only fixed phrases are remembered.
  const name = nameScore(snapshot, today, t).toLowerCase();
  if (snapshot.total !== null) return `${t('hbi.short')} ${snapshot.total}, ${name}`;
  const count = pointsSoFar(snapshot);
  return `${t('hbi.short')} ${name}${count === null ? '' : `, ${t('hbi.pointCount', { count })}`}`;
}
