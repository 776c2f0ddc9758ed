import { getItems, updateItems } from '@/database/item-repository';
import type { Item, ItemPatch } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import { getKeys, pickFields, removeDuplicates } from '@/utils/collections';

/** Applies a patch to each item as an edit at `now`. Returns the inverse patches by item id. */
export async function patchItems(
  sql: SqlConnection,
  itemIds: readonly string[],
  now: Date,
  getPatch: (item: Item) => ItemPatch,
): Promise<Map<string, ItemPatch>> {
  const updatedAt = now.toISOString();
  const changes = (await getItems(sql, itemIds)).map((item) => ({ item, patch: getPatch(item) }));
  const fields = removeDuplicates(changes.flatMap(({ patch }) => getKeys(patch)));
  const updatedItems = changes.map(({ item, patch }) => ({ ...item, ...patch, updatedAt }));
  await updateItems(sql, [...fields, 'updatedAt'], updatedItems);
  return new Map(changes.map(({ item, patch }) => [item.id, pickFields(item, getKeys(patch))]));
}
