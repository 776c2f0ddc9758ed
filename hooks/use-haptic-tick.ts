import { useCallback } from 'react';

import { useServices } from './use-services';

export function useHapticTick(): () => void {
  const { haptics, logError } = useServices().device;
  return useCallback(() => void haptics.playTick().catch(logError), [haptics, logError]);
}
