import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { startBroadcast, storeViewers } from '../../support/broadcasts.js';
import { createTestSchool, waitUntil } from '../../support/index.js';
import { findButton, findScanScreen, queryButton } from '../classroom/support.js';
import {
  failRequests,
  findHeading,
  openLink,
  pressAndroidBack,
  pressButton,
  setDevice,
} from '../support/index.js';
import {
  cleanUpAfterEach,
  createBroadcastClass,
  enterLive,
  enterPreview,
  goLive,
  scanAs,
  WEBSITE_ORIGIN,
} from './support.js';

cleanUpAfterEach();

const queryCamera = () => screen.queryByTestId('broadcast-camera', { includeHiddenElements: true });
const getViewerUrl = ({ roomId }) => `${WEBSITE_ORIGIN}/watch/${formatRoomCode(roomId)}`;

describe('the preview', () => {
  test('shows the camera and leaves the classroom scheduled', async () => {
    const { readState } = await enterPreview();
    await findButton('Go live', { disabled: false });
    expect(queryCamera()).not.toBeNull();
    expect(await readState()).toBe('scheduled');
  });

  test('keeps the screen awake', async () => {
    await enterPreview();
    expect(useKeepAwake).toHaveBeenCalledWith('broadcast', expect.anything());
  });

  test('Close returns to Scan', async () => {
    await enterPreview();
    await pressButton('Close');
    expect(await findScanScreen()).toBeOnTheScreen();
  });

  test('"Go live" is disabled without a network', async () => {
    await enterPreview();
    await setDevice({ isOnline: false });
    expect(await findButton('Go live', { disabled: true })).toBeOnTheScreen();
  });

  test('a failed "Go live" says why and can be pressed again', async () => {
    await enterPreview();
    failRequests();
    await pressButton('Go live');
    await screen.findByText('Couldn’t connect. Check your Wi-Fi and try again.');
    expect(await findButton('Go live', { disabled: false })).toBeOnTheScreen();
  });

  test('a teacher of another school is returned to Scan with the reason', async () => {
    const { classroom } = await createBroadcastClass();
    await scanAs(await createTestSchool().addTeacher(), classroom);
    await pressButton('Go live');
    expect(await screen.findByText('This class belongs to another school')).toBeOnTheScreen();
  });
});

