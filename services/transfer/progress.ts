import type { TransferOptions } from '@/types/transfer';
import { yieldToEventLoop } from '@/utils/async';

/** Reports `progress` from 0 to 1, lets the screen render it, and rejects after a cancellation. */
export type ReportProgress = (progress: number) => Promise<void>;

export function createProgressReporter({ signal, onProgress }: TransferOptions): ReportProgress {
  return async (progress) => {
    onProgress?.(progress);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The transfer was aborted through its signal');
  };
}

/** Maps the progress of one phase to the range from `start` to `end` of the whole. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (progress) => report(start + progress * (end - start));
}
