import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeLiveMedia } from '../../../dev/liveMedia/createFakeLiveMedia.js';
import { createTestSchool } from '../../support/index.js';
import {
  launchApp,
  pressAndroidBack,
  pressButton,
  pressControl,
  scanClassroom,
  setDevice,
} from '../support/index.js';
import {
  createClass,
  enterAsLead,
  enterAsStudent,
  findButton,
  findScanScreen,
  queryButton,
  runRemotely,
} from './support.js';

const queryHeading = name => screen.queryByRole('heading', { name });
const findHeading = name => screen.findByRole('heading', { name });

describe('joining', () => {
  async function scanOtherSchoolsClass() {
    const { classroom } = await createClass();
    await launchApp({ account: await createTestSchool().addStudent() });
    await scanClassroom(classroom);
    await findHeading('Couldn’t join Science 7B');
  }

  test('a class of another school is refused with the reason', async () => {
    await scanOtherSchoolsClass();
    expect(screen.getByText('This class belongs to another school')).toBeOnTheScreen();
  });

  test('"Not you?" leads to Sign-in', async () => {
    await scanOtherSchoolsClass();
    await pressButton('Not you?');
    expect(await screen.findByLabelText('School account ID')).toBeOnTheScreen();
  });

  test('a lead who was just overtaken is offered to replace the other', async () => {
    const { school, classroom, nadia, join } = await createClass();
    await launchApp({ account: await school.addTeacher() });
    await scanClassroom(classroom);
    await pressControl('radio', /Lead teacher/);
    await join(nadia);
    await pressButton('Join class');
    expect(await screen.findByText('Lead teacher (replace)')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('Leave asks first, and Stay keeps the user in class', async () => {
    await enterAsStudent();
    await pressButton('Leave');
    await pressButton('Stay');
    expect(await findButton('Raise hand')).toBeOnTheScreen();
  });

  test('confirming returns to Scan, which lists the class', async () => {
    await enterAsStudent();
    await pressButton('Leave');
    await pressButton('Leave');
    await findScanScreen();
    expect(await findButton(/Science 7B/)).toBeOnTheScreen();
  });

  test('Back asks before leaving, on Android only', async () => {
    await enterAsStudent();
    await pressAndroidBack();
    expect(Boolean(queryHeading('Leave this class?'))).toBe(Platform.OS === 'android');
  });

  test('a student is not offered "Finish lesson"', async () => {
    await enterAsStudent();
    await pressButton('Leave');
    expect(queryButton('Finish lesson')).toBeNull();
  });

  test('"Finish lesson" dismisses the lead and the students', async () => {
    const { student } = await enterAsLead();
    await pressButton('Leave');
    await pressButton('Finish lesson');
    await screen.findByText('The lesson has finished');
    await waitFor(() => expect(student.getState().closeReason).toBe('lesson-finished'));
  });

  test('joining on another device returns this one to Scan with the reason', async () => {
    const { amara, join } = await enterAsStudent();
    await join(amara);
    expect(await screen.findByText('You joined this class on another device')).toBeOnTheScreen();
  });
});

describe('reconnecting', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('a dropped network shows the overlay until the class is back', async () => {
    await enterAsStudent();
    await setDevice({ isOnline: false });
    expect(queryHeading('Reconnecting…')).toBeOnTheScreen();
    await setDevice({ isOnline: true });
    expect(await findButton('Raise hand', { disabled: false })).toBeOnTheScreen();
  });

  test('the lead, who may still be sending, can leave from the overlay', async () => {
    await enterAsLead();
    // Fake timers hold back the attempt that would close the overlay.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await setDevice({ isOnline: false });
    const leaveButton = screen.getByRole('button', { name: 'Stop and leave' });
    jest.useRealTimers();
    await fireEventAsync.press(leaveButton);
    expect(await findScanScreen()).toBeOnTheScreen();
  });

  /** Resolves to `server`, whose `isDown` decides whether the media link is refused. */
  async function waitOutRefusedMediaLink() {
    const { classroom, nadia, amara, join } = await createClass();
    const lead = await join(nadia);
    const server = { isDown: true };
    await launchApp({
      account: amara,
      createLiveMedia(feedCallables) {
        const media = createFakeLiveMedia(feedCallables);
        const joinMedia = (roomId, token) => media.join(roomId, server.isDown ? null : token);
        return { ...media, join: joinMedia };
      },
    });
    await scanClassroom(classroom);
    await findHeading('Reconnecting…');
    await runRemotely(lead.leave);

    // Returning to the foreground starts the timeout again, this time on the fake clock.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await setDevice({ appState: 'background' });
    await setDevice({ appState: 'active' });
    await act(async () => jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS));
    await act(async () => jest.runOnlyPendingTimers());
    jest.useRealTimers();
    await findHeading('Couldn’t reconnect');
    return server;
  }

  test('after 60 s without the media link, Retry returns to the class', async () => {
    const server = await waitOutRefusedMediaLink();
    server.isDown = false;
    await pressButton('Retry');
    expect(await findButton('Raise hand', { disabled: false })).toBeOnTheScreen();
  });

  test('after 60 s without the media link, Leave returns to Scan', async () => {
    await waitOutRefusedMediaLink();
    await pressButton('Leave');
    expect(await findScanScreen()).toBeOnTheScreen();
  });
});
