import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';

import { useStartup } from '@/hooks/use-startup';
import { useThemeScheme } from '@/hooks/use-theme';

import { FailureScreen } from './FailureScreen';

/** Holds the splash screen until the fonts, the library and the theme are ready. */
export function StartupGate({ children }: PropsWithChildren) {
  const startup = useStartup();
  const colorScheme = useThemeScheme();
  if (startup.status === 'loading') return null;
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {startup.status === 'ready' ? (
        children
      ) : (
        <FailureScreen
          title="Your library couldn’t be opened"
          error={startup.error}
          onRetry={startup.retry}
        />
      )}
    </>
  );
}
