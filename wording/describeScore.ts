import type { TFunction } from 'i18next';
import type { Day, HbiSnapshot } from '@/types/records';
import { doubtsOf, mayBeTooLow, pointsSoFar, standingOf } from '@/utils/hbi';
import { listOf } from './phrases';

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

/** Why a day's score may be too low. Empty if it is not in doubt. */
export function describeDoubts(snapshot: HbiSnapshot, today: Day, t: TFunction): string {
  return listOf(doubtsOf(snapshot, today).map((doubt) => t(`hbi.doubt.${doubt}`)));
}
