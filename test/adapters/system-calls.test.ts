import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { clipboard } from '@/adapters/clipboard';
import { haptics } from '@/adapters/haptics';
import { generateId } from '@/adapters/id-generator';
import { linkOpener } from '@/adapters/link-opener';
import { createSystemSettings } from '@/adapters/system-settings';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.morrowmark' } } }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count: number) => new Uint8Array(count).fill(1),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual<object>('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const LINK_URL = 'https://a.example/';

function createAndroidSettings(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createSystemSettings();
}

it('builds an id from the bytes of expo-crypto', () => {
  expect(generateId()).toBe('01010101-0101-4101-8101-010101010101');
});

it('copies text', async () => {
  await clipboard.setText('A sentence');

  expect(setStringAsync).toHaveBeenCalledWith('A sentence');
});

it('plays a light impact as the tick', async () => {
  await haptics.playTick();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('opens the browser in the task of the app', async () => {
  await linkOpener.openInBrowser(LINK_URL);

  expect(openBrowserAsync).toHaveBeenCalledWith(LINK_URL, { createTask: false });
});

it.each([
  ['ios', { url: LINK_URL }],
  ['android', { message: LINK_URL }],
] as const)('shares a link on %s as %j', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkOpener.shareLink(LINK_URL);

  expect(share).toHaveBeenCalledWith(expectedContent);
});

it('opens the exact-alarm setting of this app on Android 12', async () => {
  await createAndroidSettings(31).openExactAlarmSettings?.();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.morrowmark',
  });
});

it('offers no exact-alarm setting before Android 12', () => {
  expect(createAndroidSettings(30).openExactAlarmSettings).toBeNull();
});
