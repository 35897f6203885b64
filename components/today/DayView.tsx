import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Unread } from '@/components/ui/Unread';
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
  // While another day loads, the last one stays whole, so that the screen does not blink.
  const query = useDayQuery(wanted);
  if (!query.data || query.isError) return <Unread query={query} />;
  const { day, records } = query.data;
  const assessment = records.dailyAssessments.at(0);
  return (
    <>
      <HbiCard day={day} records={records} />
      {note}
      <Card style={styles.quick}>
        <BristolStrip day={day} />
        <QuickWellBeing day={day} value={assessment?.wellBeing ?? null} />
        <QuickMass day={day} value={assessment?.abdominalMass ?? null} />
      </Card>
      <EntryList records={records} />
    </>
  );
}

const styles = StyleSheet.create({
  quick: { paddingHorizontal: 0, paddingVertical: space.sm },
});
