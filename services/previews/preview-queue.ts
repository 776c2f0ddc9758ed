import { resumePostponedImages } from '@/database/image-repository';
import { resumePostponedPreviews } from '@/database/preview-repository';
import type { NetworkState } from '@/types/device';
import { createCooldown } from '@/utils/cooldown';
import type { Unsubscribe } from '@/utils/event-emitter';

import type { ServiceContext } from '../service-context';
import { createChangeThrottle } from './change-throttle';
import type { Downloads } from './downloads';
import { createJobScheduler } from './job-scheduler';
import { createJobSources } from './job-sources';

const IDLE_DELAY_MS = 1000;

/** Decides when page, image and extraction jobs run. */
export function createPreviewQueue(context: ServiceContext, downloads: Downloads) {
  const { database, connectivity, appLifecycle, logError } = context;
  const changes = createChangeThrottle(database.emitChange);
  const userActivity = createCooldown(IDLE_DELAY_MS, () => scheduler.scheduleJobs());
  let isStarted = false;
  let hasResumedFailures = false;
  let captureCount = 0;
  let drainCount = 0;
  let priorityItemId: string | null = null;
  let storageError: unknown = null;

  const sources = createJobSources(context, downloads, {
    getPriorityItemId: () => priorityItemId,
    canExtract: (itemId) =>
      captureCount === 0 &&
      (itemId === priorityItemId || drainCount > 0 || !userActivity.isActive()),
  });
  const scheduler = createJobScheduler(sources, {
    onJobEnd(itemId) {
      changes.reportChange();
      if (itemId === priorityItemId) changes.flushChanges();
    },
    onError(error) {
      logError(error);
      storageError = error;
      changes.reportChange();
    },
    onIdle: changes.flushChanges,
  });

  /** Makes every request that failed earlier eligible for its next attempt. */
  function resumeFailures(): void {
    hasResumedFailures = true;
    const write = database.runSilentTransaction(async (sql) => {
      await resumePostponedPreviews(sql);
      await resumePostponedImages(sql);
    });
    scheduler.trackTask(write.then(changes.reportChange));
  }

  function resumeQueue(): void {
    storageError = null;
    scheduler.setPaused(false);
    if (!hasResumedFailures) resumeFailures();
    scheduler.scheduleJobs();
  }

  /** Extraction blocks the JavaScript thread, so it waits until the user has been idle. */
  function reportUserActivity(): void {
    if (isStarted && appLifecycle.getVisibility() === 'foreground') userActivity.restartTimer();
  }

  function subscribeToReconnects(): Unsubscribe {
    let previousState: NetworkState | null = null;
    connectivity.getState().then((state) => (previousState ??= state), logError);
    return connectivity.subscribe((state) => {
      // The system repeats unchanged states, and those must not use up attempts.
      const isSameNetwork =
        previousState?.isOnline && previousState.isCellular === state.isCellular;
      previousState = state;
      if (!state.isOnline || isSameNetwork) return;
      resumeFailures();
      resumeQueue();
    });
  }

  function startQueue(): Unsubscribe {
    const subscriptions = [
      subscribeToReconnects(),
      database.subscribeToChanges(scheduler.scheduleJobs),
      appLifecycle.subscribe(() => {
        userActivity.cancelTimer();
        reportUserActivity();
        resumeQueue();
      }),
    ];
    isStarted = true;
    reportUserActivity();
    resumeQueue();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      isStarted = false;
      scheduler.setPaused(true);
      userActivity.cancelTimer();
      changes.flushChanges();
    };
  }

  /** Runs every job that can run now, without waiting for the user to be idle. Never rejects. */
  async function drainQueue(): Promise<void> {
    drainCount += 1;
    resumeQueue();
    await scheduler.waitUntilIdle();
    drainCount -= 1;
  }

  function prioritizeItem(itemId: string): void {
    priorityItemId = itemId;
    resumeQueue();
  }

  /** Returns the function that resumes extraction. */
  function pauseExtraction(): () => void {
    captureCount += 1;
    return () => {
      captureCount -= 1;
      reportUserActivity();
      scheduler.scheduleJobs();
    };
  }

  return {
    startQueue,
    drainQueue,
    prioritizeItem,
    pauseExtraction,
    reportUserActivity,
    scheduleJobs: scheduler.scheduleJobs,
    waitUntilIdle: scheduler.waitUntilIdle,
    /** The failure that paused the queue, or null. */
    getStorageError: () => storageError,
  };
}
