// A key is `classrooms/<roomId>/<kind>/<name>`. Each segment starts with a letter, digit, dash or
// underscore, so no key contains "..".
const FILE_KEY_PATTERN = /^classrooms\/([0-9A-Z]{8})\/([a-z]+)(?:\/[\w-][\w.-]*)+$/;

export const MAX_FILE_KEY_LENGTH = 220;
export const MAX_KEYS_PER_BATCH = 100;

/** The prefix of every file of the classroom. */
export function getClassroomPrefix(roomId) {
  return `classrooms/${roomId}/`;
}

/** Returns `{roomId, kind}`, or null if `key` is malformed. */
export function parseFileKey(key) {
  const match = FILE_KEY_PATTERN.exec(key);
  return match && { roomId: match[1], kind: match[2] };
}
