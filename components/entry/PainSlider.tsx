import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useTouchGuard } from '@/components/ui/doubleTap';
import { usePalette } from '@/components/ui/theme';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import { TOUCH_TARGET } from '@/constants/tokens';

export interface PainSliderProps {
  label: string;
  /** The value in words, for a screen reader. */
  spoken: string;
  value: PainScore | null;
  onGrab: () => void;
  /** Each step. A keyboard or a screen reader makes steps without a grab or a release. */
  onStep: (score: PainScore) => void;
  onRelease: (score: PainScore) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PainSlider(props: PainSliderProps): ReactElement {
  const palette = usePalette();
  const guard = useTouchGuard();
  const adjust = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const score = PAIN_SCORES[Math.max(0, (props.value ?? 0) + step)];
    if (score !== undefined) props.onStep(score);
  };
  return (
    // The library's view is not adjustable to VoiceOver, so this one speaks for it.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={props.label}
      aria-valuetext={props.spoken}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
      onStartShouldSetResponderCapture={guard.watch}
    >
      <Slider
        key={guard.resets}
        testID="pain-slider"
        importantForAccessibility="no"
        minimumValue={0}
        maximumValue={PAIN_SCORES.length - 1}
        step={1}
        tapToSeek
        value={props.value ?? 0}
        onSlidingStart={() => guard.ifMeant(props.onGrab)}
        onValueChange={(score) => guard.ifMeant(() => props.onStep(score as PainScore))}
        onSlidingComplete={(score) => guard.ifMeant(() => props.onRelease(score as PainScore))}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={props.value === null ? palette.outline : palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
