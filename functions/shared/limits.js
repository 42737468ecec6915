// firestore.rules cannot import this module. tests/rules checks its literals against these values.

export const LOGIN_ID_LENGTH = { min: 3, max: 64 };
export const PASSWORD_LENGTH = { min: 6, max: 256 };

export const MAX_CONNECTED_PARTICIPANTS = 600;
export const STAGE_CAPACITY = { video: 1, voice: 3 };
export const STAGE_NOTICE_DURATION_MS = 3_000;

export const MAX_MESSAGE_LENGTH = 500;
export const MIN_MESSAGE_INTERVAL_MS = 1_000;
export const MESSAGE_PAGE_SIZE = 30;
export const ROSTER_PAGE_SIZE = 50;

// The Firestore SDK queues writes while offline. A hand raise or a message carries a writeDeadline
// this far ahead, and the rules refuse it afterwards, so it never applies late.
export const WRITE_LIFETIME_MS = 15_000;

export const HEARTBEAT_INTERVAL_MS = 5_000;
export const PRESENCE_TIMEOUT_MS = 15_000;
export const RECONNECT_TIMEOUT_MS = 60_000;
export const TEACHER_ABSENCE_TIMEOUT_MS = 15 * 60_000;
