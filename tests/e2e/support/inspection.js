import { runForEach } from '@chalkbell/functions/src/concurrency';

import { readSamplePhoto, SAMPLE_PHOTO_COUNT } from '../../../dev/inspection/samplePhotos.js';
import { getStudentName } from '../../../dev/students/names.js';
import { skipFirstRound, storePhoto, storeStudent } from '../../support/photos.js';
import { getButton } from './locators.js';

export const getIndicator = page => getButton(page, 'Photo inspection on');

export const getPhotoTile = (page, { displayName }) =>
  page.getByRole('button', { name: `Photo of ${displayName}, ` });

/** Turns inspection on from the toolbar of a tablet in landscape, and opens the gallery. */
export async function openGallery(page) {
  await page.getByRole('switch', { name: 'Photo inspection' }).tap();
  await getButton(page, 'View photos').tap();
}

/** Stores `count` connected students, each with a photo. Inspection must already be on. */
export async function storePhotographedStudents(classroom, count) {
  const students = Array.from({ length: count }, (_, index) => ({
    id: `pupil${index}`,
    displayName: getStudentName(index),
  }));
  await skipFirstRound(classroom);
  await runForEach(students.entries(), async ([index, student]) => {
    await storeStudent(classroom, student);
    await storePhoto(classroom, student, await readSamplePhoto((index * 5) % SAMPLE_PHOTO_COUNT));
  });
  return students;
}

/** Starts recording the camera tracks that `page` opens. Resolves to a function that lists them. */
export async function watchCameraTracks(page) {
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    window.cameraTracks = [];
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.cameraTracks.push(...stream.getVideoTracks());
      return stream;
    };
  });
  return () => page.evaluate(() => window.cameraTracks.map(track => track.readyState));
}
