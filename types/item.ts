import type { Bucket } from './bucket';
import type { PreviewState } from './preview';

export type ItemStatus = 'active' | 'snoozed' | 'archived';
export type ReminderMode = 'digest' | 'custom' | 'none';

/** The fields that reminder rules read and write. Instants are `Date.toISOString()` values. */
export interface ReminderItem {
  id: string;
  status: ItemStatus;
  reminderMode: ReminderMode;
  dueAt: string | null;
  /** The local date that `dueAt` keeps when the digest time or the time zone changes. */
  dueLocalDate: string | null;
  /** Set while the item is listed under "Back now". */
  reminderElapsedAt: string | null;
  ignoredCount: number;
  lastSurfacedAt: string | null;
  lastActedAt: string | null;
  createdAt: string;
}

export interface Item extends ReminderItem {
  url: string;
  canonicalUrl: string;
  /** Equal for URLs that count as the same link. */
  duplicateKey: string;
  title: string;
  isTitleEdited: boolean;
  note: string;
  bucketId: string | null;
  tagIds: string[];
  snoozeCount: number;
  updatedAt: string;
  archivedAt: string | null;
  deletedAt: string | null;
}

export type ItemPatch = Partial<Omit<Item, 'id'>>;

/** An item joined with everything that its card shows. */
export interface ItemSummary extends Item {
  bucket: Pick<Bucket, 'name' | 'color' | 'emoji'> | null;
  tagNames: string[];
  previewState: PreviewState;
  imageFileName: string | null;
  /** Null when no article text is stored. */
  wordCount: number | null;
}

export type ReminderChoice = { mode: 'digest' | 'none' } | { mode: 'custom'; dueAt: string };

export type SnoozePreset = 'laterToday' | 'tomorrow' | 'nextWeek';
export type SnoozeChoice = { preset: SnoozePreset } | { dueAt: string };

/** Reverts the change that returned it. */
export type UndoAction = () => Promise<void>;
