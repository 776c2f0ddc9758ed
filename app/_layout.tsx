import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useIncomingShares } from '@/components/capture/use-capture-flow';
import { NavigationTheme } from '@/components/root/ThemeProvider';
import { useNotificationResponses } from '@/components/root/use-notification-responses';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { useServices } from '@/hooks/use-services';

export { RenderFailureScreen as ErrorBoundary } from '@/components/root/FailureScreen';

/** Puts the tabs under any screen that a deep link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { lifecycle } = useServices();
  useIncomingShares();
  useNotificationResponses();
  useEffect(() => lifecycle.startBackgroundWork(), [lifecycle]);

  return (
    <NavigationTheme>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayHost>
      <SnackbarHost />
    </NavigationTheme>
  );
}
