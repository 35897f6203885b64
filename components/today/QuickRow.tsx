import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space, TOUCH_TARGET } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { undoLogged } from '@/store/quickLog';
import type { Entry } from '@/types/entry';
import type { Day } from '@/types/records';
import type { DayRow } from '@/utils/dayRows';
import { dayOfEntry, isDaily } from '@/utils/entries';
import { RowWords } from './RowWords';

/** The entry that a row has just logged, while it offers follow-ups on this day. */
export function useJustLogged(row: DayRow, day: Day): Entry | undefined {
  return useStoreSelector(({ followUps, session }) => {
    const entry = followUps[row]?.changes[0].after ?? undefined;
    // A movement logged just before midnight can still be given its Blood just after.
    return entry && day === (isDaily(entry) ? entry.date : session.today) ? entry : undefined;
  });
}

interface ChipProps extends Pick<TapProps, 'testID' | 'role' | 'checked' | 'onPress'> {
  text: string;
  label?: string;
  /** Text alone, for the one that takes back. */
  plain?: boolean;
}

export function Chip({ text, label = text, plain, ...tap }: ChipProps): ReactElement {
  const styles = useStyles();
  const maxScale = useLargeText() ? 1.4 : 1;
  return (
    <Tap label={label} {...tap}>
      <View style={[styles.chip, !plain && styles.outlined, tap.checked && styles.ticked]}>
        <AppText
          variant="small"
          strong
          tone={tap.checked ? 'onAccent' : 'accent'}
          maxScale={maxScale}
        >
          {text}
        </AppText>
      </View>
    </Tap>
  );
}

interface QuickRowProps {
  row: DayRow;
  day: Day;
  status?: string;
  /** The status beside `chips`, which leave little room. */
  briefStatus?: string;
  points: number | null;
  /** What the row has just logged. With `chips`, it takes the place of the title. */
  logged?: string;
  /** Follow-ups, which go before Undo. */
  chips?: ReactNode;
  children: ReactNode;
}

/** One row of a day: a heading that opens the full form, its follow-ups, and its tiles. */
export function QuickRow(props: QuickRowProps): ReactElement {
  const { row, day, status, points, logged, chips } = props;
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const stacked = useLargeText();
  const loggedAt = useStoreSelector(({ followUps }) => followUps[row]?.loggedAt);
  useAnnouncement(logged ? `${t(`today.row.${row}`)}: ${logged}` : '', `${row}-${loggedAt}`);

  const title = t(`today.row.${row}`);
  const spoken = points === null ? t('hbi.notRecorded') : t('hbi.pointCount', { count: points });
  const entry = useJustLogged(row, day);
  const fromYesterday = entry !== undefined && dayOfEntry(entry) !== day;
  const crowded = logged !== undefined && chips !== undefined && !stacked;
  const followUps = logged !== undefined && (
    <View style={[styles.followUps, !chips && styles.alone]}>
      {chips}
      <Chip
        plain
        testID="undo"
        text={t('common.undo')}
        label={t('common.undoThis', { what: logged })}
        onPress={() => dispatch(undoLogged(row))}
      />
    </View>
  );
  return (
    <View testID={`row-${row}`}>
      <View style={styles.header}>
        <Tap
          testID={`part-${row}`}
          label={[`${title}: ${spoken}`, status].filter(Boolean).join('. ')}
          accessibilityHint={t('today.openForm')}
          onPress={() => openNewEntry(row, day)}
          style={styles.heading}
        >
          <RowWords
            layout={stacked ? 'stacked' : crowded ? 'crowded' : 'oneLine'}
            title={crowded ? logged : title}
            status={crowded ? props.briefStatus : status}
            points={points}
            instead={crowded && fromYesterday ? t('common.yesterday') : undefined}
          />
          {(stacked || !followUps) && (
            <View style={styles.chevron}>
              <Icon name="chevron-forward" size={16} tone="muted" />
            </View>
          )}
        </Tap>
        {!stacked && followUps}
      </View>
      {props.children}
      {stacked && <View style={styles.below}>{followUps}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { flexDirection: 'row', paddingLeft: space.md, paddingRight: space.xs },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  chevron: { paddingRight: space.sm },
  followUps: { flexDirection: 'row', gap: space.xs },
  alone: { paddingLeft: space.sm, paddingRight: space.xs },
  below: { minHeight: TOUCH_TARGET, alignItems: 'flex-end', paddingHorizontal: space.sm },
  chip: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: 6 },
  outlined: {
    paddingHorizontal: 6,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.accent,
  },
  ticked: { backgroundColor: palette.accent },
}));
