import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-library';
const MIN_INTERVAL_MINUTES = 60;

/** Call at module scope: the system can start the task without mounting any view. */
export function registerBackgroundTask(
  runTask: () => Promise<void>,
  logError: (error: unknown) => void,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(logError);
}
