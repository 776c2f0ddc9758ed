import { saveArticles } from '@/database/article-repository';
import { insertHighlights } from '@/database/highlight-repository';
import { getStoredValues, restorePreviews } from '@/database/import-repository';
import { ITEM_COLUMNS } from '@/database/item-columns';
import { getItems, insertItems, updateItems } from '@/database/item-repository';
import type { Item } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import { sanitizeText } from '@/utils/text';

import { getPlainText } from '../../reader/article-text';
import type { ImportReport } from '../import/import-report';
import type { RestoredEntry } from './build-restored-entry';

const UPDATED_FIELDS = [...ITEM_COLUMNS.filter((column) => column !== 'id'), 'tagIds'] as const;

/** Merges items by id. The newer `updatedAt` wins, and a tie keeps the local item. */
export async function mergeEntries(
  sql: SqlConnection,
  batch: RestoredEntry[],
  { counts }: ImportReport,
): Promise<void> {
  const entries = keepNewestEntries(batch);
  const itemIds = entries.map(({ item }) => item.id);
  const localItems = new Map((await getItems(sql, itemIds)).map((item) => [item.id, item]));

  const addedItems: Item[] = [];
  const updatedItems: Item[] = [];
  for (const { item } of entries) {
    const localItem = localItems.get(item.id);
    if (!localItem) addedItems.push(item);
    else if (item.updatedAt > localItem.updatedAt) updatedItems.push(item);
    else if (localItem.deletedAt !== null) updatedItems.push({ ...localItem, deletedAt: null });
  }
  await insertItems(sql, addedItems);
  if (updatedItems.length > 0) await updateItems(sql, UPDATED_FIELDS, updatedItems);

  const completedIds = await addMissingContent(sql, entries, localItems);
  const updatedIds = new Set([
    ...updatedItems.map(({ id }) => id),
    ...completedIds.filter((id) => localItems.has(id)),
  ]);
  counts.addedCount += addedItems.length;
  counts.updatedCount += updatedIds.size;
  counts.duplicateCount += batch.length - addedItems.length - updatedIds.size;
}

function keepNewestEntries(entries: RestoredEntry[]): RestoredEntry[] {
  const entriesById = new Map<string, RestoredEntry>();
  for (const entry of entries) {
    const { id, updatedAt } = entry.item;
    if (updatedAt > (entriesById.get(id)?.item.updatedAt ?? '')) entriesById.set(id, entry);
  }
  return [...entriesById.values()];
}

/**
 * Fetching and highlighting leave `updatedAt` alone, so content is added wherever it is missing
 * and is never replaced. Returns the ids of the items that received any.
 */
async function addMissingContent(
  sql: SqlConnection,
  entries: RestoredEntry[],
  localItems: Map<string, Item>,
): Promise<string[]> {
  const localIds = [...localItems.keys()];
  const readyIds = await getStoredValues(sql, 'readyPreviewItemId', localIds);
  const previews = entries.flatMap(({ item: { id }, preview }) => {
    const isMissing = !localItems.has(id) || (preview?.state === 'ready' && !readyIds.has(id));
    return preview && isMissing ? { ...preview, itemId: id } : [];
  });

  const articleIds = await getStoredValues(sql, 'articleItemId', localIds);
  const articles = entries.flatMap(({ item: { id }, readableText }) => {
    if (!readableText || articleIds.has(id)) return [];
    return { ...readableText, itemId: id, text: sanitizeText(getPlainText(readableText.blocks)) };
  });

  const highlightsById = new Map(
    entries.flatMap(({ item, highlights }) =>
      highlights.map((highlight) => [highlight.id, { ...highlight, itemId: item.id }] as const),
    ),
  );
  const highlightIds = await getStoredValues(sql, 'highlightId', [...highlightsById.keys()]);
  const highlights = [...highlightsById.values()].filter(({ id }) => !highlightIds.has(id));

  await restorePreviews(sql, previews);
  await saveArticles(sql, articles);
  await insertHighlights(sql, highlights);
  return [...previews, ...articles, ...highlights].map(({ itemId }) => itemId);
}
