import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { startOf } from '@/utils/days';
import { Button } from './Button';
import { useTouchGuard } from './doubleTap';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { usePalette, useScheme } from './theme';

export interface PickerTriggerProps {
  mode: 'date' | 'time';
  label: string;
  /** The value in words, for a screen reader. */
  spoken: string;
  value: Date;
  /** A date picker stops at today, or at this day or its own value if either is later. */
  last?: Day;
  /** Only the picked date, or only the picked hour and minute, has meaning. */
  onPick: (value: Date) => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the system's date or time picker when its children are tapped. */
export function PickerTrigger(props: PickerTriggerProps): ReactElement {
  const { mode, label, spoken, value, last, onPick, ...tap } = props;
  const { t, uses24HourClock, firstWeekday } = useWording();
  const scheme = useScheme();
  const palette = usePalette();
  const [pending, setPending] = useState<Date | null>(null);
  const guard = useTouchGuard();
  const latest = (): Date | undefined =>
    mode === 'date' ? endOfDay(max([new Date(), value, last ? startOf(last) : value])) : undefined;

  const open = (): void => {
    if (Platform.OS === 'ios') return setPending(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: latest(),
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_, picked) => onPick(picked),
    });
  };

  return (
    <>
      <Tap label={`${label}: ${spoken}`} onPress={open} {...tap} />
      {pending && (
        <Sheet title={label} onClose={() => setPending(null)}>
          <View onStartShouldSetResponderCapture={guard.watch}>
            <DateTimePicker
              key={guard.resets}
              testID="picker"
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={pending}
              maximumDate={latest()}
              themeVariant={scheme}
              accentColor={palette.accent}
              onValueChange={(_, picked) => guard.ifMeant(() => setPending(picked))}
              style={styles.picker}
            />
          </View>
          <Button
            label={t('common.done')}
            onPress={() => {
              setPending(null);
              onPick(pending);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
