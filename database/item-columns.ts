import type { Item, ReminderItem } from '@/types/item';

import { listJsonFields } from './statements';

/** With `status`, the columns that replay writes. */
export const SCHEDULE_COLUMNS = [
  'reminderMode',
  'dueAt',
  'dueLocalDate',
  'reminderElapsedAt',
  'ignoredCount',
  'lastSurfacedAt',
] as const satisfies (keyof ReminderItem)[];

const REMINDER_COLUMNS = ['id', 'status', ...SCHEDULE_COLUMNS, 'lastActedAt', 'createdAt'] as const;

const PLAIN_COLUMNS = [
  ...REMINDER_COLUMNS,
  'url',
  'canonicalUrl',
  'duplicateKey',
  'title',
  'note',
  'bucketId',
  'snoozeCount',
  'updatedAt',
  'archivedAt',
  'deletedAt',
] as const satisfies (keyof Item)[];

export const ITEM_COLUMNS = [...PLAIN_COLUMNS, 'isTitleEdited'] as const;

// The primary key yields this order. An ORDER BY inside the aggregate would sort for every item.
const ITEM_TAGS = 'SELECT tagId FROM item_tags WHERE itemRowId = items.rowId ORDER BY sortIndex';

const ITEM_FIELDS = `${listJsonFields('items', PLAIN_COLUMNS)},
  'isTitleEdited', json(iif(items.isTitleEdited, 'true', 'false')),
  'tagIds', (SELECT json_group_array(tagId) FROM (${ITEM_TAGS}))`;

/** An expression for the current row of `items` as a `ReminderItem`. */
export const REMINDER_ITEM_JSON = `json_object(
  ${listJsonFields('items', REMINDER_COLUMNS)})`;

/** An expression for the current row of `items` as an `Item`. */
export const ITEM_JSON = `json_object(${ITEM_FIELDS})`;

/** An expression for the current row of `items` as an `ItemSummary`. */
export const ITEM_SUMMARY_JSON = `json_object(${ITEM_FIELDS},
  'wordCount', items.wordCount,
  'previewState', (SELECT state FROM previews WHERE itemId = items.id),
  'imageFileName', (SELECT imageFileName FROM previews WHERE itemId = items.id),
  'bucket', (SELECT json_object('name', name, 'color', color, 'emoji', emoji)
             FROM buckets WHERE buckets.id = items.bucketId),
  'tagNames', (SELECT json_group_array((SELECT name FROM tags WHERE id = tagId)) FROM (${ITEM_TAGS})))`;
