import type { DeviceState, Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  digestEnabled: true,
  digestTime: '09:00',
  digestMax: 10,
  weeklyEnabled: true,
  weeklyDay: 0,
  weeklyTime: '18:00',
  customRemindersEnabled: true,
  quietStart: null,
  quietEnd: null,
  theme: 'system',
  itemSort: 'newest',
  readerFontSize: 18,
  speechRate: 1,
};

export const DEFAULT_DEVICE_STATE: DeviceState = {
  lastProcessedAt: null,
  digestTimeKey: null,
  permissionPrompt: 'unseen',
  hasOfferedExactAlarms: false,
  hasSeenIntroduction: false,
  captureDrafts: [],
};
