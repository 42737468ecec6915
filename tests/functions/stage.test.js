import { STAGE_CAPACITY } from '@chalkbell/functions/shared/limits';

import { createLiveRoom, disconnect, expectRefusal, readAll } from './harness.js';

let room;
let lead;
let student;

beforeEach(async () => {
  room = await createLiveRoom();
  ({ lead, student } = room);
});

const joinStudents = count => Promise.all(Array.from({ length: count }, () => room.joinStudent()));

async function readStages(visits) {
  const participants = await Promise.all(visits.map(room.readParticipant));
  return participants.map(participant => participant.stage);
}

describe('a grant', () => {
  test('to a raised hand lowers it and needs no notice', async () => {
    await room.raiseHand(student);
    await room.setStage(lead, student, 'video');
    expect(await room.readParticipant(student)).toMatchObject({
      stage: 'video',
      needsStageNotice: false,
      handRaised: false,
      handRaisedAt: null,
    });
  });

  test('to anyone else needs a notice', async () => {
    await room.setStage(lead, student, 'voice');
    expect(await room.readParticipant(student)).toMatchObject({ needsStageNotice: true });
  });

  test('changes nothing when it is repeated', async () => {
    await room.raiseHand(student);
    await room.setStage(lead, student, 'video');
    const participant = await room.readParticipant(student);
    await room.setStage(lead, student, 'video');
    expect(await room.readParticipant(student)).toEqual(participant);
  });

  test('can go to an observer', async () => {
    const observer = await room.joinTeacher('observer');
    await room.setStage(lead, observer, 'voice');
    expect(await readStages([observer])).toEqual(['voice']);
  });

  test('of voice needs no camera', async () => {
    await room.updateParticipant(student, { hasCameraAccess: false });
    await room.setStage(lead, student, 'voice');
    expect(await readStages([student])).toEqual(['voice']);
  });
});

describe('limits', () => {
  test('a second video grant removes the first speaker and cuts their feed', async () => {
    const classmate = await room.joinStudent();
    await room.setStage(lead, student, 'video');
    await room.publish(student, 'audio', 'video');
    await room.setStage(lead, classmate, 'video');

    expect(await readStages([student, classmate])).toEqual(['none', 'video']);
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test('a fourth voice grant removes the oldest voice speaker only', async () => {
    const classmates = await joinStudents(4);
    await room.setStage(lead, student, 'video');
    for (const classmate of classmates) await room.setStage(lead, classmate, 'voice');

    expect(await readStages([student, ...classmates])).toEqual([
      'video',
      'none',
      'voice',
      'voice',
      'voice',
    ]);
  });

  test.each(['video', 'voice'])('five concurrent %s grants never exceed the limit', async stage => {
    const students = await joinStudents(5);
    const speakersQuery = room.refs.participants.where('stage', '==', stage);
    const speakerCounts = [];
    const unsubscribe = speakersQuery.onSnapshot(snapshot => speakerCounts.push(snapshot.size));
    await Promise.all(students.map(visit => room.setStage(lead, visit, stage))).finally(
      unsubscribe
    );

    expect(await readAll(speakersQuery)).toHaveLength(STAGE_CAPACITY[stage]);
    expect(Math.max(...speakerCounts)).toBeLessThanOrEqual(STAGE_CAPACITY[stage]);
  });
});

describe('feeds', () => {
  test.each(['voice', 'none'])('moving from video to %s cuts a video feed', async stage => {
    await room.setStage(lead, student, 'video');
    await room.publish(student, 'audio', 'video');
    await room.setStage(lead, student, stage);

    expect(await room.readFeed(student)).toBeUndefined();
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test.each([
    ['video', 'voice'],
    ['voice', 'video'],
  ])('moving from %s to %s keeps an audio feed', async (firstStage, secondStage) => {
    await room.setStage(lead, student, firstStage);
    const { feedId } = await room.publish(student, 'audio');
    await room.setStage(lead, student, secondStage);

    expect(await room.readFeed(student)).toMatchObject({ feedId });
  });
});

describe('a participant', () => {
  test.each(['voice', 'none'])('can move themselves from video to %s', async stage => {
    await room.setStage(lead, student, 'video');
    await room.setStage(student, student, stage);
    expect(await room.readParticipant(student)).toMatchObject({ stage, needsStageNotice: false });
  });

  test.each([
    ['none', 'voice'],
    ['none', 'video'],
    ['voice', 'video'],
  ])('cannot move themselves from %s to %s', async (firstStage, secondStage) => {
    await room.setStage(lead, student, firstStage);
    await expectRefusal(room.setStage(student, student, secondStage), 'lead-required');
  });

  test('cannot remove a classmate', async () => {
    await room.setStage(lead, student, 'voice');
    await expectRefusal(room.setStage(await room.joinStudent(), student, 'none'), 'lead-required');
  });
});

describe('refusals', () => {
  test('refuses an observer', async () => {
    await expectRefusal(
      room.setStage(await room.joinTeacher('observer'), student, 'voice'),
      'lead-required'
    );
  });

  test('refuses a grant to the lead', async () => {
    await expectRefusal(room.setStage(lead, lead, 'video'), 'participant-unavailable');
  });

  test('refuses a grant to an account that has not joined', async () => {
    await expectRefusal(
      room.setStage(lead, { id: 'outsider' }, 'voice'),
      'participant-unavailable'
    );
  });

  test('refuses a grant to a disconnected participant', async () => {
    await disconnect(room, student);
    await expectRefusal(room.setStage(lead, student, 'voice'), 'participant-unavailable');
  });

  test('refuses a grant to a participant of a finished lesson', async () => {
    await room.updateParticipant(student, { lessonId: 'earlier' });
    await expectRefusal(room.setStage(lead, student, 'voice'), 'participant-unavailable');
  });

  test.each([
    ['voice', 'hasMicrophoneAccess', 'microphone-unavailable'],
    ['video', 'hasMicrophoneAccess', 'microphone-unavailable'],
    ['video', 'hasCameraAccess', 'camera-unavailable'],
  ])('refuses %s while %s is false', async (stage, field, reason) => {
    await room.updateParticipant(student, { [field]: false });
    await expectRefusal(room.setStage(lead, student, stage), reason);
  });

  test.each(['a/b/c', '..', '__name__'])('refuses the participantId %s', async id => {
    await expectRefusal(room.setStage(lead, { id }, 'voice'), 'invalid-input');
  });
});
