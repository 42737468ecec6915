import { closeActivity } from '../activities/closeActivity.js';
import { hashKey } from '../hashKey.js';
import { deleteLatePhotos } from '../inspection/photoCleanup.js';
import { disconnectStaleParticipants } from '../presence/disconnectStaleParticipants.js';

// A task can run late, twice or never, so every handler is idempotent and has a step in the sweep.
const TASK_HANDLERS = {
  closeActivity,
  deleteLatePhotos,
  disconnectStaleParticipants,
};

/** Runs a task that was passed to `scheduler.schedule({name, payload, dueAtMs})`. */
export function handleTask(services, { name, payload }) {
  return TASK_HANDLERS[name](services, payload);
}

/** Equal tasks share an id. It is a hash because Cloud Tasks slows down on sequential ids. */
export function getTaskId({ name, payload, dueAtMs }) {
  return hashKey(name, payload, dueAtMs);
}
