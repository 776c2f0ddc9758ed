import type { SqlConnection } from '@/types/sql';
import type { Tag, TagSummary } from '@/types/tag';

import { indexItems } from './search-index-repository';
import { getColumn, getJsonRows, insertRows, JSON_LIST, listJsonFields } from './statements';

export function getTagSummaries(sql: SqlConnection): Promise<TagSummary[]> {
  return getJsonRows(
    sql,
    `SELECT json_object(${listJsonFields('tags', ['id', 'name', 'activeCount'])}) FROM tags ORDER BY name`,
  );
}

export function getTagsByName(sql: SqlConnection, names: readonly string[]): Promise<Tag[]> {
  return sql.getAll(`SELECT id, name FROM tags WHERE name IN ${JSON_LIST}`, [
    JSON.stringify(names),
  ]);
}

/** Includes deleted items, which keep their tags until they are restored or purged. */
export function getTaggedItemIds(sql: SqlConnection, tagId: string): Promise<string[]> {
  return getColumn(
    sql,
    'SELECT items.id FROM item_tags JOIN items ON items.rowId = itemRowId WHERE tagId = ?',
    [tagId],
  );
}

export function insertTags(sql: SqlConnection, tags: readonly Tag[]): Promise<void> {
  return insertRows(sql, 'tags', ['id', 'name'], tags);
}

export async function updateTagName(sql: SqlConnection, { id, name }: Tag): Promise<void> {
  await sql.run('UPDATE tags SET name = ? WHERE id = ?', [name, id]);
  await indexItems(sql, await getTaggedItemIds(sql, id));
}

export function deleteTagRow(sql: SqlConnection, tagId: string): Promise<void> {
  return sql.run('DELETE FROM tags WHERE id = ?', [tagId]);
}
