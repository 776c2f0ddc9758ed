import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, COLORS, type ColorScheme } from '@/constants/colors';

import { useSettingsStore } from './stores/settings-store';

export function useThemeScheme(): ColorScheme {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemScheme : preference;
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
