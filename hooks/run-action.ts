import type { UndoAction } from '@/types/item';
import { getUserMessage } from '@/utils/user-error';

import { showSnackbar } from './stores/snackbar-store';

export const SAVE_FAILED_MESSAGE = 'That change couldn’t be saved. Please try again.';

/** Returns the message that a form shows for its mutation's `error`, if there is one. */
export function getSaveErrorMessage(error: Error | null): string | null {
  return error && getUserMessage(error, SAVE_FAILED_MESSAGE);
}

/** Runs `task` and shows any failure in a snackbar. Resolves with whether it succeeded. */
export async function runAction(
  task: () => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    showSnackbar({ message: getUserMessage(error, failureMessage) });
    return false;
  }
}

/** As `runAction`, and confirms success with `message` and an Undo button. */
export function runUndoableAction(
  task: () => Promise<UndoAction>,
  message: string,
): Promise<boolean> {
  return runAction(async () => {
    const undoAction = await task();
    showSnackbar({ message, action: { label: 'Undo', onPress: () => void runAction(undoAction) } });
  });
}
