import { useQuery } from '@tanstack/react-query';

import { runAction } from './run-action';
import { useServices } from './use-services';

const SETTINGS_FAILED_MESSAGE = 'The system settings couldn’t be opened.';

/** Foregrounding emits a change event, which rechecks this after a visit to system settings. */
export function usePermissionState() {
  const { permissions } = useServices();
  return useQuery({ queryKey: ['permissionState'], queryFn: permissions.getPermissionState }).data;
}

export function usePermissionActions() {
  const { permissions, device } = useServices();
  const { openAppSettings, openExactAlarmSettings } = device.systemSettings;
  return {
    requestPermission: () =>
      runAction(permissions.requestPermission, 'Notifications couldn’t be turned on.'),
    openAppSettings: () => runAction(openAppSettings, SETTINGS_FAILED_MESSAGE),
    openExactAlarmSettings:
      openExactAlarmSettings && (() => runAction(openExactAlarmSettings, SETTINGS_FAILED_MESSAGE)),
  };
}
