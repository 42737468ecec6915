import { doc, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';

import { convertError } from '../../errors.js';
import { getCollectionReference } from '../documents.js';
import { CHECK_IN, QUIZ } from './activityKinds.js';
import { getResponsesReference, updateActivity, watchActivities } from './activityListeners.js';
import { findOwnResponse } from './results.js';

/** The rules also refuse a response that an earlier attempt stored without acknowledgement. */
async function storeResponse(reference, response) {
  try {
    await setDoc(reference, response);
  } catch (error) {
    // The rules refuse to read a response that does not exist.
    await getDocFromServer(reference).catch(() => Promise.reject(error));
  }
}

function createActivityActions(context, kind) {
  const { accountId, backend, roomId, store } = context;
  const getActivity = () => store.getState()[kind.name];
  let lastStart = null;

  /** Repeating a start whose activity has not arrived reuses its id, so the two open one. */
  async function startActivity(fields) {
    const fieldsJson = JSON.stringify(fields);
    const isRetry =
      lastStart?.fieldsJson === fieldsJson && lastStart.previousId === getActivity()?.id;
    if (!isRetry) {
      const activityId = doc(getCollectionReference(context, kind.collectionName)).id;
      lastStart = { activityId, fieldsJson, previousId: getActivity()?.id };
    }
    await kind.requestStart(backend, { ...fields, roomId, activityId: lastStart.activityId });
  }

  async function closeActivity() {
    await kind.requestClose(backend, { roomId, activityId: getActivity().id });
  }

  /** Offline, the write stays pending; the rules refuse it if it arrives after the deadline. */
  async function sendResponse(fields) {
    const activity = getActivity();
    if (activity.pendingResponse || findOwnResponse(activity, accountId)) return;

    const { displayName, classRole } = store.getState().self;
    const reference = doc(
      getResponsesReference(context, kind, activity.id),
      kind.getResponseId(activity.id, accountId)
    );
    updateActivity(store, kind, activity.id, { pendingResponse: fields });
    try {
      await storeResponse(reference, {
        ...fields,
        [kind.activityIdField]: activity.id,
        [kind.responseTimeField]: serverTimestamp(),
        participantId: accountId,
        displayName,
        classRole,
      });
    } catch (error) {
      updateActivity(store, kind, activity.id, { pendingResponse: null });
      throw convertError(error);
    }
  }

  return { startActivity, closeActivity, sendResponse };
}

/** The session's quiz and check-in. Each action rejects with a ClientError when it is refused. */
export function createActivities(context) {
  watchActivities(context, QUIZ);
  watchActivities(context, CHECK_IN);
  const quiz = createActivityActions(context, QUIZ);
  const checkIn = createActivityActions(context, CHECK_IN);

  return {
    startQuiz: quiz.startActivity,
    closeQuiz: quiz.closeActivity,
    answerQuiz: choiceIndex => quiz.sendResponse({ choiceIndex }),
    startCheckIn: checkIn.startActivity,
    closeCheckIn: checkIn.closeActivity,
    markPresent: () => checkIn.sendResponse({}),
  };
}
