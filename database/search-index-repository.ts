import type { SqlConnection } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';
import { getSegments, getTokens, isUnspaced } from '@/utils/search-text';
import { getSearchableUrl } from '@/utils/url';

import { JSON_LIST, runBatch } from './statements';

const INDEX_BATCH_SIZE = 2000;

interface SearchDocument {
  itemId: string;
  text: string;
}

/** Rebuilds the title and metadata entries of `itemIds`. Article entries are independent. */
export async function indexItems(sql: SqlConnection, itemIds: readonly string[]): Promise<void> {
  for (const batchIds of splitIntoChunks(itemIds, INDEX_BATCH_SIZE)) {
    const rows = await sql.getAll<{ id: string; title: string; url: string; details: string }>(
      `SELECT id, title, url, concat_ws(' ', note, (
         SELECT group_concat(name, ' ') FROM item_tags JOIN tags ON tags.id = tagId
         WHERE itemRowId = items.rowId)) AS details
       FROM items WHERE id IN ${JSON_LIST} ORDER BY rowId`,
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

export function indexArticles(
  sql: SqlConnection,
  articles: readonly SearchDocument[],
): Promise<void> {
  return replaceDocuments(sql, 'article_search', articles);
}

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
     SELECT items.rowId, batch.tokens FROM batch CROSS JOIN items ON items.id = batch.itemId`,
  );
}

function joinTokens(text: string): string {
  const segments = getSegments(text);
  const words = segments.join(' ');
  // Without unspaced script every segment is one token, and one test of the whole is far faster.
  return isUnspaced(words) ? segments.flatMap(getTokens).join(' ') : words;
}
