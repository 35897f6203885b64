import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space, TOUCH_TARGET } from '@/constants/tokens';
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

type PickerProps = Omit<PickerTriggerProps, 'children' | 'style'>;

/** A date or time in a box that opens its picker. A `compact` one can share a line with others. */
export function PickerBox({
  compact,
  ...props
}: PickerProps & { compact?: boolean }): ReactElement {
  const styles = useStyles();
  const icon = props.mode === 'date' ? 'calendar-outline' : 'time-outline';
  return (
    <PickerTrigger style={[styles.box, compact && styles.compact]} {...props}>
      <AppText variant={compact ? 'small' : 'body'} strong={compact} style={styles.value}>
        {props.spoken}
      </AppText>
      {!compact && <Icon name={icon} size={18} tone="accent" />}
    </PickerTrigger>
  );
}

function PickerField(props: PickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="small" tone="muted" strong aria-hidden>
        {props.label}
      </AppText>
      <PickerBox {...props} />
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
  // Its edge is a shadow, because a border would take from the 44 points that can be tapped.
  compact: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 0,
    boxShadow: `inset 0 0 0 1px ${palette.outline}`,
  },
  value: { flexShrink: 1 },
}));
