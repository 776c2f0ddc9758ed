import { yieldToEventLoop } from '@/utils/async';
import type { Unsubscribe } from '@/utils/event-emitter';

import type { PurgeService } from '../items/purge-service';
import type { NotificationSyncService } from '../notifications/notification-sync-service';
import type { PreviewService } from '../previews/preview-service';
import { applyElapsedEvents } from '../reminders/apply-elapsed-events';
import type { ServiceContext } from '../service-context';

interface BackgroundServices {
  notifications: NotificationSyncService;
  previews: PreviewService;
  purge: PurgeService;
}

/** Starts the work that no screen asks for: at launch, on foregrounding and in the background. */
export function createLifecycleService(
  { database, clock, appLifecycle, logError }: ServiceContext,
  { notifications, previews, purge }: BackgroundServices,
) {
  /** Opens the database and processes elapsed events: all that the first screen waits for. */
  async function openLibrary(): Promise<void> {
    await database.waitUntilReady();
    // A full disk must not lock the user out of reading; the first sync retries.
    await database.runTransaction((sql) => applyElapsedEvents(sql, clock)).catch(logError);
  }

  async function runMaintenance(): Promise<void> {
    await notifications.rebuildNotifications();
    await purge.purgeExpiredItems();
  }

  async function handleForeground(): Promise<void> {
    if (clock.isTimeZoneStale()) {
      // Hermes keeps its first time zone until a reload. Queued writes, such as drafts, go first.
      await database.waitUntilReady();
      await appLifecycle.reloadApp();
      return;
    }
    await openLibrary();
    await runMaintenance();
  }

  /** Call once the first screen has rendered. */
  function startBackgroundWork(): Unsubscribe {
    const subscriptions = [
      // Yielding lets the screens' queries enter the database queue first.
      database.subscribeToChanges(
        () => void yieldToEventLoop().then(notifications.syncNotifications),
      ),
      appLifecycle.subscribe((visibility) => {
        if (visibility === 'foreground') handleForeground().catch(logError);
        else void notifications.syncNotifications();
      }),
      previews.startQueue(),
    ];
    yieldToEventLoop().then(runMaintenance).catch(logError);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** The system's periodic task. It runs without React, and perhaps never. */
  async function runBackgroundTask(): Promise<void> {
    await runMaintenance();
    await previews.drainQueue();
    await notifications.syncNotifications();
  }

  return { openLibrary, startBackgroundWork, runBackgroundTask };
}
