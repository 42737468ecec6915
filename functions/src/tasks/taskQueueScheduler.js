import { getTaskId } from './tasks.js';

/** The production Scheduler. `getQueue` returns the Admin SDK's TaskQueue of the runTask function. */
export function createTaskQueueScheduler(getQueue) {
  return {
    async schedule(task) {
      try {
        await getQueue().enqueue(
          { name: task.name, payload: task.payload },
          { id: getTaskId(task), scheduleTime: new Date(task.dueAtMs) }
        );
      } catch (error) {
        if (error.code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
