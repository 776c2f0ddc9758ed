import { MAX_ATTEMPTS } from '@/constants/content-limits';
import type { JobQuery, PageMetadata, PreviewState } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';

import { getFirst, JSON_LIST } from './statements';

/** How far an item's content has come. Flags are 0 or 1. */
export interface ContentStatus {
  state: PreviewState;
  siteName: string;
  isPostponed: number;
  hasNoArticle: number;
  hasFetchedPage: number;
  articleFetchedAt: string | null;
}

export function getQueuedPreviews(
  sql: SqlConnection,
  { limit, excludedItemIds, priorityItemId }: JobQuery,
  includesDeferred: boolean,
): Promise<{ itemId: string; url: string }[]> {
  return sql.getAll(
    `SELECT itemId, url FROM previews INDEXED BY previews_in_queue
     CROSS JOIN items ON items.id = itemId
     WHERE state = 'pending' AND isPostponed = 0 AND isDeferred <= ? AND deletedAt IS NULL
       AND itemId NOT IN ${JSON_LIST} AND itemId NOT IN (SELECT itemId FROM fetched_pages)
     ORDER BY itemId IS ? DESC, createdAt DESC, items.rowId DESC LIMIT ?`,
    [Number(includesDeferred), JSON.stringify(excludedItemIds), priorityItemId, limit],
  );
}

export function getContentStatus(
  sql: SqlConnection,
  itemId: string,
): Promise<ContentStatus | null> {
  return getFirst(
    sql,
    `SELECT state, siteName, isPostponed, hasNoArticle,
       itemId IN (SELECT itemId FROM fetched_pages) AS hasFetchedPage,
       (SELECT fetchedAt FROM readable_texts WHERE itemId = previews.itemId) AS articleFetchedAt
     FROM previews WHERE itemId = ?`,
    [itemId],
  );
}

export function savePreview(
  sql: SqlConnection,
  itemId: string,
  { siteName, description, imageUrl }: PageMetadata,
  fetchedAt: string,
): Promise<void> {
  return sql.run(
    `UPDATE previews SET state = 'ready', siteName = ?, description = ?, imageUrl = ?, fetchedAt = ?
     WHERE itemId = ?`,
    [siteName, description, imageUrl, fetchedAt, itemId],
  );
}

export function markNoArticle(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run('UPDATE previews SET hasNoArticle = 1 WHERE itemId = ?', [itemId]);
}

export function recordPreviewFailure(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run(
    `UPDATE previews
     SET attempts = attempts + 1, isPostponed = 1, state = iif(attempts + 1 < ?, state, 'failed')
     WHERE itemId = ? AND state = 'pending'`,
    [MAX_ATTEMPTS, itemId],
  );
}

export function resumePostponedPreviews(sql: SqlConnection): Promise<void> {
  return sql.run(`UPDATE previews SET isPostponed = 0 WHERE state = 'pending' AND isPostponed = 1`);
}

export function requeuePreview(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run(
    `UPDATE previews SET state = 'pending', attempts = 0, isPostponed = 0, hasNoArticle = 0
     WHERE itemId = ?`,
    [itemId],
  );
}

export function clearPreviewDeferral(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run('UPDATE previews SET isDeferred = 0 WHERE itemId = ? AND isDeferred', [itemId]);
}
