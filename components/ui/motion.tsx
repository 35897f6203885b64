import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
  Easing,
} from 'react-native-reanimated';
import { MOTION_MS, SLIDE_MS, SWELL_SCALE } from '@/constants/tokens';

// Reanimated skips all of these when the system asks for reduced motion.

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

export interface PresenceProps extends ViewProps {
  shown: boolean;
}

/** Runs from 0 to 1 on arrival, and back once no longer `shown`. */
function usePresence(shown: boolean): SharedValue<number> {
  const presence = useSharedValue(0);
  useEffect(() => {
    presence.set(
      withTiming(shown ? 1 : 0, { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [presence, shown]);
  return presence;
}

/** Slides up by its own height, and away again. */
export function Slide({ shown, style, ...view }: PresenceProps): ReactElement {
  const presence = usePresence(shown);
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - presence.get()) * 100}%` as const }],
  }));
  return <Animated.View style={[style, offset]} {...view} />;
}

export function Fade({ shown, style, ...view }: PresenceProps): ReactElement {
  const presence = usePresence(shown);
  const opacity = useAnimatedStyle(() => ({ opacity: presence.get() }));
  return <Animated.View style={[style, opacity]} {...view} />;
}
