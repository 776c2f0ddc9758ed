import { useEffect, useMemo } from 'react';

import type { Services } from '@/services/create-services';
import { createCooldown } from '@/utils/cooldown';

import { useBackgroundEffect } from './use-app-visibility';
import { useServices } from './use-services';

const SAVE_DELAY_MS = 1000;

/** Returns the function that records the first visible block. It is saved when scrolling rests. */
export function useReadingPosition(itemId: string): (blockIndex: number) => void {
  const services = useServices();
  const { setPosition, savePosition } = useMemo(
    () => createPositionWriter(services, itemId),
    [services, itemId],
  );
  useBackgroundEffect(savePosition);
  useEffect(() => savePosition, [savePosition]);
  return setPosition;
}

function createPositionWriter({ reader, device }: Services, itemId: string) {
  const saveDelay = createCooldown(SAVE_DELAY_MS, savePosition);
  let unsavedBlockIndex: number | null = null;

  function savePosition(): void {
    saveDelay.cancelTimer();
    if (unsavedBlockIndex === null) return;
    reader.saveReadingPosition(itemId, unsavedBlockIndex).catch(device.logError);
    unsavedBlockIndex = null;
  }

  function setPosition(blockIndex: number): void {
    unsavedBlockIndex = blockIndex;
    saveDelay.restartTimer();
  }

  return { setPosition, savePosition };
}
