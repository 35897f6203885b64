import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { space } from '@/constants/tokens';
import { useDayQuery } from '@/store/api';
import { useToday, useWording } from '@/store/hooks';
import { loadValidation } from '@/store/quickLog';
import type { Day } from '@/types/records';
import { checksOf, pointsOfRow } from '@/utils/dayRows';
import { entriesShown } from '@/utils/entries';
import { BowelRow } from './BowelRow';
import { ChecksRow } from './ChecksRow';
import { EntryList } from './EntryList';
import { HbiCard } from './HbiCard';
import { PainRow } from './PainRow';
import { WellBeingRow } from './WellBeingRow';

/** Until the page is scrolled this far, the top of the screen has no tile for a toast to cover. */
export const ABOVE_TILES = 175;

interface DayViewProps {
  day: Day;
  onOpenDay: (day: Day) => void;
  /** Goes under the score. */
  note?: ReactNode;
  /** Goes above the entries. */
  children?: ReactNode;
}

/** A day's score, its four rows and its entries. */
export function DayView({ day: wanted, onOpenDay, note, children }: DayViewProps): ReactElement {
  const { t } = useWording();
  const today = useToday();
  // While another day loads, the last one stays so that the screen does not blink, but takes no taps.
  const query = useDayQuery(wanted);
  // The entries lie under the fold, so the rows are painted first.
  const painted = useDeferredValue(true, false);
  useEffect(() => void (painted && loadValidation()), [painted]);
  if (!query.data || query.isError) return <LoadingOrRetry query={query} />;

  const { day, records, snapshot } = query.data;
  const entries = entriesShown(records);
  return (
    <View style={[styles.day, day !== wanted && styles.leaving]}>
      <HbiCard snapshot={snapshot} onOpenDay={onOpenDay} />
      {note}
      {day > today ? (
        <AppText testID="after-today" tone="muted" style={styles.remark}>
          {t('today.afterToday')}
        </AppText>
      ) : (
        <Card style={styles.rows}>
          <BowelRow
            day={day}
            count={snapshot.movements}
            lastAt={records.bowelMovements.at(-1)?.occurredAt}
            points={pointsOfRow(snapshot, 'bowel')}
          />
          <PainRow day={day} peak={snapshot.peakPain} points={pointsOfRow(snapshot, 'pain')} />
          <WellBeingRow day={day} value={snapshot.wellBeing} />
          <ChecksRow
            day={day}
            answered={checksOf(entries)}
            points={pointsOfRow(snapshot, 'checks')}
          />
        </Card>
      )}
      {painted && children}
      {painted && <EntryList entries={entries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.sm },
  leaving: { pointerEvents: 'none' },
  rows: { paddingHorizontal: 0, paddingTop: space.xs, paddingBottom: space.sm, gap: space.xs },
  remark: { padding: space.snug },
});
