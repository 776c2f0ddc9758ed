import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from './use-services';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices().device;
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getVisibility) === 'foreground';
}

/** Calls `onBackground` each time the app leaves the screen, the last safe moment to save. */
export function useBackgroundEffect(onBackground: () => void): void {
  const { appLifecycle } = useServices().device;
  const handleBackground = useEffectEvent(onBackground);
  useEffect(
    () =>
      appLifecycle.subscribe((visibility) => {
        if (visibility === 'background') handleBackground();
      }),
    [appLifecycle],
  );
}
