import { MAX_VOLUME } from '@chalkbell/client/broadcast/controls';
import { logError } from '@chalkbell/client/logger';

// A step in the gain is heard as a click.
const GAIN_TIME_CONSTANT_SEC = 0.02;

/** Microphone → gain → `stream`. Nothing is played on the device itself. */
export function createAudioPipeline() {
  const context = new AudioContext();
  const gainNode = context.createGain();
  const destination = context.createMediaStreamDestination();
  destination.channelCount = 1;
  gainNode.connect(destination);
  let sourceNode = null;

  function resumeContext() {
    if (!sourceNode || context.state === 'running') return;
    context.resume().catch(error => logError('Resuming the audio context failed', error));
  }
  // iOS suspends the context for a phone call and in the background.
  context.addEventListener('statechange', resumeContext);

  return {
    stream: destination.stream,
    setSource(microphoneStream) {
      sourceNode?.disconnect();
      sourceNode = microphoneStream && context.createMediaStreamSource(microphoneStream);
      sourceNode?.connect(gainNode);
      resumeContext();
    },
    setVolume(volume) {
      const gain = volume / MAX_VOLUME;
      // Without a source there is nothing to click, and a muted start must leak no sound.
      if (!sourceNode) gainNode.gain.setValueAtTime(gain, context.currentTime);
      else gainNode.gain.setTargetAtTime(gain, context.currentTime, GAIN_TIME_CONSTANT_SEC);
    },
  };
}
