import { closeLesson } from '../lessons/lessonLifecycle.js';

/** Finishes the lesson that its broadcaster has left, unless another teacher has gone live since. */
export function finishBroadcast(services, { roomId, lessonId }) {
  return closeLesson(services, {
    roomId,
    nextState: 'scheduled',
    shouldClose: classroom => classroom?.lessonId === lessonId && classroom.leadTeacherId === null,
  });
}
