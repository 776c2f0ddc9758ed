import { getReadingMinutes } from '@/services/items/reading-time';
import type { ItemSummary } from '@/types/item';
import type { DateLabels } from '@/utils/date-labels';

import type { BadgeProps } from '../ui/Badge';

export const NO_BUCKET_LABEL = 'No bucket';

export const STATUS_LABELS = { active: 'Active', snoozed: 'Snoozed', archived: 'Archived' };

export function formatBucket(bucket: ItemSummary['bucket']): string {
  return bucket ? `${bucket.emoji} ${bucket.name}` : NO_BUCKET_LABEL;
}

export function formatTag(tagName: string): string {
  return `#${tagName}`;
}

/** "example.net · 9 min". */
export function appendReadingTime(source: string, { wordCount }: ItemSummary): string {
  return wordCount === null ? source : `${source} · ${getReadingMinutes(wordCount)} min`;
}

export function getStatusBadge(item: ItemSummary, labels: DateLabels): BadgeProps | null {
  if (item.status === 'archived') return { icon: 'check', label: 'Finished', tone: 'success' };
  if (item.reminderElapsedAt) return { icon: 'bell', label: 'Back now', tone: 'primary' };
  if (item.dueAt === null) return null;

  const dueAt = new Date(item.dueAt);
  const dayOffset = labels.getDayOffset(dueAt);
  if (item.status === 'snoozed') {
    const day = dayOffset === 1 ? 'tomorrow' : labels.formatDay(dueAt);
    const label = `Until ${dayOffset === 0 ? labels.formatTime(dueAt) : day}`;
    return { icon: 'moon', label, tone: 'tertiary' };
  }
  if (item.reminderMode === 'custom') {
    const label = `${labels.formatDay(dueAt)} ${labels.formatTime(dueAt)}`;
    return { icon: 'bell', label, tone: 'primary' };
  }
  const label = dayOffset < 0 ? 'Due' : labels.formatDay(dueAt);
  return { icon: 'sunrise', label, tone: dayOffset <= 0 ? 'primary' : 'neutral' };
}
