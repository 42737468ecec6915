import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { getServerTimeMs } from '../classroomStore.js';
import { getCollectionReference } from '../documents.js';
import { selectIsLead } from '../selectors.js';
import { watchStore } from '../watchStore.js';

/** An activity is `expired` from its deadline until the server closes it, which can be late. */
function getPhase({ state, closesAtMs }, serverTimeMs) {
  if (state === 'closed') return 'closed';
  return serverTimeMs < closesAtMs ? 'open' : 'expired';
}

/** Merges `fields` into the stored activity, unless a newer one has replaced `activityId`. */
export function updateActivity(store, kind, activityId, fields) {
  const activity = store.getState()[kind.name];
  if (activity?.id === activityId) store.setState({ [kind.name]: { ...activity, ...fields } });
}

export function getResponsesReference(context, kind, activityId) {
  const activities = getCollectionReference(context, kind.collectionName);
  return collection(activities, activityId, kind.responseCollectionName);
}

/** Keeps the lesson's latest activity of `kind` in the store. docs/activities.md lists its fields. */
export function watchActivities(context, kind) {
  const { accountId, listeners, store } = context;
  const { name } = kind;
  const activities = getCollectionReference(context, kind.collectionName);
  let deadlineTimer = null;

  function storeActivity([document]) {
    if (!document) return;
    const state = store.getState();
    const localFields =
      state[name]?.id === document.id
        ? state[name]
        : { responses: null, pendingResponse: null, expectedStudents: null };
    const phase = getPhase(document, getServerTimeMs(state));
    store.setState({ [name]: { ...localFields, ...document, phase } });
  }

  function watchLatestActivity(lessonId) {
    const latestQuery = query(
      activities,
      where('lessonId', '==', lessonId),
      orderBy('openedAt', 'desc'),
      limit(1)
    );
    listeners.watchQuery(name, latestQuery, storeActivity);
  }

  // Only the lead listens to every response. If N students did, an activity would cost N² reads.
  function watchResponses({ activityId, isLead }) {
    if (!activityId) return;
    const update = fields => updateActivity(store, kind, activityId, fields);
    const filters = isLead ? [] : [where('participantId', '==', accountId)];

    update({ responses: null });
    listeners.watchQuery(
      `${name}Responses`,
      query(getResponsesReference(context, kind, activityId), ...filters),
      (responses, snapshot) => {
        // A response that the server has not acknowledged must not show as sent.
        if (!snapshot.metadata.hasPendingWrites) update({ responses });
      },
      { isLeadOnly: isLead }
    );

    if (!isLead) {
      listeners.stop(`${name}Roster`);
      listeners.stop(`${name}AnswerKey`);
      return;
    }
    listeners.watchDocument(
      `${name}Roster`,
      doc(activities, activityId, 'roster/final'),
      roster => update({ expectedStudents: roster?.students ?? null }),
      { isLeadOnly: true }
    );
    if (kind.hasAnswerKey) {
      const answerKeyReference = doc(activities, activityId, 'answerKey/current');
      listeners.watchDocument(
        `${name}AnswerKey`,
        answerKeyReference,
        answerKey => update({ correctIndex: answerKey?.correctIndex }),
        { isLeadOnly: true }
      );
    }
  }

  function updatePhase() {
    clearTimeout(deadlineTimer);
    const activity = store.getState()[name];
    if (!activity) return;
    const serverTimeMs = getServerTimeMs(store.getState());
    const phase = getPhase(activity, serverTimeMs);
    if (phase !== activity.phase) updateActivity(store, kind, activity.id, { phase });
    if (phase === 'open')
      deadlineTimer = setTimeout(updatePhase, activity.closesAtMs - serverTimeMs);
  }

  // `self` arrives once the join has granted read access.
  const selectLessonId = state => state.self && state.lessonId;
  const selectAccess = state => ({ activityId: state[name]?.id, isLead: selectIsLead(state) });
  // Timers stand still while the device sleeps, so the return from the background restarts this one.
  const selectTiming = state => [state[name]?.id, state.clockOffsetMs, state.isInBackground];

  context.onClose(watchStore(store, selectLessonId, watchLatestActivity));
  context.onClose(watchStore(store, selectAccess, watchResponses));
  context.onClose(watchStore(store, selectTiming, updatePhase));
  context.onClose(() => clearTimeout(deadlineTimer));
}
