export type RunKind = 'daily' | 'weekly';

export interface DigestRun {
  /** `<kind>:<localDate>`, so that replaying a date always yields the same run. */
  id: string;
  kind: RunKind;
  runAt: string;
  localDate: string;
  itemIds: string[];
  skippedItemIds: string[];
}
