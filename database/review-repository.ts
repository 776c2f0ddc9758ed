import type { SqlConnection } from '@/types/sql';

import { getColumn, getValue } from './statements';

export interface ReviewCriteria {
  minIgnoredCount: number;
  /** Items without an action qualify if they were created before this instant. */
  createdBefore: string;
}

// The two sources are disjoint, and each reads one partial index.
const IGNORED_ITEMS = `items INDEXED BY items_ignored
  WHERE deletedAt IS NULL AND status = 'active' AND ignoredCount > 0 AND ignoredCount >= ?1`;
const STALE_ITEMS = `items INDEXED BY items_without_action
  WHERE deletedAt IS NULL AND status = 'active' AND lastActedAt IS NULL
  AND createdAt < ?2 AND ignoredCount < ?1`;

/** Returns the oldest `limit` ignored items and the oldest `limit` stale items, oldest first. */
export function getReviewCandidateIds(
  sql: SqlConnection,
  { minIgnoredCount, createdBefore }: ReviewCriteria,
  limit: number,
): Promise<string[]> {
  const selections = [IGNORED_ITEMS, STALE_ITEMS].map(
    (source) =>
      `SELECT * FROM (SELECT id, createdAt FROM ${source} ORDER BY createdAt, id LIMIT ?3)`,
  );
  return getColumn(
    sql,
    `SELECT id FROM (${selections.join(' UNION ALL ')}) ORDER BY createdAt, id`,
    [minIgnoredCount, createdBefore, limit],
  );
}

export function countReviewItems(
  sql: SqlConnection,
  { minIgnoredCount, createdBefore }: ReviewCriteria,
): Promise<number> {
  return getValue(
    sql,
    `SELECT (SELECT count(*) FROM ${IGNORED_ITEMS}) + (SELECT count(*) FROM ${STALE_ITEMS})`,
    [minIgnoredCount, createdBefore],
  );
}
