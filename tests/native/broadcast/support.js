import { screen } from '@testing-library/react-native';

import { endBroadcasts } from '../../support/broadcasts.js';
import { createTestSchool, firestore } from '../../support/index.js';
import { launchApp, pressButton, scanClassroom } from '../support/index.js';

export const WEBSITE_ORIGIN = 'https://class.school.example';

export function cleanUpAfterEach() {
  // A lost connection and a failed page are logged, and several tests cause one on purpose.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(endBroadcasts);
}

export async function createBroadcastClass() {
  const school = createTestSchool();
  const nadia = await school.addTeacher({ displayName: 'Ms. Nadia' });
  const classroom = await school.addClassroom({ title: 'Science club', mode: 'broadcast' });
  const classroomRef = firestore.doc(`classrooms/${classroom.roomId}`);
  return {
    school,
    nadia,
    classroom,
    readState: async () => (await classroomRef.get()).get('state'),
    readFeeds: async () =>
      (await classroomRef.collection('feeds').get()).docs.map(feed => feed.data()),
  };
}

export async function scanAs(account, classroom, services) {
  await launchApp({ account, websiteOrigin: WEBSITE_ORIGIN, ...services });
  await scanClassroom(classroom);
}

export async function enterPreview(services) {
  const people = await createBroadcastClass();
  await scanAs(people.nadia, people.classroom, services);
  await screen.findByText('Preview. Only you can see this.');
  return people;
}

export async function goLive() {
  await pressButton('Go live');
  await screen.findByText('Live');
}

export async function enterLive() {
  const people = await enterPreview();
  await goLive();
  return people;
}