describe('while live', () => {
  test('acceptance check 10: switching to the front camera turns the flash off and disables it', async () => {
    await enterLive();
    await pressButton('Switch camera');
    await pressButton('Flash off');
    expect(queryCamera().props).toMatchObject({ facing: 'back', enableTorch: true });

    await pressButton('Switch camera');
    expect(queryCamera().props).toMatchObject({ facing: 'front', enableTorch: false });
    expect(queryButton('No flash')).toBeDisabled();
  });

  test('the slider sets the volume', async () => {
    await enterLive();
    await fireEventAsync(screen.getByLabelText('Volume'), 'valueChange', 35);
    expect(screen.getByText('35', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the viewer count shows', async () => {
    const { classroom } = await enterPreview();
    await storeViewers(classroom, 24);
    await goLive();
    expect(await screen.findByText('24 watching')).toBeOnTheScreen();
  });

  test('"Stay live" keeps the broadcast', async () => {
    const { readState } = await enterLive();
    await pressButton('End');
    await pressButton('Stay live');
    expect(await readState()).toBe('live');
  });

  test('confirming End finishes the lesson and returns to Scan', async () => {
    const { readState } = await enterLive();
    await pressButton('End');
    await pressButton('End');
    await screen.findByText('Your broadcast has ended');
    await waitFor(async () => expect(await readState()).toBe('scheduled'));
  });

  test('Back asks before ending, on Android only', async () => {
    await enterLive();
    await pressAndroidBack();
    expect(Boolean(queryButton('Stay live'))).toBe(Platform.OS === 'android');
  });

  test('a link to another class does not close the broadcast', async () => {
    await enterLive();
    await openLink('chalkbell://join/K7M29QXD');
    expect(
      await screen.findByText('Leave this class first to join another one.')
    ).toBeOnTheScreen();
  });

  test('the background closes the camera and cuts the feed, and returning resumes', async () => {
    const { readFeeds } = await enterLive();
    await setDevice({ appState: 'background' });
    expect(queryCamera()).toBeNull();
    await waitUntil(async () => (await readFeeds()).length === 0);

    await setDevice({ appState: 'active' });
    await waitFor(async () => expect(await readFeeds()).toHaveLength(1));
  });

  test('a dropped network shows the reconnect overlay until it is back', async () => {
    await enterLive();
    await setDevice({ isOnline: false });
    expect(screen.getByRole('heading', { name: 'Reconnecting…' })).toBeOnTheScreen();
    await setDevice({ isOnline: true });
    expect(await findButton('End')).toBeOnTheScreen();
  });

  test('a camera that fails leaves a feed without video', async () => {
    const { readFeeds } = await enterLive();
    await act(async () => queryCamera().props.onMountError({ message: 'In use' }));
    await findHeading('The camera didn’t start');
    await waitFor(async () => expect(await readFeeds()).toMatchObject([{ hasVideo: false }]));
  });

  test('a broadcaster who is taken over returns to Scan and is told why', async () => {
    const { school, classroom } = await enterLive();
    await startBroadcast(await school.addTeacher(), classroom);
    expect(await screen.findByText('Another teacher took over the broadcast')).toBeOnTheScreen();
  });
});

describe('a second teacher', () => {
  async function enterAsSecondTeacher() {
    const { school, nadia, classroom } = await createBroadcastClass();
    const broadcaster = await startBroadcast(nadia, classroom);
    await scanAs(await school.addTeacher(), classroom);
    await screen.findByText('Ms. Nadia is live now');
    return { school, classroom, broadcaster };
  }

  test('can watch instead', async () => {
    const { classroom } = await enterAsSecondTeacher();
    await pressButton('Watch instead');
    expect(Linking.openURL).toHaveBeenCalledWith(getViewerUrl(classroom));
  });

  test('takes over only after confirming', async () => {
    const { broadcaster } = await enterAsSecondTeacher();
    await pressButton('Take over');
    await findHeading('Take over the broadcast?');
    expect(broadcaster.store.getState().isTakenOver).toBe(false);

    await pressButton('Take over');
    await screen.findByText('Live');
    await waitFor(() => expect(broadcaster.store.getState().isTakenOver).toBe(true));
  });

  test('gets that choice when someone goes live during the preview', async () => {
    const { school, classroom } = await enterPreview();
    await startBroadcast(await school.addTeacher({ displayName: 'Mr. Anton' }), classroom);
    expect(await screen.findByText('Mr. Anton is live now')).toBeOnTheScreen();
  });

  test('is offered "Go live" once the other broadcast ends', async () => {
    const { broadcaster } = await enterAsSecondTeacher();
    await broadcaster.leave();
    expect(await findButton('Go live', { disabled: false })).toBeOnTheScreen();
  });

  test('has to confirm again when a third teacher takes over meanwhile', async () => {
    const { school, classroom } = await enterAsSecondTeacher();
    await pressButton('Take over');
    await findHeading('Take over the broadcast?');
    await startBroadcast(await school.addTeacher({ displayName: 'Mr. Anton' }), classroom);
    await screen.findByText('Mr. Anton is live now');
    expect(screen.queryByRole('heading', { name: 'Take over the broadcast?' })).toBeNull();
  });
});

describe('permissions', () => {
  async function enterWithPermissions(permissions) {
    const people = await enterPreview();
    await setDevice({ appState: 'background' });
    await setDevice({ appState: 'active', permissions });
    return people;
  }

  test('without the camera, only the voice is broadcast', async () => {
    const { readFeeds } = await enterWithPermissions({ camera: 'denied' });
    await findHeading('Camera access is off');
    await goLive();
    expect(await readFeeds()).toMatchObject([{ hasAudio: true, hasVideo: false }]);
  });

  test('without the microphone, a hint replaces the volume', async () => {
    await enterWithPermissions({ microphone: 'denied' });
    await screen.findByText('Microphone access is off');
    expect(screen.queryByLabelText('Volume')).toBeNull();
  });

  test('without either, "Go live" is disabled', async () => {
    await enterWithPermissions({ camera: 'denied', microphone: 'denied' });
    await findHeading('Camera and microphone access are off');
    expect(queryButton('Go live')).toBeDisabled();
  });
});

test('a student is offered the viewer, at an address without a token', async () => {
  const { school, classroom } = await createBroadcastClass();
  await scanAs(await school.addStudent(), classroom);
  await pressButton('Open in browser');
  expect(Linking.openURL).toHaveBeenCalledWith(getViewerUrl(classroom));
});
