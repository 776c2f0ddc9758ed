import { MAX_ISSUE_EXAMPLE_COUNT, MAX_ISSUE_EXAMPLE_LENGTH } from '@/constants/transfer-limits';
import type { AdjustmentReason, ImportIssue, ImportResult, SkipReason } from '@/types/transfer';
import { collapseWhitespace, truncateText } from '@/utils/text';

export type ImportReport = ReturnType<typeof createImportReport>;

/** Collects what an import did. Its size does not grow with the file's. */
export function createImportReport() {
  const counts = { addedCount: 0, updatedCount: 0, duplicateCount: 0 };
  const skipped: ImportIssue<SkipReason>[] = [];
  const adjusted: ImportIssue<AdjustmentReason>[] = [];

  function getResult(): ImportResult {
    const skippedCount = skipped.reduce((sum, issue) => sum + issue.count, 0);
    return { ...counts, skippedCount, skipped, adjusted };
  }

  return {
    counts,
    getResult,
    recordSkip: (reason: SkipReason, example: string) => recordIssue(skipped, reason, example),
    recordAdjustment: (reason: AdjustmentReason, example: string) =>
      recordIssue(adjusted, reason, example),
  };
}

function recordIssue<Reason>(issues: ImportIssue<Reason>[], reason: Reason, example: string): void {
  let issue = issues.find((candidate) => candidate.reason === reason);
  if (!issue) {
    issue = { reason, count: 0, examples: [] };
    issues.push(issue);
  }
  issue.count += 1;
  if (issue.examples.length >= MAX_ISSUE_EXAMPLE_COUNT) return;
  const text = truncateText(collapseWhitespace(example), MAX_ISSUE_EXAMPLE_LENGTH);
  if (text !== '' && !issue.examples.includes(text)) issue.examples.push(text);
}
