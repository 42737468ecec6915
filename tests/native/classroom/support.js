import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeLiveMedia } from '../../../dev/liveMedia/createFakeLiveMedia.js';
import { createTestSchool } from '../../support/index.js';
import { joinSession } from '../../support/sessions.js';
import { launchApp, pressButton, pressControl, scanClassroom } from '../support/index.js';

/** Another person's step. The app's listeners react to it, so React needs it inside act(). */
export function runRemotely(step) {
  return act(async () => step());
}

/** A school with Ms. Nadia, Amara K. and Mateo R., and a classroom that is not live yet. */
export async function createClass() {
  const school = createTestSchool();
  const [nadia, amara, mateo] = await Promise.all([
    school.addTeacher({ displayName: 'Ms. Nadia' }),
    school.addStudent({ displayName: 'Amara K.' }),
    school.addStudent({ displayName: 'Mateo R.' }),
  ]);
  const classroom = await school.addClassroom();
  const join = (account, options) => runRemotely(() => joinSession(account, classroom, options));
  return { school, classroom, nadia, amara, mateo, join };
}

/** Takes the app from Scan into the classroom, and resolves to `{media}`, its fake LiveMedia. */
export async function enterClassroom(account, classroom, roleName = /Lead teacher/) {
  const app = {};
  await launchApp({
    account,
    createLiveMedia: feedCallables => (app.media = createFakeLiveMedia(feedCallables)),
  });
  await scanClassroom(classroom);
  if (account.role === 'teacher') {
    await pressControl('radio', roleName);
    await pressButton('Join class');
  }
  await screen.findByTestId('stage');
  return app;
}

/** The app is Amara's, and `lead` is Ms. Nadia's session. */
export async function enterAsStudent() {
  const people = await createClass();
  const lead = await people.join(people.nadia);
  const app = await enterClassroom(people.amara, people.classroom);
  await screen.findByTestId(`video-frame-${people.nadia.id}`);
  return { ...people, lead, ...app };
}

/** The app is Ms. Nadia's, and `student` is Amara's session. */
export async function enterAsLead(studentOptions) {
  const people = await createClass();
  const student = await people.join(people.amara, studentOptions);
  const app = await enterClassroom(people.nadia, people.classroom);
  // A test that makes calls fail must not break the media link while it is still opening.
  await waitFor(() => expect(student.getState().feeds).toHaveLength(1));
  return { ...people, student, ...app };
}

/** Sends a gesture that begins, activates and ends with the `event` fields. */
export function performGesture(testId, event = {}) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { ...event, state: State.ACTIVE },
      { ...event, state: State.END },
    ])
  );
}

export const findButton = (name, state) => screen.findByRole('button', { name, ...state });
export const queryButton = name => screen.queryByRole('button', { name });
export const findScanScreen = () => findButton('Type a room code');
