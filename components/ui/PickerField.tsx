import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { formatDay, formatTime } from '@/utils/dateFormats';
import { dayOf, startOf } from '@/utils/days';
import { Copy } from './Copy';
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
      <Copy variant="small" tone="muted" strong aria-hidden>
        {props.label}
      </Copy>
      <PickerTrigger style={styles.box} {...props}>
        <Copy style={styles.value}>{props.spoken}</Copy>
        <Icon
          name={props.mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          tone="accent"
        />
      </PickerTrigger>
    </View>
  );
}

export function DayField({ value, onChange, ...field }: FieldProps<Day>): ReactElement {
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
  const { locale } = useWording();
  return (
    <PickerField
      mode="time"
      spoken={formatTime(field.value, locale)}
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
    paddingHorizontal: 12,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  value: { flexShrink: 1 },
}));
