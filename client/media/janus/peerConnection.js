// "disconnected" often recovers by itself, while "failed" can take another 25 s to be reported.
const TIMEOUT_MS_BY_STATE = { connecting: 15_000, disconnected: 5_000, failed: 0 };

/**
 * Opens a connection that calls `onLost` when it fails or stays unconnected. No local candidate is
 * signalled: Janus learns each address, relayed ones included, from the connectivity checks.
 */
export function openPeerConnection({ webrtc, iceServers, onLost }) {
  const connection = new webrtc.RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  let timer;
  let hasNeverConnected = true;

  connection.onconnectionstatechange = () => {
    clearTimeout(timer);
    const state = connection.connectionState;
    if (state === 'connected') hasNeverConnected = false;
    if (!(state in TIMEOUT_MS_BY_STATE)) return;
    const error = new Error(`connectionState stayed "${state}".`);
    timer = setTimeout(
      () => onLost(Object.assign(error, { hasNeverConnected })),
      TIMEOUT_MS_BY_STATE[state]
    );
  };

  function close() {
    clearTimeout(timer);
    connection.onconnectionstatechange = null;
    connection.close();
  }

  return { connection, close };
}
