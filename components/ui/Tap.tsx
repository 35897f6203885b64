import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';
import { Press, type PressProps } from './Press';

const DOUBLE_TAP_MS = 500;

export interface TapProps extends PressProps {
  /** What a screen reader says. */
  label: string;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  checked?: boolean;
  /** Counts every tap, as a stepper must. Otherwise a double tap is one. */
  repeats?: boolean;
}

/** Everything that can be tapped: named, at least 44 points, and dimmed while pressed. */
export function Tap({
  label,
  onPress,
  role = 'button',
  checked,
  repeats,
  style,
  ...pressable
}: TapProps): ReactElement {
  const lastPress = useRef(-Infinity);
  const press = (): void => {
    if (!repeats && Math.abs(Date.now() - lastPress.current) < DOUBLE_TAP_MS) return;
    lastPress.current = Date.now();
    onPress();
  };
  return (
    <Press
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={[styles.target, style, pressable.disabled && styles.disabled]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
