import { ClientError } from '../../errors.js';
import { logError } from '../../logger.js';

export function serializeError({ message, reason, details, hasNeverConnected }) {
  return { message, reason, details, hasNeverConnected };
}

export function deserializeError({ message, reason, details, hasNeverConnected }) {
  return Object.assign(new ClientError(reason, message, { details }), { hasNeverConnected });
}

/**
 * One end of the calls between the app and the capture page. `send(text)` must reach the other
 * end's `receive(text)`, and `methods` are what that end may call.
 */
export function createChannel({ send, methods }) {
  const pendingCalls = new Map();
  let callCount = 0;

  /** Resolves to the method's result. */
  function call(method, ...parameters) {
    callCount += 1;
    const id = callCount;
    return new Promise((resolve, reject) => {
      pendingCalls.set(id, { resolve, reject });
      send(JSON.stringify({ id, method, parameters }));
    });
  }

  /** A call without a result. */
  function notify(method, ...parameters) {
    send(JSON.stringify({ method, parameters }));
  }

  async function runMethod({ id, method, parameters }) {
    try {
      if (!Object.hasOwn(methods, method)) throw new Error(`Unknown method "${method}".`);
      const result = await methods[method](...parameters);
      if (id) send(JSON.stringify({ id, result }));
    } catch (error) {
      if (id) send(JSON.stringify({ id, error: serializeError(error) }));
      else logError(`Capture channel method "${method}" failed`, error);
    }
  }

  function settleCall({ id, result, error }) {
    const pendingCall = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) pendingCall?.reject(deserializeError(error));
    else pendingCall?.resolve(result);
  }

  function receive(text) {
    try {
      const message = JSON.parse(text);
      if (message.method) runMethod(message);
      else settleCall(message);
    } catch (error) {
      logError('Malformed capture channel message', error);
    }
  }

  function rejectPendingCalls(error) {
    for (const { reject } of pendingCalls.values()) reject(error);
    pendingCalls.clear();
  }

  return { call, notify, receive, rejectPendingCalls };
}
