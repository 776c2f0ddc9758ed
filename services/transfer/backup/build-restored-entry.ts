import type { Item, ItemPatch } from '@/types/item';
import { addCalendarDays, getLocalDate } from '@/utils/local-time';
import { getDisplayHost } from '@/utils/url';

import { getDueFields, getNextDigestTime } from '../../reminders/digest-times';
import type { ActionContext } from '../../reminders/reminder-actions';
import type { FieldParser } from '../import/imported-fields';
import type { IdMap } from '../import/merge-labels';
import type { BackupItem } from './backup-schema';

export interface RestoredEntry extends Pick<BackupItem, 'preview' | 'readableText' | 'highlights'> {
  item: Item;
}

interface RestoreContext {
  fields: FieldParser;
  bucketIds: IdMap;
  tagIds: IdMap;
  schedule: ActionContext;
}

/** Returns null if the URL is refused. References to rows that the file lacks are dropped. */
export function buildRestoredEntry(
  { preview, readableText, highlights, ...record }: BackupItem,
  { fields, bucketIds, tagIds, schedule }: RestoreContext,
): RestoredEntry | null {
  const link = fields.parseUrl(record.url, record.title);
  if (!link) return null;
  const localTagIds = record.tagIds.flatMap((tagId) => tagIds.get(tagId) ?? []);
  const item: Item = {
    ...record,
    ...link,
    ...getConsistentReminder(record, schedule),
    title: fields.parseTitle(record.title) || getDisplayHost(link.url),
    note: fields.parseNote(record.note, link),
    bucketId: bucketIds.get(record.bucketId ?? '') ?? null,
    tagIds: fields.limitTags(localTagIds, link),
    deletedAt: null,
  };
  return { item, preview, readableText, highlights };
}

/** The reminder rules rely on these fields agreeing, which an edited file does not guarantee. */
function getConsistentReminder(
  record: Pick<
    Item,
    'status' | 'reminderMode' | 'dueAt' | 'dueLocalDate' | 'archivedAt' | 'updatedAt'
  >,
  schedule: ActionContext,
): ItemPatch {
  const { status, reminderMode, dueAt } = record;
  const noReminder = { reminderMode: 'none', ...getDueFields(null) } as const;
  if (status === 'archived') {
    const archivedAt = record.archivedAt ?? record.updatedAt;
    return { ...noReminder, archivedAt, reminderElapsedAt: null };
  }
  if (reminderMode === 'none' && (status === 'active' || dueAt === null)) {
    return { ...noReminder, status: 'active', archivedAt: null };
  }
  if (dueAt === null) {
    const dueFields = getDueFields(getNextDigestTime(schedule.now, schedule));
    return { ...dueFields, reminderMode: 'digest', archivedAt: null };
  }
  return {
    reminderMode: reminderMode === 'none' ? 'custom' : reminderMode,
    dueLocalDate: getDueLocalDate(dueAt, record.dueLocalDate),
    archivedAt: null,
  };
}

/** The exported date is that of another time zone, so it may differ from this one's by a day. */
function getDueLocalDate(dueAt: string, exportedDate: string | null): string {
  const localDate = getLocalDate(new Date(dueAt));
  const nearbyDates = [-1, 1].map((dayCount) => addCalendarDays(localDate, dayCount));
  return nearbyDates.find((date) => date === exportedDate) ?? localDate;
}
