import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfToday } from 'date-fns/endOfToday';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useWording } from '@/store/hooks';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { usePalette, useScheme } from './theme';

export interface PickerTriggerProps {
  mode: 'date' | 'time';
  label: string;
  /** The value in words, for a screen reader. */
  spoken: string;
  value: Date;
  /** Only the picked date, or only the picked hour and minute, has meaning. */
  onPick: (value: Date) => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the system's date or time picker when its children are tapped. */
export function PickerTrigger(props: PickerTriggerProps): ReactElement {
  const { mode, label, spoken, value, onPick, ...tap } = props;
  const { t, locale, uses24HourClock, firstWeekday } = useWording();
  const scheme = useScheme();
  const palette = usePalette();
  const [draft, setDraft] = useState<Date | null>(null);
  const latest = (): Date | undefined => (mode === 'date' ? endOfToday() : undefined);

  const open = (): void => {
    if (Platform.OS === 'ios') return setDraft(value);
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
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            testID="picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            maximumDate={latest()}
            locale={locale}
            themeVariant={scheme}
            accentColor={palette.accent}
            onValueChange={(_, picked) => setDraft(picked)}
            style={styles.picker}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              setDraft(null);
              onPick(draft);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
