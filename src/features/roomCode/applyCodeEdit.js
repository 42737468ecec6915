import {
  normalizeRoomCode,
  parseRoomCode,
  ROOM_ID_LENGTH,
} from '@chalkbell/functions/shared/roomCode';

/**
 * Returns the code to show after the input's text changed from `previousCode` to `text`. A pasted
 * code or invitation replaces what was typed. Returns null for a long paste that holds no code.
 */
export function applyCodeEdit(previousCode, text) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedRoomId = parseRoomCode(insertedText);
  if (pastedRoomId) return pastedRoomId;
  if (normalizeRoomCode(insertedText).length > ROOM_ID_LENGTH) return null;

  return normalizeRoomCode(text)
    .replace(/[^0-9A-Z]/g, '')
    .slice(0, ROOM_ID_LENGTH);
}
