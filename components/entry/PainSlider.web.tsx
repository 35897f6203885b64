import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';
import { usePalette } from '@/components/ui/theme';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import type { PainSliderProps } from './PainSlider';

const MAX = PAIN_SCORES.length - 1;

const scoreOf = (event: SyntheticEvent<HTMLInputElement>): PainScore =>
  event.currentTarget.valueAsNumber as PainScore;

/** The browser's own slider, because the library's has no keyboard or screen reader support here. */
export function PainSlider(props: PainSliderProps): ReactElement {
  const palette = usePalette();
  // The rules that use these are in public/index.html.
  const look = {
    '--thumb': props.value === null ? palette.outline : palette.accent,
    '--rim': palette.surface,
    '--track': palette.outline,
    '--filled': `${((props.value ?? 0) / MAX) * 100}%`,
  };
  return (
    <input
      type="range"
      data-testid="pain-slider"
      aria-label={props.label}
      aria-valuetext={props.spoken}
      min={0}
      max={MAX}
      value={props.value ?? 0}
      onChange={(event) => props.onStep(scoreOf(event))}
      onPointerDown={props.onGrab}
      onPointerUp={(event) => props.onRelease(scoreOf(event))}
      onPointerCancel={() => props.value !== null && props.onRelease(props.value)}
      style={look as CSSProperties}
    />
  );
}
