import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

/** The address of the public invitation page on the website at `origin`. */
export function createInvitationUrl(origin, roomId) {
  return `${origin}/join/${formatRoomCode(roomId)}`;
}

/** The link that opens the classroom in the app. app.config.js registers the scheme. */
export function createAppUrl(roomId) {
  return `chalkbell://join/${roomId}`;
}

/**
 * The message for families. parseRoomCode reads the first link, so the link precedes the title and
 * the name, which can contain anything. A space follows it, since a text field may drop line breaks.
 */
export function createInvitation(origin, { roomId, title, ownerName }) {
  return [
    `Open ${createInvitationUrl(origin, roomId)} to join your class on Chalkbell.`,
    '',
    `Class: ${title}`,
    `Teacher: ${ownerName}`,
    `Room code: ${formatRoomCode(roomId)}`,
    '',
    'Sign in with the account your school gave you.',
  ].join('\n');
}
