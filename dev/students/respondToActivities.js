import { watchStore } from '@chalkbell/client/classroom/watchStore';

const RESPONSE_PROBABILITY = 0.9;
const MAX_RESPONSE_DELAY_MS = 8_000;

/** Answers most quizzes and check-ins after a random delay. `onError` receives a refusal. */
export function respondToActivities(session, onError) {
  function watchKind(name, sendResponse) {
    const selectOpenId = state => (state[name]?.phase === 'open' ? state[name].id : null);

    function scheduleResponse(activityId) {
      if (!activityId || Math.random() >= RESPONSE_PROBABILITY) return;
      const timer = setTimeout(() => {
        const state = session.store.getState();
        if (selectOpenId(state) === activityId) sendResponse(state[name]).catch(onError);
      }, Math.random() * MAX_RESPONSE_DELAY_MS);
      timer.unref();
    }

    scheduleResponse(selectOpenId(session.store.getState()));
    watchStore(session.store, selectOpenId, scheduleResponse);
  }

  watchKind('quiz', quiz => session.answerQuiz(Math.floor(Math.random() * quiz.options.length)));
  watchKind('checkIn', session.markPresent);
}
