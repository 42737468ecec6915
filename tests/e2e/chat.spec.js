import { MESSAGE_PAGE_SIZE } from '@chalkbell/functions/shared/limits';

import { storeMessages } from '../support/storeMessages.js';
import { expect, test } from './support/fixtures.js';
import { dragDown } from './support/gestures.js';
import { getButton, getMessageInput } from './support/locators.js';
import { sendMessage, sendMessageThroughApi } from './support/messages.js';

test('acceptance check 6: blocked chat disables the input and rejects a forced send', async ({
  joinInBrowser,
  classroom,
  teacher,
  student,
}) => {
  const lead = await joinInBrowser(teacher);
  const { page } = await joinInBrowser(student);
  const chatSwitch = lead.page.getByRole('switch', { name: 'Chat' });
  const forceSend = () => sendMessageThroughApi(page, { classroom, student, text: 'Hello' });

  await chatSwitch.tap();

  await expect(page.getByPlaceholder('Chat is off')).toBeDisabled();
  expect(await forceSend()).toBe(403);

  // The same request succeeds once chat is allowed, so chatAllowed was the reason for the refusal.
  await chatSwitch.tap();
  await expect(getMessageInput(page)).toBeEditable();
  expect(await forceSend()).toBe(200);
});

test('a message reaches the lead as typed', async ({ joinInBrowser, teacher, student }) => {
  const text = '<b>x < 3 and y > 2</b> 你好 👍';
  const lead = await joinInBrowser(teacher);
  await lead.page.getByRole('tab', { name: 'Chat' }).tap();
  const { page } = await joinInBrowser(student);

  await sendMessage(page, text);

  await expect(lead.page.getByText(text, { exact: true })).toBeVisible();
});

test('an observing teacher can chat while chat is blocked', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  otherTeacher,
}) => {
  const leadSession = await joinInNode(teacher);
  await leadSession.updateSettings({ chatAllowed: false });
  const { page } = await joinInBrowser(otherTeacher, { classRole: 'observer' });

  await sendMessage(page, 'Good morning');

  await expect
    .poll(() => leadSession.store.getState().messages)
    .toMatchObject([{ text: 'Good morning' }]);
});

test.describe('with more than two pages of messages', () => {
  const MESSAGE_COUNT = 2 * MESSAGE_PAGE_SIZE + 5;
  let page;
  let leadSession;

  const getMessage = number => page.getByText(`Message ${number}`, { exact: true });

  /** Drags the list, as far as it takes, until the message is on screen. */
  function scrollBackTo(number) {
    return expect(async () => {
      await dragDown(page.getByTestId('message-list'));
      await expect(getMessage(number)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  test.beforeEach(async ({ joinInBrowser, joinInNode, classroom, teacher, student }) => {
    const texts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index + 1}`);
    await storeMessages(classroom, teacher, texts);
    leadSession = await joinInNode(teacher);
    ({ page } = await joinInBrowser(student));
  });

  test('chat opens at the newest message and follows new ones', async () => {
    await expect(getMessage(MESSAGE_COUNT)).toBeInViewport();

    await leadSession.sendChatMessage(`Message ${MESSAGE_COUNT + 1}`);

    await expect(getMessage(MESSAGE_COUNT + 1)).toBeInViewport();
  });

  test('scrolling back loads pages up to the first message', async () => {
    await expect(getMessage(MESSAGE_COUNT)).toBeInViewport();
    await expect(getMessage(1)).toHaveCount(0);

    await scrollBackTo(1);
  });

  test('a new message keeps the scroll offset of a reader who scrolled back', async () => {
    const olderMessage = getMessage(MESSAGE_COUNT - 10);
    await expect(getMessage(MESSAGE_COUNT)).toBeInViewport();
    await scrollBackTo(MESSAGE_COUNT - 10);
    const boxBefore = await olderMessage.boundingBox();

    await leadSession.sendChatMessage('One more thing');

    await expect(getButton(page, 'New messages')).toBeVisible();
    expect(await olderMessage.boundingBox()).toEqual(boxBefore);
  });
});
