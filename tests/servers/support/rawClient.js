import { createJanusSocket } from '@chalkbell/client/media/janus/socket';
import WebSocket from 'ws';

/**
 * Sends one VideoRoom request with a participant's `token`, as a client that ignores the rules
 * could. Resolves to Janus's error code, or to the response's data if Janus accepts.
 */
export async function sendRawRequest(token, body) {
  const socket = createJanusSocket({
    WebSocket,
    url: token.socketUrl,
    getSessionToken: () => token.sessionToken,
    onLost() {},
  });
  await socket.open();
  try {
    return (await socket.sendMessage(body)).data;
  } catch (error) {
    if (!error.janusCode) throw error;
    return error.janusCode;
  } finally {
    socket.close();
  }
}

export const JanusRefusal = { NO_SUCH_FEED: 428, UNAUTHORIZED: 433 };
