import { createHmac } from 'node:crypto';

export const VIDEO_ROOM_PLUGIN = 'janus.plugin.videoroom';

// 2100-01-01. A room's `allowed` list compares whole tokens, so every function instance must derive
// the same one. It never leaves the server, and is useless once its random room is destroyed.
const PUBLISHER_TOKEN_EXPIRY_SEC = 4_102_444_800;

// Janus's signed tokens and coturn's REST credentials both specify HMAC-SHA1 in base64.
function signText(secret, text) {
  return createHmac('sha1', secret).update(text).digest('base64');
}

function signToken(secret, fields) {
  const data = fields.join(',');
  return `${data}:${signText(secret, data)}`;
}

export function getExpirySec(lifetimeMs) {
  return Math.ceil((Date.now() + lifetimeMs) / 1000);
}

/** Janus checks this token on every request. */
export function createSessionToken(tokenSecret, expirySec) {
  return signToken(tokenSecret, [expirySec, 'janus', VIDEO_ROOM_PLUGIN]);
}

/** Lets its holder join `mediaRoomId` as a subscriber. */
export function createRoomToken(tokenSecret, mediaRoomId, expirySec) {
  return signToken(tokenSecret, [expirySec, VIDEO_ROOM_PLUGIN, `room=${mediaRoomId}`]);
}

export function createPublisherToken(tokenSecret, mediaRoomId) {
  return createRoomToken(tokenSecret, mediaRoomId, PUBLISHER_TOKEN_EXPIRY_SEC);
}

/** Guards destroying, editing, moderating and recording one room. */
export function createRoomSecret(adminSecret, mediaRoomId) {
  return signText(adminSecret, mediaRoomId);
}

export function createTurnCredentials(turnSecret, participantId, expirySec) {
  const username = `${expirySec}:${participantId}`;
  return { username, credential: signText(turnSecret, username) };
}
