import { MAX_MESSAGE_LENGTH } from '@chalkbell/functions/shared/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../../support/index.js';
import { pressButton, typeText } from '../support/index.js';
import { createClass, enterAsStudent, enterClassroom, runRemotely } from './support.js';

async function sendMessage(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

test('a sent message reaches the class and clears the input', async () => {
  const { lead } = await enterAsStudent();
  await sendMessage('x < 3 and y > 2');
  await waitFor(() => expect(lead.getState().messages[0]?.text).toBe('x < 3 and y > 2'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a teacher’s message is marked as one', async () => {
  const { lead } = await enterAsStudent();
  await runRemotely(() => lead.sendChatMessage('Open your notebook.'));
  await screen.findByText('Open your notebook.');
  expect(screen.getByText(/· Teacher ·/)).toBeOnTheScreen();
});

test('the input is disabled and reads "Chat is off" while chat is blocked', async () => {
  const { lead } = await enterAsStudent();
  await runRemotely(() => lead.updateSettings({ chatAllowed: false }));
  expect(await screen.findByPlaceholderText('Chat is off')).toBeDisabled();
});

test('typed text returns when chat is allowed again', async () => {
  const { lead } = await enterAsStudent();
  await typeText('Message', 'Half a thought');
  await runRemotely(() => lead.updateSettings({ chatAllowed: false }));
  await screen.findByPlaceholderText('Chat is off');
  await runRemotely(() => lead.updateSettings({ chatAllowed: true }));
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('an observing teacher can chat while chat is blocked', async () => {
  const { school, classroom, nadia, join } = await createClass();
  const lead = await join(nadia);
  await lead.updateSettings({ chatAllowed: false });
  await enterClassroom(await school.addTeacher(), classroom, /Observing teacher/);
  await sendMessage('Hello from the back row');
  await waitFor(() => expect(lead.getState().messages).toHaveLength(1));
});

test('text over the limit is kept, with an error, and cannot be sent', async () => {
  await enterAsStudent();
  await typeText('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 7));
  expect(screen.getByText(/^Too long by 7\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const visit = await enterAsStudent();
    const chatLimit = firestore.doc(
      `classrooms/${visit.classroom.roomId}/chatLimits/${visit.amara.id}`
    );
    await chatLimit.set({ lastSentAt: Timestamp.fromMillis(Date.now() + 60_000) });
    await sendMessage('Is fog a cloud?');
    await screen.findByText('You · Not sent');
    return { ...visit, chatLimit };
  }

  test('is delivered by Retry', async () => {
    const { lead, chatLimit } = await sendRefusedMessage();
    await chatLimit.delete();
    await pressButton('Retry');
    await waitFor(() => expect(lead.getState().messages[0]?.text).toBe('Is fog a cloud?'));
  });

  test('is removed by Delete', async () => {
    await sendRefusedMessage();
    await pressButton('Delete');
    expect(screen.queryByText('Is fog a cloud?')).toBeNull();
  });
});
