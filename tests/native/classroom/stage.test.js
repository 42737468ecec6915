import { screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, setDevice } from '../support/index.js';
import { enterAsLead, enterAsStudent, findButton, queryButton, runRemotely } from './support.js';

const findFrame = (slotTestId, account) =>
  waitFor(() => within(screen.getByTestId(slotTestId)).getByTestId(`video-frame-${account.id}`));

async function bringClassmateOnStage({ lead, mateo, join }, stage) {
  const classmate = await join(mateo);
  await runRemotely(async () => {
    await classmate.raiseHand();
    await lead.setParticipantStage(mateo.id, stage);
  });
  return classmate;
}

async function goOnStage({ lead, amara }, stage) {
  await pressButton('Raise hand');
  await waitFor(() => expect(lead.getState().raisedHands).toHaveLength(1));
  await runRemotely(() => lead.setParticipantStage(amara.id, stage));
  await findButton('Leave stage');
}

describe('watching', () => {
  test('the teacher is large and the student on video is small', async () => {
    const visit = await enterAsStudent();
    await bringClassmateOnStage(visit, 'video');
    expect(await findFrame('large-video', visit.nadia)).toBeOnTheScreen();
    expect(await findFrame('small-video', visit.mateo)).toBeOnTheScreen();
  });

  test('tapping the small video swaps the two', async () => {
    const visit = await enterAsStudent();
    await bringClassmateOnStage(visit, 'video');
    await pressButton('Swap videos');
    expect(await findFrame('large-video', visit.mateo)).toBeOnTheScreen();
    expect(await findFrame('small-video', visit.nadia)).toBeOnTheScreen();
  });

  test('the teacher is large again when the enlarged student leaves the stage', async () => {
    const visit = await enterAsStudent();
    const classmate = await bringClassmateOnStage(visit, 'video');
    await pressButton('Swap videos');
    await runRemotely(() => classmate.lowerOwnStage('none'));
    expect(await findFrame('large-video', visit.nadia)).toBeOnTheScreen();
  });

  test('a voice speaker shows as speaking, with no small video', async () => {
    await bringClassmateOnStage(await enterAsStudent(), 'voice');
    expect(await screen.findByLabelText('Mateo R., speaking')).toBeOnTheScreen();
    expect(queryButton('Swap videos')).toBeNull();
  });

  test('the teacher’s camera going off shows "Camera off"', async () => {
    const { lead } = await enterAsStudent();
    await runRemotely(() => lead.setCameraOff(true));
    expect(await screen.findByText('Camera off')).toBeOnTheScreen();
  });

  test('the teacher leaving without finishing says so', async () => {
    const { lead } = await enterAsStudent();
    await runRemotely(lead.leave);
    expect(await screen.findByText('The teacher stepped out')).toBeOnTheScreen();
  });
});

