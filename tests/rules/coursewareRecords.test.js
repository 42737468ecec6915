import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { adminFirestore, createLiveClassroom } from './fixtures.js';

const RECORD_PATH = 'courseware/deck';

let classroom;
let owner;

const listRecords = client => getDocs(client.getCollection('courseware'));
const getClassroomRef = () => adminFirestore.doc(`classrooms/${owner.roomId}`);

async function addLead(fields) {
  const lead = await classroom.addParticipant({ classRole: 'lead', ...fields });
  await getClassroomRef().update({ leadTeacherId: lead.uid });
  return lead;
}

beforeEach(async () => {
  const ownerTeacherId = randomUUID();
  await adminFirestore
    .doc(`accounts/${ownerTeacherId}`)
    .set({ role: 'teacher', disabled: false, tokensValidAfter: new Date(0) });
  classroom = await createLiveClassroom({ ownerTeacherId, leadTeacherId: null });
  await classroom.seedDocument(RECORD_PATH, { name: 'Answers.pdf', status: 'queued' });
  owner = classroom.createClient(ownerTeacherId);
});

test('the owner lists the courseware without joining', async () => {
  await assertSucceeds(listRecords(owner));
});

test('the lead lists the courseware', async () => {
  await assertSucceeds(listRecords(await addLead()));
});

test('a disabled owner cannot list the courseware', async () => {
  await adminFirestore.doc(`accounts/${owner.uid}`).update({ disabled: true });
  await assertFails(listRecords(owner));
});

test('a lead who has left cannot list the courseware', async () => {
  await assertFails(listRecords(await addLead({ authTime: null })));
});

test.each(['student', 'observer'])('a %s cannot read a record', async classRole => {
  const participant = await classroom.addParticipant({ classRole });
  await assertFails(getDoc(participant.getRef(RECORD_PATH)));
});

test('a signed-out client cannot list the courseware', async () => {
  await assertFails(listRecords(classroom.createClient(null)));
});

describe.each([
  ['the owner', () => owner],
  ['the lead', addLead],
])('%s', (_description, getClient) => {
  test.each([
    ['create', client => setDoc(client.getRef('courseware/new'), { status: 'ready' })],
    ['update', client => updateDoc(client.getRef(RECORD_PATH), { status: 'ready' })],
    ['delete', client => deleteDoc(client.getRef(RECORD_PATH))],
  ])('cannot %s a record', async (_action, write) => {
    await assertFails(write(await getClient()));
  });
});

test.each(['converters/heartbeat', 'coursewareCleanups/id'])(
  'the owner cannot write %s',
  async path => {
    await assertFails(setDoc(doc(owner.firestore, path), { dueAtMs: 0 }));
  }
);
