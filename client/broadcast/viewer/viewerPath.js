import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

/** The path of the page of the website that shows the broadcast. */
export function createViewerPath(roomId) {
  return `/watch/${formatRoomCode(roomId)}`;
}
