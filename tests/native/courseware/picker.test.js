import { screen } from '@testing-library/react-native';

import { addCourseware } from '../../support/courseware.js';
import { enterAsLead, findButton } from '../classroom/support.js';
import { pressButton } from '../support/index.js';
import { playAsLead, sendFromViewer } from './support.js';

test('an empty picker says where files are added', async () => {
  await enterAsLead();
  await pressButton('Courseware');
  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  expect(screen.getByText('Add files on the Chalkbell website.')).toBeOnTheScreen();
});

test('only a converted file can be chosen', async () => {
  const { classroom } = await enterAsLead();
  const leaseExpiresAtMs = Date.now() + 600_000;
  await Promise.all([
    addCourseware(classroom, 'audio'),
    addCourseware(classroom, 'slides', { status: 'converting', leaseExpiresAtMs }),
    addCourseware(classroom, 'document', { status: 'failed' }),
  ]);
  await pressButton('Courseware');
  expect(await findButton('Sounds of a storm.mp3, Audio · 0:30')).toBeEnabled();
  expect(await findButton(/water cycle.pptx, Converting…/)).toBeDisabled();
  expect(await findButton(/guide.pdf, Couldn’t convert/)).toBeDisabled();
});

test('a chosen file plays for the class', async () => {
  const { student, record } = await playAsLead('slides');
  const playback = await student.waitForState(state => state.playback);
  expect(playback.coursewareId).toBe(record.id);
});

test('after a failed load, “Pick another file” opens the picker with that file marked', async () => {
  await playAsLead('slides');
  await sendFromViewer({ type: 'failed', page: 1 });
  await pressButton('Pick another file');
  expect(await findButton('The water cycle.pptx, playing')).toBeOnTheScreen();
});
