import { act, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { preparePhoneImageFiles } from '../../../src/features/inspection/phoneImageFiles.js';
import { showToast, useToast } from '../../../src/utils/toast.js';
import { waitUntil } from '../../support/index.js';
import {
  listClassroomFiles,
  readStoredPhoto,
  setInspectionInterval,
  skipFirstRound,
  storePhoto,
  storeStudent,
} from '../../support/photos.js';
import {
  pressButton,
  pressControl,
  setDevice,
  setWindowSize,
  WINDOW_SIZES,
} from '../support/index.js';
import { cacheFiles, takePictureAsync } from '../support/nativePhotos.js';
import { enterAsLead, enterAsStudent, findButton, queryButton, runRemotely } from './support.js';

const INDICATOR = 'Photo inspection on';
const HIDDEN = { includeHiddenElements: true };
const BYTES = Buffer.from('photo');

const queryCamera = () => screen.queryByTestId('inspection-camera', HIDDEN);

describe('a student', () => {
  async function enterInspectedClass({ intervalSec = 120 } = {}) {
    const visit = await enterAsStudent();
    await setInspectionInterval(visit.classroom, intervalSec);
    await runRemotely(() => visit.lead.setInspectionOn(true));
    await findButton(INDICATOR);
    return visit;
  }

  const waitForPhoto = ({ classroom, amara }) => waitUntil(() => readStoredPhoto(classroom, amara));

  test('uploads a JPEG of 640 px at quality 0.6', async () => {
    const photo = await waitForPhoto(await enterInspectedClass({ intervalSec: 2 }));
    expect(JSON.parse(photo)).toEqual({ width: 480, height: 640, format: 'jpeg', compress: 0.6 });
  });

  test('is photographed by the front camera, silently and without EXIF', async () => {
    await waitForPhoto(await enterInspectedClass({ intervalSec: 2 }));
    expect(takePictureAsync).toHaveBeenCalledWith({
      facing: 'front',
      shutterSound: false,
      exif: false,
      pictureRef: true,
    });
  });

  test('keeps no file of a photo', async () => {
    await waitForPhoto(await enterInspectedClass({ intervalSec: 2 }));
    expect(cacheFiles.size).toBe(0);
  });

  test('has the camera open only for the moment of the photo', async () => {
    await enterInspectedClass({ intervalSec: 3 });
    await waitFor(() => expect(queryCamera()).not.toBeNull());
    await waitFor(() => expect(queryCamera()).toBeNull());
    expect(takePictureAsync).toHaveBeenCalled();
  });

  test('has the camera closed at once when the app goes to the background', async () => {
    takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
    await enterInspectedClass({ intervalSec: 2 });
    await waitFor(() => expect(takePictureAsync).toHaveBeenCalled());
    await setDevice({ appState: 'background' });
    expect(queryCamera()).toBeNull();
  });

  test('is not photographed behind the app switcher', async () => {
    await setDevice({ appState: 'inactive' });
    const { classroom } = await enterInspectedClass({ intervalSec: 2 });
    await waitFor(() => expect(queryCamera()).not.toBeNull());
    await waitFor(() => expect(queryCamera()).toBeNull());

    expect(takePictureAsync).not.toHaveBeenCalled();
    expect(await listClassroomFiles(classroom)).toEqual([]);
  });

  test('is not photographed while a toast may cover the indicator', async () => {
    const { classroom } = await enterInspectedClass();
    const toastStates = [];
    takePictureAsync.mockImplementationOnce(async () => {
      toastStates.push(useToast.getState().isVisible);
      return { width: 640, height: 480 };
    });
    await act(async () => showToast({ message: 'Saved' }));
    await setInspectionInterval(classroom, 1);

    await waitFor(() => expect(toastStates).toEqual([false]));
  });

  test.each(Object.keys(WINDOW_SIZES))('sees one indicator in full screen on a %s', async name => {
    await enterInspectedClass();
    await setWindowSize(WINDOW_SIZES[name]);
    expect(await findButton(INDICATOR)).toBeOnTheScreen();
    await pressButton('Full screen');
    expect(await findButton(INDICATOR)).toBeOnTheScreen();
  });

  test('sees the indicator while typing on a phone', async () => {
    await enterInspectedClass();
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

    await waitFor(() => expect(queryButton('Full screen')).toBeNull());
    expect(await findButton(INDICATOR)).toBeOnTheScreen();
  });

  test('sees the indicator above a dialog', async () => {
    await enterInspectedClass();
    await pressButton('Leave');
    const dialog = await screen.findByLabelText(/^Leave .*\?$/);
    expect(within(dialog).getByRole('button', { name: INDICATOR })).toBeOnTheScreen();
  });

  test('learns who sees the photos and when they are deleted', async () => {
    await enterInspectedClass();
    await pressButton(INDICATOR);
    expect(await screen.findByText(/Only the lead teacher, Ms. Nadia,/)).toBeOnTheScreen();
    expect(screen.getByText(/deleted when the class ends/)).toBeOnTheScreen();
  });

  test('loses the indicator when inspection goes off', async () => {
    const { lead } = await enterInspectedClass();
    await runRemotely(() => lead.setInspectionOn(false));
    await waitFor(() => expect(queryButton(INDICATOR)).toBeNull());
  });
});

test('starting the app deletes a photo that a killed app left in the cache', () => {
  cacheFiles.set('file:///cache/ImageManipulator/leftover.jpg', BYTES);
  preparePhoneImageFiles();
  expect(cacheFiles.size).toBe(0);
});

describe('the lead', () => {
  async function openGallery(studentOptions) {
    const visit = await enterAsLead(studentOptions);
    await pressButton('More');
    await pressControl('switch', 'Photo inspection');
    await pressButton('View photos');
    return visit;
  }

  test('sees "Waiting for photos" before the first interval, even with an early photo', async () => {
    const { classroom, amara } = await enterAsLead();
    await pressButton('More');
    await pressControl('switch', 'Photo inspection');
    await findButton('View photos');
    await storePhoto(classroom, amara, BYTES);
    await screen.findByText('1 photo');
    await pressButton('View photos');
    expect(await screen.findByText('Waiting for photos')).toBeOnTheScreen();
  });

  test("sees a student's photo from memory, not from a URL that a cache would keep", async () => {
    const { classroom, amara } = await openGallery();
    await skipFirstRound(classroom);
    await storePhoto(classroom, amara, BYTES);
    expect(await screen.findByTestId(`photo-${amara.id}`)).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${BYTES.toString('base64')}`,
    });
  });

  test('sees "Camera off" for a student without camera access', async () => {
    const permissions = { hasMicrophoneAccess: true, hasCameraAccess: false };
    const { classroom } = await openGallery({ permissions });
    await skipFirstRound(classroom);
    expect(await screen.findByLabelText('Amara K., Camera off')).toBeOnTheScreen();
  });

  test('enlarges a photo and steps to the next', async () => {
    const { classroom, amara, mateo } = await openGallery();
    await skipFirstRound(classroom);
    await storeStudent(classroom, { id: mateo.id, displayName: mateo.displayName });
    await Promise.all([amara, mateo].map(student => storePhoto(classroom, student, BYTES)));
    await findButton(/^Photo of Mateo R\., \d/);
    await pressButton(/^Photo of Amara K\., \d/);
    await pressButton('Next photo');

    expect(await screen.findByRole('heading', { name: 'Mateo R.' })).toBeOnTheScreen();
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('keeps sending sound and video behind the gallery', async () => {
    const { media } = await openGallery();
    await screen.findByText('Waiting for photos');
    await waitFor(() => expect(media.getCapture()).toEqual({ audio: true, video: 'front' }));
  });

  test('loses the gallery when another teacher takes the lead', async () => {
    const { school, join } = await openGallery();
    await findButton('Back to class');
    await join(await school.addTeacher(), { shouldReplaceLead: true });
    await waitFor(() => expect(screen.queryByLabelText('Back to class', HIDDEN)).toBeNull());
  });
});
