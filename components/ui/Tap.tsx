import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';

const DOUBLE_TAP_MS = 500;

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  checked?: boolean;
  /** Counts a double tap as one, for a control that writes or navigates. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: named, at least 44 points, and dimmed while pressed. */
export function Tap({
  label,
  onPress,
  role = 'button',
  checked,
  once,
  style,
  ...pressable
}: TapProps): ReactElement {
  const lastPress = useRef(-Infinity);
  const press = (): void => {
    if (once && Math.abs(Date.now() - lastPress.current) < DOUBLE_TAP_MS) return;
    lastPress.current = Date.now();
    onPress();
  };
  // The web's Pressable answers Space on buttons alone. Phones never call this.
  const keyboard = checked !== undefined && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || pressable.disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
      {...keyboard}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
