/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    // The caller handles the rejection; later tasks must still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Runs `task` one call at a time. Calls made during a run share one follow-up run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

/** Lets rendering and input run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
