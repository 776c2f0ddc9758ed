import type { Item, ReminderItem } from '@/types/item';

import { listJsonFields } from './statements';

export const REMINDER_COLUMNS = [
  'status',
  'reminderMode',
  'dueAt',
  'dueLocalDate',
  'reminderElapsedAt',
  'ignoredCount',
  'lastSurfacedAt',
  'lastActedAt',
  'createdAt',
] as const satisfies (keyof ReminderItem)[];

const PLAIN_COLUMNS = [
  'id',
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

const ITEM_FIELDS = `${listJsonFields('items', PLAIN_COLUMNS)},
  'isTitleEdited', json(iif(items.isTitleEdited, 'true', 'false')),
  'tagIds', (SELECT json_group_array(tagId ORDER BY sortIndex)
             FROM item_tags WHERE itemRowId = items.rowId)`;

/** An expression for the current row of `items` as a `ReminderItem`. */
export const REMINDER_ITEM_JSON = `json_object(
  ${listJsonFields('items', ['id', ...REMINDER_COLUMNS])})`;

/** An expression for the current row of `items` as an `Item`. */
export const ITEM_JSON = `json_object(${ITEM_FIELDS})`;

/** An expression for the current row of `items` as an `ItemSummary`. */
export const ITEM_SUMMARY_JSON = `json_object(${ITEM_FIELDS},
  'wordCount', items.wordCount,
  'previewState', (SELECT state FROM previews WHERE itemId = items.id),
  'imageFileName', (SELECT imageFileName FROM previews WHERE itemId = items.id),
  'bucket', (SELECT json_object('name', name, 'color', color, 'emoji', emoji)
             FROM buckets WHERE buckets.id = items.bucketId),
  'tagNames', (SELECT json_group_array(name ORDER BY sortIndex)
               FROM item_tags JOIN tags ON tags.id = tagId WHERE itemRowId = items.rowId))`;
