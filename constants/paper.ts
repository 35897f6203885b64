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
