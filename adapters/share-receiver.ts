import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { BackHandler, Platform } from 'react-native';

import type { SharedContent, ShareReceiver } from '@/types/device';

/** Set by `preprocessorInjectJS` in app.json: Safari's own URL is wrong on pages with `<base>`. */
const PAGE_URL_META = 'morrowmark:url';

/** Uses the library's native module, because its hook would tie the share to one React root. */
export function createShareReceiver(logError: (error: unknown) => void): ShareReceiver {
  // Android ignores the URL and reports the launch intent. iOS needs the URL that announced it.
  function requestShare(url: string | null): void {
    if (Platform.OS === 'ios' && !url?.includes('://dataUrl=')) return;
    Promise.resolve(ShareIntentModule?.getShareIntent(url ?? '')).catch(logError);
  }

  return {
    subscribe(listener) {
      const subscriptions = [
        ShareIntentModule?.addListener('onChange', ({ value }) => {
          // Cleared at once, or iOS would report the same share again after a reload.
          void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
          listener(toSharedContent(value));
        }),
        ShareIntentModule?.addListener('onError', ({ value }) => logError(new Error(value))),
        addEventListener('url', ({ url }) => requestShare(url)),
      ];
      requestShare(getLinkingURL());
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
    returnToSourceApp: Platform.OS === 'android' ? () => BackHandler.exitApp() : null,
  };
}

// `webUrl` is not used: the library's pattern cuts URLs at commas, parentheses and non-ASCII.
function toSharedContent(value: Parameters<typeof parseShareIntent>[0]): SharedContent {
  const { text, meta } = parseShareIntent(value, {});
  return { text: meta?.[PAGE_URL_META] ?? text ?? '', title: meta?.title ?? '' };
}
