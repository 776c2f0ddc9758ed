import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ItemListQuery } from '@/types/item-list';
import type { SearchQuery } from '@/types/search';

import { navigateToItem } from './navigation';
import {
  clearSelection,
  toggleSelection,
  useIsSelecting,
  useSelectionStore,
} from './stores/selection-store';
import { useHapticTick } from './use-haptic-tick';
import { useServices } from './use-services';

/** Ties the selection to the focused list: it ends when the list or its memoized `query` does. */
export function useSelectionSource(query: ItemListQuery | SearchQuery): void {
  const { itemLists, search } = useServices();
  useFocusEffect(
    useCallback(() => {
      useSelectionStore.setState({
        loadAllIds: () =>
          'list' in query ? itemLists.getItemIds(query) : search.getMatchingItemIds(query),
      });
      return clearSelection;
    }, [query, itemLists, search]),
  );
}

/** A row opens on a press, and selects on a long press or while others are selected. */
export function useSelectableItem(itemId: string) {
  const isSelecting = useIsSelecting();
  const isSelected = useSelectionStore(({ selectedIds }) => selectedIds.has(itemId));
  const playTick = useHapticTick();
  return {
    isSelecting,
    isSelected,
    onPress: () => (isSelecting ? toggleSelection(itemId) : navigateToItem(itemId)),
    onSelect: () => {
      playTick();
      toggleSelection(itemId);
    },
  };
}

export type Selectable = ReturnType<typeof useSelectableItem>;
