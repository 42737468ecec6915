import { getGalleryEntries } from '@chalkbell/client/classroom/inspection/selectors';

import { readDocument, waitUntil } from '../support/index.js';
import { listClassroomFiles, setInspectionInterval } from '../support/photos.js';
import { bringOnStage, closeSessionsAfterEach, joinSession, startLesson } from './support.js';

const INTERVAL_MS = 1_000;
const BYTES = Uint8Array.of(1, 2, 3);

closeSessionsAfterEach();

/** Gives `session` a camera, and returns the list of its requests. */
function attachCamera(session, takePhoto = async () => BYTES) {
  const requests = [];
  session.attachPhotoCamera(request => {
    requests.push(request);
    return takePhoto();
  });
  return requests;
}

/** Resolves once a photo is being taken, to its `signal` and a function that completes it. */
async function holdNextPhoto(session) {
  const completions = [];
  const requests = attachCamera(session, () => new Promise(resolve => completions.push(resolve)));
  await waitUntil(() => requests.length > 0);
  return { signal: requests[0].signal, complete: () => completions[0](BYTES) };
}

/** Passes each upload of bytes to `handleUpload(send)`. */
function interceptUploads(handleUpload) {
  const { fetch } = globalThis;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      options.method === 'PUT' ? handleUpload(() => fetch(url, options)) : fetch(url, options)
    );
}

async function startInspection() {
  const lesson = await startLesson();
  const { classroom, lead } = lesson;
  const student = await lesson.joinStudent();
  await setInspectionInterval(classroom, INTERVAL_MS / 1000);
  await lead.setInspectionOn(true);
  await student.waitForState(state => state.classroom.inspectionOn);

  /** Lets two rounds pass, which shows that a device takes no photo. */
  function waitForRounds() {
    const endMs = Date.now() + 2.5 * INTERVAL_MS;
    return waitUntil(() => Date.now() >= endMs);
  }
  const waitForPhoto = () => lead.waitForState(state => state.inspectionPhotos?.[0]);
  return { ...lesson, student, waitForRounds, waitForPhoto };
}

test("the lead downloads a student's photo", async () => {
  const { lead, student, waitForPhoto } = await startInspection();
  attachCamera(student);
  expect([...(await lead.downloadPhoto(await waitForPhoto()))]).toEqual([...BYTES]);
});

test('a device whose clock is ten minutes slow keeps to the schedule', async () => {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() - 600_000);
  const { student, waitForPhoto } = await startInspection();
  attachCamera(student);
  expect(await waitForPhoto()).toMatchObject({ participantId: student.id });
});

test('returning to the app again and again adds no photo', async () => {
  const { student } = await startInspection();
  const requests = attachCamera(student);
  const startMs = Date.now();
  await waitUntil(() => {
    student.setInBackground(true);
    student.setInBackground(false);
    return requests.length >= 3;
  });
  expect(Date.now() - startMs).toBeGreaterThan(1.9 * INTERVAL_MS);
});

test('a failed upload is not repeated, and the next round takes a new photo', async () => {
  const { lead, student, waitForPhoto } = await startInspection();
  const handleUpload = jest.fn(send => send()).mockRejectedValueOnce(new TypeError('fetch failed'));
  interceptUploads(handleUpload);
  let photoCount = 0;
  attachCamera(student, async () => Uint8Array.of(++photoCount));

  const [photoNumber] = await lead.downloadPhoto(await waitForPhoto());
  expect(photoNumber).toBeGreaterThan(1);
});

const INTERRUPTIONS = [
  [
    'inspection goes off',
    async ({ lead, student }) => {
      await lead.setInspectionOn(false);
      await student.waitForState(state => !state.classroom.inspectionOn);
    },
  ],
  ['the student leaves', ({ student }) => student.leave()],
  ['the app goes to the background', ({ student }) => student.setInBackground(true)],
  [
    'camera access is withdrawn',
    ({ student }) => student.setPermissions({ hasMicrophoneAccess: true, hasCameraAccess: false }),
  ],
];

