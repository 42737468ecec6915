import { CLASSROOM_MODES } from './classrooms.js';

export const ROOM_ID_LENGTH = 8;

// Crockford base32: no I, L, O or U.
export const ROOM_ID_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

const QR_PAYLOAD_VERSION = 1;
const JOIN_LINK_PATTERN = /\/join\/([0-9A-Z]{4}-?[0-9A-Z]{4})(?![0-9A-Z-])/i;
const FORMATTED_CODE_PATTERN = /(?:^|[^0-9A-Za-z-])([0-9A-Z]{4}-[0-9A-Z]{4})(?![0-9A-Za-z-])/;

/** Uppercases `text`, drops whitespace and dashes, and maps O to 0, and I and L to 1. */
export function normalizeRoomCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the roomId in a typed code, a join link or a pasted invitation, or null. */
export function parseRoomCode(text) {
  const match = text.match(JOIN_LINK_PATTERN) ?? text.match(FORMATTED_CODE_PATTERN);
  const roomId = normalizeRoomCode(match ? match[1] : text);
  return ROOM_ID_PATTERN.test(roomId) ? roomId : null;
}

export function formatRoomCode(roomId) {
  return `${roomId.slice(0, 4)}-${roomId.slice(4)}`;
}

export function createQrPayload({ roomId, mode }) {
  return JSON.stringify({ v: QR_PAYLOAD_VERSION, room: roomId, mode });
}

/** Returns the roomId in a classroom's QR payload, or null for any other text. */
export function parseQrPayload(text) {
  let payload;
  try {
    payload = JSON.parse(text);
  } catch {
    return null;
  }
  const isValid =
    payload?.v === QR_PAYLOAD_VERSION &&
    CLASSROOM_MODES.includes(payload.mode) &&
    typeof payload.room === 'string' &&
    ROOM_ID_PATTERN.test(payload.room);
  return isValid ? payload.room : null;
}
