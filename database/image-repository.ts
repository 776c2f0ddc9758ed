import { MAX_ATTEMPTS } from '@/constants/content-limits';
import type { ImageSource, ItemImage, JobQuery } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST, runBatch } from './statements';

export function queueImages(sql: SqlConnection, images: readonly ImageSource[]): Promise<void> {
  const statement = 'INSERT OR IGNORE INTO images (itemId, url) SELECT * FROM batch';
  return runBatch(sql, ['itemId', 'url'], images, statement);
}

/** Returns at most one image per item: its card's image first, then in article order. */
export function getQueuedImages(
  sql: SqlConnection,
  { limit, excludedItemIds, priorityItemId }: JobQuery,
  includesDeferred: boolean,
): Promise<ImageSource[]> {
  return sql.getAll(
    `SELECT itemId, url FROM images JOIN (
       SELECT min(images.rowid) AS imageRowId FROM images INDEXED BY images_in_queue
       CROSS JOIN previews USING (itemId) CROSS JOIN items ON items.id = images.itemId
       WHERE images.fileName IS NULL AND images.isPostponed = 0 AND isDeferred <= ?
         AND deletedAt IS NULL AND images.itemId NOT IN ${JSON_LIST}
       GROUP BY images.itemId
       ORDER BY images.itemId IS ? DESC, createdAt DESC, items.rowId DESC LIMIT ?
     ) ON images.rowid = imageRowId`,
    [Number(includesDeferred), JSON.stringify(excludedItemIds), priorityItemId, limit],
  );
}

export function getStoredImages(sql: SqlConnection, itemId: string): Promise<ItemImage[]> {
  return sql.getAll(
    `SELECT itemId, url, fileName, width, height FROM images
     WHERE itemId = ? AND fileName IS NOT NULL`,
    [itemId],
  );
}

export async function saveImage(sql: SqlConnection, image: ItemImage): Promise<void> {
  const { itemId, url, fileName, width, height } = image;
  await sql.run(
    'UPDATE images SET fileName = ?, width = ?, height = ? WHERE itemId = ? AND url = ?',
    [fileName, width, height, itemId, url],
  );
  await sql.run('UPDATE previews SET imageFileName = ? WHERE itemId = ? AND imageUrl = ?', [
    fileName,
    itemId,
    url,
  ]);
}

export function recordImageFailure(sql: SqlConnection, image: ImageSource): Promise<void> {
  return sql.run(
    'UPDATE images SET attempts = attempts + 1, isPostponed = 1 WHERE itemId = ? AND url = ?',
    [image.itemId, image.url],
  );
}

export function resumePostponedImages(sql: SqlConnection): Promise<void> {
  return sql.run(
    'UPDATE images SET isPostponed = 0 WHERE fileName IS NULL AND isPostponed = 1 AND attempts < ?',
    [MAX_ATTEMPTS],
  );
}

export function resetImageAttempts(sql: SqlConnection, itemId: string): Promise<void> {
  return sql.run(
    'UPDATE images SET attempts = 0, isPostponed = 0 WHERE itemId = ? AND isPostponed = 1',
    [itemId],
  );
}
