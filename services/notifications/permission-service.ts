import { getDeviceState, saveDeviceState } from '@/database/settings-repository';
import type { ReminderMode } from '@/types/item';

import type { ServiceContext } from '../service-context';

/** `postponed` means that the user declined the explanation, so the system has not asked yet. */
export type PermissionState = 'granted' | 'unasked' | 'postponed' | 'denied';

export type ReminderPrompt = 'notifications' | 'exactAlarms';

export function createPermissionService({ database, notifier, systemSettings }: ServiceContext) {
  async function getPermissionState(): Promise<PermissionState> {
    const { isGranted, canAskAgain } = await notifier.getPermissionStatus();
    if (isGranted) return 'granted';
    // Android reports the same status before the first prompt and after one denial.
    const { permissionPrompt } = await database.runQuery(getDeviceState);
    if (!canAskAgain || permissionPrompt === 'requested') return 'denied';
    return permissionPrompt === 'explained' ? 'postponed' : 'unasked';
  }

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    await database.runTransaction((sql) => saveDeviceState(sql, { permissionPrompt: 'requested' }));
  }

  /** Returns the prompt to show after the user chose `mode`, and records that it was shown. */
  async function takeReminderPrompt(mode: ReminderMode): Promise<ReminderPrompt | null> {
    if (mode === 'none') return null;
    const permissionState = await getPermissionState();
    if (permissionState === 'unasked') {
      await database.runTransaction((sql) =>
        saveDeviceState(sql, { permissionPrompt: 'explained' }),
      );
      return 'notifications';
    }

    const needsExactAlarms =
      mode === 'custom' && permissionState === 'granted' && systemSettings.openExactAlarmSettings;
    if (!needsExactAlarms) return null;
    return database.runSilentTransaction(async (sql) => {
      if ((await getDeviceState(sql)).hasOfferedExactAlarms) return null;
      await saveDeviceState(sql, { hasOfferedExactAlarms: true });
      return 'exactAlarms';
    });
  }

  return { getPermissionState, requestPermission, takeReminderPrompt };
}
