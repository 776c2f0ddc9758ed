import type { Highlight } from '@/types/article';
import type { SqlConnection } from '@/types/sql';

import { insertRows } from './statements';

const HIGHLIGHT_COLUMNS = [
  'id',
  'itemId',
  'blockIndex',
  'startOffset',
  'endOffset',
  'text',
  'createdAt',
] as const satisfies (keyof Highlight)[];

/** Returns an item's highlights in reading order. */
export function getHighlights(sql: SqlConnection, itemId: string): Promise<Highlight[]> {
  return sql.getAll('SELECT * FROM highlights WHERE itemId = ? ORDER BY blockIndex, startOffset', [
    itemId,
  ]);
}

export function insertHighlights(
  sql: SqlConnection,
  highlights: readonly Highlight[],
): Promise<void> {
  return insertRows(sql, 'highlights', HIGHLIGHT_COLUMNS, highlights);
}

export function deleteHighlight(sql: SqlConnection, highlightId: string): Promise<void> {
  return sql.run('DELETE FROM highlights WHERE id = ?', [highlightId]);
}
