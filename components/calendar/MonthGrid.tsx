import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/tokens';
import type { MonthScores } from '@/store/calendar';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { daysOfMonth, placeInWeek, weekFrom } from '@/utils/months';
import { formatDay } from '@/wording/dateFormats';
import { DAY_PERCENT, DayCell } from './DayCell';

const WeekdayNames = memo(function WeekdayNames(): ReactElement {
  const { firstWeekday, locale } = useWording();
  return (
    <View aria-hidden style={styles.names}>
      {weekFrom(firstWeekday).map((day) => (
        <AppText
          key={day}
          variant="caption"
          tone="muted"
          strong
          centred
          maxScale={1.5}
          style={styles.name}
        >
          {formatDay(day, 'weekday', locale)}
        </AppText>
      ))}
    </View>
  );
});

interface MonthGridProps {
  scores: MonthScores;
  /** The first day of a comparison. Undefined while days open instead of being chosen. */
  chosen?: Day | null;
  onChoose: (day: Day) => void;
}

export const MonthGrid = memo(function MonthGrid(props: MonthGridProps): ReactElement {
  const { scores, chosen, onChoose } = props;
  const wording = useWording();
  const today = useToday();
  const snapshots = new Map(scores.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const lead = placeInWeek(scores.month, wording.firstWeekday);
  // One wrapping run of cells, keyed by date, so that a turn shifts them and rebuilds none.
  return (
    <>
      <WeekdayNames />
      <View style={styles.days}>
        <View style={{ width: `${lead * DAY_PERCENT}%` }} />
        {daysOfMonth(scores.month).map((day, at) => (
          <DayCell
            key={at}
            day={day}
            today={today}
            snapshot={snapshots.get(day)}
            chosen={chosen === undefined ? undefined : chosen === day}
            wording={wording}
            onChoose={onChoose}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  names: { flexDirection: 'row', paddingBottom: space.xs },
  name: { width: `${DAY_PERCENT}%` },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
});
