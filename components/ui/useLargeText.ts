import { LARGE_TEXT_SCALE } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';

export function useLargeText(): boolean {
  return useTextScale() > LARGE_TEXT_SCALE;
}
