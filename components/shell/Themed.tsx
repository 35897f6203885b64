import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from '@/components/ui/theme';
import { palettes } from '@/constants/tokens';
import { matchSystemChrome } from '@/device/chrome';
import type { Appearance } from '@/types/settings';

interface ThemedProps {
  appearance: Appearance;
  children: ReactNode;
}

export function Themed({ appearance, children }: ThemedProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  useEffect(() => matchSystemChrome(appearance, palettes[scheme].page), [appearance, scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
