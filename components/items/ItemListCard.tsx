import { useSharedValue } from 'react-native-reanimated';

import { useItemActions } from '@/hooks/use-item-actions';
import { useSelectableItem } from '@/hooks/use-selection';
import type { ItemSummary } from '@/types/item';

import { showSnoozeSheet } from '../reminders/SnoozeSheet';
import { ItemCard, type SearchMatch } from './ItemCard';
import { getSelectableProps, memoizeRow } from './list-row';
import { SwipeableRow } from './SwipeableRow';

/** A card in a list: it opens, selects and swipes. */
export const ItemListCard = memoizeRow(function ItemListCard(props: {
  item: ItemSummary;
  match?: SearchMatch;
}) {
  const { item, match } = props;
  const { archiveItems } = useItemActions();
  const selectable = useSelectableItem(item.id);
  const swipeOffset = useSharedValue(0);
  const isOpen = item.status !== 'archived';

  function completeItem(): Promise<boolean> {
    return archiveItems([item.id]);
  }

  function snoozeItem(): void {
    showSnoozeSheet(item);
  }

  const swipeActions = { Complete: () => void completeItem(), Snooze: snoozeItem };
  return (
    <SwipeableRow
      item={item}
      offset={swipeOffset}
      isEnabled={isOpen && !selectable.isSelecting}
      onComplete={completeItem}
      onSnooze={snoozeItem}
    >
      <ItemCard
        item={item}
        match={match}
        isSelected={selectable.isSelected}
        {...getSelectableProps(selectable, isOpen ? swipeActions : {})}
        onPress={() => swipeOffset.get() === 0 && selectable.onPress()}
      />
    </SwipeableRow>
  );
});
