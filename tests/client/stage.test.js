import { getServerTimeMs } from '@chalkbell/client/classroom/classroomStore';
import { STAGE_NOTICE_DURATION_MS } from '@chalkbell/functions/shared/limits';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { waitUntil } from '../support/index.js';
import {
  bringOnStage,
  closeSessionsAfterEach,
  joinSession,
  NO_CAPTURE,
  startLesson,
} from './support.js';

closeSessionsAfterEach();

const findFeed = (state, participant) => state.feeds.find(({ id }) => id === participant.id);
const findSpeaker = (state, participant) => state.speakers.find(({ id }) => id === participant.id);

describe('going on stage', () => {
  test('a student off stage captures nothing and receives the lead', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await student.waitForState(state => state.remoteVideos[lead.id]);
    expect(student.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test('a raised hand goes on stage without a notice', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    const notices = new Set();
    student.store.subscribe(state => notices.add(state.stageNotice));
    await bringOnStage(lead, student, 'video');
    expect([...notices]).toEqual([null]);
  });

  test('a voice speaker is heard without video', async () => {
    const { lead, joinStudent } = await startLesson();
    const [speaker, listener] = [await joinStudent(), await joinStudent()];
    await bringOnStage(lead, speaker, 'voice');
    await listener.waitForState(state => state.speakingIds.includes(speaker.id));
    expect(speaker.media.getCapture()).toEqual({ audio: true, video: null });
    expect(listener.getState().remoteVideos[speaker.id]).toBeUndefined();
  });

  test('a student without a raised hand publishes only after the notice', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    const invitedAtMs = Date.now();
    await lead.setParticipantStage(student.id, 'video');
    const feed = await lead.waitForState(state => findFeed(state, student));
    expect(feed.publishedAtMs - invitedAtMs).toBeGreaterThanOrEqual(STAGE_NOTICE_DURATION_MS);
  });

  test('the notice previews the front camera with the microphone closed', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    lead.setParticipantStage(student.id, 'video');
    await student.waitForState(state => state.stageNotice && state.localVideo);
    expect(student.media.getCapture()).toEqual({ audio: false, video: 'front' });
  });

  test('answering the notice with voice publishes no video', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    lead.setParticipantStage(student.id, 'video');
    await student.waitForState(state => state.stageNotice);
    await student.lowerOwnStage('voice');
    const feed = await lead.waitForState(state => findFeed(state, student));
    expect(feed).toMatchObject({ hasAudio: true, hasVideo: false });
  });

  test('a grant that arrives in the background waits for a notice in the foreground', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await student.raiseHand();
    student.setInBackground(true);
    await lead.setParticipantStage(student.id, 'video');
    await student.waitForState(state => state.self.stage === 'video');
    student.setInBackground(false);
    expect(student.getState()).toMatchObject({
      acceptedStage: 'none',
      stageNotice: { stage: 'video', deadlineMs: expect.any(Number) },
    });
  });

  test('a grant made in the background gets a notice even if it arrives afterwards', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await student.raiseHand();
    student.setInBackground(true);
    await disableNetwork(student.backend.firestore);
    await lead.setParticipantStage(student.id, 'video');
    const grantedAtMs = Date.now();
    await student.waitForState(state => getServerTimeMs(state) > grantedAtMs);
    student.setInBackground(false);
    await enableNetwork(student.backend.firestore);
    await student.waitForState(state => state.self.stage === 'video');
    expect(student.getState().acceptedStage).toBe('none');
  });

  test('a removal and a new grant during an outage get a notice', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'video');
    await disableNetwork(student.backend.firestore);
    await lead.setParticipantStage(student.id, 'none');
    await lead.setParticipantStage(student.id, 'video');
    await enableNetwork(student.backend.firestore);
    await student.waitForState(state => state.stageNotice);
    expect(student.getState().acceptedStage).toBe('none');
  });

  test('moving from voice to video needs a notice', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'voice');
    lead.setParticipantStage(student.id, 'video');
    await student.waitForState(state => state.stageNotice);
    expect(student.getState().acceptedStage).toBe('voice');
  });
});

