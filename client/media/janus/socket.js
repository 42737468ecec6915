import pTimeout from 'p-timeout';

const VIDEO_ROOM_PLUGIN = 'janus.plugin.videoroom';
const REQUEST_TIMEOUT_MS = 10_000;
// Janus ends a session after 60 s without a request. A shorter interval finds a dead socket sooner.
const KEEPALIVE_INTERVAL_MS = 10_000;
const SESSION_END_EVENTS = ['detached', 'hangup', 'timeout'];

function readError(response) {
  const { error_code: pluginCode, error: pluginReason } = response.plugindata?.data ?? {};
  const code = response.error?.code ?? pluginCode;
  if (!code) return null;
  const reason = response.error?.reason ?? pluginReason;
  return Object.assign(new Error(`Janus error ${code}: ${reason}`), { janusCode: code });
}

/** One Janus session with one VideoRoom handle, over the WebSocket API. */
export function createJanusSocket({ WebSocket, url, getSessionToken, onLost }) {
  const pendingRequests = new Map();
  let webSocket = null;
  let transactionCount = 0;
  let sessionId;
  let handleId;
  let keepaliveTimer;
  let isClosed = false;

  function waitForResponse(transaction, isAckFinal) {
    const response = new Promise((resolve, reject) => {
      pendingRequests.set(transaction, { resolve, reject, isAckFinal });
    });
    return pTimeout(response, {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: `Janus did not answer "${transaction}" within ${REQUEST_TIMEOUT_MS} ms.`,
    }).finally(() => pendingRequests.delete(transaction));
  }

  async function sendRequest(type, fields) {
    if (isClosed) throw new Error(`Cannot send "${type}": the Janus socket is closed.`);
    transactionCount += 1;
    const transaction = `${type}-${transactionCount}`;
    const token = getSessionToken();
    webSocket.send(
      JSON.stringify({ janus: type, transaction, token, session_id: sessionId, ...fields })
    );
    return waitForResponse(transaction, type === 'keepalive');
  }

  function handleMessage(message) {
    if (SESSION_END_EVENTS.includes(message.janus)) {
      onLost(new Error(`Janus sent "${message.janus}".`));
      return;
    }
    const request = pendingRequests.get(message.transaction);
    // A plugin request is acknowledged first and answered later.
    if (!request || (message.janus === 'ack' && !request.isAckFinal)) return;
    const error = readError(message);
    if (error) request.reject(error);
    else request.resolve(message);
  }

  async function open() {
    webSocket = new WebSocket(url, 'janus-protocol');
    webSocket.onopen = () => pendingRequests.get('open')?.resolve();
    webSocket.onmessage = event => handleMessage(JSON.parse(event.data));
    webSocket.onclose = () => {
      const error = new Error(`The socket to ${url} closed.`);
      close(error);
      if (handleId) onLost(error);
    };
    await waitForResponse('open');
    sessionId = (await sendRequest('create')).data.id;
    handleId = (await sendRequest('attach', { plugin: VIDEO_ROOM_PLUGIN })).data.id;
    if (isClosed) return;
    keepaliveTimer = setInterval(
      () => sendRequest('keepalive').catch(onLost),
      KEEPALIVE_INTERVAL_MS
    );
  }

  /** Resolves to the plugin's `{data, jsep}`. Rejects with `janusCode` when Janus refuses. */
  async function sendMessage(body, jsep) {
    const response = await sendRequest('message', { handle_id: handleId, body, jsep });
    return { data: response.plugindata.data, jsep: response.jsep };
  }

  /** Janus destroys a session when its socket closes. */
  function close(error = new Error('The Janus socket was closed.')) {
    if (isClosed) return;
    isClosed = true;
    clearInterval(keepaliveTimer);
    for (const request of pendingRequests.values()) request.reject(error);
    if (!webSocket) return;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  return { open, sendMessage, close };
}
