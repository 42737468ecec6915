export const DEFAULT_VIEWER_LIMIT = 1_000;

// A viewer counts for as long as their token lasts, so this is also how late a departure shows.
export const VIEWER_TOKEN_LIFETIME_MS = 3 * 60_000;

// The 60 s of automatic reconnection, and as long again to press Retry.
export const BROADCASTER_ABSENCE_TIMEOUT_MS = 2 * 60_000;
