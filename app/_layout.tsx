import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useIncomingShares } from '@/components/capture/use-capture-flow';
import { useNotificationResponses } from '@/components/root/use-notification-responses';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';

export { RenderFailureScreen as ErrorBoundary } from '@/components/root/FailureScreen';

/** Puts the tabs under any screen that a deep link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { lifecycle } = useServices();
  const backgroundColor = useColors().background;
  useIncomingShares();
  useNotificationResponses();
  useEffect(() => lifecycle.startBackgroundWork(), [lifecycle]);

  return (
    <>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      </OverlayHost>
      <SnackbarHost />
    </>
  );
}
