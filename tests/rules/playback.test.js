import { getFileFields, STOPPED_PLAYBACK } from '@chalkbell/functions/shared/playback';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import { adminFirestore, AUTH_TIME, createLiveClassroom, createWriteDeadline } from './fixtures.js';

const PLAYBACK_PATH = 'playback/current';

function createRecord(id, fields) {
  const fileKey = `courseware/${id}/`;
  return { id, name: id, fileKey, status: 'ready', pageCount: null, durationSec: null, ...fields };
}

const SLIDES = createRecord('slides', { kind: 'slides', pageCount: 5 });
const VIDEO = createRecord('video', { kind: 'video', durationSec: 60.5 });

let classroom;
let lead;
let student;

const setLead = leadTeacherId =>
  adminFirestore.doc(`classrooms/${lead.roomId}`).update({ leadTeacherId });

const sendCommand = (client, fields) =>
  updateDoc(client.getRef(PLAYBACK_PATH), {
    updatedAt: serverTimestamp(),
    writeDeadline: createWriteDeadline(),
    ...fields,
  });

const playFile = (client, record, overrides) =>
  sendCommand(client, { ...STOPPED_PLAYBACK, ...getFileFields(record), ...overrides });

beforeEach(async () => {
  classroom = await createLiveClassroom();
  [lead, student] = await Promise.all([
    classroom.addParticipant({ classRole: 'lead' }),
    classroom.addParticipant(),
  ]);
  await Promise.all([
    setLead(lead.uid),
    classroom.seedDocument(PLAYBACK_PATH, { ownerId: lead.uid }),
    classroom.seedDocument('courseware/slides', SLIDES),
    classroom.seedDocument('courseware/video', VIDEO),
  ]);
});

describe('reading playback', () => {
  test('is allowed for a participant', async () => {
    await assertSucceeds(getDoc(student.getRef(PLAYBACK_PATH)));
  });

  test('is denied to an account that has not joined', async () => {
    await assertFails(getDoc(classroom.createClient('outsider').getRef(PLAYBACK_PATH)));
  });
});

describe('the lead', () => {
  test('can show the last page of a ready document', async () => {
    await assertSucceeds(playFile(lead, SLIDES, { page: 5 }));
  });

  test('can play a video up to its end', async () => {
    await assertSucceeds(playFile(lead, VIDEO, { playing: true, positionSec: 60.5 }));
  });

  test('can stop', async () => {
    await playFile(lead, SLIDES);
    await assertSucceeds(sendCommand(lead, STOPPED_PLAYBACK));
  });

  test('cannot stop and keep the file downloadable', async () => {
    await assertFails(sendCommand(lead, { ...STOPPED_PLAYBACK, fileKey: SLIDES.fileKey }));
  });

  test('cannot play a file that is still converting', async () => {
    await classroom.seedDocument('courseware/slides', { ...SLIDES, status: 'converting' });
    await assertFails(playFile(lead, SLIDES));
  });

  test('cannot play a file that has no record', async () => {
    await assertFails(playFile(lead, { ...SLIDES, id: 'deleted' }));
  });

  test.each([
    { name: 'other' },
    { kind: 'pdf' },
    { fileKey: 'courseware/' },
    { pageCount: 6 },
    { durationSec: 1 },
  ])('cannot differ from the record by %j', async fields => {
    await assertFails(playFile(lead, SLIDES, fields));
  });

  test.each([{ page: 0 }, { page: 6 }, { page: 1.5 }, { playing: true }, { positionSec: 1 }])(
    'cannot give a document %j',
    async fields => {
      await assertFails(playFile(lead, SLIDES, fields));
    }
  );

  test.each([
    { positionSec: -1 },
    { positionSec: 61 },
    { positionSec: '1' },
    { playing: 'yes' },
    { page: 2 },
  ])('cannot give a video %j', async fields => {
    await assertFails(playFile(lead, VIDEO, fields));
  });

  test('cannot send a command after its deadline', async () => {
    await assertFails(playFile(lead, SLIDES, { writeDeadline: createWriteDeadline(-1_000) }));
  });

  test('cannot set updatedAt from the device’s clock', async () => {
    await assertFails(playFile(lead, VIDEO, { updatedAt: Timestamp.fromMillis(1) }));
  });

  test('cannot hand ownerId to someone else', async () => {
    await assertFails(playFile(lead, SLIDES, { ownerId: student.uid }));
  });

  test('cannot delete the document', async () => {
    await assertFails(deleteDoc(lead.getRef(PLAYBACK_PATH)));
  });

  test('cannot create another playback document', async () => {
    await assertFails(setDoc(lead.getRef('playback/other'), { ownerId: lead.uid }));
  });
});

describe('a command is denied to', () => {
  test('a student', async () => {
    await assertFails(playFile(student, SLIDES));
  });

  test('the owner after giving up the lead', async () => {
    await setLead(null);
    await assertFails(playFile(lead, SLIDES));
  });

  test('the lead’s earlier sign-in', async () => {
    await assertFails(playFile(classroom.createClient(lead.uid, AUTH_TIME - 1), SLIDES));
  });
});
