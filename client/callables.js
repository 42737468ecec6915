import { httpsCallable } from 'firebase/functions';

import { convertError } from './errors.js';

// Long enough for a cold start. The SDK's default of 70 s would outlast the reconnect overlay.
const DEFAULT_TIMEOUT_MS = 20_000;

/** Returns `(backend, input, options) => Promise`, which rejects with a ClientError. */
export function defineCallable(name) {
  return async (backend, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
    try {
      const response = await httpsCallable(backend.functions, name, { timeout: timeoutMs })(input);
      return response.data;
    } catch (error) {
      throw convertError(error);
    }
  };
}

export const schoolSignIn = defineCallable('schoolSignIn');
export const requestPasswordChange = defineCallable('changePassword');
export const getClassroomSummary = defineCallable('getClassroomSummary');
export const joinClassroom = defineCallable('joinClassroom');
export const leaveClassroom = defineCallable('leaveClassroom');
export const finishLesson = defineCallable('finishLesson');
export const endClassroom = defineCallable('endClassroom');
export const updateClassroomSettings = defineCallable('updateClassroomSettings');
export const setParticipantStage = defineCallable('setParticipantStage');
export const requestMediaToken = defineCallable('mediaToken');
export const publishFeed = defineCallable('publishFeed');
export const unpublishFeed = defineCallable('unpublishFeed');
