import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

export function PainSlider(props: PainSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      testID="pain-slider"
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.spoken }}
      minimumValue={0}
      maximumValue={PAIN_SCORES.length - 1}
      step={1}
      tapToSeek
      value={props.value ?? 0}
      onSlidingStart={props.onGrab}
      onValueChange={(score) => props.onStep(score as PainScore)}
      onSlidingComplete={(score) => props.onRelease(score as PainScore)}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={props.value === null ? palette.outline : palette.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
