import { usePermissionActions, usePermissionState } from '@/hooks/use-permission';

import { Banner } from '../ui/Banner';

/** Renders nothing while notifications are allowed, or before the user has been asked. */
export function PermissionBanner() {
  const permissionState = usePermissionState();
  const { openAppSettings, requestPermission } = usePermissionActions();
  if (permissionState !== 'denied' && permissionState !== 'postponed') return null;

  // iOS lists an app's notification switch only after the app has asked.
  const action =
    permissionState === 'denied'
      ? { label: 'Open system settings', onPress: () => void openAppSettings() }
      : { label: 'Turn on notifications', onPress: () => void requestPermission() };
  return (
    <Banner
      icon="bell-off"
      title="Notifications are off"
      description="Your digest and reminders still appear in the app."
      action={action}
    />
  );
}
