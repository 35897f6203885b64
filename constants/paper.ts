import type { Locale } from '@/types/settings';

/** Sizes are in points. */
export interface Paper {
  name: 'A4' | 'letter';
  width: number;
  height: number;
}

export const PAPERS: Record<Locale, Paper> = {
  'en-GB': { name: 'A4', width: 595, height: 842 },
  'en-US': { name: 'letter', width: 612, height: 792 },
};

export const PAGE_MARGIN = 42;

/** WebKit prints 1.25 CSS pixels to the point and Chromium 1.33, so WebKit's page is the smaller. */
const inPixels = (points: number): number => Math.floor((points - 2 * PAGE_MARGIN) * 1.25);

export const pageHeightOf = ({ height }: Paper): number => inPixels(height);

/** The narrower paper's, so that one layout fits both. */
export const PAGE_WIDTH = inPixels(PAPERS['en-GB'].width);
