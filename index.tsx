import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { appLifecycle } from '@/adapters/app-lifecycle';
import { registerBackgroundTask } from '@/adapters/background-task';
import { getCalendarPreferences } from '@/adapters/calendar-preferences';
import { clipboard } from '@/adapters/clipboard';
import { createClock } from '@/adapters/clock';
import { connectivity } from '@/adapters/connectivity';
import { fileStorage } from '@/adapters/file-storage';
import { fileTransfer } from '@/adapters/file-transfer';
import { haptics } from '@/adapters/haptics';
import { httpClient } from '@/adapters/http-client';
import { generateId } from '@/adapters/id-generator';
import { imageStorage } from '@/adapters/image-storage';
import { linkOpener } from '@/adapters/link-opener';
import { createNotifier } from '@/adapters/notifier';
import { createShareReceiver } from '@/adapters/share-receiver';
import { speech } from '@/adapters/speech';
import { openDatabase } from '@/adapters/sqlite-connection';
import { createSystemAppearance } from '@/adapters/system-appearance';
import { createSystemSettings } from '@/adapters/system-settings';
import { AppRoot } from '@/components/root/AppRoot';
import { createServices } from '@/services/create-services';

const logError = console.error;

// At module scope, so that the background task and a second React root share one instance.
const services = createServices({
  appVersion: Constants.expoConfig?.version ?? '',
  openDatabase,
  generateId,
  getCalendarPreferences,
  logError,
  appLifecycle,
  clipboard,
  clock: createClock(),
  connectivity,
  fileStorage,
  fileTransfer,
  haptics,
  httpClient,
  imageStorage,
  linkOpener,
  notifier: createNotifier(),
  shareReceiver: createShareReceiver(logError),
  speech,
  systemAppearance: createSystemAppearance(logError),
  systemSettings: createSystemSettings(),
});

registerBackgroundTask(services.lifecycle.runBackgroundTask, logError);
registerRootComponent(function App() {
  return <AppRoot services={services} />;
});
