import type { Appearance } from '@/types/settings';

export function matchSystemChrome(appearance: Appearance, page: string): void {
  const { style } = document.documentElement;
  style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  style.backgroundColor = page;
}
