import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface PressProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

/** The touch handling under `Tap`. */
export function Press({ style, ...pressable }: PressProps): ReactElement {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...pressable} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
