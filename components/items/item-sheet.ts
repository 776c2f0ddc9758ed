import { useRef } from 'react';

import { useOverlay } from '@/hooks/stores/overlay-store';

/** The props of a sheet that changes one item or a selection. */
export interface ItemSheetProps {
  itemIds: string[];
  subtitle: string;
  onDone?: () => void;
}

/** Returns a function that runs a change and closes the sheet if it succeeds. */
export function useCloseOnSuccess(onDone?: () => void) {
  const { close } = useOverlay();
  // A double tap would otherwise apply the change twice, and Undo would revert only the second.
  const isStartedRef = useRef(false);
  return async (saveChange: () => Promise<boolean>): Promise<boolean> => {
    if (isStartedRef.current) return false;
    isStartedRef.current = true;
    const isSaved = await saveChange();
    isStartedRef.current = isSaved;
    if (isSaved) {
      close();
      onDone?.();
    }
    return isSaved;
  };
}
