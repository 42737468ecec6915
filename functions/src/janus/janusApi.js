import { randomUUID } from 'node:crypto';

import { createSessionToken, getExpirySec, VIDEO_ROOM_PLUGIN } from './tokens.js';

const REQUEST_TIMEOUT_MS = 5_000;
const PING_TIMEOUT_MS = 2_000;
// Covers one request, and the clock difference between the functions and the host.
const REQUEST_TOKEN_LIFETIME_MS = 2 * 60_000;

export const JanusErrorCode = Object.freeze({
  NO_SUCH_ROOM: 426,
  ROOM_EXISTS: 427,
  INVALID_PLUGIN_SDP: 437,
  NO_SUCH_SESSION: 458,
  INVALID_SDP: 465,
});

function throwIfRefused(message) {
  const pluginData = message.plugindata?.data ?? message.response;
  const code = message.error?.code ?? pluginData?.error_code;
  if (!code) return;
  const reason = message.error?.reason ?? pluginData.error;
  throw Object.assign(new Error(`Janus error ${code}: ${reason}`), { janusCode: code });
}

async function fetchMessage(url, { body, signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS) }) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify({ transaction: randomUUID(), ...body }),
    redirect: 'error',
    signal,
  });
  if (!response.ok) throw new Error(`${new URL(url).origin} answered HTTP ${response.status}.`);
  const message = await response.json();
  throwIfRefused(message);
  return message;
}

/** One host's HTTP and Admin APIs. A refusal rejects with `janusCode`. */
export function createJanusApi({ apiUrl, adminUrl }, { tokenSecret, adminSecret }) {
  const createToken = () =>
    createSessionToken(tokenSecret, getExpirySec(REQUEST_TOKEN_LIFETIME_MS));

  function sendRequest(path, body) {
    return fetchMessage(`${apiUrl}${path}`, { body: { ...body, token: createToken() } });
  }

  function sendAdminRequest(path, body, signal) {
    const adminBody = { ...body, admin_secret: adminSecret };
    return fetchMessage(`${adminUrl}${path}`, { body: adminBody, signal });
  }

  async function createSession() {
    const sessionId = (await sendRequest('', { janus: 'create' })).data.id;
    const handle = await sendRequest(`/${sessionId}`, {
      janus: 'attach',
      plugin: VIDEO_ROOM_PLUGIN,
    });
    return { sessionId, handleId: handle.data.id };
  }

  /** Resolves to the plugin's `{data, jsep}`, which Janus delivers by long polling. */
  async function sendMessage({ sessionId, handleId }, body, jsep) {
    await sendRequest(`/${sessionId}/${handleId}`, { janus: 'message', body, jsep });
    const eventsUrl = `${apiUrl}/${sessionId}?${new URLSearchParams({ token: createToken() })}`;
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    let event;
    // The session also receives the room's notifications, which have no transaction.
    do {
      event = await fetchMessage(eventsUrl, { signal });
    } while (!event.transaction);
    return { data: event.plugindata.data, jsep: event.jsep };
  }

  return {
    ping: () => sendAdminRequest('', { janus: 'ping' }, AbortSignal.timeout(PING_TIMEOUT_MS)),
    sendRoomRequest: request =>
      sendAdminRequest('', { janus: 'message_plugin', plugin: VIDEO_ROOM_PLUGIN, request }),
    createSession,
    sendMessage,
    disableSessionTimeout: sessionId =>
      sendAdminRequest(`/${sessionId}`, { janus: 'set_session_timeout', timeout: 0 }),
    destroySession: sessionId => sendRequest(`/${sessionId}`, { janus: 'destroy' }),
  };
}
