import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/tokens';
import type { MonthScores } from '@/store/calendar';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay } from '@/wording/dateFormats';
import { monthOf, weeksOf } from '@/utils/months';
import { DAY_WIDTH, DayCell } from './DayCell';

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
  const weeks = weeksOf(scores.month, wording.firstWeekday);
  const snapshots = new Map(scores.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  // Keyed by place, so that turning a month redraws the cells and does not rebuild them.
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.names]}>
        {weeks[0].map((day, weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            tone="muted"
            strong
            centred
            maxScale={1.5}
            style={styles.place}
          >
            {formatDay(day, 'weekday', wording.locale)}
          </AppText>
        ))}
      </View>
      {weeks.map((days, week) => (
        <View key={week} style={styles.week}>
          {days.map((day, weekday) =>
            monthOf(day) === scores.month ? (
              <DayCell
                key={weekday}
                day={day}
                today={today}
                snapshot={snapshots.get(day)}
                chosen={chosen === undefined ? undefined : chosen === day}
                wording={wording}
                onChoose={onChoose}
              />
            ) : (
              <View key={weekday} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  names: { paddingBottom: space.xs },
  place: { width: DAY_WIDTH },
});
