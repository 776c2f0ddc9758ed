import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '@/types/device';

const ANDROID_12_API_LEVEL = 31;

export function createSystemSettings(): SystemSettings {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    openAppSettings: openSettings,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
