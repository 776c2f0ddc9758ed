import { create } from 'zustand';

import type { CaptureDraft } from '@/types/capture';

/** The drafts of the open capture sheets, oldest first. */
export const useCaptureStore = create<{ drafts: CaptureDraft[] }>(() => ({ drafts: [] }));

export function findDraft(draftId: string): CaptureDraft | undefined {
  return useCaptureStore.getState().drafts.find(({ id }) => id === draftId);
}

export function addDraft(draft: CaptureDraft): void {
  useCaptureStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
}

export function replaceDraft(nextDraft: CaptureDraft): void {
  useCaptureStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === nextDraft.id ? nextDraft : draft)),
  }));
}

export function removeDraft(draftId: string): void {
  useCaptureStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}
