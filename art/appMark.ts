import { fill, picture } from '@/art/svg';
import { markColours } from '@/constants/artColours';

export type MarkUse = 'icon' | 'adaptive' | 'splash' | 'notification' | 'favicon';

export function appMark(use: MarkUse): string {
  const bare = use === 'adaptive' || use === 'notification';
  return picture(100, 100, [
    bare ? '' : fill('M0 0h100v100H0Z', markColours.ground),
    fill('M34 29h32v42H34Z', markColours.paper),
  ]);
}
