import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { MOTION_MS, SLIDE_MS, SWELL_SCALE } from '@/constants/tokens';
import type { PresenceProps } from './motion';

// CSS does here what Reanimated does on phones. With Gesture Handler it would add 850 KB to start-up.
// public/index.html switches it off under reduced motion.

export function Rise({ style, ...view }: ViewProps): ReactElement {
  return <View style={[styles.rise, style]} {...view} />;
}

export function Swell({ active, style, ...view }: ViewProps & { active: boolean }): ReactElement {
  return <View style={[styles.swell, active && styles.swollen, style]} {...view} />;
}

export function Slide({ shown, style, ...view }: PresenceProps): ReactElement {
  return <View style={[styles.slide, !shown && styles.below, style]} {...view} />;
}

export function Fade({ shown, style, ...view }: PresenceProps): ReactElement {
  return <View style={[styles.fade, !shown && styles.clear, style]} {...view} />;
}

const BELOW = { transform: 'translateY(100%)' };
const CLEAR = { opacity: 0 };

/** Arrives from `away`, and eases back to it when it is set as a style. */
const presence = (away: ViewStyle): ViewStyle =>
  ({
    animationKeyframes: { from: away },
    animationDuration: `${SLIDE_MS}ms`,
    animationTimingFunction: 'ease-out',
    transitionDuration: `${SLIDE_MS}ms`,
    transitionProperty: Object.keys(away).join(),
  }) as ViewStyle;

const styles = StyleSheet.create({
  slide: presence(BELOW),
  below: BELOW,
  fade: presence(CLEAR),
  clear: CLEAR,
  rise: {
    animationDuration: `${MOTION_MS}ms`,
    animationKeyframes: { from: { opacity: 0, transform: 'translateY(24px)' } },
  } as ViewStyle,
  swell: { transitionProperty: 'transform', transitionDuration: `${MOTION_MS}ms` } as ViewStyle,
  swollen: { transform: `scale(${SWELL_SCALE})` },
});
