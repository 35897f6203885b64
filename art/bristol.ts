import { picture, stroke } from '@/art/svg';
import { stoolColours } from '@/constants/artColours';
import type { BristolType } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const FORMS: Record<BristolType, [string, number]> = {
  1: ['M25 35h1M50 25h1M75 40h1M35 65h1M62 68h1', 18],
  2: ['M20 70h1M35 60h1M50 50h1M65 42h1M80 32h1', 26],
  3: ['M20 70L80 32', 28],
  4: ['M15 75C50 80 45 25 85 25', 20],
  5: ['M22 35h14M62 40h14M38 70h18', 24],
  6: ['M20 60l15-15 10 20 15-25 20 22-50 4', 20],
  7: ['M12 60h76M25 70h50M30 50h40', 12],
};

export function bristolPicture(type: BristolType, scheme: Scheme): string {
  const [d, width] = FORMS[type];
  return picture(100, 100, [stroke(d, stoolColours[scheme], width)]);
}
