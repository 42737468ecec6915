import { randomUUID } from 'node:crypto';

const TOKEN_LIFETIME_MS = 10 * 60_000;
const ANSWER_SDP = 'v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\n';

/**
 * The fake MediaServer. It carries no media. Its state is in the Firestore emulator, because each
 * function runs in a process of its own.
 */
export function createFakeMediaServer(firestore) {
  const getRoomRef = room => firestore.collection('fakeMediaRooms').doc(room.id);
  const getSessionRef = session => firestore.collection('fakeMediaSessions').doc(session.id);

  return {
    async allocateRoom() {
      return { id: randomUUID() };
    },

    async issueToken({ room, lifetimeMs = TOKEN_LIFETIME_MS }) {
      const snapshot = await getRoomRef(room).get();
      if (snapshot.get('isDestroyed') !== false) await snapshot.ref.set({ isDestroyed: false });
      return { lifetimeMs, mediaRoomId: room.id };
    },

    async createSession(room) {
      const session = { id: randomUUID() };
      await getSessionRef(session).create({ mediaRoomId: room.id, feedId: null });
      return session;
    },

    async publish({ room, session, feedId, hasAudio, hasVideo }) {
      const snapshot = await getRoomRef(room).get();
      if (snapshot.get('isDestroyed')) throw new Error(`Media room ${room.id} is destroyed.`);
      // update() rejects for a destroyed session.
      await getSessionRef(session).update({ feedId, hasAudio, hasVideo });
      return ANSWER_SDP;
    },

    async destroySession(session) {
      await getSessionRef(session).delete();
    },

    async destroyRoom(room) {
      await getRoomRef(room).set({ isDestroyed: true });
    },
  };
}
