import { coalesceCalls } from '@/utils/async';

/** One kind of job. An item has at most one running job of each kind. */
export interface JobSource {
  concurrency: number;
  findJobs(limit: number, runningItemIds: string[]): Promise<Job[]>;
}

interface Job {
  itemId: string;
  run(): Promise<void>;
}

interface SchedulerListeners {
  onJobEnd(itemId: string): void;
  onError(error: unknown): void;
  onIdle(): void;
}

/** Keeps every source's slots filled. The database is the queue; only running jobs are held here. */
export function createJobScheduler(sources: JobSource[], listeners: SchedulerListeners) {
  const pools = sources.map((source) => ({ source, runningItemIds: new Set<string>() }));
  const tasks = new Set<Promise<void>>();
  let isPaused = false;

  function trackTask(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => {
        // Jobs record network failures themselves. This is storage, and the next job would fail too.
        isPaused = true;
        listeners.onError(error);
      })
      .then(() => {
        tasks.delete(trackedTask);
        if (tasks.size === 0) listeners.onIdle();
      });
    tasks.add(trackedTask);
  }

  async function runJob(job: Job, runningItemIds: Set<string>): Promise<void> {
    runningItemIds.add(job.itemId);
    await job.run().finally(() => runningItemIds.delete(job.itemId));
    listeners.onJobEnd(job.itemId);
    scheduleJobs();
  }

  const fillSlots = coalesceCalls(async () => {
    for (const { source, runningItemIds } of pools) {
      const freeSlotCount = source.concurrency - runningItemIds.size;
      if (isPaused || freeSlotCount === 0) continue;
      const jobs = await source.findJobs(freeSlotCount, [...runningItemIds]);
      if (!isPaused) jobs.forEach((job) => trackTask(runJob(job, runningItemIds)));
    }
  });

  function scheduleJobs(): void {
    if (!isPaused) trackTask(fillSlots());
  }

  return {
    scheduleJobs,
    trackTask,
    /** While paused, running jobs finish and none starts. */
    setPaused(nextIsPaused: boolean): void {
      isPaused = nextIsPaused;
    },
    async waitUntilIdle(): Promise<void> {
      while (tasks.size > 0) await Promise.all(tasks);
    },
  };
}
