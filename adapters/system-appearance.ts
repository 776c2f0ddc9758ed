import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/types/device';

/** Create it at module scope, where it holds the splash screen until the theme is known. */
export function createSystemAppearance(logError: (error: unknown) => void): SystemAppearance {
  preventAutoHideAsync().catch(logError);
  return {
    async applyTheme(colorScheme, backgroundColor) {
      Appearance.setColorScheme(colorScheme ?? 'unspecified');
      await setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: hide,
  };
}
