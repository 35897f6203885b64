import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useIsNarrow } from './useIsNarrow';

/** An average letter of small, strong text, with a share of what is lost where lines break. */
const LETTER_WIDTH = 7.4;

/** About how many letters of small text fit on a line of a card, beside `taken` points of other things. */
export function useLettersPerLine(taken: number, maxScale: number): number {
  const margins = 2 * (useIsNarrow() ? space.xs : space.md);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - margins - taken;
  return Math.floor(width / (LETTER_WIDTH * Math.min(useTextScale(), maxScale)));
}
