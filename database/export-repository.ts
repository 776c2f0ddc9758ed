import type { Item } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { DIGEST_RUN_JSON } from './digest-run-repository';
import { ITEM_JSON } from './item-columns';
import { getColumn, JSON_LIST, listJsonFields } from './statements';

export type ExportedItemKey = Pick<Item, 'id' | 'bucketId'>;

const PREVIEW_COLUMNS = ['state', 'siteName', 'description', 'imageUrl', 'fetchedAt', 'attempts'];
const PREVIEW_JSON = `SELECT json_object(${listJsonFields('previews', PREVIEW_COLUMNS)},
  'imageUri', '',
  'isDeferred', json(iif(isDeferred, 'true', 'false')),
  'hasNoArticle', json(iif(hasNoArticle, 'true', 'false')))
  FROM previews WHERE itemId = items.id`;

const ARTICLE_COLUMNS = [
  'wordCount',
  'fetchedAt',
  'byline',
  'language',
  'direction',
  'readingBlockIndex',
  'text',
];
const ARTICLE_JSON = `SELECT json_object(${listJsonFields('readable_texts', ARTICLE_COLUMNS)},
  'blocks', json(blocks))
  FROM readable_texts WHERE itemId = items.id`;

const HIGHLIGHT_COLUMNS = ['id', 'blockIndex', 'startOffset', 'endOffset', 'text', 'createdAt'];
const HIGHLIGHTS_JSON = `SELECT json_group_array(
  json_object(${listJsonFields('highlights', HIGHLIGHT_COLUMNS)})
  ORDER BY blockIndex, startOffset, highlights.id)
  FROM highlights WHERE itemId = items.id`;

/** Returns every item that is not deleted, in insertion order, which a restore keeps. */
export function getExportedItemKeys(sql: SqlConnection): Promise<ExportedItemKey[]> {
  return sql.getAll('SELECT id, bucketId FROM items WHERE deletedAt IS NULL ORDER BY rowId');
}

/** Returns each item with its content as JSON text, so that JavaScript never parses an article. */
export function getBackupItemTexts(
  sql: SqlConnection,
  itemIds: readonly string[],
): Promise<string[]> {
  return getColumn(
    sql,
    `SELECT json_set(json_remove(${ITEM_JSON}, '$.duplicateKey', '$.deletedAt'),
       '$.notificationId', NULL,
       '$.preview', (${PREVIEW_JSON}),
       '$.highlights', (${HIGHLIGHTS_JSON}),
       '$.readableText', (${ARTICLE_JSON}))
     FROM items WHERE rowId IN (SELECT rowId FROM items WHERE id IN ${JSON_LIST}) ORDER BY rowId`,
    [JSON.stringify(itemIds)],
  );
}

export function getBackupRunTexts(sql: SqlConnection): Promise<string[]> {
  return getColumn(sql, `SELECT ${DIGEST_RUN_JSON} FROM digest_runs ORDER BY localDate, kind`);
}
