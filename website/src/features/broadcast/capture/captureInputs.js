import { logError } from '@chalkbell/client/logger';
import { createCaptureDevice } from '@chalkbell/client/media/capture';

/** One device, with a `state` of `off`, `starting`, `on`, `interrupted` or `failed`. */
function createInput({ kind, devices, pipeline, onChange }) {
  let state = 'off';
  let facing = null;

  function setState(nextState) {
    state = nextState;
    onChange();
  }

  function fail(error) {
    logError(`The ${kind} device failed`, error);
    device.close();
    setState('failed');
  }

  const getTrack = () => device.getSource()?.getTracks()[0];

  const device = createCaptureDevice({
    kind,
    devices,
    onSourceChange(stream) {
      pipeline.setSource(stream);
      if (!stream) return;
      const track = getTrack();
      // WebKit mutes a track during a phone call or in Split View, and unmutes it afterwards.
      const followMute = () => track === getTrack() && setState(track.muted ? 'interrupted' : 'on');
      track.onmute = followMute;
      track.onunmute = followMute;
      // Fired when another app or the system takes the device, never for track.stop().
      track.onended = () => fail(new Error(`The ${kind} track ended.`));
      followMute();
    },
  });

  /** A failed device is tried again once it has been off, or for the other `nextFacing`. */
  function update(isEnabled, nextFacing = null) {
    if (!isEnabled) {
      device.close();
      setState('off');
    } else if (state === 'off' || nextFacing !== facing) {
      facing = nextFacing;
      device.open(facing).catch(fail);
      setState('starting');
    }
  }

  return { update, getTrack, getState: () => state, getFacing: () => facing };
}

/** Keeps the camera, its torch and the microphone matching the latest settings. */
export function createCaptureInputs({ devices, audioPipeline, videoPipeline, onStatusChange }) {
  const microphone = createInput({
    kind: 'audio',
    devices,
    pipeline: audioPipeline,
    onChange: reportStatus,
  });
  const camera = createInput({
    kind: 'video',
    devices,
    pipeline: videoPipeline,
    onChange: reportStatus,
  });
  let reportedStatusText = null;
  let litTrack = null;
  let refusingTrack = null;

  function hasTorch() {
    const track = camera.getTrack();
    return track !== refusingTrack && track?.getCapabilities?.().torch === true;
  }

  function reportStatus() {
    const status = {
      camera: camera.getState(),
      microphone: microphone.getState(),
      facing: camera.getFacing(),
      hasTorch: hasTorch(),
    };
    const statusText = JSON.stringify(status);
    if (statusText === reportedStatusText) return;
    reportedStatusText = statusText;
    onStatusChange(status);
  }

  /** Stopping a track turns its torch off, so only the open camera needs a constraint. */
  function setTorch(isOn) {
    const track = camera.getTrack();
    if (!hasTorch() || isOn === (litTrack === track)) return;
    litTrack = isOn ? track : null;
    track.applyConstraints({ advanced: [{ torch: isOn }] }).catch(error => {
      logError('The camera refused the torch constraint', error);
      refusingTrack = track;
      reportStatus();
    });
  }

  return {
    configure({ audio, video, facing, isFlashOn }) {
      microphone.update(audio);
      camera.update(video, facing);
      setTorch(isFlashOn);
    },
  };
}
