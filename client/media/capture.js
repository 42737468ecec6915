import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { ClientError } from '../errors.js';

/**
 * Owns one capture device. `devices.open(kind, facing)` resolves to a source, `devices.close(source)`
 * releases it, and `onSourceChange` receives the open source or null.
 */
export function createCaptureDevice({ kind, devices, onSourceChange }) {
  let request = null;
  let source = null;
  let lastOpening = Promise.resolve();

  async function openSource(ownRequest) {
    if (request !== ownRequest) return;
    let openedSource;
    try {
      openedSource = await devices.open(kind, ownRequest.facing);
    } catch (error) {
      if (request !== ownRequest) return;
      request = null;
      throw new ClientError(ErrorReason.CAPTURE_FAILED, `Cannot open the ${kind} device.`, {
        details: { kind },
        cause: error,
      });
    }
    if (request !== ownRequest) {
      devices.close(openedSource);
      return;
    }
    source = openedSource;
    onSourceChange(source);
  }

  /** Releases the device now, or as soon as a pending `open` resolves. */
  function close() {
    request = null;
    if (!source) return;
    const closedSource = source;
    source = null;
    onSourceChange(null);
    devices.close(closedSource);
  }

  /** Resolves once the device is open with `facing`, or a later call has superseded this one. */
  function open(facing) {
    if (request && request.facing === facing) return request.opening;
    close();
    const ownRequest = { facing };
    // Most phones cannot open two cameras at once, so wait until a superseded one is released.
    ownRequest.opening = lastOpening.then(() => openSource(ownRequest));
    lastOpening = ownRequest.opening.catch(() => {});
    request = ownRequest;
    return ownRequest.opening;
  }

  return { open, close, getSource: () => source };
}