describe('speaking', () => {
  test('a student off stage has no microphone or camera button', async () => {
    await enterAsStudent();
    expect(queryButton('Mic on')).toBeNull();
    expect(queryButton('Switch camera')).toBeNull();
  });

  test('a student on voice can mute but not switch the camera', async () => {
    await goOnStage(await enterAsStudent(), 'voice');
    await pressButton('Mic on');
    expect(queryButton('Muted')).toBeOnTheScreen();
    expect(queryButton('Switch camera')).toBeNull();
  });

  test('a student on video can switch the camera', async () => {
    const visit = await enterAsStudent();
    await goOnStage(visit, 'video');
    await pressButton('Switch camera');
    await waitFor(() => expect(visit.media.getCapture().video).toBe('back'));
  });

  test('a student whose camera failed can turn it on again', async () => {
    const visit = await enterAsStudent();
    visit.media.setDeviceAvailable('video', false);
    await goOnStage(visit, 'video');
    await findButton('Camera off');
    visit.media.setDeviceAvailable('video', true);
    await pressButton('Camera off');
    await waitFor(() => expect(visit.media.getCapture().video).toBe('front'));
  });

  test('going on stage exits full screen, so that the controls show', async () => {
    const { lead, amara } = await enterAsStudent();
    await pressButton('Raise hand');
    await waitFor(() => expect(lead.getState().raisedHands).toHaveLength(1));
    await pressButton('Full screen');
    await runRemotely(() => lead.setParticipantStage(amara.id, 'voice'));
    expect(await findButton('Mic on')).toBeOnTheScreen();
  });

  test('full screen says that the student is on stage', async () => {
    await goOnStage(await enterAsStudent(), 'voice');
    await pressButton('Full screen');
    expect(screen.getByText('You’re on stage')).toBeOnTheScreen();
  });

  test('"Leave stage" returns the student to the audience', async () => {
    await goOnStage(await enterAsStudent(), 'video');
    await pressButton('Leave stage');
    expect(await findButton('Raise hand')).toBeOnTheScreen();
  });

  test('only the front camera’s preview is mirrored', async () => {
    await enterAsLead();
    await waitFor(() => screen.UNSAFE_getByProps({ isMirrored: true }));
    await pressButton('More');
    await pressButton('Switch camera');
    await waitFor(() => screen.UNSAFE_getByProps({ isMirrored: false }));
    expect(screen.UNSAFE_queryByProps({ isMirrored: true })).toBeNull();
  });

  test('the background stops the lead’s capture', async () => {
    const { media } = await enterAsLead();
    await waitFor(() => expect(media.getCapture().video).toBe('front'));
    await setDevice({ appState: 'background' });
    expect(media.getCapture()).toEqual({ audio: false, video: null });
  });
});

describe('the stage notice', () => {
  async function inviteOnVideo() {
    const visit = await enterAsStudent();
    visit.lead.setParticipantStage(visit.amara.id, 'video');
    await screen.findByRole('heading', { name: 'You’re going on video' });
    return visit;
  }

  test('puts the student on video when it runs out', async () => {
    const { lead, amara } = await inviteOnVideo();
    await waitFor(() => expect(lead.getState().remoteVideos[amara.id]).toBeDefined());
  });

  test('"Voice only" puts the student on voice', async () => {
    const { media } = await inviteOnVideo();
    await pressButton('Voice only');
    await screen.findByLabelText(/^You, (speaking|on voice)$/);
    expect(media.getCapture()).toEqual({ audio: true, video: null });
  });

  test('"Not now" keeps the student off stage', async () => {
    const { media } = await inviteOnVideo();
    await pressButton('Not now');
    await findButton('Raise hand');
    expect(media.getCapture()).toEqual({ audio: false, video: null });
  });
});

describe('permissions', () => {
  test('a denied microphone shows a hint', async () => {
    await setDevice({ permissions: { microphone: 'denied' } });
    await enterAsStudent();
    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('a denied microphone hides the lead’s mute button', async () => {
    await setDevice({ permissions: { microphone: 'denied' } });
    await enterAsLead();
    await screen.findByText('Microphone access is off');
    expect(queryButton('Mic on')).toBeNull();
  });

  test('allowing the microphone in Settings removes the hint', async () => {
    await setDevice({ permissions: { microphone: 'denied' } });
    await enterAsStudent();
    await screen.findByText('Microphone access is off');
    await setDevice({ appState: 'background' });
    await setDevice({ appState: 'active', permissions: { microphone: 'granted' } });
    await waitFor(() => expect(screen.queryByText('Microphone access is off')).toBeNull());
  });

  test('a lead whose camera is denied teaches by voice', async () => {
    const { media } = await enterAsLead();
    await setDevice({ appState: 'background' });
    await setDevice({ appState: 'active', permissions: { camera: 'denied' } });
    await screen.findByText('Camera access is off');
    await waitFor(() => expect(media.getCapture()).toEqual({ audio: true, video: null }));
  });
});
