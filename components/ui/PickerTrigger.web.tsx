import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';
import { formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { useTapCounts } from './doubleTap';
import type { PickerTriggerProps } from './PickerTrigger';
import { themedStyles, useScheme } from './theme';

// The browser's own input lies unseen over the children, which show the value in the app's format.
const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function PickerTrigger(props: PickerTriggerProps): ReactElement {
  const { mode, label, value, onPick, testID, style, children } = props;
  const styles = useStyles();
  const counts = useTapCounts();
  const [focused, setFocused] = useState(false);
  const text = mode === 'date' ? dayOf(value) : formatTime(value, { uses24HourClock: true });

  // Uncontrolled, because a half-typed date has no value and React would wipe it.
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (input.current && input.current.value !== text) input.current.value = text;
  }, [text, focused]);

  return (
    <View style={[styles.target, style, focused && styles.focused]}>
      {children}
      <input
        ref={input}
        type={mode}
        data-testid={testID}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        style={{ ...COVER, colorScheme: useScheme() }}
        onClick={(event) =>
          counts(event) ? event.currentTarget.showPicker() : event.preventDefault()
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onInput={({ currentTarget: { value: typed } }) => {
          if (typed) onPick(new Date(mode === 'date' ? `${typed}T12:00` : `2000-01-01T${typed}`));
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: palette.accent },
}));
