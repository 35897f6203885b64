import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';
import { useTouchGuard } from '@/components/ui/doubleTap';
import { usePalette } from '@/components/ui/theme';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import type { PainSliderProps } from './PainSlider';

const MAX = PAIN_SCORES.length - 1;

const scoreOf = (event: SyntheticEvent<HTMLInputElement>): PainScore =>
  event.currentTarget.valueAsNumber as PainScore;

/** The browser's own slider, because the library's has no keyboard or screen reader support here. */
export function PainSlider(props: PainSliderProps): ReactElement {
  const palette = usePalette();
  const guard = useTouchGuard();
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
      onChange={(event) => guard.ifMeant(() => props.onStep(scoreOf(event)))}
      onPointerDown={(event) => {
        guard.watch(event);
        guard.ifMeant(props.onGrab);
      }}
      onPointerUp={(event) => guard.ifMeant(() => props.onRelease(scoreOf(event)))}
      onPointerCancel={() => props.value !== null && props.onRelease(props.value)}
      style={look as CSSProperties}
    />
  );
}
