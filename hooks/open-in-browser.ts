import type { LinkOpener } from '@/types/device';

import { runAction } from './run-action';

/** Shows a failure in a snackbar. Resolves with whether the browser opened. */
export function openInBrowser(linkOpener: LinkOpener, url: string): Promise<boolean> {
  return runAction(() => linkOpener.openInBrowser(url), 'No browser could open this link.');
}
