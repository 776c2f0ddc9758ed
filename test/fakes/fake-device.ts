import type {
  AppLifecycle,
  AppVisibility,
  Clipboard,
  Connectivity,
  LinkOpener,
  NetworkState,
  SharedContent,
  ShareReceiver,
} from '@/types/device';
import { createEventEmitter } from '@/utils/event-emitter';

import { createBufferedEvents } from './buffered-events';

export function createFakeShareReceiver() {
  const shares = createBufferedEvents<SharedContent>();
  const receiver: ShareReceiver = { subscribe: shares.subscribe, returnToSourceApp: null };
  return Object.assign(receiver, {
    shareText: (text: string, title = '') => shares.emit({ text, title }),
  });
}

export function createFakeConnectivity() {
  const changes = createEventEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, isCellular: false };
  const connectivity: Connectivity = { getState: async () => state, subscribe: changes.subscribe };
  return Object.assign(connectivity, {
    setState(patch: Partial<NetworkState>): void {
      state = { ...state, ...patch };
      changes.emit(state);
    },
  });
}

export function createFakeAppLifecycle() {
  const changes = createEventEmitter<AppVisibility>();
  let visibility: AppVisibility = 'foreground';
  const lifecycle: AppLifecycle = {
    getVisibility: () => visibility,
    subscribe: changes.subscribe,
    reloadApp: async () => undefined,
  };
  return Object.assign(lifecycle, {
    setVisibility(nextVisibility: AppVisibility): void {
      visibility = nextVisibility;
      changes.emit(visibility);
    },
  });
}

export function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    getText: async () => content,
    async setText(text) {
      content = text;
    },
  };
}

export function createFakeLinkOpener() {
  const openedUrls: string[] = [];
  const sharedUrls: string[] = [];
  const opener: LinkOpener = {
    openInBrowser: async (url) => void openedUrls.push(url),
    shareLink: async (url) => void sharedUrls.push(url),
  };
  return Object.assign(opener, { openedUrls, sharedUrls });
}
