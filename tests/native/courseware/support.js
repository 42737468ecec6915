import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addCourseware } from '../../support/courseware.js';
import { enterAsLead, enterAsStudent, runRemotely } from '../classroom/support.js';
import { pressButton } from '../support/index.js';

async function pickFile({ name }) {
  await pressButton('Courseware');
  await pressButton(new RegExp(`^${name}`));
}

/** The app is the lead's, and has picked the sample as `record`. */
export async function playAsLead(sampleName) {
  const people = await enterAsLead();
  const record = await addCourseware(people.classroom, sampleName);
  await pickFile(record);
  await screen.findByTestId('courseware');
  return { ...people, record };
}

/** The app is a student's, and the lead plays the sample as `record`. */
export async function watchAsStudent(sampleName, overrides) {
  const people = await enterAsStudent();
  const record = await addCourseware(people.classroom, sampleName, overrides);
  await runRemotely(() => people.lead.playCourseware(record));
  await screen.findByTestId('courseware');
  return { ...people, record };
}

/** Unlike performGesture, it includes an update between the start and the end, which zooms. */
export function pinchTo(scale) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('large-video-pinch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale },
      { state: State.END, scale },
    ])
  );
}

export const getViewerProps = () => screen.getByTestId('page-viewer').props;

export function sendFromViewer(message) {
  const event = { nativeEvent: { data: JSON.stringify(message) } };
  return act(async () => getViewerProps().onMessage(event));
}

export function expectViewerMessage(fields) {
  return waitFor(() =>
    expect(getViewerProps().messages).toContainEqual(expect.objectContaining(fields))
  );
}

export const findPlayer = async () => (await screen.findByTestId('media-view')).props.player;

/** Waits for the player, gives it `status`, and resolves to it. */
export async function setPlayerStatus(status) {
  const player = await findPlayer();
  await act(async () => player.setStatus(status));
  return player;
}
