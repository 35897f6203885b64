import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from '@/constants/tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Turns a file's style factory into a hook. The factory runs once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(factory(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
