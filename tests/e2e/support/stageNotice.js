import { STAGE_NOTICE_DURATION_MS } from '@chalkbell/functions/shared/limits';

/**
 * Keeps the next stage notice open, since a slow machine can need more than its 3 s to tap or
 * capture it. Playwright's clock would also stop the animations and Firestore's timers.
 */
export function holdStageNotice(page) {
  return page.evaluate(noticeDurationMs => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === noticeDurationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, STAGE_NOTICE_DURATION_MS);
}
