import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_MS, SWELL_SCALE } from '@/constants/tokens';

// Reanimated skips both of these when the system asks for reduced motion.

/** Fades in from just below. */
export function Rise(view: ViewProps): ReactElement {
  return <Animated.View entering={FadeInDown.duration(MOTION_MS)} {...view} />;
}

/** Grows a little while `active`, to answer a choice. */
export function Swell({ active, style, ...view }: ViewProps & { active: boolean }): ReactElement {
  const scale = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(active ? SWELL_SCALE : 1, { duration: MOTION_MS }) }],
  }));
  return <Animated.View style={[style, scale]} {...view} />;
}
