import { resetImageAttempts } from '@/database/image-repository';
import { clearPreviewDeferral, requeuePreview } from '@/database/preview-repository';
import type { Unsubscribe } from '@/utils/event-emitter';

import type { ServiceContext } from '../service-context';
import { createDownloads } from './downloads';
import { type LinkMetadata, prefetchLink } from './prefetch-link';
import { createPreviewQueue } from './preview-queue';

export type PreviewService = ReturnType<typeof createPreviewService>;

export function createPreviewService(context: ServiceContext) {
  const { database, httpClient, logError } = context;
  const downloads = createDownloads(httpClient);
  const queue = createPreviewQueue(context, downloads);

  /** The item was opened: its jobs go first, on any connection. Never rejects. */
  async function requestPreview(itemId: string): Promise<void> {
    const write = database.runSilentTransaction(async (sql) => {
      await clearPreviewDeferral(sql, itemId);
      await resetImageAttempts(sql, itemId);
    });
    await write.catch(logError);
    queue.prioritizeItem(itemId);
  }

  /** Fetches the page again, with a fresh count of attempts. */
  async function retryPreview(itemId: string): Promise<void> {
    await database.runSilentTransaction((sql) => requeuePreview(sql, itemId));
    await requestPreview(itemId);
    database.emitChange();
  }

  /** Starts the request for a link in the capture sheet. After Save, the queue completes it. */
  function watchLink(url: string, onUpdate: (metadata: LinkMetadata) => void): Unsubscribe {
    const prefetch = prefetchLink(context, downloads, url, onUpdate);
    return () => {
      void prefetch.endUpdates();
      // The queue first gets its turn to take the request, in case the link was saved.
      queue.scheduleJobs();
      void queue.waitUntilIdle().then(prefetch.cancelRequests);
    };
  }

  return {
    requestPreview,
    retryPreview,
    watchLink,
    startQueue: queue.startQueue,
    drainQueue: queue.drainQueue,
    pauseExtraction: queue.pauseExtraction,
    reportUserActivity: queue.reportUserActivity,
    getStorageError: queue.getStorageError,
  };
}
