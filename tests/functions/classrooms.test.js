import { createLiveRoom, disconnect, expectRefusal } from './harness.js';

let room;

beforeEach(async () => {
  room = await createLiveRoom();
});

describe('getClassroomSummary', () => {
  const getSummary = account => room.call('getClassroomSummary', account);
  const getPublicSummary = () => ({
    roomId: room.roomId,
    title: 'Science 7B',
    mode: 'interactive',
    state: 'live',
  });

  test('gives a signed-out caller no names', async () => {
    expect(await getSummary(null)).toEqual(getPublicSummary());
  });

  test("gives another school's teacher no names", async () => {
    expect(await getSummary(await room.createOtherSchool().addTeacher())).toEqual(
      getPublicSummary()
    );
  });

  test('gives a disabled account no names', async () => {
    expect(await getSummary(await room.school.addTeacher({ disabled: true }))).toEqual(
      getPublicSummary()
    );
  });

  test("gives a student the owner's name only", async () => {
    expect(await getSummary(room.student)).toEqual({
      ...getPublicSummary(),
      ownerName: 'Ms. Nadia',
    });
  });

  test("gives another teacher the connected lead's name", async () => {
    expect(await getSummary(await room.school.addTeacher())).toMatchObject({
      leadName: 'Ms. Nadia',
    });
  });

  test('does not name the caller as lead', async () => {
    expect(await getSummary(room.lead)).toMatchObject({ leadName: null });
  });

  test('does not name a disconnected lead', async () => {
    await disconnect(room, room.lead);
    expect(await getSummary(await room.school.addTeacher())).toMatchObject({ leadName: null });
  });

  test('refuses an unknown roomId', async () => {
    await expectRefusal(
      room.call('getClassroomSummary', null, { roomId: '00000000' }),
      'classroom-not-found'
    );
  });
});

describe('updateClassroomSettings', () => {
  const updateSettings = (caller, settings) =>
    room.call('updateClassroomSettings', caller, settings);

  test('changes only the given setting', async () => {
    await updateSettings(room.lead, { handsAllowed: false });
    await updateSettings(room.lead, { chatAllowed: true, handsAllowed: null });
    expect(await room.readClassroom()).toMatchObject({ handsAllowed: false, chatAllowed: true });
  });

  test('lowers every hand when hands are blocked', async () => {
    const students = [room.student, await room.joinStudent()];
    await Promise.all(students.map(room.raiseHand));
    await updateSettings(room.lead, { handsAllowed: false });

    const loweredHand = { handRaised: false, handRaisedAt: null };
    expect(await Promise.all(students.map(room.readParticipant))).toMatchObject([
      loweredHand,
      loweredHand,
    ]);
  });

  test('keeps hands up when chat is blocked', async () => {
    await room.raiseHand(room.student);
    await updateSettings(room.lead, { chatAllowed: false });
    expect(await room.readParticipant(room.student)).toMatchObject({ handRaised: true });
  });

  test('refuses a student', async () => {
    await expectRefusal(updateSettings(room.student, { chatAllowed: true }), 'lead-required');
  });

  test('refuses a lead who has been replaced', async () => {
    await room.joinTeacher('lead', { shouldReplaceLead: true });
    await expectRefusal(updateSettings(room.lead, { chatAllowed: false }), 'lead-required');
  });

  test('refuses a call without a setting', async () => {
    await expectRefusal(updateSettings(room.lead, {}), 'invalid-input');
  });
});

describe('endClassroom', () => {
  test('ends the classroom and dismisses its participants', async () => {
    await room.call('endClassroom', room.teacher);
    expect(await room.readClassroom()).toMatchObject({ state: 'ended', leadTeacherId: null });
    expect(await room.readParticipant(room.student)).toBeUndefined();
  });

  test('dismisses students who wait in a scheduled classroom', async () => {
    await room.finishLesson(room.lead);
    const student = await room.joinStudent();
    await room.call('endClassroom', room.teacher);
    expect(await room.readParticipant(student)).toBeUndefined();
  });

  test('changes nothing when it is repeated', async () => {
    await room.call('endClassroom', room.teacher);
    const endedClassroom = await room.readClassroom();
    await room.call('endClassroom', room.teacher);
    expect(await room.readClassroom()).toEqual(endedClassroom);
  });

  test('is not undone by a late finishLesson', async () => {
    await room.call('endClassroom', room.teacher);
    await room.finishLesson(room.lead);
    expect(await room.readClassroom()).toMatchObject({ state: 'ended' });
  });

  test('refuses a lead who is not the owner', async () => {
    const otherLead = await room.joinTeacher('lead', { shouldReplaceLead: true });
    await expectRefusal(room.call('endClassroom', otherLead), 'owner-required');
  });
});

test('createClassroom does not overwrite a classroom with the same roomId', async () => {
  await expect(room.school.addClassroom({ roomId: room.roomId })).rejects.toThrow('ALREADY_EXISTS');
});
