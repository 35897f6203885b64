import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { openNewEntry, openStoredEntry } from '@/components/entry/openEntry';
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
import { isDaily } from '@/utils/entries';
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
  points: number | null;
  /** What the row has just logged, while it can be undone. */
  logged?: string;
  /** For a movement or a pain: the heading names the entry and opens it, beside its follow-ups. */
  named?: { entry: Entry; title: string; status: string; chips: ReactNode };
  children: ReactNode;
}

/** One row of a day: a heading that opens a form, its follow-ups, and its tiles. */
export function QuickRow(props: QuickRowProps): ReactElement {
  const { row, day, status, points, logged, named } = props;
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const dispatch = useStoreDispatch();
  // With large text the follow-ups go under the tiles.
  const stacked = useLargeText();
  const title = t(`today.row.${row}`);
  const loggedAt = useStoreSelector(({ followUps }) => followUps[row]?.loggedAt);
  useAnnouncement(logged ? `${title}: ${logged}` : '', `${row}-${loggedAt}`);

  const spoken = points === null ? t('hbi.notRecorded') : t('hbi.pointCount', { count: points });
  const open = (): void => (named ? openStoredEntry(named.entry) : openNewEntry(row, day));
  const arrow = <Icon name="chevron-forward" size={16} tone="muted" />;
  const followUps = logged !== undefined && (
    <View style={styles.followUps}>
      {named?.chips}
      <Chip
        plain
        testID="undo"
        text={t('common.undo')}
        label={t('common.undoThis', { what: logged })}
        onPress={() => dispatch(undoLogged(row, wording))}
      />
    </View>
  );
  const inHeading = !stacked && followUps;
  return (
    <View testID={`row-${row}`}>
      <View style={styles.header}>
        <Tap
          testID={`part-${row}`}
          label={[named && logged, `${title}: ${spoken}`, status].filter(Boolean).join('. ')}
          accessibilityHint={t(named ? 'today.editHint' : 'today.openForm')}
          onPress={open}
          style={[styles.heading, !inHeading && styles.toArrow]}
        >
          <RowWords
            layout={named ? 'entry' : followUps ? 'besideUndo' : 'plain'}
            title={named?.title ?? title}
            status={named?.status ?? status}
            points={points}
          />
          {!inHeading && arrow}
        </Tap>
        {inHeading}
        {inHeading && (
          <Tap
            testID={`open-${row}`}
            label={t('today.open', { what: named ? logged : title })}
            onPress={open}
            style={[styles.arrow, styles.toArrow]}
          >
            {arrow}
          </Tap>
        )}
      </View>
      {props.children}
      {stacked && <View style={styles.below}>{followUps}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { flexDirection: 'row' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.snug,
  },
  arrow: { alignItems: 'flex-end' },
  toArrow: { paddingRight: space.snug },
  followUps: { flexDirection: 'row', gap: space.xs },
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
