import { readFileSync } from 'node:fs';

import { MAX_MESSAGE_LENGTH, MIN_MESSAGE_INTERVAL_MS } from '@chalkbell/functions/shared/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { AUTH_TIME, createLiveClassroom, createWriteDeadline, LESSON_ID } from './fixtures.js';

async function addSender(participantFields, classroomFields) {
  const classroom = await createLiveClassroom(classroomFields);
  return { ...(await classroom.addParticipant(participantFields)), classroom };
}

function createMessage(sender, overrides) {
  return {
    classroomId: sender.roomId,
    lessonId: sender.participant.lessonId,
    senderId: sender.uid,
    senderName: sender.participant.displayName,
    senderRole: sender.participant.classRole,
    text: 'x < 3 and y > 2',
    sentAt: serverTimestamp(),
    deleted: false,
    ...overrides,
  };
}

function createChatLimit(overrides) {
  return {
    messageId: 'first',
    lastSentAt: serverTimestamp(),
    writeDeadline: createWriteDeadline(),
    ...overrides,
  };
}

function createBatch(sender, { message, chatLimit } = {}) {
  return writeBatch(sender.firestore)
    .set(sender.getRef('messages/first'), createMessage(sender, message))
    .set(sender.getRef(`chatLimits/${sender.uid}`), createChatLimit(chatLimit));
}

const sendMessage = (sender, overrides) => createBatch(sender, overrides).commit();

function seedLastSentAt(sender, offsetMs) {
  const chatLimit = { messageId: 'first', lastSentAt: new Date(Date.now() + offsetMs) };
  return sender.classroom.seedDocument(`chatLimits/${sender.uid}`, chatLimit);
}

describe('who may send', () => {
  test('allows a student message while chatAllowed is true', async () => {
    await assertSucceeds(sendMessage(await addSender()));
  });

  test('rejects a student message while chatAllowed is false', async () => {
    await assertFails(sendMessage(await addSender({}, { chatAllowed: false })));
  });

  test.each(['lead', 'observer'])(
    'allows the %s a message while chatAllowed is false',
    async classRole => {
      await assertSucceeds(sendMessage(await addSender({ classRole }, { chatAllowed: false })));
    }
  );

  test('rejects a message before the classroom is live', async () => {
    await assertFails(sendMessage(await addSender({}, { state: 'scheduled' })));
  });

  test.each([
    ['a disconnected participant', { connected: false }],
    ['a participant who has left', { authTime: null }],
    ['a sign-in other than the one that joined', { authTime: AUTH_TIME + 1 }],
    ['a participant of a finished lesson', { lessonId: 'earlier' }],
  ])('rejects a message from %s', async (_description, participantFields) => {
    await assertFails(sendMessage(await addSender(participantFields)));
  });

  test('rejects a message to the current lesson from a participant of a finished one', async () => {
    const sender = await addSender({ lessonId: 'earlier' });
    await assertFails(sendMessage(sender, { message: { lessonId: LESSON_ID } }));
  });

  test('rejects a message from an account that has not joined', async () => {
    const sender = await addSender();
    await assertFails(sendMessage({ ...sender, ...sender.classroom.createClient('outsider') }));
  });

  test.each(['李小龍', 'نادية', "Zoë O'Neill-Ødegård", 'प्रिया'])(
    'allows a sender named %s',
    async displayName => {
      await assertSucceeds(sendMessage(await addSender({ displayName })));
    }
  );
});

