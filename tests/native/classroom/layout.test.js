import { act, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pressButton, setWindowSize, typeText, WINDOW_SIZES } from '../support/index.js';
import {
  createClass,
  enterAsLead,
  enterAsStudent,
  enterClassroom,
  findButton,
  performGesture,
  queryButton,
} from './support.js';

const queryChatTab = () => screen.queryByRole('tab', { name: 'Chat' });

test('the top bar shows the title, the elapsed time and the connection quality', async () => {
  await enterAsStudent();
  expect(screen.getByRole('heading', { name: 'Science 7B' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:\d\d$/);
  expect(screen.getByLabelText('Connection: Good')).toBeOnTheScreen();
});

test('the top bar follows a weak media link', async () => {
  const { media, nadia } = await enterAsStudent();
  await screen.findByTestId(`video-frame-${nadia.id}`);
  await act(async () => media.setQuality('weak'));
  expect(screen.getByLabelText('Connection: Weak')).toBeOnTheScreen();
});

test('the screen stays awake in the classroom', async () => {
  await enterAsStudent();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the screen is kept awake again after the media link closes', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { media, nadia } = await enterAsStudent();
  await screen.findByTestId(`video-frame-${nadia.id}`);
  const [previousTag] = useKeepAwake.mock.lastCall;
  await act(async () => media.dropLink());
  expect(useKeepAwake.mock.lastCall[0]).not.toBe(previousTag);
});

test('a student who comes before the teacher waits, with chat and hands closed', async () => {
  const { amara, classroom } = await createClass();
  await enterClassroom(amara, classroom);
  expect(screen.getByText('Waiting for the teacher')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Raise hand' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

describe('full screen', () => {
  test('tapping the large video, then pinching, enters and exits it', async () => {
    await enterAsStudent();
    await performGesture('large-video-tap');
    expect(queryButton('Leave')).toBeNull();
    await performGesture('large-video-pinch', { scale: 0.5 });
    expect(queryButton('Leave')).toBeOnTheScreen();
  });

  test('spreading two fingers, then tapping, enters and exits it', async () => {
    await enterAsStudent();
    await performGesture('large-video-pinch', { scale: 1.6 });
    expect(queryButton('Exit full screen')).toBeOnTheScreen();
    await performGesture('large-video-tap');
    expect(queryButton('Exit full screen')).toBeNull();
  });
});

describe('the side panel', () => {
  test('hides on a swipe to the right and shows on a swipe to the left', async () => {
    await enterAsStudent();
    await performGesture('panel-swipe', { translationX: 120 });
    expect(queryChatTab()).toBeNull();
    await performGesture('panel-swipe', { translationX: -120 });
    expect(queryChatTab()).toBeOnTheScreen();
  });

  test('is hidden on a phone in landscape until it is opened', async () => {
    await setWindowSize(WINDOW_SIZES.phoneLandscape);
    await enterAsStudent();
    expect(queryChatTab()).toBeNull();
    await pressButton('Show chat and roster');
    expect(queryChatTab()).toBeOnTheScreen();
  });

  test('keeps typed text when the device rotates', async () => {
    await enterAsStudent();
    await typeText('Message', 'Half a thought');
    await setWindowSize(WINDOW_SIZES.phoneLandscape);
    await pressButton('Show chat and roster');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });
});

test('the keyboard takes the toolbar’s space, not the chat input’s', async () => {
  await enterAsStudent();
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(queryButton('Raise hand')).toBeNull();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

describe('the lead’s toolbar', () => {
  test('has the class switches on a tablet', async () => {
    await setWindowSize(WINDOW_SIZES.tablet);
    await enterAsLead();
    expect(screen.getByRole('switch', { name: 'Hands' })).toBeChecked();
    expect(queryButton('More')).toBeNull();
  });

  test.each(['phone', 'phoneLandscape', 'tabletPortrait'])(
    'has the class switches behind More on a %s window',
    async sizeName => {
      await setWindowSize(WINDOW_SIZES[sizeName]);
      await enterAsLead();
      await pressButton('More');
      expect(
        within(screen.getByLabelText('More')).getByRole('switch', { name: 'Chat' })
      ).toBeChecked();
    }
  );
});

test('an observing teacher gets the student toolbar', async () => {
  const { school, classroom, nadia, join } = await createClass();
  await join(nadia);
  await enterClassroom(await school.addTeacher(), classroom, /Observing teacher/);
  expect(await findButton('Raise hand', { disabled: false })).toBeOnTheScreen();
  expect(queryButton('Mic on')).toBeNull();
});
