import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { setDevice } from '../../tests/native/support/device';
import { callKeepModule, inCallModule } from '../../tests/native/support/nativeMedia';
import { createPhoneAudioSession } from './phoneAudioSession';

const onInterruptionChange = jest.fn();
let audioSession;
let stopSession;

async function startSession() {
  stopSession = audioSession.start(onInterruptionChange);
  await jest.advanceTimersByTimeAsync(0);
}

function emitFocusChange(eventText) {
  DeviceEventEmitter.emit('onAudioFocusChange', { eventText });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  audioSession = createPhoneAudioSession();
});

afterEach(() => {
  stopSession();
  jest.useRealTimers();
});

test('starts in video mode with automatic routing', async () => {
  await startSession();
  expect(inCallModule.start).toHaveBeenCalledWith('video', true, '');
});

test('stopping restores the audio mode', async () => {
  await startSession();
  stopSession();
  expect(inCallModule.stop).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    test('an answered call is an interruption until it ends', async () => {
      callKeepModule.getCalls.mockResolvedValueOnce([{ hasConnected: true, hasEnded: false }]);
      await startSession();
      await jest.advanceTimersByTimeAsync(2_000);
      expect(onInterruptionChange.mock.calls).toEqual([[true], [false]]);
    });

    test('a call that only rings is not an interruption', async () => {
      callKeepModule.getCalls.mockResolvedValueOnce([{ hasConnected: false, outgoing: false }]);
      await startSession();
      await jest.advanceTimersByTimeAsync(1_000);
      expect(onInterruptionChange.mock.calls).toEqual([[false]]);
    });
  });
}

// iOS has neither audio focus nor a Bluetooth permission for headsets.
if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('a temporary loss of focus is an interruption until the focus returns', async () => {
      await startSession();
      emitFocusChange('AUDIOFOCUS_LOSS_TRANSIENT');
      emitFocusChange('AUDIOFOCUS_GAIN');
      expect(onInterruptionChange.mock.calls).toEqual([[false], [true], [false]]);
    });

    test.each(['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK'])(
      '%s is not an interruption',
      async eventText => {
        await startSession();
        emitFocusChange(eventText);
        expect(onInterruptionChange).not.toHaveBeenCalledWith(true);
      }
    );

    test('a call that began earlier is an interruption until the focus is granted', async () => {
      inCallModule.requestAudioFocusJS.mockResolvedValueOnce('AUDIOFOCUS_REQUEST_FAILED');
      await startSession();
      await jest.advanceTimersByTimeAsync(2_000);
      expect(onInterruptionChange.mock.calls).toEqual([[true], [false]]);
    });

    test('a focus that a media app took is requested again in the foreground', async () => {
      await startSession();
      await setDevice({ appState: 'background' });
      emitFocusChange('AUDIOFOCUS_LOSS');
      await setDevice({ appState: 'active' });
      expect(inCallModule.requestAudioFocusJS).toHaveBeenCalledTimes(2);
    });

    test('asks for the Bluetooth permission only once', async () => {
      await startSession();
      stopSession();
      await startSession();
      expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
    });

    test('does not start after it was stopped during the permission request', async () => {
      stopSession = audioSession.start(onInterruptionChange);
      stopSession();
      await jest.advanceTimersByTimeAsync(0);
      expect(inCallModule.start).not.toHaveBeenCalled();
    });
  });
}
