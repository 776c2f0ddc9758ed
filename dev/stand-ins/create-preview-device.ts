import { expo as appConfig } from '@/app.json';
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
  createFakeShareReceiver,
} from '@/test/fakes/fake-device';
import { createFakeNotifier } from '@/test/fakes/fake-notifier';
import type { AppDependencies } from '@/types/dependencies';
import type { CalendarPreferences } from '@/types/device';

import { createBrowserClock } from './browser-clock';
import { openBrowserConnection } from './browser-connection';
import { createBrowserImageStorage, openBrowserFileStorage } from './browser-file-storage';
import { browserHttpClient } from './browser-http-client';
import { createBrowserSpeech } from './browser-speech';
import { browserFileTransfer } from './file-transfer';
import { getPreviewState, updatePreviewState } from './preview-state';

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;

export async function createPreviewDevice() {
  const { isOnline, permission } = getPreviewState();
  const connection = await openBrowserConnection();
  const fileStorage = await openBrowserFileStorage();
  const clock = createBrowserClock();

  const connectivity = createFakeConnectivity();
  connectivity.setState({ isOnline });

  const notifier = createFakeNotifier(clock);
  notifier.setPermission(permission);

  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    appLifecycle.setVisibility(document.hidden ? 'background' : 'foreground'),
  );

  return {
    appVersion: appConfig.version,
    connection,
    openDatabase: async () => connection,
    generateId: () => crypto.randomUUID(),
    getCalendarPreferences,
    logError: console.error,
    appLifecycle,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text: string) => navigator.clipboard.writeText(text),
    },
    clock,
    connectivity,
    fileStorage,
    fileTransfer: browserFileTransfer,
    haptics: { playTick: async () => undefined },
    httpClient: browserHttpClient,
    imageStorage: createBrowserImageStorage(fileStorage),
    linkOpener: {
      openInBrowser: async (url: string) => void window.open(url, '_blank', 'noopener'),
      shareLink: (url: string) => navigator.clipboard.writeText(url),
    },
    notifier: {
      ...notifier,
      async requestPermission() {
        const status = await notifier.requestPermission();
        updatePreviewState({ permission: status.isGranted ? 'granted' : 'denied' });
        return status;
      },
    },
    shareReceiver: createFakeShareReceiver(),
    speech: createBrowserSpeech(),
    systemAppearance: { applyTheme: async () => undefined, hideSplashScreen: () => undefined },
    systemSettings: {
      openAppSettings: async () => alert('Use “Deny notifications” in the control panel.'),
      openExactAlarmSettings: null,
    },
  } satisfies AppDependencies & { connection: unknown };
}

function getCalendarPreferences(): CalendarPreferences {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { uses24HourClock: !hour12, firstWeekday: hour12 ? 0 : 1 };
}
