import { getTaskId } from '@chalkbell/functions/src/tasks/tasks';
import { error as logError } from 'firebase-functions/logger';

/**
 * The fake Scheduler: the tasks emulator ignores delays. `runTask(task)` runs a due task. Tasks are
 * lost with their process, as when the emulator reloads the functions; the sweep recovers them.
 */
export function createTimerScheduler(runTask) {
  const pendingTaskIds = new Set();
  return {
    async schedule(task) {
      const taskId = getTaskId(task);
      if (pendingTaskIds.has(taskId)) return;
      pendingTaskIds.add(taskId);

      const timer = setTimeout(
        () => {
          pendingTaskIds.delete(taskId);
          runTask(task).catch(error => logError(`Task ${task.name} failed.`, error));
        },
        Math.max(task.dueAtMs - Date.now(), 0)
      );
      timer.unref();
    },
  };
}
