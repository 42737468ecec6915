import { createPlayerCorrector } from './playerCorrector.js';

const TICK_SEC = 0.25;

let player;
let correctPlayer;

const play = (positionSec, commandId = 1) =>
  correctPlayer({ positionSec, isPlaying: true, commandId });
const pause = (positionSec, commandId = 2) =>
  correctPlayer({ positionSec, isPlaying: false, commandId });

beforeEach(() => {
  jest.useFakeTimers();
  player = {
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 60,
    playbackRate: 1,
    play: () => (player.playing = true),
    pause: jest.fn(() => (player.playing = false)),
  };
  correctPlayer = createPlayerCorrector(player);
});

afterEach(() => jest.useRealTimers());

test('a late joiner seeks to the position and plays', () => {
  play(42);
  expect(player).toMatchObject({ currentTime: 42, playing: true });
});

test('a pause lands on the exact position', () => {
  play(10);
  player.currentTime = 10.2;
  pause(10);
  expect(player).toMatchObject({ currentTime: 10, playing: false });
});

test.each([0.8, -0.8])('a drift of %f s is removed through the rate, with no seek', driftSec => {
  play(10);
  let positionSec = 10 + driftSec;
  for (let tick = 0; tick < 40; tick++) {
    const { currentTime } = player;
    play(positionSec);
    expect(player.currentTime).toBe(currentTime);
    player.currentTime += TICK_SEC * player.playbackRate;
    positionSec += TICK_SEC;
    jest.advanceTimersByTime(TICK_SEC * 1000);
  }
  expect(Math.abs(positionSec - player.currentTime)).toBeLessThan(0.05);
  expect(player.playbackRate).toBe(1);
});

test('a drift over 1 s is removed by a seek', () => {
  play(0);
  play(1.5);
  expect(player.currentTime).toBe(1.5);
});

test('a player that falls behind again is not sought twice within 3 s', () => {
  play(10);
  jest.advanceTimersByTime(2_000);
  play(12);
  expect(player.currentTime).toBe(10);
});

test.each([1.5, 3.25])('a player that takes %f s to seek catches up with one more', latencySec => {
  let seekCount = 0;
  let remainingLatencySec = 0;
  let positionSec = 10;
  for (; positionSec < 40; positionSec += TICK_SEC) {
    const { currentTime } = player;
    play(positionSec);
    if (player.currentTime !== currentTime) {
      seekCount += 1;
      remainingLatencySec = latencySec;
    }
    if (remainingLatencySec > 0) remainingLatencySec -= TICK_SEC;
    else player.currentTime += TICK_SEC * player.playbackRate;
    player.status = remainingLatencySec > 0 ? 'loading' : 'readyToPlay';
    jest.advanceTimersByTime(TICK_SEC * 1000);
  }
  expect(seekCount).toBe(2);
  expect(player.currentTime).toBeCloseTo(positionSec, 1);
});

test('a new command seeks at once, even right after a seek', () => {
  play(10);
  play(30, 2);
  expect(player.currentTime).toBe(30);
});

test('a buffering player is not sought', () => {
  play(0);
  player.status = 'loading';
  play(5);
  expect(player.currentTime).toBe(0);
});

test('a buffering player is paused, so that it does not resume by itself', () => {
  play(0);
  Object.assign(player, { status: 'loading', playing: false });
  pause(1);
  expect(player.pause).toHaveBeenCalled();
});

test('a player that has ended slightly early is not started again', () => {
  play(59);
  Object.assign(player, { currentTime: 60, playing: false });
  play(59.8);
  expect(player.playing).toBe(false);
});

test('the rate is left alone while paused', () => {
  play(10);
  play(10.5);
  pause(10.5);
  expect(player.playbackRate).toBe(1.1);
});
