import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS, type ColorScheme } from '@/constants/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Builds a style sheet for each colour scheme once, and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeScheme()];
  };
}
