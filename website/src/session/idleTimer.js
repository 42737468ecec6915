export const IDLE_TIMEOUT_MINUTES = 30;

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const CHECK_INTERVAL_MS = 10_000;
const LAST_ACTIVE_KEY = 'chalkbell/lastActiveAtMs';
const REPORTED_ACTIVITY_EVENT = 'chalkbell:activity';
// `timeupdate` fires while audio or video plays, so watching counts as activity.
const ACTIVITY_EVENTS = [
  'pointerdown',
  'keydown',
  'wheel',
  'input',
  'timeupdate',
  REPORTED_ACTIVITY_EVENT,
];

/** For work that the user waits for without touching anything. */
export function reportActivity() {
  document.dispatchEvent(new Event(REPORTED_ACTIVITY_EVENT));
}

/**
 * Calls `onIdle` once the tab has been unused for IDLE_TIMEOUT_MS. It compares clock times kept in
 * session storage, because timers stop while a computer sleeps and a browser can reopen a closed tab.
 */
export function startIdleTimer(onIdle) {
  function recordActivity() {
    sessionStorage.setItem(LAST_ACTIVE_KEY, String(Date.now()));
  }

  function checkIdleTime() {
    const lastActiveAtMs = Number(sessionStorage.getItem(LAST_ACTIVE_KEY));
    if (Date.now() - lastActiveAtMs >= IDLE_TIMEOUT_MS) onIdle();
  }

  // The next person's first click must end an expired session, not extend it.
  function handleActivity() {
    checkIdleTime();
    recordActivity();
  }

  for (const eventName of ACTIVITY_EVENTS) {
    document.addEventListener(eventName, handleActivity, { capture: true, passive: true });
  }
  setInterval(checkIdleTime, CHECK_INTERVAL_MS);
  handleActivity();
}
