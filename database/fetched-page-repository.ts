import type { FetchedPage, JobQuery } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';

import { getValue, insertRows, JSON_LIST } from './statements';

const PAGE_COLUMNS = ['itemId', 'fileName', 'finalUrl', 'contentType'] as const;
const PAGES_OF_LIVE_ITEMS = `FROM fetched_pages CROSS JOIN items ON items.id = itemId
  WHERE deletedAt IS NULL`;

export function insertFetchedPage(sql: SqlConnection, page: Omit<FetchedPage, 'attempts'>) {
  return insertRows(sql, 'fetched_pages', PAGE_COLUMNS, [page]);
}

export function getFetchedPages(
  sql: SqlConnection,
  { limit, excludedItemIds, priorityItemId }: JobQuery,
): Promise<FetchedPage[]> {
  return sql.getAll(
    `SELECT fetched_pages.* ${PAGES_OF_LIVE_ITEMS} AND itemId NOT IN ${JSON_LIST}
     ORDER BY itemId IS ? DESC, createdAt DESC, items.rowId DESC LIMIT ?`,
    [JSON.stringify(excludedItemIds), priorityItemId, limit],
  );
}

export function countFetchedPages(sql: SqlConnection): Promise<number> {
  return getValue(sql, `SELECT count(*) ${PAGES_OF_LIVE_ITEMS}`);
}

export function recordExtractionAttempt(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run('UPDATE fetched_pages SET attempts = attempts + 1 WHERE itemId = ?', [itemId]);
}

/** Returns false if the row is already gone, because its item was removed. */
export async function deleteFetchedPage(sql: SqlConnection, fileName: string): Promise<boolean> {
  const statement = 'DELETE FROM fetched_pages WHERE fileName = ? RETURNING itemId';
  return (await sql.getAll(statement, [fileName])).length > 0;
}
