import { useEffect, useEffectEvent } from 'react';

import { navigateToItem } from '@/hooks/navigation';
import { addDraft, findDraft, removeDraft, useCaptureStore } from '@/hooks/stores/capture-store';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { showSnackbar } from '@/hooks/stores/snackbar-store';
import { useBackgroundEffect } from '@/hooks/use-app-visibility';
import { useServices } from '@/hooks/use-services';
import { useDeviceState } from '@/hooks/use-settings';
import type { Services } from '@/services/create-services';
import type { CaptureDraft } from '@/types/capture';

import { showReminderPrompt } from '../reminders/ReminderPromptSheet';
import { type CaptureResult, CaptureSheet } from './CaptureSheet';
import { SavedSheet } from './SavedSheet';

/** Returns the + button's action. */
export function useAddLink(): () => void {
  const services = useServices();
  return () => void runCapture(services, services.capture.createDraft());
}

/** Opens a capture sheet for each incoming share, and for each draft that a restart interrupted. */
export function useIncomingShares(): void {
  const services = useServices();
  const storedDrafts = useDeviceState().data?.captureDrafts;

  const restoreDrafts = useEffectEvent(() => {
    for (const draft of storedDrafts ?? []) {
      // The sharing app is long gone, so there is nothing to return to.
      if (!findDraft(draft.id)) void runCapture(services, { ...draft, source: 'manual' });
    }
  });

  useBackgroundEffect(() => void persistDrafts(services));
  useEffect(() => {
    restoreDrafts();
    return services.device.shareReceiver.subscribe(
      (content) => void runCapture(services, services.capture.createDraft(content)),
    );
  }, [services]);
}

async function runCapture(services: Services, draft: CaptureDraft): Promise<void> {
  const results: CaptureResult[] = [];
  addDraft(draft);
  await showOverlay(
    <CaptureSheet initialDraft={draft} onFinish={(value) => results.push(value)} />,
  );
  removeDraft(draft.id);
  await persistDrafts(services);

  const [result] = results;
  if (result) {
    await showReminderPrompt(services, result.reminderMode);
    // Leaving may suspend the app, so the reminder is scheduled first.
    await services.notifications.syncNotifications();
  }

  const { returnToSourceApp } = services.device.shareReceiver;
  if (result?.opensItem) navigateToItem(result.itemId);
  else if (draft.source === 'share' && returnToSourceApp) returnToSourceApp();
  else if (result && draft.source === 'share') await showOverlay(<SavedSheet />);
  else if (result) showSnackbar({ message: 'Link saved' });
}

function persistDrafts({ capture, device }: Services): Promise<void> {
  const drafts = useCaptureStore.getState().drafts.filter((draft) => draft.url !== null);
  return capture.persistDrafts(drafts).catch(device.logError);
}
