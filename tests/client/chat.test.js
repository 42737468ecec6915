import { MAX_MESSAGE_LENGTH, MESSAGE_PAGE_SIZE } from '@chalkbell/functions/shared/limits';

import { firestore } from '../support/index.js';
import { storeMessages } from '../support/storeMessages.js';
import { closeSessionsAfterEach, startLesson } from './support.js';

closeSessionsAfterEach();

const getTexts = session => session.getState().messages.map(({ text }) => text);
const createTexts = count => Array.from({ length: count }, (_, index) => `Message ${index}`);

test('delivers text as it was typed', async () => {
  const { lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await student.sendChatMessage('x < 3 and y > 2 <b>مرحبا</b> 🌧');
  await lead.waitForState(state => state.messages.length === 1);
  expect(getTexts(lead)).toEqual(['x < 3 and y > 2 <b>مرحبا</b> 🌧']);
});

test('delivers messages sent faster than the rate limit, in order', async () => {
  const { lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await Promise.all(createTexts(3).map(student.sendChatMessage));
  await lead.waitForState(state => state.messages.length === 3);
  expect(getTexts(lead)).toEqual(createTexts(3));
});

test('holds a message in the outbox until the server has it', async () => {
  const { lead } = await startLesson();
  lead.sendChatMessage('Hello');
  expect(lead.getState()).toMatchObject({ messages: [], outbox: [{ status: 'pending' }] });
  await lead.waitForState(state => state.messages.length === 1);
  expect(lead.getState().outbox).toEqual([]);
});

test('keeps a refused message in the outbox as failed', async () => {
  const { lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await lead.updateSettings({ chatAllowed: false });
  await expect(student.sendChatMessage('Hello')).rejects.toMatchObject({ reason: 'write-refused' });
  expect(student.getState()).toMatchObject({
    messages: [],
    outbox: [{ text: 'Hello', status: 'failed' }],
  });
});

test('a retry stores the failed message under the same id', async () => {
  const { classroom, lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await lead.updateSettings({ chatAllowed: false });
  await Promise.allSettled([student.sendChatMessage('Hello')]);
  const [{ id }] = student.getState().outbox;
  await lead.updateSettings({ chatAllowed: true });
  await student.retryChatMessage(id);
  const stored = await firestore.collection(`classrooms/${classroom.roomId}/messages`).get();
  expect(stored.docs.map(message => message.id)).toEqual([id]);
});

test.each([
  ['blank', ' \n '],
  ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
])('rejects a %s message without queueing it', async (_description, text) => {
  const { lead } = await startLesson();
  await expect(lead.sendChatMessage(text)).rejects.toMatchObject({ reason: 'invalid-input' });
  expect(lead.getState().outbox).toEqual([]);
});

test('a late joiner starts with the newest page', async () => {
  const { classroom, teacher, joinStudent } = await startLesson();
  const texts = createTexts(MESSAGE_PAGE_SIZE + 5);
  await storeMessages(classroom, teacher, texts);
  expect(getTexts(await joinStudent())).toEqual(texts.slice(5));
});

test('paging back reaches the first message', async () => {
  const { classroom, teacher, joinStudent } = await startLesson();
  const texts = createTexts(2 * MESSAGE_PAGE_SIZE + 5);
  await storeMessages(classroom, teacher, texts);
  const student = await joinStudent();
  await student.loadOlderMessages();
  await student.loadOlderMessages();
  expect(getTexts(student)).toEqual(texts);
  expect(student.getState().hasOlderMessages).toBe(false);
});

test('keeps a message that a newer one pushes off the newest page', async () => {
  const { classroom, teacher, lead, joinStudent } = await startLesson();
  const texts = createTexts(MESSAGE_PAGE_SIZE);
  await storeMessages(classroom, teacher, texts);
  const student = await joinStudent();
  await lead.sendChatMessage('Newest');
  await student.waitForState(state => state.messages.at(-1).text === 'Newest');
  expect(getTexts(student)).toEqual([...texts, 'Newest']);
});

test('leaves no gap when more than a page arrives at once', async () => {
  const { classroom, teacher, lead } = await startLesson();
  await lead.sendChatMessage('First');
  const texts = createTexts(MESSAGE_PAGE_SIZE + 5);
  await storeMessages(classroom, teacher, texts);
  await lead.waitForState(state => state.messages.at(-1)?.text === texts.at(-1));
  await lead.loadOlderMessages();
  expect(getTexts(lead)).toEqual(['First', ...texts]);
});
