import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { createTaskQueueScheduler } from './taskQueueScheduler.js';

const TASK = {
  name: 'disconnectStaleParticipants',
  payload: { roomId: 'K7M29QXD' },
  dueAtMs: 1_800_000_000_000,
};

// The real Admin SDK talks to this loopback stand-in for the Cloud Tasks API.
let server;
let responseStatus;
let requests;
let app;
let scheduler;

beforeEach(async () => {
  responseStatus = 200;
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, ...(await json(request)) });
    response.writeHead(responseStatus, { 'content-type': 'application/json' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.CLOUD_TASKS_EMULATOR_HOST = `127.0.0.1:${server.address().port}`;

  // With an explicit credential and serviceAccountId, the SDK never asks the metadata address.
  app = initializeApp({
    projectId: 'demo-chalkbell',
    serviceAccountId: 'test@demo-chalkbell.iam.gserviceaccount.com',
    credential: { getAccessToken: async () => ({ access_token: 'owner', expires_in: 3600 }) },
  });
  scheduler = createTaskQueueScheduler(() =>
    getFunctions(app).taskQueue('locations/europe-west1/functions/runTask')
  );
});

afterEach(async () => {
  delete process.env.CLOUD_TASKS_EMULATOR_HOST;
  await deleteApp(app);
  await once(server.close(), 'close');
});

test("enqueues the task's name and payload for dueAtMs", async () => {
  await scheduler.schedule(TASK);

  const [{ url, task }] = requests;
  expect(url).toBe('/projects/demo-chalkbell/locations/europe-west1/queues/runTask/tasks');
  expect(task.scheduleTime).toBe(new Date(TASK.dueAtMs).toISOString());
  expect(JSON.parse(atob(task.httpRequest.body))).toEqual({
    data: { name: TASK.name, payload: TASK.payload },
  });
});

test('gives equal tasks one id, and a later task another', async () => {
  await scheduler.schedule(TASK);
  await scheduler.schedule({ ...TASK });
  await scheduler.schedule({ ...TASK, dueAtMs: TASK.dueAtMs + 1 });

  const [firstName, secondName, laterName] = requests.map(request => request.task.name);
  expect(secondName).toBe(firstName);
  expect(laterName).not.toBe(firstName);
});

test('succeeds when the task already exists', async () => {
  responseStatus = 409;
  await expect(scheduler.schedule(TASK)).resolves.toBeUndefined();
});

test('rejects when the queue refuses the task', async () => {
  responseStatus = 403;
  await expect(scheduler.schedule(TASK)).rejects.toMatchObject({ code: 'functions/unknown-error' });
});
