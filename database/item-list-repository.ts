import { PAGE_SIZE, SHORT_READ_MINUTES, WORDS_PER_MINUTE } from '@/constants/limits';
import type { InboxScope, ItemListCursor, ItemListQuery, ItemPage } from '@/types/item-list';
import type { SqlConnection } from '@/types/sql';

import { getItemSummaries } from './item-repository';
import { type Condition, getColumn, getValue } from './statements';

interface ListOrder {
  index: string;
  column: string;
  direction: 'ASC' | 'DESC';
}

// Naming the index keeps every page a range scan, whatever the planner estimates.
const LIST_ORDERS = {
  newest: { index: 'items_by_creation', column: 'createdAt', direction: 'DESC' },
  oldest: { index: 'items_by_creation', column: 'createdAt', direction: 'ASC' },
  dueSoonest: { index: 'items_by_due_time', column: 'dueSortKey', direction: 'ASC' },
  archive: { index: 'items_by_archival', column: 'archivedAt', direction: 'DESC' },
  deleted: { index: 'items_by_deletion', column: 'deletedAt', direction: 'DESC' },
} satisfies Record<string, ListOrder>;

// Reading time is rounded up, so this is the last count that displays under the limit.
const MAX_SHORT_READ_WORD_COUNT = (SHORT_READ_MINUTES - 1) * WORDS_PER_MINUTE;

const MAX_RARE_TAG_ITEM_COUNT = 300;

const INBOX_FILTERS = {
  all: `status = 'active'`,
  snoozed: `status = 'snoozed'`,
  shortRead: `status = 'active' AND wordCount <= ${MAX_SHORT_READ_WORD_COUNT}`,
};

export async function getItemPage(
  sql: SqlConnection,
  query: ItemListQuery,
  cursor: ItemListCursor | null,
): Promise<ItemPage> {
  const { column, direction } = getListOrder(query);
  const { clause, parameters } = await getListSource(sql, query);
  const cursorClause = `AND (${column}, rowId) ${direction === 'ASC' ? '>' : '<'} (?, ?)`;
  const rows = await sql.getAll<ItemListCursor & { id: string }>(
    `SELECT id, rowId, ${column} AS sortKey ${clause} ${cursor ? cursorClause : ''}
     ORDER BY ${column} ${direction}, rowId ${direction} LIMIT ${PAGE_SIZE}`,
    cursor ? [...parameters, cursor.sortKey, cursor.rowId] : parameters,
  );
  const itemIds = rows.map((row) => row.id);
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: await getItemSummaries(sql, itemIds),
    nextCursor: lastRow ? { sortKey: lastRow.sortKey, rowId: lastRow.rowId } : null,
  };
}

export async function getListItemIds(sql: SqlConnection, query: ItemListQuery): Promise<string[]> {
  const { clause, parameters } = await getListSource(sql, query);
  return getColumn(sql, `SELECT id ${clause}`, parameters);
}

export async function countListItems(sql: SqlConnection, query: ItemListQuery): Promise<number> {
  const { clause, parameters } = await getListSource(sql, query);
  return getValue(sql, `SELECT count(*) ${clause}`, parameters);
}

/** Counts the items with `startAt` <= archivedAt < `endAt`. */
export async function countArchivedItems(
  sql: SqlConnection,
  startAt: string,
  endAt: string,
): Promise<number> {
  const { clause } = await getListSource(sql, { list: 'archive' });
  return getValue(sql, `SELECT count(*) ${clause} AND archivedAt >= ? AND archivedAt < ?`, [
    startAt,
    endAt,
  ]);
}

/** Counts the items in `scope` of any status. */
export function countScopeItems(sql: SqlConnection, scope: InboxScope): Promise<number> {
  const { clause, parameters } = getScopeCondition(scope, true);
  return getValue(
    sql,
    `SELECT count(*) FROM items WHERE deletedAt IS NULL AND ${clause}`,
    parameters,
  );
}

function getListOrder(query: ItemListQuery): ListOrder {
  if (query.list !== 'inbox') return LIST_ORDERS[query.list];
  return LIST_ORDERS[query.filter === 'snoozed' ? 'dueSoonest' : query.sort];
}

/** Reading a rare tag's items and sorting them is faster than scanning the list for them. */
async function isRareTagList(sql: SqlConnection, query: ItemListQuery): Promise<boolean> {
  if (query.list !== 'inbox' || query.scope.type !== 'tag') return false;
  const statement = `SELECT NOT EXISTS (
    SELECT 1 FROM item_tags WHERE tagId = ? LIMIT 1 OFFSET ${MAX_RARE_TAG_ITEM_COUNT})`;
  return (await getValue<number>(sql, statement, [query.scope.tagId])) === 1;
}

async function getListSource(sql: SqlConnection, query: ItemListQuery): Promise<Condition> {
  const isRareTag = await isRareTagList(sql, query);
  const access = isRareTag ? 'NOT INDEXED' : `INDEXED BY ${getListOrder(query).index}`;
  const source = `FROM items ${access} WHERE`;
  switch (query.list) {
    case 'archive':
      return { clause: `${source} deletedAt IS NULL AND status = 'archived'`, parameters: [] };
    case 'deleted':
      return { clause: `${source} deletedAt IS NOT NULL`, parameters: [] };
    case 'inbox': {
      const { clause, parameters } = getScopeCondition(query.scope, isRareTag);
      const filter = INBOX_FILTERS[query.filter];
      return { clause: `${source} deletedAt IS NULL AND ${filter} AND ${clause}`, parameters };
    }
  }
}

function getScopeCondition(scope: InboxScope, startsFromTag: boolean): Condition {
  switch (scope.type) {
    case 'all':
      return { clause: 'TRUE', parameters: [] };
    case 'bucket':
      return { clause: 'bucketId IS ?', parameters: [scope.bucketId] };
    case 'tag':
      return {
        clause: startsFromTag
          ? 'rowId IN (SELECT itemRowId FROM item_tags WHERE tagId = ?)'
          : 'EXISTS (SELECT 1 FROM item_tags WHERE tagId = ? AND itemRowId = items.rowId)',
        parameters: [scope.tagId],
      };
  }
}
