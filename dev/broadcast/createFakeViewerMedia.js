import { createNanoEvents } from 'nanoevents';

import pictureUrl from '../../website/src/features/classrooms/classIllustration.svg';
import { createFakeLiveMedia } from '../liveMedia/createFakeLiveMedia.js';

const PICTURE_SIZE = { width: 1200, height: 720 };
const FRAME_INTERVAL_MS = 200;
const TONE = { frequency: 330, gain: 0.04 };

function startPicture() {
  const canvas = Object.assign(document.createElement('canvas'), PICTURE_SIZE);
  const context = canvas.getContext('2d');
  const image = Object.assign(new Image(), { src: pictureUrl });
  // A canvas produces a frame only when it is drawn on.
  const timer = setInterval(
    () => context.drawImage(image, 0, 0, canvas.width, canvas.height),
    FRAME_INTERVAL_MS
  );
  return { stream: canvas.captureStream(), stop: () => clearInterval(timer) };
}

function startTone() {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: TONE.frequency });
  const destination = context.createMediaStreamDestination();
  oscillator.connect(new GainNode(context, { gain: TONE.gain })).connect(destination);
  oscillator.start();
  return { stream: destination.stream, stop: () => context.close() };
}

/** The fake LiveMedia with MediaStreams as its sources, which the website's player needs. */
export function createFakeViewerMedia(feedActions) {
  const liveMedia = createFakeLiveMedia(feedActions);
  const emitter = createNanoEvents();
  const generators = {};

  function setTrack({ kind, source, ...track }) {
    generators[kind]?.stop();
    generators[kind] = source && (kind === 'video' ? startPicture() : startTone());
    emitter.emit('remoteTrack', { ...track, kind, source: generators[kind]?.stream ?? null });
  }

  // For the console and the screenshots. Janus's client drops the video on such a link.
  globalThis.simulateWeakLink = () => {
    liveMedia.setQuality('weak');
    setTrack({ kind: 'video', source: null });
  };

  liveMedia.onRemoteTrack(setTrack);
  return { ...liveMedia, onRemoteTrack: listener => emitter.on('remoteTrack', listener) };
}
