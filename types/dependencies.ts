import type {
  AppLifecycle,
  CalendarPreferences,
  Clipboard,
  Clock,
  Connectivity,
  Haptics,
  LinkOpener,
  ShareReceiver,
  Speech,
  SystemAppearance,
  SystemSettings,
} from './device';
import type { FileStorage, FileTransfer, ImageStorage } from './files';
import type { HttpClient } from './http';
import type { Notifier } from './notifier';
import type { SqlConnection } from './sql';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface AppDependencies {
  appVersion: string;
  openDatabase: () => Promise<SqlConnection>;
  generateId: () => string;
  getCalendarPreferences: () => CalendarPreferences;
  /** Records a failure locally. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  httpClient: HttpClient;
  imageStorage: ImageStorage;
  linkOpener: LinkOpener;
  notifier: Notifier;
  shareReceiver: ShareReceiver;
  speech: Speech;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
}
