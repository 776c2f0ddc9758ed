import type { CaptureDraft } from './capture';
import type { ItemSort } from './item-list';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The user's preferences. Times are local `HH:mm` values; `weeklyDay` 0 is Sunday. */
export interface Settings {
  digestEnabled: boolean;
  digestTime: string;
  digestMax: number;
  weeklyEnabled: boolean;
  weeklyDay: number;
  weeklyTime: string;
  customRemindersEnabled: boolean;
  quietStart: string | null;
  quietEnd: string | null;
  theme: ThemePreference;
  itemSort: ItemSort;
  readerFontSize: number;
  speechRate: number;
}

/** State that belongs to this installation and is never exported. */
export interface DeviceState {
  lastProcessedAt: string | null;
  /** The time zone and times from which the stored digest `dueAt` values were computed. */
  digestTimeKey: string | null;
  permissionPrompt: 'unseen' | 'explained' | 'requested';
  hasOfferedExactAlarms: boolean;
  hasSeenIntroduction: boolean;
  captureDrafts: CaptureDraft[];
}
