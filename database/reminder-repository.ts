import type { Item, ReminderItem } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { REMINDER_ITEM_JSON, SCHEDULE_COLUMNS } from './item-columns';
import { getColumn, getJsonRows, getValue, JSON_LIST, updateRows } from './statements';

export type CustomReminder = Pick<Item, 'id' | 'title' | 'note'> & { dueAt: string };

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
  const previousStatuses = new Map(previousItems.map(({ id, status }) => [id, status]));
  const hasNewStatus = ({ id, status }: ReminderItem) => status !== previousStatuses.get(id);
  // Assigning `status` rewrites the list indexes even if its value is the same.
  await updateRows(
    sql,
    'items',
    ['status', ...SCHEDULE_COLUMNS],
    changedItems.filter(hasNewStatus),
  );
  const rescheduledItems = changedItems.filter((item) => !hasNewStatus(item));
  await updateRows(sql, 'items', SCHEDULE_COLUMNS, rescheduledItems);
}

/** Returns the first `limit` active digest items that are due by `until`, in digest order. */
export function getDigestQueueItems(
  sql: SqlConnection,
  until: string,
  limit: number,
): Promise<ReminderItem[]> {
  return getJsonRows(
    sql,
    `SELECT ${REMINDER_ITEM_JSON} FROM ${DIGEST_QUEUE} AND dueAt <= ?
     ORDER BY dueAt, lastSurfacedAt, createdAt, id LIMIT ?`,
    [until, limit],
  );
}

export function countDigestQueue(sql: SqlConnection, until: string): Promise<number> {
  return getValue(sql, `SELECT count(*) FROM ${DIGEST_QUEUE} AND dueAt <= ?`, [until]);
}

/** Returns, for each mode, the first `limit` snoozed or custom items that are due by `until`. */
export function getTimerItems(
  sql: SqlConnection,
  until: string,
  limit: number,
): Promise<ReminderItem[]> {
  const selections = ['digest', 'custom'].map(
    (mode) => `SELECT * FROM (SELECT ${REMINDER_ITEM_JSON} FROM ${TIMERS}
      AND reminderMode = '${mode}' AND dueAt <= ?1 ORDER BY dueAt LIMIT ?2)`,
  );
  return getJsonRows(sql, selections.join(' UNION ALL '), [until, limit]);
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
