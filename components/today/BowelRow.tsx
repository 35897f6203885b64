import { memo, type ReactElement } from 'react';
import { bristolPicture } from '@/art/bristol';
import { openNewEntry } from '@/components/entry/openEntry';
import { useScheme } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { BRISTOL_GROUPS, BRISTOL_TYPES, type BristolType } from '@/constants/scales';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import { logMovementNow, toggleOnLogged } from '@/store/quickLog';
import type { Day, Instant } from '@/types/records';
import { dayOf } from '@/utils/days';
import { formatTime } from '@/wording/dateFormats';
import { Chip, QuickRow, useJustLogged } from './QuickRow';
import { Tile, Tiles } from './Tiles';

interface BristolTileProps {
  type: BristolType;
  /** A past day has no "now", so there a tap opens the form. */
  pastDay: Day | null;
  lit: boolean;
}

const BristolTile = memo(function BristolTile({ type, pastDay, lit }: BristolTileProps) {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const name = t(`scales.bristol.${type}.name`);
  return (
    <Tile
      testID={`quick-bristol-${type}`}
      label={t(pastDay ? 'today.bowel.add' : 'today.bowel.log', { type, name })}
      svg={bristolPicture(type, useScheme())}
      caption={String(type)}
      lit={lit}
      divided={type === BRISTOL_GROUPS.loose[0]}
      onPress={() =>
        pastDay ? openNewEntry('bowel', pastDay, type) : dispatch(logMovementNow(type))
      }
    />
  );
});

interface BowelRowProps {
  day: Day;
  /** 0 is the answer "No bowel movement", and null is not recorded. */
  count: number | null;
  lastAt: Instant | undefined;
  points: number | null;
}

export const BowelRow = memo(function BowelRow(props: BowelRowProps): ReactElement {
  const { day, count, lastAt, points } = props;
  const wording = useWording();
  const { t } = wording;
  const dispatch = useStoreDispatch();
  const pastDay = day === useToday() ? null : day;
  const entry = useJustLogged('bowel', day);
  const logged = entry?.kind === 'bowel' ? entry : undefined;
  const narrow = useIsNarrow();

  const tally = count
    ? t(pastDay ? 'today.bowel.thatDay' : 'today.bowel.today', { count })
    : t(
        count === null
          ? 'today.bowel.hint'
          : pastDay
            ? 'today.bowel.noneThatDay'
            : 'today.bowel.noneToday',
      );
  const status = [
    lastAt && !narrow
      ? t('today.bowel.status', { tally, time: formatTime(lastAt, wording) })
      : tally,
    // This says why there are fewer points than movements.
    count && count !== points && t('today.bowel.loose', { count: points ?? 0 }),
  ];

  const time = logged ? formatTime(logged.occurredAt, wording) : '';
  const name = logged && t('today.bowel.logged', { type: logged.bristolType, time });
  const named = logged && {
    entry: logged,
    title: narrow ? t('scales.bristolType', { type: logged.bristolType }) : name!,
    status:
      dayOf(logged.occurredAt) !== day
        ? t('common.yesterday')
        : narrow
          ? time
          : `${t('today.points', { count: points ?? 0 })} · ${tally}`,
    chips: (['blood', 'urgent'] as const).map((flag) => (
      <Chip
        key={flag}
        testID={`quick-${flag}`}
        role="checkbox"
        checked={logged[flag]}
        text={t(`entry.bowel.${flag}`)}
        onPress={() => dispatch(toggleOnLogged(flag))}
      />
    )),
  };
  return (
    <QuickRow
      row="bowel"
      day={day}
      points={points}
      status={status.filter(Boolean).join(' · ')}
      logged={name}
      named={named}
    >
      <Tiles role="group" label={t('today.row.bowel')}>
        {BRISTOL_TYPES.map((type) => (
          <BristolTile
            key={type}
            type={type}
            pastDay={pastDay}
            lit={type === logged?.bristolType}
          />
        ))}
      </Tiles>
    </QuickRow>
  );
});
