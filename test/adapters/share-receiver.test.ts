import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { BackHandler, Platform } from 'react-native';

import { createShareReceiver } from '@/adapters/share-receiver';
import { redirectSystemPath } from '@/app/+native-intent';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  createURL: () => 'morrowmark://',
  getLinkingURL: jest.fn(() => null),
}));

// The library's own parser runs; only its native module is replaced.
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual<object>('expo-share-intent'),
  ShareIntentModule: {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));

const nativeModule = ShareIntentModule as unknown as Record<string, jest.Mock>;
const IOS_SHARE_URL = 'morrowmark://dataUrl=morrowmarkShareKey#weburl';

function subscribeOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  const receiver = createShareReceiver(jest.fn());
  receiver.subscribe(listener);
  return { receiver, listener };
}

function emitShare(value: unknown): void {
  nativeModule.addListener?.mock.calls.find(([name]) => name === 'onChange')[1]({ value });
}

it('asks Android for the share that launched the app', () => {
  subscribeOn('android');

  expect(nativeModule.getShareIntent).toHaveBeenCalledWith('');
});

it('asks iOS for the share that launched the app', () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(IOS_SHARE_URL);

  subscribeOn('ios');

  expect(nativeModule.getShareIntent).toHaveBeenCalledWith(IOS_SHARE_URL);
});

it('asks iOS for a share only when a URL announces one', () => {
  subscribeOn('ios');
  const handleUrl = jest.mocked(addEventListener).mock.lastCall?.[1];

  handleUrl?.({ url: 'morrowmark://digest' });
  handleUrl?.({ url: IOS_SHARE_URL });

  expect(nativeModule.getShareIntent?.mock.calls).toEqual([[IOS_SHARE_URL]]);
});

it('passes on the whole shared text', () => {
  const { listener } = subscribeOn('android');

  emitShare({ text: 'Look: https://a.example/x_(y),z', meta: { title: 'A title' } });

  expect(listener).toHaveBeenCalledWith({
    text: 'Look: https://a.example/x_(y),z',
    title: 'A title',
  });
});

it('prefers the address bar to the base URL that Safari reports', () => {
  const { listener } = subscribeOn('ios');
  const meta = JSON.stringify({ title: 'A title', 'morrowmark:url': 'https://a.example/page' });

  emitShare(JSON.stringify({ weburls: [{ url: 'https://a.example/', meta }] }));

  expect(listener).toHaveBeenCalledWith({ text: 'https://a.example/page', title: 'A title' });
});

it('clears a share once it is received', () => {
  subscribeOn('ios');

  emitShare(JSON.stringify({ text: 'hello' }));

  expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('morrowmarkShareKey');
});

it('returns to the source app on Android', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  subscribeOn('android').receiver.returnToSourceApp?.();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

it.each([
  [IOS_SHARE_URL, true, '/'],
  [IOS_SHARE_URL, false, null],
  ['morrowmark://digest', true, 'morrowmark://digest'],
])('routes %s, with initial %s, to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
