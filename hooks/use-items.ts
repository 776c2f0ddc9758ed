import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { InboxScope, ItemListCursor, ItemListQuery } from '@/types/item-list';

import { useServices } from './use-services';

/** The data is null if the item no longer exists, and has `deletedAt` set if it is deleted. */
export function useItem(itemId: string) {
  const { items } = useServices();
  return useQuery({ queryKey: ['item', itemId], queryFn: () => items.getItem(itemId) });
}

export function useItemList(query: ItemListQuery) {
  const { itemLists } = useServices();
  return useInfiniteQuery({
    queryKey: ['itemList', query],
    queryFn: ({ pageParam }) => itemLists.getPage(query, pageParam),
    initialPageParam: null as ItemListCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Returns 0 until the count has loaded. */
export function useItemCount(query: ItemListQuery): number {
  const { itemLists } = useServices();
  const countQuery = useQuery({
    queryKey: ['itemCount', query],
    queryFn: () => itemLists.countItems(query),
  });
  return countQuery.data ?? 0;
}

export function useInboxCount(scope: InboxScope, filter: 'all' | 'snoozed'): number {
  return useItemCount({ list: 'inbox', scope, filter, sort: 'newest' });
}

export function useArchivedCount(startAt: string, endAt: string) {
  const { itemLists } = useServices();
  return useQuery({
    queryKey: ['archivedCount', startAt, endAt],
    queryFn: () => itemLists.countArchivedItems(startAt, endAt),
  });
}

export function useSharedTagNames(itemIds: string[]) {
  const { itemLists } = useServices();
  return useQuery({
    queryKey: ['sharedTagNames', itemIds],
    queryFn: () => itemLists.getSharedTagNames(itemIds),
    gcTime: 0,
  });
}
