import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { undoLogged } from '@/store/quickLog';
import type { Entry } from '@/types/entry';
import type { Day } from '@/types/records';
import type { DayRow } from '@/utils/dayRows';
import { isDaily } from '@/utils/entries';

/** A row's words keep to fixed lines, so that a tap moves nothing. */
const ROW_MAX_SCALE = 1.35;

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
  return (
    <Tap label={label} {...tap}>
      <View style={[styles.chip, !plain && styles.outlined, tap.checked && styles.ticked]}>
        <AppText
          variant="small"
          strong
          tone={tap.checked ? 'onAccent' : 'accent'}
          maxScale={ROW_MAX_SCALE}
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
  status: string;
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
  useAnnouncement(logged ?? '');

  const title = t(`today.row.${row}`);
  const score = points === null ? '–' : t('today.points', { count: points });
  const spoken = points === null ? t('hbi.notRecorded') : t('hbi.pointCount', { count: points });
  const crowded = logged !== undefined && chips !== undefined && !stacked;
  const followUps = logged !== undefined && (
    <View style={styles.followUps}>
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
          label={`${title}: ${spoken}. ${status}`}
          accessibilityHint={t('today.openForm')}
          onPress={() => openNewEntry(row, day)}
          style={styles.heading}
        >
          <View aria-live="polite" style={styles.words}>
            <AppText
              strong
              variant={crowded ? 'small' : 'body'}
              numberOfLines={1}
              maxScale={ROW_MAX_SCALE}
            >
              {crowded ? logged : title}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={1} maxScale={ROW_MAX_SCALE}>
              {crowded ? `${status} · ${score}` : status}
            </AppText>
          </View>
          {!crowded && (
            <AppText
              strong
              variant="small"
              tone={points === null ? 'muted' : 'text'}
              maxScale={ROW_MAX_SCALE}
            >
              {score}
            </AppText>
          )}
          {(stacked || !followUps) && <Icon name="chevron-forward" size={16} tone="muted" />}
        </Tap>
        {!stacked && followUps}
      </View>
      {props.children}
      {stacked && <View style={styles.below}>{followUps}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { flexDirection: 'row', paddingLeft: space.md, paddingRight: space.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  followUps: { flexDirection: 'row', gap: space.xs },
  below: { minHeight: 44, alignItems: 'flex-end', paddingHorizontal: space.sm },
  chip: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: 6 },
  outlined: {
    paddingHorizontal: 7,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.accent,
  },
  ticked: { backgroundColor: palette.accent },
}));
