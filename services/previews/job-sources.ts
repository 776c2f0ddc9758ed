import { countFetchedPages, getFetchedPages } from '@/database/fetched-page-repository';
import { getQueuedImages } from '@/database/image-repository';
import { getQueuedPreviews } from '@/database/preview-repository';

import type { ServiceContext } from '../service-context';
import type { Downloads } from './downloads';
import { runExtractionJob } from './extraction-job';
import { runImageJob } from './image-job';
import type { JobSource } from './job-scheduler';
import { runPageJob } from './page-job';

/** Imported links wait above this, so that downloads cannot fill the disk ahead of extraction. */
const MAX_UNEXTRACTED_PAGE_COUNT = 12;

interface QueuePolicy {
  getPriorityItemId(): string | null;
  canExtract(itemId: string): boolean;
}

export function createJobSources(
  context: ServiceContext,
  downloads: Downloads,
  { getPriorityItemId, canExtract }: QueuePolicy,
): JobSource[] {
  const { database, connectivity } = context;

  function buildQuery(limit: number, excludedItemIds: string[]) {
    return { limit, excludedItemIds, priorityItemId: getPriorityItemId() };
  }

  const pages: JobSource = {
    concurrency: 3,
    async findJobs(limit, runningItemIds) {
      const { isOnline, isCellular } = await connectivity.getState();
      if (!isOnline) return [];
      const links = await database.runQuery(async (sql) => {
        const hasCapacity = (await countFetchedPages(sql)) < MAX_UNEXTRACTED_PAGE_COUNT;
        const query = buildQuery(limit, runningItemIds);
        return getQueuedPreviews(sql, query, !isCellular && hasCapacity);
      });
      return links.map((link) => ({ ...link, run: () => runPageJob(context, downloads, link) }));
    },
  };

  const images: JobSource = {
    concurrency: 2,
    async findJobs(limit, runningItemIds) {
      const { isOnline, isCellular } = await connectivity.getState();
      if (!isOnline) return [];
      const query = buildQuery(limit, runningItemIds);
      const sources = await database.runQuery((sql) => getQueuedImages(sql, query, !isCellular));
      return sources.map((image) => ({
        ...image,
        run: () => runImageJob(context, downloads, image),
      }));
    },
  };

  const extractions: JobSource = {
    concurrency: 1,
    async findJobs(limit, runningItemIds) {
      const query = buildQuery(limit, runningItemIds);
      const fetchedPages = await database.runQuery((sql) => getFetchedPages(sql, query));
      return fetchedPages
        .filter((page) => canExtract(page.itemId))
        .map((page) => ({
          ...page,
          run: () => runExtractionJob(context, page, () => canExtract(page.itemId)),
        }));
    },
  };

  return [pages, images, extractions];
}
