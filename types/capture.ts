import type { ReminderChoice } from './item';

/** The capture sheet's input, before it becomes an item. */
export interface CaptureDraft {
  id: string;
  source: 'share' | 'manual';
  /** Null until a link is found or typed. */
  url: string | null;
  /** The title that came with the share, if any. */
  sharedTitle: string;
  /** Null until the user edits the title. */
  editedTitle: string | null;
  note: string;
  bucketId: string | null;
  tagNames: string[];
  reminder: ReminderChoice;
}
