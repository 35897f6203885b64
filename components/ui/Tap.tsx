import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useTapCounts, type TapEvent } from './doubleTap';

export interface TapProps extends ViewProps, Pick<PressableProps, 'onPressIn'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  checked?: boolean;
  disabled?: boolean;
  /** For a stepper. Otherwise a double tap is one. */
  countsEveryTap?: boolean;
}

/** Everything that can be tapped: named, at least 44 points, and dimmed while pressed. */
export function Tap(props: TapProps): ReactElement {
  const { label, onPress, role = 'button', checked, countsEveryTap, style, ...pressable } = props;
  const counts = useTapCounts(countsEveryTap);
  const press = (event?: TapEvent): void => {
    if (!props.disabled && counts(event)) onPress();
  };
  // Pressable answers Space only for a button, and Enter for anything but a link.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      // Without this, VoiceOver presses by a touch in the middle of the control.
      onAccessibilityTap={() => press()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...keys}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    userSelect: 'none',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
