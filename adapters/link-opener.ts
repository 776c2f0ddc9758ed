import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import type { LinkOpener } from '@/types/device';

export const linkOpener: LinkOpener = {
  async openInBrowser(url) {
    // Without a task of its own, Android's Back returns from the page to the app.
    await openBrowserAsync(url, { createTask: false });
  },
  async shareLink(url) {
    // Android shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
