import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/hooks/query-client';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/create-services';

import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [queryClient] = useState(createQueryClient);
  const { reportUserActivity } = services.previews;

  // Every write refreshes the screens this way, whether or not a screen started it.
  useEffect(
    () => services.database.subscribeToChanges(() => void queryClient.invalidateQueries()),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          {/* Article extraction blocks the thread, so it waits for a pause in touches. */}
          <SafeAreaProvider onTouchStart={reportUserActivity} onTouchMove={reportUserActivity}>
            <KeyboardProvider>
              <ThemeProvider>
                <StartupGate>{children}</StartupGate>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