describe.each(INTERRUPTIONS)('when %s', (_description, interrupt) => {
  test('a photo that is being taken is not uploaded', async () => {
    const inspection = await startInspection();
    const photo = await holdNextPhoto(inspection.student);
    await interrupt(inspection);
    photo.complete();

    await inspection.waitForRounds();
    expect(await listClassroomFiles(inspection.classroom)).toEqual([]);
  });

  test('no photo is taken', async () => {
    const inspection = await startInspection();
    await interrupt(inspection);
    const requests = attachCamera(inspection.student);

    await inspection.waitForRounds();
    expect(requests).toEqual([]);
  });
});

test('an upload that completes as inspection goes off is withdrawn', async () => {
  const { classroom, lead, student } = await startInspection();
  let isStored = false;
  interceptUploads(async send => {
    const response = await send();
    isStored = true;
    await lead.setInspectionOn(false);
    return response;
  });
  attachCamera(student);

  await waitUntil(async () => isStored && (await listClassroomFiles(classroom)).length === 0);
  const recordPath = `classrooms/${classroom.roomId}/inspectionPhotos/${student.id}`;
  expect(await readDocument(recordPath)).toBeUndefined();
});

test('an observer is never photographed', async () => {
  const { school, classroom, waitForRounds } = await startInspection();
  const observer = await joinSession(await school.addTeacher(), classroom, {
    classRole: 'observer',
  });
  const requests = attachCamera(observer);

  await waitForRounds();
  expect(requests).toEqual([]);
});

describe('on stage', () => {
  test('a student on video is captured from the live video, which keeps running', async () => {
    const { lead, student, waitForPhoto } = await startInspection();
    await bringOnStage(lead, student, 'video');
    const { localVideo } = student.getState();
    const requests = attachCamera(student);

    await waitForPhoto();
    expect(requests[0].videoSource).toBe(localVideo);
    expect(student.getState().localVideo).toBe(localVideo);
  });

  test('a student on the rear camera is skipped', async () => {
    const { lead, student, waitForRounds } = await startInspection();
    await bringOnStage(lead, student, 'video');
    student.switchCamera();
    const requests = attachCamera(student);

    await waitForRounds();
    expect(requests).toEqual([]);
  });

  test('a student on voice is captured from the front camera', async () => {
    const { lead, student, waitForPhoto } = await startInspection();
    await bringOnStage(lead, student, 'voice');
    const requests = attachCamera(student);

    await waitForPhoto();
    expect(requests[0].videoSource).toBeNull();
  });

  test("a video notice cancels the photo before the notice's preview opens", async () => {
    const { lead, student } = await startInspection();
    const { signal } = await holdNextPhoto(student);
    const stageCameraAtAbort = new Promise(resolve =>
      signal.addEventListener('abort', () =>
        resolve({ grant: student.getState().self.stage, ...student.media.getCapture() })
      )
    );
    await lead.setParticipantStage(student.id, 'video');

    expect(await stageCameraAtAbort).toMatchObject({ grant: 'video', video: null });
  });
});

describe('the gallery', () => {
  test('lists students and no teacher', async () => {
    const { school, classroom, lead, student } = await startInspection();
    await joinSession(await school.addTeacher(), classroom, { classRole: 'observer' });
    await lead.waitForState(state => state.rosterPage?.length === 3 && state.inspectionPhotos);

    expect(getGalleryEntries(lead.getState()).map(entry => entry.id)).toEqual([student.id]);
  });

  test('starts empty when inspection is turned on again', async () => {
    const { classroom, lead, student, waitForPhoto } = await startInspection();
    attachCamera(student);
    await waitForPhoto();
    await lead.setInspectionOn(false);
    await lead.waitForState(state => state.inspectionPhotos === null);
    await setInspectionInterval(classroom, 120);
    await lead.setInspectionOn(true);

    expect(await lead.waitForState(state => state.inspectionPhotos)).toEqual([]);
  });

  test('passes to a new lead, and the former lead stays connected without it', async () => {
    const { school, classroom, lead, student, waitForPhoto } = await startInspection();
    attachCamera(student);
    await waitForPhoto();
    const connectionStates = new Set();
    lead.store.subscribe(state => connectionStates.add(state.connectionState));

    const options = { shouldReplaceLead: true };
    const newLead = await joinSession(await school.addTeacher(), classroom, options);
    await newLead.waitForState(state => state.inspectionPhotos?.length === 1);
    await lead.waitForState(state => state.inspectionPhotos === null);
    expect([...connectionStates]).toEqual(['connected']);
  });
});
