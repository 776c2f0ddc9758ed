import type { PropsWithChildren } from 'react';

import { runAction } from '@/hooks/run-action';
import { useHasOpenOverlay } from '@/hooks/stores/overlay-store';
import { clearSelection, selectAll, useSelectionStore } from '@/hooks/stores/selection-store';
import { useBackHandler } from '@/hooks/use-back-handler';
import { formatNumber } from '@/utils/text';

import { Button } from '../ui/Button';
import { TopBar } from '../ui/TopBar';

/** Replaces `children`, the screen's own header, while items are selected. */
export function SelectionHeader({ children }: PropsWithChildren) {
  const selectedCount = useSelectionStore(({ selectedIds }) => selectedIds.size);
  const hasOpenOverlay = useHasOpenOverlay();
  useBackHandler(selectedCount > 0 && !hasOpenOverlay, clearSelection);
  if (selectedCount === 0) return children;
  return (
    <TopBar
      title={`${formatNumber(selectedCount)} selected`}
      closeLabel="Clear selection"
      onLeave={clearSelection}
    >
      <Button
        label="Select all"
        variant="text"
        onPress={() => void runAction(selectAll, 'The list couldn’t be loaded.')}
      />
    </TopBar>
  );
}
