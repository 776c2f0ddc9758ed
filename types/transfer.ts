export type ExportFormat = 'json' | 'csv' | 'html';

export interface TransferOptions {
  /** Aborting rejects the transfer and leaves the library as it was. */
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** A link as another app's file describes it, before validation. Absent text is empty. */
export interface SourceLink {
  url: string;
  title: string;
  note: string;
  bucketName: string;
  tagNames: string[];
  isArchived: boolean;
  dateText: string;
}

export type SkipReason = 'notWebLink' | 'missingUrl' | 'urlTooLong' | 'extraCells';

export type AdjustmentReason =
  | 'titleShortened'
  | 'noteShortened'
  | 'tagShortened'
  | 'bucketShortened'
  | 'tooManyTags'
  | 'unreadableDate'
  | 'ambiguousDate';

export interface ImportIssue<Reason> {
  reason: Reason;
  count: number;
  /** The first few affected entries. */
  examples: string[];
}

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
  duplicateCount: number;
  skippedCount: number;
  skipped: ImportIssue<SkipReason>[];
  /** Values that were changed so that their link could be kept. */
  adjusted: ImportIssue<AdjustmentReason>[];
}
