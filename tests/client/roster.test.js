import { ROSTER_PAGE_SIZE } from '@chalkbell/functions/shared/limits';

import { firestore } from '../support/index.js';
import { closeSessionsAfterEach, startLesson } from './support.js';

closeSessionsAfterEach();

test('the lead sees hands in the order that they went up', async () => {
  const { lead, joinStudent } = await startLesson();
  const [first, second] = [await joinStudent(), await joinStudent()];
  await second.raiseHand();
  await first.raiseHand();
  await lead.waitForState(state => state.raisedHands.length === 2);
  expect(lead.getState().raisedHands.map(({ id }) => id)).toEqual([second.id, first.id]);
});

test('a refused hand raise returns to the server’s state', async () => {
  const { lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await lead.updateSettings({ handsAllowed: false });
  await expect(student.raiseHand()).rejects.toMatchObject({ reason: 'write-refused' });
  await student.waitForState(state => !state.self.handRaised);
});

test('a hand can be raised from a device whose clock is ten minutes slow', async () => {
  const { lead, joinStudent } = await startLesson();
  const getTrueTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTrueTimeMs() - 10 * 60_000);
  const student = await joinStudent();
  await student.raiseHand();
  const raisedHand = await lead.waitForState(state => state.raisedHands[0]);
  expect(raisedHand.id).toBe(student.id);
});

test('a student listens to the roster only while it is visible', async () => {
  const { joinStudent } = await startLesson();
  const student = await joinStudent();
  expect(student.getState().rosterPage).toBeNull();
  student.setRosterVisible(true);
  await student.waitForState(state => state.rosterPage?.length === 2);
  student.setRosterVisible(false);
  expect(student.getState().rosterPage).toBeNull();
});

test('a student’s roster loads a page at a time', async () => {
  const { classroom, joinStudent } = await startLesson();
  const student = await joinStudent();
  const batch = firestore.batch();
  for (let index = 0; index < ROSTER_PAGE_SIZE; index += 1) {
    batch.create(firestore.doc(`classrooms/${classroom.roomId}/participants/extra${index}`), {
      connected: true,
      displayName: `Extra ${index}`,
    });
  }
  await batch.commit();
  student.setRosterVisible(true);
  await student.waitForState(state => state.rosterPage?.length === ROSTER_PAGE_SIZE);
  student.loadMoreParticipants();
  await student.waitForState(state => state.rosterPage.length === ROSTER_PAGE_SIZE + 2);
  expect(student.getState().hasMoreParticipants).toBe(false);
});

test('one participant’s change keeps the identity of the other rows', async () => {
  const { lead, joinStudent } = await startLesson();
  const [changed, unchanged] = [await joinStudent(), await joinStudent()];
  const findRow = ({ id }) => lead.getState().rosterPage?.find(row => row.id === id);
  const rowBefore = await lead.waitForState(() => findRow(unchanged));
  await changed.raiseHand();
  await lead.waitForState(() => findRow(changed).handRaised);
  expect(findRow(unchanged)).toBe(rowBefore);
});
