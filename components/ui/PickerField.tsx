import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { dayOf, startOf } from '@/utils/days';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PickerTrigger, type PickerTriggerProps } from './PickerTrigger';
import { themedStyles } from './theme';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

function PickerField(props: Omit<PickerTriggerProps, 'children' | 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="small" tone="muted" strong aria-hidden>
        {props.label}
      </AppText>
      <PickerTrigger style={styles.box} {...props}>
        <AppText style={styles.value}>{props.spoken}</AppText>
        <Icon
          name={props.mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          tone="accent"
        />
      </PickerTrigger>
    </View>
  );
}

type DayFieldProps = FieldProps<Day> & Pick<PickerTriggerProps, 'last'>;

export function DayField({ value, onChange, ...field }: DayFieldProps): ReactElement {
  const { locale } = useWording();
  return (
    <PickerField
      mode="date"
      value={startOf(value)}
      spoken={formatDay(value, 'medium', locale)}
      onPick={(picked) => onChange(dayOf(picked))}
      {...field}
    />
  );
}

/** Only the hour and minute of its values have meaning. */
export function TimeField({ onChange, ...field }: FieldProps<Date>): ReactElement {
  const wording = useWording();
  return (
    <PickerField
      mode="time"
      spoken={formatTime(field.value, wording)}
      onPick={onChange}
      {...field}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  field: { flexGrow: 1, maxWidth: '100%', gap: space.xs },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.snug,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  value: { flexShrink: 1 },
}));
