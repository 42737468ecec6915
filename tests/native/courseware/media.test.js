import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { findButton, runRemotely } from '../classroom/support.js';
import { pressButton, setDevice } from '../support/index.js';
import { findPlayer, playAsLead, setPlayerStatus, watchAsStudent } from './support.js';

const ERROR_TITLE = 'Couldn’t load this file';

describe('the lead', () => {
  test('pauses for the class', async () => {
    const { student } = await playAsLead('video');
    await pressButton('Pause');
    await student.waitForState(state => state.playback?.playing === false);
    expect(await findButton('Play')).toBeOnTheScreen();
  });

  test('seeks to the end, and is offered Replay', async () => {
    const { student } = await playAsLead('video');
    await fireEventAsync(screen.getByTestId('position-slider'), 'slidingComplete', 60);
    await student.waitForState(state => state.playback?.positionSec === 60);
    expect(await findButton('Replay')).toBeOnTheScreen();
  });
});

describe('a student’s player', () => {
  test('has no controls', async () => {
    await watchAsStudent('video');
    expect((await screen.findByTestId('media-view')).props.nativeControls).toBe(false);
    expect(within(screen.getByTestId('courseware-bar')).queryByRole('button')).toBeNull();
  });

  test('mixes with the live call', async () => {
    await watchAsStudent('audio');
    expect((await findPlayer()).audioMixingMode).toBe('mixWithOthers');
  });

  test('follows a pause and a seek', async () => {
    const { lead } = await watchAsStudent('video');
    const player = await setPlayerStatus('readyToPlay');
    await runRemotely(() => lead.pauseMedia());
    await screen.findByText(/^Paused/);
    await runRemotely(() => lead.seekMedia(42));
    await waitFor(() => expect(player).toMatchObject({ currentTime: 42, playing: false }));
  });

  test('is silent in the background, and resumes afterwards', async () => {
    await watchAsStudent('video');
    const player = await setPlayerStatus('readyToPlay');
    await setDevice({ appState: 'background' });
    expect(player.playing).toBe(false);
    await setDevice({ appState: 'active' });
    await waitFor(() => expect(player.playing).toBe(true));
  });

  test('shows the error when it fails, and Retry replaces it', async () => {
    await watchAsStudent('video');
    const failedPlayer = await setPlayerStatus('error');
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    await pressButton('Retry');
    expect(await findPlayer()).not.toBe(failedPlayer);
  });
});

test('audio has a stage of its own', async () => {
  await watchAsStudent('audio');
  expect(within(screen.getByTestId('audio-stage')).getByText('Listen together')).toBeOnTheScreen();
});
