import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/types/device';

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};
