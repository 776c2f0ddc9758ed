import type { SqlConnection } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';
import { getSegments, getTokens, isUnspaced } from '@/utils/search-text';
import { getSearchableUrl } from '@/utils/url';

import { JSON_LIST, runBatch } from './statements';

export const SEARCH_TABLES = ['title_search', 'metadata_search', 'article_search'];

const INDEX_BATCH_SIZE = 2000;
const ARTICLE_INDEX_BATCH_SIZE = 500;

interface SearchDocument {
  itemId: string;
  text: string;
}

/**
 * Converts an expression for `items.rowId` to a search rowid, or back. The newest item has the
 * lowest one, because FTS5 reads its matches several times faster forwards than backwards.
 */
export function mirrorRowId(expression: string): string {
  return `(268435455 - ${expression})`;
}

/** Rebuilds the title and metadata entries of `itemIds`. */
export async function indexItems(sql: SqlConnection, itemIds: readonly string[]): Promise<void> {
  for (const batchIds of splitIntoChunks(itemIds, INDEX_BATCH_SIZE)) {
    const rows = await sql.getAll<{ id: string; title: string; url: string; details: string }>(
      `SELECT id, title, url, concat_ws(' ', note, (
         SELECT group_concat(name, ' ') FROM item_tags JOIN tags ON tags.id = tagId
         WHERE itemRowId = items.rowId)) AS details
       FROM items WHERE id IN ${JSON_LIST} ORDER BY rowId DESC`,
      [JSON.stringify(batchIds)],
    );
    const titles = rows.map(({ id, title }) => ({ itemId: id, text: title }));
    const metadata = rows.map(({ id, title, url, details }) => ({
      itemId: id,
      text: `${title} ${details} ${getSearchableUrl(url)}`,
    }));
    await replaceDocuments(sql, 'title_search', titles);
    await replaceDocuments(sql, 'metadata_search', metadata);
  }
}

/**
 * Rebuilds the entries of those `itemIds` that have an article. An entry holds every field but the
 * tags, so that tagging many items, or renaming a tag, does not index their articles again.
 */
export async function indexArticles(sql: SqlConnection, itemIds: readonly string[]): Promise<void> {
  for (const batchIds of splitIntoChunks(itemIds, ARTICLE_INDEX_BATCH_SIZE)) {
    const rows = await sql.getAll<SearchDocument & { url: string }>(
      `SELECT itemId, url, concat_ws(' ', title, note, text) AS text
       FROM readable_texts JOIN items ON id = itemId
       WHERE itemId IN ${JSON_LIST} ORDER BY items.rowId DESC`,
      [JSON.stringify(batchIds)],
    );
    const documents = rows.map(({ itemId, url, text }) => ({
      itemId,
      text: `${text} ${getSearchableUrl(url)}`,
    }));
    await replaceDocuments(sql, 'article_search', documents);
  }
}

/** `documents` must be newest first: FTS5 writes a segment whenever a rowid decreases. */
function replaceDocuments(
  sql: SqlConnection,
  table: string,
  documents: readonly SearchDocument[],
): Promise<void> {
  const rows = documents.map(({ itemId, text }) => ({ itemId, tokens: joinTokens(text) }));
  return runBatch(
    sql,
    ['itemId', 'tokens'],
    rows,
    `INSERT OR REPLACE INTO ${table} (rowid, tokens)
     SELECT ${mirrorRowId('items.rowId')}, batch.tokens FROM batch CROSS JOIN items ON items.id = batch.itemId`,
  );
}

function joinTokens(text: string): string {
  const segments = getSegments(text);
  const words = segments.join(' ');
  // Without unspaced script every segment is one token, and one test of the whole is far faster.
  return isUnspaced(words) ? segments.flatMap(getTokens).join(' ') : words;
}
