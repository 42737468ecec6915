export const CLASSROOM_MODES = ['interactive', 'broadcast'];
export const MAX_TITLE_LENGTH = 200;
export const INSPECTION_INTERVAL_SEC = { min: 30, max: 1800, default: 120 };

/** Returns the user's text for an invalid `title`, and undefined for a valid one. */
export function getTitleProblem(title) {
  const { length } = title.trim();
  if (length === 0) return 'Give the classroom a title.';
  if (length > MAX_TITLE_LENGTH) return `Use at most ${MAX_TITLE_LENGTH} characters.`;
  return undefined;
}
