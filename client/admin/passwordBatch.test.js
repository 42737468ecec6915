import { MAX_PASSWORDS_PER_CALL } from '@chalkbell/functions/shared/accounts';

import { ClientError } from '../errors.js';
import { generatePassword } from './generatePassword.js';
import { createPasswordBatch, selectNewPasswords } from './passwordBatch.js';

const createRows = count =>
  Array.from({ length: count }, (_, index) => ({ loginId: `id${index}` }));
const createSender = () =>
  jest.fn(async (_batchId, entries) => entries.map(() => ({ status: 'created' })));

test('a generated password has no look-alike character', () => {
  expect(Array.from({ length: 200 }, generatePassword).join('')).not.toMatch(/[012569bgiloqsuvz]/i);
});

test('only generated passwords are offered', async () => {
  const rows = [{ loginId: 'own', password: 'from-the-file' }, { loginId: 'generated' }];
  const batch = createPasswordBatch(rows, createSender());
  await batch.run();
  expect(selectNewPasswords(batch.getResults())).toMatchObject([{ loginId: 'generated' }]);
});

test('a call without a response is repeated with the same passwords', async () => {
  const sendEntries = createSender();
  sendEntries.mockRejectedValueOnce(new ClientError('network-unavailable', 'No response'));
  await createPasswordBatch(createRows(2), sendEntries).run();
  expect(sendEntries.mock.calls[1]).toEqual(sendEntries.mock.calls[0]);
});

test('a failure keeps the results of the other calls in flight', async () => {
  const sendEntries = createSender().mockRejectedValueOnce(new Error('Refused'));
  const batch = createPasswordBatch(createRows(2 * MAX_PASSWORDS_PER_CALL), sendEntries);
  await expect(batch.run()).rejects.toThrow('Refused');
  expect(batch.getResults()).toHaveLength(MAX_PASSWORDS_PER_CALL);
});

test('a paused batch continues without sending any row twice', async () => {
  const sendEntries = createSender();
  const batch = createPasswordBatch(createRows(5000), sendEntries);
  const controller = new AbortController();
  await batch.run({ signal: controller.signal, onResults: () => controller.abort() });
  expect(batch.getResults().length).toBeLessThan(5000);

  await batch.run();
  expect(sendEntries.mock.calls.flatMap(([, entries]) => entries)).toHaveLength(5000);
});
