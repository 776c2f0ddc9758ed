import { useQuery } from '@tanstack/react-query';

import type { Highlight, TextRange } from '@/types/article';

import { runAction, runUndoableAction } from './run-action';
import { showSnackbar } from './stores/snackbar-store';
import { useServices } from './use-services';

export function useHighlights(itemId: string) {
  const { reader } = useServices();
  return useQuery({
    queryKey: ['highlights', itemId],
    queryFn: () => reader.getHighlights(itemId),
  });
}

export function useHighlightActions() {
  const { reader, device } = useServices();

  async function copyText(text: string): Promise<void> {
    const isCopied = await runAction(
      () => device.clipboard.setText(text),
      'This text couldn’t be copied.',
    );
    if (isCopied) showSnackbar({ message: 'Copied' });
  }

  return {
    copyText,
    addHighlight: (itemId: string, range: TextRange) =>
      runAction(() => reader.addHighlight(itemId, range)),
    removeHighlight: (highlight: Highlight) =>
      runUndoableAction(() => reader.removeHighlight(highlight), 'Highlight removed'),
  };
}