describe('message fields', () => {
  test.each([
    ['MAX_MESSAGE_LENGTH characters', 'a'.repeat(MAX_MESSAGE_LENGTH)],
    ['MAX_MESSAGE_LENGTH UTF-16 units of emoji', '👍'.repeat(MAX_MESSAGE_LENGTH / 2)],
    ['one character', '好'],
    ['several lines', '\nfirst\n\nsecond\n'],
  ])('allows text of %s', async (_description, text) => {
    await assertSucceeds(sendMessage(await addSender(), { message: { text } }));
  });

  test.each([
    ['text over MAX_MESSAGE_LENGTH', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['empty text', { text: '' }],
    ['blank text', { text: ' \n\t\u00a0\u3000' }],
    ['text that is not a string', { text: ['a'] }],
    ['a forged senderId', { senderId: 'teacher' }],
    ['a forged senderName', { senderName: 'Ms. Nadia' }],
    ['a forged senderRole', { senderRole: 'lead' }],
    ['another classroomId', { classroomId: 'other' }],
    ['another lessonId', { lessonId: 'next' }],
    ["a sentAt other than the server's time", { sentAt: Timestamp.fromMillis(0) }],
    ['deleted set', { deleted: true }],
    ['an unknown field', { unknownField: true }],
  ])('rejects a message with %s', async (_description, message) => {
    await assertFails(sendMessage(await addSender(), { message }));
  });

  test('rejects editing your own message', async () => {
    const sender = await addSender();
    await sendMessage(sender);
    await assertFails(updateDoc(sender.getRef('messages/first'), { text: 'edited' }));
  });

  test('rejects deleting your own message', async () => {
    const sender = await addSender();
    await sendMessage(sender);
    await assertFails(deleteDoc(sender.getRef('messages/first')));
  });
});

describe('rate limit', () => {
  test('allows a message MIN_MESSAGE_INTERVAL_MS after the last one', async () => {
    const sender = await addSender();
    await seedLastSentAt(sender, -MIN_MESSAGE_INTERVAL_MS);
    await assertSucceeds(sendMessage(sender));
  });

  test('rejects a message before the interval has elapsed', async () => {
    const sender = await addSender();
    // In the future, so that a slow machine cannot outlast the interval.
    await seedLastSentAt(sender, 60_000);
    await assertFails(sendMessage(sender));
  });

  test("the rules' interval equals MIN_MESSAGE_INTERVAL_MS", () => {
    expect(readFileSync('firestore.rules', 'utf8')).toContain(
      `lastSentAt + duration.value(${MIN_MESSAGE_INTERVAL_MS}, 'ms')`
    );
  });

  test('rejects two messages in one batch', async () => {
    const sender = await addSender();
    await assertFails(
      createBatch(sender).set(sender.getRef('messages/second'), createMessage(sender)).commit()
    );
  });

  test('rejects a message without a chat limit', async () => {
    const sender = await addSender();
    await assertFails(setDoc(sender.getRef('messages/first'), createMessage(sender)));
  });

  test('rejects a message that reuses a stored chat limit', async () => {
    const sender = await addSender();
    await seedLastSentAt(sender, -MIN_MESSAGE_INTERVAL_MS);
    await assertFails(setDoc(sender.getRef('messages/first'), createMessage(sender)));
  });

  test.each([
    ['a writeDeadline in the past', { writeDeadline: createWriteDeadline(-1) }],
    ['no writeDeadline', { writeDeadline: null }],
    ['a backdated lastSentAt', { lastSentAt: Timestamp.fromMillis(0) }],
    ['an unknown field', { unknownField: true }],
  ])('rejects a message whose chat limit has %s', async (_description, chatLimit) => {
    await assertFails(sendMessage(await addSender(), { chatLimit }));
  });

  test('rejects a chat limit without a message', async () => {
    const sender = await addSender();
    await assertFails(setDoc(sender.getRef(`chatLimits/${sender.uid}`), createChatLimit()));
  });

  test("rejects writing another participant's chat limit", async () => {
    const sender = await addSender();
    await assertFails(
      createBatch(sender).set(sender.getRef('chatLimits/other'), createChatLimit()).commit()
    );
  });

  test('rejects deleting your own chat limit', async () => {
    const sender = await addSender();
    await sendMessage(sender);
    await assertFails(deleteDoc(sender.getRef(`chatLimits/${sender.uid}`)));
  });
});
