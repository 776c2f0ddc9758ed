import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/hooks/stores/settings-store';
import { ThemeContext } from '@/hooks/use-theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={colorScheme}>{children}</ThemeContext>;
}
