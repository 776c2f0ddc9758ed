import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/font-assets';

import { useSettingsStore } from './stores/settings-store';
import { useServices } from './use-services';
import { useDeviceState } from './use-settings';
import { useColors } from './use-theme';

type Startup =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; error: unknown; retry: () => void };

export function useStartup(): Startup {
  const { lifecycle, settings, device } = useServices();
  // A font that fails to load leaves the system's, which is no reason to stop.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const library = useQuery({
    queryKey: ['library'],
    queryFn: () => lifecycle.openLibrary().then(() => true),
    staleTime: 'static',
  });
  const storedSettings = useQuery({
    queryKey: ['settings'],
    queryFn: async () => {
      const values = await settings.getSettings();
      useSettingsStore.setState(values);
      return values;
    },
  });
  const queries = [library, storedSettings, useDeviceState()];

  const missingQueries = queries.filter((query) => query.data === undefined);
  const error = missingQueries.find((query) => query.error)?.error;
  const isLoading = !(areFontsLoaded || fontError) || (missingQueries.length > 0 && !error);

  const theme = useSettingsStore((state) => state.theme);
  const { background } = useColors();
  useEffect(() => {
    if (isLoading) return;
    const { systemAppearance, logError } = device;
    systemAppearance
      .applyTheme(theme === 'system' ? null : theme, background)
      .catch(logError)
      .finally(() => systemAppearance.hideSplashScreen());
  }, [device, isLoading, theme, background]);

  if (isLoading) return { status: 'loading' };
  if (!error) return { status: 'ready' };
  return {
    status: 'failed',
    error,
    retry: () => missingQueries.forEach((query) => void query.refetch()),
  };
}
