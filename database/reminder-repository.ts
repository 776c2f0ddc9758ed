import type { Item, ReminderItem } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { REMINDER_ITEM_JSON, REPLAYED_COLUMNS } from './item-columns';
import { getColumn, getJsonRows, getValue, JSON_LIST, updateRows } from './statements';

export type CustomReminder = Pick<Item, 'id' | 'title' | 'note'> & { dueAt: string };

type ReplayedColumn = (typeof REPLAYED_COLUMNS)[number];

// Each source repeats the condition of its partial index, as SQLite requires.
const DIGEST_QUEUE = `items INDEXED BY items_by_digest_order
  WHERE deletedAt IS NULL AND status = 'active' AND reminderMode = 'digest'`;
const TIMERS = `items INDEXED BY items_with_timer
  WHERE deletedAt IS NULL AND (status = 'snoozed' OR reminderMode = 'custom')`;

export function getReminderItems(
  sql: SqlConnection,
  itemIds: readonly string[],
): Promise<ReminderItem[]> {
  return getJsonRows(sql, `SELECT ${REMINDER_ITEM_JSON} FROM items WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

/** Writes the result of replay, which never changes `updatedAt`. */
export async function updateReminderItems(
  sql: SqlConnection,
  previousItems: readonly ReminderItem[],
  changedItems: readonly ReminderItem[],
): Promise<void> {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  // Assigning a column rewrites its indexes even if the value is the same, so items are grouped by
  // the columns that changed.
  const groups = new Map<string, { columns: ReplayedColumn[]; items: ReminderItem[] }>();
  for (const item of changedItems) {
    const previousItem = previousById.get(item.id);
    const columns = REPLAYED_COLUMNS.filter((column) => item[column] !== previousItem?.[column]);
    const group = groups.get(columns.join()) ?? { columns, items: [] };
    group.items.push(item);
    groups.set(columns.join(), group);
  }
  for (const { columns, items } of groups.values()) {
    if (columns.length > 0) await updateRows(sql, 'items', columns, items);
  }
}

/** Returns the first `limit` active digest items that are due by `until`, in digest order. */
export function getDigestQueueIds(
  sql: SqlConnection,
  until: string,
  limit: number,
): Promise<string[]> {
  return getColumn(
    sql,
    `SELECT id FROM ${DIGEST_QUEUE} AND dueAt <= ?
     ORDER BY dueAt, lastSurfacedAt, createdAt, id LIMIT ?`,
    [until, limit],
  );
}

export function countDigestQueue(sql: SqlConnection, until: string): Promise<number> {
  return getValue(sql, `SELECT count(*) FROM ${DIGEST_QUEUE} AND dueAt <= ?`, [until]);
}

/** Returns, for each mode, the first `limit` snoozed or custom items that are due by `until`. */
export function getTimerItemIds(
  sql: SqlConnection,
  until: string,
  limit: number,
): Promise<string[]> {
  const selections = ['digest', 'custom'].map(
    (mode) => `SELECT * FROM (SELECT id FROM ${TIMERS}
      AND reminderMode = '${mode}' AND dueAt <= ?1 ORDER BY dueAt LIMIT ?2)`,
  );
  return getColumn(sql, selections.join(' UNION ALL '), [until, limit]);
}

export function getNextTimerDueAt(sql: SqlConnection, after: string): Promise<string | null> {
  return getValue(
    sql,
    `SELECT min(dueAt) FROM ${TIMERS} AND reminderMode IN ('digest', 'custom') AND dueAt > ?`,
    [after],
  );
}

export function getCustomReminders(sql: SqlConnection, limit: number): Promise<CustomReminder[]> {
  return getJsonRows(
    sql,
    `SELECT json_object('id', id, 'title', title, 'note', note, 'dueAt', dueAt)
     FROM ${TIMERS} AND reminderMode = 'custom' ORDER BY dueAt LIMIT ?`,
    [limit],
  );
}

/** Returns the items under "Back now", most recent first. */
export function getElapsedReminderIds(sql: SqlConnection): Promise<string[]> {
  return getColumn(
    sql,
    `SELECT id FROM items INDEXED BY items_with_elapsed_reminder
     WHERE deletedAt IS NULL AND reminderElapsedAt IS NOT NULL ORDER BY reminderElapsedAt DESC`,
  );
}

/** Recomputes each digest `dueAt` later than `after` from its `dueLocalDate`. */
export async function remapFutureDueTimes(
  sql: SqlConnection,
  after: string,
  getDueFields: (dueLocalDate: string) => Pick<Item, 'dueAt' | 'dueLocalDate'>,
): Promise<void> {
  const items = await sql.getAll<{ id: string; dueLocalDate: string }>(
    `SELECT id, dueLocalDate FROM items WHERE reminderMode = 'digest' AND dueAt > ?`,
    [after],
  );
  const rows = items.map(({ id, dueLocalDate }) => ({ id, ...getDueFields(dueLocalDate) }));
  await updateRows(sql, 'items', ['dueAt', 'dueLocalDate'], rows);
}

/** Makes every active digest item due at `dueAt`, and forgets surfacings later than `now`. */
export function resetDigestQueue(
  sql: SqlConnection,
  { dueAt, dueLocalDate }: Pick<Item, 'dueAt' | 'dueLocalDate'>,
  now: string,
): Promise<void> {
  return sql.run(
    `UPDATE items
     SET dueAt = ?, dueLocalDate = ?, lastSurfacedAt = iif(lastSurfacedAt <= ?, lastSurfacedAt, NULL)
     WHERE status = 'active' AND reminderMode = 'digest'`,
    [dueAt, dueLocalDate, now],
  );
}
