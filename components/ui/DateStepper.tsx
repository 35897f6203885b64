import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay } from '@/utils/dateFormats';
import { dayOf, shiftDay, startOf } from '@/utils/days';
import { shortDate } from '@/utils/wording';
import { IconButton } from './Button';
import { Card } from './Card';
import { Copy } from './Copy';
import { PickerTrigger } from './PickerTrigger';

interface DateStepperProps {
  day: Day;
  onChange: (day: Day) => void;
}

export function DateStepper({ day, onChange }: DateStepperProps): ReactElement {
  const { t, locale } = useWording();
  const today = useToday();
  return (
    <Card style={styles.stepper}>
      <IconButton
        testID="previous-day"
        icon="chevron-back"
        label={t('common.previousDay')}
        onPress={() => onChange(shiftDay(day, -1))}
      />
      <PickerTrigger
        testID="shown-day"
        mode="date"
        label={t('common.dayShown')}
        spoken={formatDay(day, 'long', locale)}
        value={startOf(day)}
        onPick={(picked) => onChange(dayOf(picked))}
        style={styles.date}
      >
        <Copy variant="small" strong centred>
          {shortDate(day, today, locale)}
        </Copy>
      </PickerTrigger>
      <IconButton
        testID="next-day"
        icon="chevron-forward"
        label={t('common.nextDay')}
        disabled={day >= today}
        onPress={() => onChange(shiftDay(day, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', padding: 0, gap: 0, maxWidth: '100%', borderRadius: corner.lg },
  date: { flexGrow: 1, flexShrink: 1, minWidth: 80 },
});
