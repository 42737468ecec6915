import { setImmediate as waitForNextTick } from 'node:timers/promises';

const pendingResponses = new Set();

function sendRequest(...fetchArguments) {
  const responsePromise = globalThis.nodeGlobals.fetch(...fetchArguments).then(async response => {
    await response.clone().arrayBuffer();
    return response;
  });
  pendingResponses.add(responsePromise);
  return responsePromise.finally(() => pendingResponses.delete(responsePromise));
}

export function restoreRequests() {
  globalThis.fetch = sendRequest;
}

beforeEach(restoreRequests);

/** Resolves when the app has handled the response to every request that it has sent so far. */
export async function waitForRequests() {
  await waitForNextTick();
  await Promise.allSettled(pendingResponses);
  await waitForNextTick();
}

/** Fails every callable and Auth request. Firestore uses gRPC, and still works. */
export function failRequests() {
  globalThis.fetch = async () => {
    throw new TypeError('Network request failed');
  };
}

/** Delays every callable and Auth request, until the returned async function is called. */
export function holdRequests() {
  const heldRequests = [];
  globalThis.fetch = (...fetchArguments) =>
    new Promise(resolve => heldRequests.push(() => resolve(sendRequest(...fetchArguments))));

  return async () => {
    restoreRequests();
    heldRequests.forEach(releaseRequest => releaseRequest());
    await waitForRequests();
  };
}
