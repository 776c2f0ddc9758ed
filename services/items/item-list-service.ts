import {
  countArchivedItems,
  countListItems,
  countScopeItems,
  getItemPage,
  getListItemIds,
} from '@/database/item-list-repository';
import { getItems } from '@/database/item-repository';
import { getTagSummaries } from '@/database/tag-repository';
import type { InboxScope, ItemListCursor, ItemListQuery } from '@/types/item-list';

import type { ServiceContext } from '../service-context';

export function createItemListService({ database }: ServiceContext) {
  /** Returns the names of the tags that every one of `itemIds` has. */
  function getSharedTagNames(itemIds: string[]): Promise<string[]> {
    return database.runQuery(async (sql) => {
      const items = await getItems(sql, itemIds);
      return (await getTagSummaries(sql))
        .filter((tag) => items.every((item) => item.tagIds.includes(tag.id)))
        .map((tag) => tag.name);
    });
  }

  return {
    getSharedTagNames,
    getPage: (query: ItemListQuery, cursor: ItemListCursor | null) =>
      database.runQuery((sql) => getItemPage(sql, query, cursor)),
    getItemIds: (query: ItemListQuery) => database.runQuery((sql) => getListItemIds(sql, query)),
    countItems: (query: ItemListQuery) => database.runQuery((sql) => countListItems(sql, query)),
    countScopeItems: (scope: InboxScope) => database.runQuery((sql) => countScopeItems(sql, scope)),
    countArchivedItems: (startAt: string, endAt: string) =>
      database.runQuery((sql) => countArchivedItems(sql, startAt, endAt)),
  };
}
