import { fill, picture, stroke } from '@/art/svg';
import type { PainScore, WellBeingLevel } from '@/constants/scales';
import { palettes, type Scheme } from '@/constants/tokens';

function face(bend: number, scheme: Scheme): string {
  return picture(100, 100, [
    fill('M50 5C95 5 92 95 50 95S5 5 50 5Z', palettes[scheme].line),
    stroke(`M33 45h8M59 45h8M38 70q12 ${bend} 24 0`, palettes[scheme].text, 3),
  ]);
}

export const painFace = (score: PainScore | null, scheme: Scheme): string =>
  face(score === null ? 0 : 9 - 2 * score, scheme);

export const wellBeingFace = (level: WellBeingLevel, scheme: Scheme): string =>
  face(10 - 6 * level, scheme);
