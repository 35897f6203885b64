import { memo, type ReactElement } from 'react';
import { painFace } from '@/art/faces';
import { openNewEntry, openStoredEntry } from '@/components/entry/openEntry';
import { useScheme } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { PAIN_SCORES, type PainRegion, type PainScore } from '@/constants/scales';
import { dataAlone, useLastRegionsQuery } from '@/store/api';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import { logPainNow, togglePlacesOnLogged } from '@/store/quickLog';
import type { EntryOf } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';
import { nameRegions, speakPain } from '@/wording/describeEntry';
import { Chip, QuickRow, useJustLogged } from './QuickRow';
import { Tile, Tiles } from './Tiles';

/** The odd scores are in the form. */
const QUICK_SCORES = PAIN_SCORES.filter((score) => score % 2 === 0);

const DATA_ALONE = dataAlone<PainRegion[]>();

interface PainTileProps {
  score: PainScore;
  /** A past day has no "now", so there a tap opens the form. */
  pastDay: Day | null;
  lit: boolean;
}

const PainTile = memo(function PainTile({ score, pastDay, lit }: PainTileProps) {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  return (
    <Tile
      testID={`quick-pain-${score}`}
      label={t(pastDay ? 'today.pain.add' : 'today.pain.log', { what: speakPain(score, t) })}
      svg={painFace(score, useScheme())}
      caption={String(score)}
      lit={lit}
      onPress={() => (pastDay ? openNewEntry('pain', pastDay, score) : dispatch(logPainNow(score)))}
    />
  );
});

function PlaceChips({ pain }: { pain: EntryOf<'pain'> }): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const narrow = useIsNarrow();
  const regions = useLastRegionsQuery(undefined, DATA_ALONE).currentData ?? [];
  return (
    <>
      {regions.length > 0 && (
        <Chip
          testID="quick-same-places"
          role="checkbox"
          checked={pain.regions.length > 0}
          text={t(narrow ? 'today.pain.same' : 'today.pain.samePlaces')}
          label={t('entry.pain.sameAsLast', { regions: nameRegions(regions, t).toLowerCase() })}
          onPress={() => dispatch(togglePlacesOnLogged(regions))}
        />
      )}
      <Chip
        testID="quick-where"
        text={t('today.pain.where')}
        onPress={() => openStoredEntry(pain, 'places')}
      />
    </>
  );
}

interface PainRowProps {
  day: Day;
  peak: PainScore | null;
  points: number | null;
}

export const PainRow = memo(function PainRow({ day, peak, points }: PainRowProps): ReactElement {
  const { t } = useWording();
  const pastDay = day === useToday() ? null : day;
  const entry = useJustLogged('pain', day);
  const logged = entry?.kind === 'pain' ? entry : undefined;
  const status = peak === null ? undefined : t('today.pain.worst', { score: peak });
  const name = logged && t('today.pain.logged', { score: logged.score });
  const named = logged && {
    entry: logged,
    title: name!,
    status:
      dayOf(logged.occurredAt) === day
        ? t('today.points', { count: points ?? 0 })
        : t('common.yesterday'),
    chips: logged.score > 0 && <PlaceChips pain={logged} />,
  };
  return (
    <QuickRow row="pain" day={day} points={points} status={status} logged={name} named={named}>
      <Tiles role="group" label={t('today.row.pain')}>
        {QUICK_SCORES.map((score) => (
          <PainTile key={score} score={score} pastDay={pastDay} lit={score === logged?.score} />
        ))}
      </Tiles>
    </QuickRow>
  );
});
