import type { Item, ItemPatch, ItemSummary } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { ITEM_COLUMNS, ITEM_JSON, ITEM_SUMMARY_JSON } from './item-columns';
import { indexArticles, indexItems } from './search-index-repository';
import { getColumn, getJsonRows, insertRows, JSON_LIST, runBatch, updateRows } from './statements';

const TEXT_FIELDS: (keyof ItemPatch)[] = ['title', 'note', 'url'];

const ITEMS_IN_ID_ORDER = `FROM json_each(?) AS ids
  CROSS JOIN items ON items.id = ids.value ORDER BY ids.key`;

/** Returns the items that exist, deleted ones included, in the order of `itemIds`. */
export function getItems(sql: SqlConnection, itemIds: readonly string[]): Promise<Item[]> {
  return getJsonRows(sql, `SELECT ${ITEM_JSON} ${ITEMS_IN_ID_ORDER}`, [JSON.stringify(itemIds)]);
}

/** As `getItems`, joined with what a card shows. */
export function getItemSummaries(
  sql: SqlConnection,
  itemIds: readonly string[],
): Promise<ItemSummary[]> {
  return getJsonRows(sql, `SELECT ${ITEM_SUMMARY_JSON} ${ITEMS_IN_ID_ORDER}`, [
    JSON.stringify(itemIds),
  ]);
}

export async function findItemByDuplicateKey(
  sql: SqlConnection,
  duplicateKey: string,
): Promise<ItemSummary | null> {
  const [item] = await getJsonRows<ItemSummary>(
    sql,
    `SELECT ${ITEM_SUMMARY_JSON} FROM items
     WHERE duplicateKey = ? AND deletedAt IS NULL ORDER BY rowId DESC LIMIT 1`,
    [duplicateKey],
  );
  return item ?? null;
}

/** Also stores the items' tags, indexes them for search and queues their previews. */
export async function insertItems(sql: SqlConnection, items: readonly Item[]): Promise<void> {
  await insertRows(sql, 'items', ITEM_COLUMNS, items);
  await insertItemTags(sql, items);
  await indexItems(sql, getIds(items));
}

/** Writes `fields` of each item, and keeps the search index current. */
export async function updateItems(
  sql: SqlConnection,
  fields: readonly (keyof ItemPatch)[],
  items: readonly Item[],
): Promise<void> {
  const columns = fields.filter((field) => field !== 'tagIds');
  if (columns.length > 0) await updateRows(sql, 'items', columns, items);
  if (fields.includes('tagIds')) {
    await sql.run(
      `DELETE FROM item_tags WHERE itemRowId IN (SELECT rowId FROM items WHERE id IN ${JSON_LIST})`,
      [JSON.stringify(getIds(items))],
    );
    await insertItemTags(sql, items);
  }
  const hasTextChanged = fields.some((field) => TEXT_FIELDS.includes(field));
  if (hasTextChanged || fields.includes('tagIds')) await indexItems(sql, getIds(items));
  if (hasTextChanged) await indexArticles(sql, getIds(items));
}

export function getItemIdsDeletedBefore(sql: SqlConnection, cutoff: string): Promise<string[]> {
  return getColumn(sql, 'SELECT id FROM items WHERE deletedAt <= ?', [cutoff]);
}

/** Removes for good those of `itemIds` that are under Recently deleted. */
export function purgeItems(sql: SqlConnection, itemIds: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM items WHERE deletedAt IS NOT NULL AND id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

function getIds(items: readonly Item[]): string[] {
  return items.map((item) => item.id);
}

// The join with tags drops a tag that was deleted since the item was read, as during an undo.
function insertItemTags(sql: SqlConnection, items: readonly Item[]): Promise<void> {
  const rows = items.flatMap((item) =>
    item.tagIds.map((tagId, sortIndex) => ({ itemId: item.id, tagId, sortIndex })),
  );
  return runBatch(
    sql,
    ['itemId', 'tagId', 'sortIndex'],
    rows,
    `INSERT INTO item_tags (itemRowId, tagId, sortIndex)
     SELECT items.rowId, tags.id, batch.sortIndex FROM batch
     CROSS JOIN items ON items.id = batch.itemId CROSS JOIN tags ON tags.id = batch.tagId`,
  );
}