describe('stopping capture', () => {
  test('removal from the stage closes both devices', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'video');
    await lead.setParticipantStage(student.id, 'none');
    await student.waitForState(state => state.localVideo === null);
    expect(student.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test('leaving the stage closes both devices before the server answers', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'video');
    const request = student.lowerOwnStage('none');
    await new Promise(setImmediate);
    expect(student.media.getCapture()).toEqual(NO_CAPTURE);
    await request;
  });

  test('a student on stage captures nothing while reconnecting', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'video');
    student.setOnline(false);
    await new Promise(setImmediate);
    expect(student.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test('a replaced lead stops capturing', async () => {
    const { school, classroom, lead } = await startLesson();
    await lead.waitForState(state => state.localVideo);
    await joinSession(await school.addTeacher(), classroom, { shouldReplaceLead: true });
    await lead.waitForState(state => state.localVideo === null);
    expect(lead.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test.each([
    ['the background', (session, isPaused) => session.setInBackground(isPaused)],
    ['a phone call', (session, isPaused) => session.media.setInterrupted(isPaused)],
  ])('%s stops capture, and the others see that', async (_cause, setPaused) => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await student.waitForState(state => state.remoteVideos[lead.id]);
    setPaused(lead, true);
    await student.waitForState(state => findSpeaker(state, lead).isCameraOff);
    expect(lead.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test('returning from the background keeps the mute', async () => {
    const { lead } = await startLesson();
    lead.setMuted(true);
    lead.setInBackground(true);
    await lead.waitForState(state => state.localVideo === null);
    lead.setInBackground(false);
    await lead.waitForState(state => state.localVideo);
    expect(lead.media.getCapture()).toEqual({ audio: false, video: 'front' });
  });
});

describe('devices', () => {
  test('switching the camera keeps the feed', async () => {
    const { lead } = await startLesson();
    const { feedId } = await lead.waitForState(state => findFeed(state, lead));
    lead.switchCamera();
    await waitUntil(() => lead.media.getCapture().video === 'back');
    expect(findFeed(lead.getState(), lead).feedId).toBe(feedId);
  });

  test('the next turn on video starts from the front camera', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await bringOnStage(lead, student, 'video');
    student.switchCamera();
    await student.lowerOwnStage('none');
    expect(student.getState().facing).toBe('front');
  });

  test('a camera that fails is turned off while the microphone is still published', async () => {
    const { lead, joinStudent } = await startLesson();
    const onCaptureError = jest.fn();
    const student = await joinStudent({ onCaptureError });
    student.media.setDeviceAvailable('video', false);
    await bringOnStage(lead, student, 'video');
    expect(student.media.getCapture()).toEqual({ audio: true, video: null });
    expect(onCaptureError).toHaveBeenCalledTimes(1);
  });

  test('a mute that is undone during an outage does not stay with the others', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await disableNetwork(lead.backend.firestore);
    lead.setMuted(true);
    lead.setMuted(false);
    await enableNetwork(lead.backend.firestore);
    await lead.sendChatMessage('Queued after both changes');
    await student.waitForState(state => state.messages.length === 1);
    await student.waitForState(state => !findSpeaker(state, lead).isMuted);
    expect(findSpeaker(student.getState(), lead).isMuted).toBe(false);
  });

  test('the lead learns of a denied permission', async () => {
    const { lead, joinStudent } = await startLesson();
    const permissions = { hasMicrophoneAccess: true, hasCameraAccess: false };
    const student = await joinStudent({ permissions });
    const row = await lead.waitForState(state =>
      state.rosterPage?.find(({ hasCameraAccess }) => !hasCameraAccess)
    );
    expect(row.id).toBe(student.id);
  });
});
