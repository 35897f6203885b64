import { useTextScale } from '@/device/textSize';

/** Past this text size, what stood side by side goes one under another. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
