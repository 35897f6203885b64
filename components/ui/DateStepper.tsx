import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { dayOf, shiftDay, startOf } from '@/utils/days';
import { shiftMonth } from '@/utils/months';
import { IconButton } from './Button';
import { PickerTrigger } from './PickerTrigger';

interface DateStepperProps {
  unit: 'day' | 'month';
  value: Day;
  /** The forward arrow stops here. It lies after today when an entry does. */
  last: Day;
  /** The value in words, for a screen reader. */
  spoken: string;
  onChange: (day: Day) => void;
  children: ReactNode;
}

/** The arrows take one step, and the date between them opens a picker for longer jumps. */
export function DateStepper(props: DateStepperProps): ReactElement {
  const { unit, value, onChange } = props;
  const { t } = useWording();
  const shift = unit === 'day' ? shiftDay : shiftMonth;
  return (
    <View style={styles.stepper}>
      <IconButton
        testID={`previous-${unit}`}
        countsEveryTap
        icon="chevron-back"
        label={t(`common.stepper.${unit}.previous`)}
        onPress={() => onChange(shift(value, -1))}
      />
      <PickerTrigger
        testID={`shown-${unit}`}
        mode="date"
        label={t(`common.stepper.${unit}.shown`)}
        spoken={props.spoken}
        value={startOf(value)}
        last={props.last}
        onPick={(picked) => onChange(dayOf(picked))}
        style={styles.date}
      >
        {props.children}
      </PickerTrigger>
      <IconButton
        testID={`next-${unit}`}
        countsEveryTap
        icon="chevron-forward"
        label={t(`common.stepper.${unit}.next`)}
        disabled={value >= props.last}
        onPress={() => onChange(shift(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  date: { flexGrow: 1, flexShrink: 1, minWidth: 80 },
});
