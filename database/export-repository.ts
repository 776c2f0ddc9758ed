import type { DigestRun } from '@/types/digest-run';
import type { Item } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { ARTICLE_DETAIL_COLUMNS } from './article-repository';
import { DIGEST_RUN_JSON } from './digest-run-repository';
import { ITEM_JSON } from './item-columns';
import { getJsonRows, JSON_LIST, listJsonFields } from './statements';

type ExportedItemKey = Pick<Item, 'id' | 'bucketId'>;

const PREVIEW_COLUMNS = ['state', 'siteName', 'description', 'imageUrl', 'fetchedAt', 'attempts'];
const PREVIEW_JSON = `SELECT json_object(${listJsonFields('previews', PREVIEW_COLUMNS)},
  'imageUri', '',
  'isDeferred', json(iif(isDeferred, 'true', 'false')),
  'hasNoArticle', json(iif(hasNoArticle, 'true', 'false')))
  FROM previews WHERE itemId = items.id`;

// The blocks hold the text. Its plain copy would double the file, so a restore rebuilds that.
const ARTICLE_JSON = `json_object(${listJsonFields('readable_texts', ARTICLE_DETAIL_COLUMNS)})`;

const HIGHLIGHT_COLUMNS = ['id', 'blockIndex', 'startOffset', 'endOffset', 'text', 'createdAt'];
const HIGHLIGHTS_JSON = `SELECT json_group_array(
  json_object(${listJsonFields('highlights', HIGHLIGHT_COLUMNS)})
  ORDER BY blockIndex, startOffset, highlights.id)
  FROM highlights WHERE itemId = items.id`;

const BACKUP_ITEM_JSON = `json_set(json_remove(${ITEM_JSON}, '$.duplicateKey', '$.deletedAt'),
  '$.notificationId', NULL, '$.preview', (${PREVIEW_JSON}), '$.highlights', (${HIGHLIGHTS_JSON}))`;

/** Returns every item that is not deleted, in insertion order, which a restore keeps. */
export function getExportedItemKeys(sql: SqlConnection): Promise<ExportedItemKey[]> {
  return sql.getAll('SELECT id, bucketId FROM items WHERE deletedAt IS NULL ORDER BY rowId');
}

/** Returns each item with its content as JSON text. An article is spliced in, never parsed. */
export async function getBackupItemTexts(
  sql: SqlConnection,
  itemIds: readonly string[],
): Promise<string[]> {
  const rows = await sql.getAll<{ item: string; article: string; blocks: string | null }>(
    `SELECT ${BACKUP_ITEM_JSON} AS item, ${ARTICLE_JSON} AS article, blocks
     FROM items LEFT JOIN readable_texts ON readable_texts.itemId = items.id
     WHERE items.rowId IN (SELECT rowId FROM items WHERE id IN ${JSON_LIST}) ORDER BY items.rowId`,
    [JSON.stringify(itemIds)],
  );
  return rows.map(({ item, article, blocks }) =>
    appendMember(item, 'readableText', blocks ? appendMember(article, 'blocks', blocks) : 'null'),
  );
}

export function getAllRuns(sql: SqlConnection): Promise<DigestRun[]> {
  return getJsonRows(sql, `SELECT ${DIGEST_RUN_JSON} FROM digest_runs ORDER BY localDate, kind`);
}

function appendMember(objectText: string, name: string, valueText: string): string {
  return `${objectText.slice(0, -1)},"${name}":${valueText}}`;
}
