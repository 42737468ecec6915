import { PRESENCE_TIMEOUT_MS } from '../../shared/limits.js';

export function getHeartbeatExpiryMs(heartbeat) {
  return heartbeat.lastSeenAt.toMillis() + PRESENCE_TIMEOUT_MS;
}

export function isHeartbeatStale(heartbeat, nowMs = Date.now()) {
  return getHeartbeatExpiryMs(heartbeat) <= nowMs;
}
