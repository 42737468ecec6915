import { createAudioPlayer } from 'expo-audio';

// One second of a 330 Hz sine: a whole number of periods, so that it loops without a click.
import tone from './tone.wav';

const TONE_VOLUME = 0.04;

export const toneOutput = {
  play() {
    const player = createAudioPlayer(tone);
    player.loop = true;
    player.volume = TONE_VOLUME;
    // In a browser, pausing a tone that is still loading raises an uncaught AbortError.
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (!isLoaded) return;
      subscription.remove();
      player.play();
    });
    return () => {
      subscription.remove();
      player.pause();
      player.remove();
    };
  },
};
