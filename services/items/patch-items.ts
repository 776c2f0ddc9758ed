import { getItems, updateItems } from '@/database/item-repository';
import type { Item, ItemPatch } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import { getKeys, pickFields } from '@/utils/collections';

/** Applies a patch to each item as an edit at `now`. Returns the inverse patches by item id. */
export async function patchItems(
  sql: SqlConnection,
  itemIds: readonly string[],
  now: Date,
  getPatch: (item: Item) => ItemPatch,
): Promise<Map<string, ItemPatch>> {
  const updatedAt = now.toISOString();
  const items = await getItems(sql, itemIds);
  const inversePatches = new Map<string, ItemPatch>();
  const fields = new Set<keyof ItemPatch>(['updatedAt']);
  for (const item of items) {
    const patch = getPatch(item);
    const patchFields = getKeys(patch);
    patchFields.forEach((field) => fields.add(field));
    inversePatches.set(item.id, pickFields(item, patchFields));
    Object.assign(item, patch, { updatedAt });
  }
  await updateItems(sql, [...fields], items);
  return inversePatches;
}
