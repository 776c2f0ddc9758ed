import { createDatabase } from '@/database/database';
import type { AppDependencies } from '@/types/dependencies';

import { createBucketService } from './buckets/bucket-service';
import { createCaptureService } from './capture/capture-service';
import { createDigestService } from './digest/digest-service';
import { createItemListService } from './items/item-list-service';
import { createItemService } from './items/item-service';
import { createPurgeService } from './items/purge-service';
import { createLifecycleService } from './lifecycle/lifecycle-service';
import { createNotificationSyncService } from './notifications/notification-sync-service';
import { createPermissionService } from './notifications/permission-service';
import { createPreviewService } from './previews/preview-service';
import { createReaderService } from './reader/reader-service';
import { createReviewService } from './review/review-service';
import { createSearchService } from './search/search-service';
import type { ServiceContext } from './service-context';
import { createSettingsService } from './settings/settings-service';
import { createTagService } from './tags/tag-service';
import { createTransferService } from './transfer/transfer-service';

export type Services = ReturnType<typeof createServices>;

/** Wires the app together. Nothing runs, and the database stays closed, until a call needs it. */
export function createServices(dependencies: AppDependencies) {
  const database = createDatabase(dependencies.openDatabase);
  const context: ServiceContext = { ...dependencies, database };
  const notifications = createNotificationSyncService(context);
  const previews = createPreviewService(context);
  const purge = createPurgeService(context);

  return {
    device: dependencies,
    database,
    notifications,
    previews,
    purge,
    buckets: createBucketService(context),
    capture: createCaptureService(context),
    digest: createDigestService(context),
    itemLists: createItemListService(context),
    items: createItemService(context),
    lifecycle: createLifecycleService(context, { notifications, previews, purge }),
    permissions: createPermissionService(context),
    reader: createReaderService(context, previews),
    review: createReviewService(context),
    search: createSearchService(context),
    settings: createSettingsService(context),
    tags: createTagService(context),
    transfer: createTransferService(context),
  };
}
