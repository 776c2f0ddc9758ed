import { useServices } from '@/hooks/use-services';
import type { ReminderMode } from '@/types/item';

import { useCloseOnSuccess } from '../items/item-sheet';
import { showReminderPrompt } from './ReminderPromptSheet';

/** Returns a function that saves a reminder, closes its sheet, and only then asks for permission. */
export function useFinishReminderChange(onDone?: () => void) {
  const services = useServices();
  const closeOnSuccess = useCloseOnSuccess(onDone);
  return async (saveChange: () => Promise<boolean>, mode: ReminderMode): Promise<void> => {
    if (await closeOnSuccess(saveChange)) await showReminderPrompt(services, mode);
  };
}
