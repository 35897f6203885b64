import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { MOTION_MS, SWELL_SCALE } from '@/constants/tokens';

// CSS does here what Reanimated does on phones, which keeps 750 KB off the start-up path.
// public/index.html switches it off under reduced motion.

export function Rise({ style, ...view }: ViewProps): ReactElement {
  return <View style={[styles.rise, style]} {...view} />;
}

export function Swell({ active, style, ...view }: ViewProps & { active: boolean }): ReactElement {
  return <View style={[styles.swell, active && styles.swollen, style]} {...view} />;
}

const styles = StyleSheet.create({
  rise: {
    animationDuration: `${MOTION_MS}ms`,
    animationKeyframes: { from: { opacity: 0, transform: 'translateY(24px)' } },
  } as ViewStyle,
  swell: { transitionProperty: 'transform', transitionDuration: `${MOTION_MS}ms` } as ViewStyle,
  swollen: { transform: `scale(${SWELL_SCALE})` },
});
