import { memo, type ReactElement } from 'react';
import { bristolPicture } from '@/art/bristol';
import { openNewEntry } from '@/components/entry/openEntry';
import { useScheme } from '@/components/ui/theme';
import { BRISTOL_GROUPS, BRISTOL_TYPES, type BristolType } from '@/constants/scales';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import { logMovementNow, toggleOnLogged } from '@/store/quickLog';
import type { Day, Instant } from '@/types/records';
import { isLiquid } from '@/utils/hbi';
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
      size={38}
      caption={isLiquid(type) ? t('today.bowel.scores', { type }) : String(type)}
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
  count: number;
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

  const tally = t(pastDay ? 'today.bowel.thatDay' : 'today.bowel.today', { count });
  const status = lastAt
    ? t('today.bowel.status', { tally, time: formatTime(lastAt, wording) })
    : t('today.bowel.hint');
  return (
    <QuickRow
      row="bowel"
      day={day}
      points={points}
      status={status}
      briefStatus={tally}
      logged={
        logged &&
        t('today.bowel.logged', {
          type: logged.bristolType,
          time: formatTime(logged.occurredAt, wording),
        })
      }
      chips={
        logged &&
        (['blood', 'urgent'] as const).map((flag) => (
          <Chip
            key={flag}
            testID={`quick-${flag}`}
            role="checkbox"
            checked={logged[flag]}
            text={t(`entry.bowel.${flag}`)}
            onPress={() => dispatch(toggleOnLogged(flag))}
          />
        ))
      }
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
