import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { ThemeContext, useThemeScheme } from '@/hooks/use-theme';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={colorScheme}>{children}</ThemeContext>;
}

/** Colours what the navigators draw behind screens, which shows during a transition. */
export function NavigationTheme({ children }: PropsWithChildren) {
  const theme = NAVIGATION_THEMES[useThemeScheme()];
  return <NavigationThemeProvider value={theme}>{children}</NavigationThemeProvider>;
}
