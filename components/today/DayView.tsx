import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { space } from '@/constants/tokens';
import { useDayQuery } from '@/store/api';
import type { Day } from '@/types/records';
import { BristolStrip } from './BristolStrip';
import { EntryList } from './EntryList';
import { HbiCard } from './HbiCard';
import { QuickMass, QuickWellBeing } from './QuickAnswers';

interface DayViewProps {
  day: Day;
  /** Goes under the score. */
  note?: ReactNode;
}

/** A day's score, its one-tap controls and its entries. */
export function DayView({ day: wanted, note }: DayViewProps): ReactElement {
  // While another day loads, the last one stays so that the screen does not blink, but takes no taps.
  const query = useDayQuery(wanted);
  if (!query.data || query.isError) return <LoadingOrRetry query={query} />;
  const { day, records } = query.data;
  const assessment = records.dailyAssessments.at(0);
  return (
    <View style={[styles.day, day !== wanted && styles.leaving]}>
      <HbiCard day={day} records={records} />
      {note}
      <Card style={styles.quick}>
        <BristolStrip day={day} />
        <QuickWellBeing day={day} value={assessment?.wellBeing ?? null} />
        <QuickMass day={day} value={assessment?.abdominalMass ?? null} />
      </Card>
      <EntryList records={records} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.sm },
  leaving: { pointerEvents: 'none' },
  quick: { paddingHorizontal: 0, paddingVertical: space.sm },
});
