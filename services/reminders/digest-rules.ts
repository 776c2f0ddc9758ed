import type { ReminderItem } from '@/types/item';

export function isInDigestQueue(item: ReminderItem): boolean {
  return item.status === 'active' && item.reminderMode === 'digest';
}

export function isDueForDigest(item: ReminderItem, instant: string): boolean {
  return isInDigestQueue(item) && item.dueAt !== null && item.dueAt <= instant;
}

/** True from an item's surfacing until an action or the next run, as both move its `dueAt`. */
export function isAwaitingAction(item: ReminderItem): boolean {
  return item.lastSurfacedAt !== null && isDueForDigest(item, item.lastSurfacedAt);
}

export function compareByDigestOrder(a: ReminderItem, b: ReminderItem): number {
  return (
    compareNullFirst(a.dueAt, b.dueAt) ||
    compareNullFirst(a.lastSurfacedAt, b.lastSurfacedAt) ||
    compareByAge(a, b)
  );
}

export function compareByAge(a: ReminderItem, b: ReminderItem): number {
  return compareNullFirst(a.createdAt, b.createdAt) || compareNullFirst(a.id, b.id);
}

function compareNullFirst(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return (a ?? '') < (b ?? '') ? -1 : 1;
}
