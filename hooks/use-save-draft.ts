import { useMutation } from '@tanstack/react-query';

import type { SaveOptions } from '@/services/capture/capture-service';
import type { CaptureDraft } from '@/types/capture';

import { useServices } from './use-services';

export function useSaveDraft() {
  const { capture } = useServices();
  return useMutation({
    mutationFn: ({ draft, ...options }: SaveOptions & { draft: CaptureDraft }) =>
      capture.saveDraft(draft, options),
  });
}

export function useAppendNote(itemId: string) {
  const { capture } = useServices();
  return useMutation({ mutationFn: (note: string) => capture.appendNote(itemId, note) });
}
