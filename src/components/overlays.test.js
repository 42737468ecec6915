import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  pressAndroidBack,
  setDevice,
  setWindowSize,
  WINDOW_SIZES,
} from '../../tests/native/support/device';
import { durations } from '../theme';
import { AppText, Dialog, ErrorBoundary, ScreenContent, Sheet, showToast, ToastHost } from '.';
import CenteredPanel from './CenteredPanel';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function Screen({ isSheetVisible = false, isDialogVisible = false, onClose, onDismiss }) {
  return (
    <>
      <ScreenContent testID="content" />
      <Sheet isVisible={isSheetVisible} title="More" onClose={onClose} />
      <Dialog isVisible={isDialogVisible} onDismiss={onDismiss}>
        <AppText>Leave?</AppText>
      </Dialog>
    </>
  );
}

function dragSheet(translationY) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }])
  );
}

describe('an overlay', () => {
  test('hides the screen behind it from screen readers', () => {
    render(<Screen isDialogVisible />);
    expect(screen.getByTestId('content', INCLUDE_HIDDEN)).toHaveProp('aria-hidden', true);
  });

  test('that opened last is the only one that screen readers reach', () => {
    render(<Screen isDialogVisible />);
    screen.rerender(<Screen isDialogVisible isSheetVisible />);
    expect(screen.getByText('More')).toBeOnTheScreen();
    expect(screen.queryByText('Leave?')).toBeNull();
  });

  test('is dismissed by a tap on its scrim', () => {
    const onDismiss = jest.fn();
    render(<Screen isDialogVisible onDismiss={onDismiss} />);
    fireEvent.press(screen.getByTestId('scrim', INCLUDE_HIDDEN));
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test("is dismissed by Android's Back, the topmost one only", async () => {
    const handlers = { onClose: jest.fn(), onDismiss: jest.fn() };
    render(<Screen isSheetVisible {...handlers} />);
    screen.rerender(<Screen isSheetVisible isDialogVisible {...handlers} />);
    await pressAndroidBack();
    expect(handlers.onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(handlers.onClose).not.toHaveBeenCalled();
  });

  test('unmounts when its closing transition ends', async () => {
    render(<Screen isDialogVisible />);
    screen.rerender(<Screen />);
    expect(screen.getByText('Leave?', INCLUDE_HIDDEN)).toBeOnTheScreen();
    await advanceTime(durations.transition);
    expect(screen.queryByText('Leave?', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('a sheet', () => {
  test.each([
    [200, 1],
    [20, 0],
  ])('that is dragged down %d points closes %d times', async (distance, expectedCount) => {
    const onClose = jest.fn();
    render(<Screen isSheetVisible onClose={onClose} />);
    await dragSheet(distance);
    await advanceTime(durations.transition);
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });

  test('is a centered card on a tablet', async () => {
    await setWindowSize(WINDOW_SIZES.tablet);
    render(<Screen isSheetVisible />);
    expect(screen.UNSAFE_queryAllByType(CenteredPanel)).toHaveLength(1);
  });

  test('fades in without moving when motion is reduced', async () => {
    await setDevice({ isMotionReduced: true });
    render(<Screen isSheetVisible />);
    expect(screen.getByTestId('bottom-panel')).toHaveAnimatedStyle({
      opacity: 0,
      transform: [{ translateY: 0 }],
    });
  });
});

describe('a toast', () => {
  beforeEach(() => {
    render(<ToastHost />);
    act(() => showToast({ message: 'Mateo is on stage' }));
  });

  test('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Mateo is on stage');
  });

  test('disappears by itself', async () => {
    await advanceTime(durations.toastVisible);
    await advanceTime(durations.transition);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('replaces the previous one and gets its full time', async () => {
    await advanceTime(durations.toastVisible - 1);
    act(() => showToast({ message: 'Priya is on stage' }));
    await advanceTime(durations.toastVisible / 2);
    await advanceTime(durations.transition);
    expect(screen.getByRole('alert', { name: 'Priya is on stage' })).toBeOnTheScreen();
  });
});

test('the error boundary offers to start again after a rendering error', () => {
  const consoleSpies = ['error', 'warn'].map(name =>
    jest.spyOn(console, name).mockImplementation()
  );
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Rendering failed');
    return <AppText>Recovered</AppText>;
  }
  render(<Child />, { wrapper: ErrorBoundary });
  consoleSpies.forEach(spy => spy.mockRestore());

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
