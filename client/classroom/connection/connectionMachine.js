export const ConnectionState = Object.freeze({
  IDLE: 'idle',
  JOINING: 'joining',
  CONNECTED: 'connected',
  RECONNECTING: 'reconnecting',
  FAILED: 'failed',
  CLOSED: 'closed',
});

export const ConnectionEvent = Object.freeze({
  JOIN_REQUESTED: 'joinRequested',
  JOIN_SUCCEEDED: 'joinSucceeded',
  JOIN_FAILED: 'joinFailed',
  CONNECTION_LOST: 'connectionLost',
  CONNECTION_RESTORED: 'connectionRestored',
  RECONNECT_TIMED_OUT: 'reconnectTimedOut',
  RETRY_REQUESTED: 'retryRequested',
  CLOSE_REQUESTED: 'closeRequested',
});

const TRANSITIONS = {
  [ConnectionState.IDLE]: {
    [ConnectionEvent.JOIN_REQUESTED]: ConnectionState.JOINING,
    [ConnectionEvent.CLOSE_REQUESTED]: ConnectionState.CLOSED,
  },
  [ConnectionState.JOINING]: {
    [ConnectionEvent.JOIN_SUCCEEDED]: ConnectionState.CONNECTED,
    [ConnectionEvent.JOIN_FAILED]: ConnectionState.IDLE,
    [ConnectionEvent.CLOSE_REQUESTED]: ConnectionState.CLOSED,
  },
  [ConnectionState.CONNECTED]: {
    [ConnectionEvent.CONNECTION_LOST]: ConnectionState.RECONNECTING,
    [ConnectionEvent.CLOSE_REQUESTED]: ConnectionState.CLOSED,
  },
  [ConnectionState.RECONNECTING]: {
    [ConnectionEvent.CONNECTION_RESTORED]: ConnectionState.CONNECTED,
    [ConnectionEvent.RECONNECT_TIMED_OUT]: ConnectionState.FAILED,
    [ConnectionEvent.RETRY_REQUESTED]: ConnectionState.RECONNECTING,
    [ConnectionEvent.CLOSE_REQUESTED]: ConnectionState.CLOSED,
  },
  [ConnectionState.FAILED]: {
    [ConnectionEvent.RETRY_REQUESTED]: ConnectionState.RECONNECTING,
    [ConnectionEvent.CLOSE_REQUESTED]: ConnectionState.CLOSED,
  },
  [ConnectionState.CLOSED]: {},
};

/** Returns the state that `event` leads to, or null when `state` ignores that event. */
export function getNextConnectionState(state, event) {
  return TRANSITIONS[state][event] ?? null;
}
