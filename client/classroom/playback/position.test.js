import { getMediaState } from './position.js';

const PLAYBACK = { durationSec: 60, positionSec: 10, playing: true, updatedAtMs: 1_000_000 };

test('the position advances with the server’s clock', () => {
  expect(getMediaState(PLAYBACK, 1_002_500)).toMatchObject({ positionSec: 12.5, isPlaying: true });
});

test('a paused position stays', () => {
  expect(getMediaState({ ...PLAYBACK, playing: false }, 9_000_000).positionSec).toBe(10);
});

test('a clock slightly behind the command does not move the position back', () => {
  expect(getMediaState(PLAYBACK, 999_900).positionSec).toBe(10);
});

test('the media stops at its end without a command', () => {
  expect(getMediaState(PLAYBACK, 9_000_000)).toEqual({
    positionSec: 60,
    isPlaying: false,
    hasEnded: true,
  });
});
