import { createAudioPlayer } from 'expo-audio';

// One second of a 330 Hz sine: a whole number of periods, so that it loops without a click.
import tone from './tone.wav';

const TONE_VOLUME = 0.04;

export const toneOutput = {
  play() {
    const player = createAudioPlayer(tone);
    player.loop = true;
    player.volume = TONE_VOLUME;
    player.play();
    return () => {
      player.pause();
      player.remove();
    };
  },
};
