import { ACCOUNTS, CLASSROOMS, PASSWORD } from '../../dev/seed/school.js';
import { seedSchool } from '../../dev/seed/seedSchool.js';
import { createServer } from './harness.js';

let server;

beforeEach(async () => {
  server = createServer();
  await seedSchool(server.services);
});

test('a seeded account signs in with the printed password', async () => {
  const [{ loginId, displayName }] = ACCOUNTS;
  const input = { loginId, password: PASSWORD, deviceId: 'device-0123456789' };
  expect(await server.call('schoolSignIn', null, input)).toMatchObject({
    account: { displayName },
  });
});

test('the seeded classrooms match school.js', async () => {
  const summaries = CLASSROOMS.map(({ roomId }) =>
    server.call('getClassroomSummary', null, { roomId })
  );
  expect(await Promise.all(summaries)).toEqual(CLASSROOMS);
});
