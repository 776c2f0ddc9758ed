import type { Unsubscribe } from '@/utils/event-emitter';

export interface Clock {
  getNow(): Date;
  /** The time zone that `Date` uses. */
  getTimeZone(): string;
  /** True once the device's time zone differs from the one that `Date` uses. */
  isTimeZoneStale(): boolean;
  setTimer(fireAt: Date, callback: () => void): Unsubscribe;
}

export interface SharedContent {
  text: string;
  title: string;
}

export interface ShareReceiver {
  /** Also delivers the share that launched the app, once. */
  subscribe(listener: (content: SharedContent) => void): Unsubscribe;
  /** Null where the system offers no way back to the sharing app (iOS). */
  returnToSourceApp: (() => void) | null;
}

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface Connectivity {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export type AppVisibility = 'foreground' | 'background';

export interface AppLifecycle {
  getVisibility(): AppVisibility;
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
  reloadApp(): Promise<void>;
}

export interface LinkOpener {
  /** Resolves when the browser opens (Android) or closes (iOS). */
  openInBrowser(url: string): Promise<void>;
  shareLink(url: string): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Null where alarms are always exact (iOS, and Android before 12). */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface SystemAppearance {
  /** Themes what the app does not draw: the root view, the keyboard and system sheets. */
  applyTheme(colorScheme: 'light' | 'dark' | null, backgroundColor: string): Promise<void>;
  hideSplashScreen(): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Haptics {
  playTick(): Promise<void>;
}

export interface SpeechOptions {
  rate: number;
  language: string | null;
}

export interface Speech {
  /** Resolves when the utterance ends. Android accepts at most 4,000 characters. */
  speakText(text: string, options: SpeechOptions): Promise<'finished' | 'stopped'>;
  stopSpeaking(): Promise<void>;
}

export interface CalendarPreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
