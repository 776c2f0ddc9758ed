import type { AppDependencies } from '@/types/dependencies';
import type { CalendarPreferences } from '@/types/device';
import type { SqlConnection } from '@/types/sql';

import { createFakeClock } from './fake-clock';
import {
  createFakeAppLifecycle,
  createFakeClipboard,
  createFakeConnectivity,
  createFakeLinkOpener,
  createFakeShareReceiver,
} from './fake-device';
import { createFakeFileStorage, createFakeImageStorage } from './fake-file-storage';
import { createFakeFileTransfer } from './fake-file-transfer';
import { createFakeHttpClient } from './fake-http-client';
import { createFakeNotifier } from './fake-notifier';
import { createFakeSpeech } from './fake-speech';

/** A Monday at noon, local time. */
const START_TIME = '2027-03-01T12:00';

export function createFakeDependencies<Connection extends SqlConnection>(connection: Connection) {
  const clock = createFakeClock(new Date(START_TIME));
  const fileStorage = createFakeFileStorage();
  const loggedErrors: unknown[] = [];
  const systemSettings: AppDependencies['systemSettings'] = {
    openAppSettings: async () => undefined,
    openExactAlarmSettings: null,
  };
  let idCount = 0;

  const dependencies = {
    appVersion: '1.0.0',
    openDatabase: async (): Promise<SqlConnection> => connection,
    generateId: () => `id-${String(++idCount).padStart(6, '0')}`,
    getCalendarPreferences: (): CalendarPreferences => ({ uses24HourClock: true, firstWeekday: 1 }),
    logError: (error: unknown) => void loggedErrors.push(error),
    appLifecycle: createFakeAppLifecycle(),
    clipboard: createFakeClipboard(),
    clock,
    connectivity: createFakeConnectivity(),
    fileStorage,
    fileTransfer: createFakeFileTransfer(),
    haptics: { playTick: async () => undefined },
    httpClient: createFakeHttpClient(),
    imageStorage: createFakeImageStorage(fileStorage),
    linkOpener: createFakeLinkOpener(),
    notifier: createFakeNotifier(clock),
    shareReceiver: createFakeShareReceiver(),
    speech: createFakeSpeech(),
    systemAppearance: { applyTheme: async () => undefined, hideSplashScreen: () => undefined },
    systemSettings,
  } satisfies AppDependencies;

  return { ...dependencies, connection, loggedErrors };
}
