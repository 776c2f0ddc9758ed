import { type ReactElement, useMemo, useState } from 'react';

import { SHORT_READ_MINUTES } from '@/constants/limits';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useInboxCount, useItemList } from '@/hooks/use-items';
import { useSelectionSource } from '@/hooks/use-selection';
import type { InboxFilter, InboxScope, ItemListQuery } from '@/types/item-list';

import { ItemListCard } from '../items/ItemListCard';
import { SelectionBar } from '../selection/SelectionBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { InboxFilters } from './InboxFilters';

const FILTER_EMPTY_STATES = {
  snoozed: {
    icon: 'moon',
    tone: 'tertiary',
    title: 'Nothing is snoozed',
    description: 'Swipe a card to the left to put it off until later.',
  },
  shortRead: {
    icon: 'clock',
    title: 'No short reads here',
    description: `Saved articles that take under ${SHORT_READ_MINUTES} minutes appear here.`,
  },
} as const;

interface InboxListProps {
  /** Must keep its identity between renders. */
  scope: InboxScope;
  emptyState: ReactElement;
}

/** The list behind Active, each bucket and each tag. */
export function InboxList({ scope, emptyState }: InboxListProps) {
  const [filter, setFilter] = useState<InboxFilter>('all');
  const sort = useSettingsStore((settings) => settings.itemSort);
  const listQuery = useMemo<ItemListQuery>(
    () => ({ list: 'inbox', scope, filter, sort }),
    [scope, filter, sort],
  );
  const items = useItemList(listQuery);
  const snoozedCount = useInboxCount(scope, 'snoozed');
  useSelectionSource(listQuery);

  const hasItems = Boolean(items.data?.length) || snoozedCount > 0 || filter !== 'all';
  return (
    <>
      {hasItems && (
        <InboxFilters filter={filter} snoozedCount={snoozedCount} onChange={setFilter} />
      )}
      <PagedList
        scrollResetKey={listQuery}
        query={items}
        keyExtractor={(item) => item.id}
        renderRow={(item) => <ItemListCard item={item} />}
        emptyState={
          filter === 'all' ? (
            emptyState
          ) : (
            <EmptyState {...FILTER_EMPTY_STATES[filter]}>
              <Button label="Show all" variant="outlined" onPress={() => setFilter('all')} />
            </EmptyState>
          )
        }
      />
      <SelectionBar list="inbox" />
    </>
  );
}
