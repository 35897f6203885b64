import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '@/types/settings';

/** Makes what the system draws (pickers, keyboard, the window's ground) match the app. */
export function matchSystemChrome(appearance: Appearance, page: string): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(page);
}
