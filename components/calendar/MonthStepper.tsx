import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Copy } from '@/components/ui/Copy';
import { PickerTrigger } from '@/components/ui/PickerTrigger';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay } from '@/utils/dateFormats';
import { dayOf, startOf } from '@/utils/days';
import { monthOf, shiftMonth } from '@/utils/months';

interface MonthStepperProps {
  month: Day;
  onChange: (month: Day) => void;
}

/** The arrows turn one month, and the name opens a picker for longer jumps. */
export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const { t, locale } = useWording();
  const today = useToday();
  const name = formatDay(month, 'month', locale);
  return (
    <View style={styles.stepper}>
      <IconButton
        testID="previous-month"
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <PickerTrigger
        testID="shown-month"
        mode="date"
        label={t('calendar.monthShown')}
        spoken={name}
        value={startOf(month)}
        onPick={(picked) => onChange(monthOf(dayOf(picked)))}
        style={styles.name}
      >
        <Copy testID="month-name" aria-live="polite" variant="subheading" centred maxScale={1.4}>
          {name}
        </Copy>
      </PickerTrigger>
      <IconButton
        testID="next-month"
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        disabled={month >= monthOf(today)}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row' }, name: { flex: 1 } });
