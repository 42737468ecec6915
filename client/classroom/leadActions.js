import pLimit from 'p-limit';

import { finishLesson, setParticipantStage, updateClassroomSettings } from '../callables.js';

/** Each action rejects with a ClientError when the server refuses it. */
export function createLeadActions({ backend, roomId, store }) {
  // Two quick taps on one switch must reach the server in order.
  const runInOrder = pLimit(1);

  return {
    updateSettings: settings =>
      runInOrder(() => updateClassroomSettings(backend, { roomId, ...settings })),
    setParticipantStage: (participantId, stage) =>
      setParticipantStage(backend, { roomId, participantId, stage }),
    finishLesson: () => finishLesson(backend, { roomId, lessonId: store.getState().lessonId }),
  };
}
