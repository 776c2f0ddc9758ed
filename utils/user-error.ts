/** An error whose message is written for the user and is shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

/** Returns the sentence to show for `error`, or `fallbackMessage` if its cause is unknown. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserError) return error.message;
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'Your phone’s storage is full. Free up some space and try again.';
  }
  return fallbackMessage;
}
