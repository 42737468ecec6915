// The real JavaScript of react-native-webview runs here, over a stand-in for its native view.
import { runInNewContext } from 'node:vm';

import { RECEIVER_NAME } from '@chalkbell/client/broadcast/capture/capturePage';
import { createChannel } from '@chalkbell/client/broadcast/capture/channel';
import { createPageCapture } from '@chalkbell/client/broadcast/capture/createPageCapture';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, TurboModuleRegistry } from 'react-native';
import { WebView } from 'react-native-webview';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import WebViewCapturePreview from '../../../src/features/broadcast/WebViewCapturePreview.js';
import { findButton, queryButton } from '../classroom/support.js';
import { findHeading, pressButton } from '../support/index.js';
import { cleanUpAfterEach, enterPreview, WEBSITE_ORIGIN } from './support.js';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const webViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNCWebViewModule' ? webViewModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').View,
  Commands: { injectJavaScript: jest.fn(), stopLoading: jest.fn(), loadUrl: jest.fn() },
}));

cleanUpAfterEach();

const PAGE_URL = `${WEBSITE_ORIGIN}/capture.html`;
// Android's WebMessageListener names only the sender's origin.
const SENDER_URL = Platform.select({ ios: PAGE_URL, android: WEBSITE_ORIGIN });
const PROCESS_EXIT_EVENT = Platform.select({
  ios: 'onContentProcessDidTerminate',
  android: 'onRenderProcessGone',
});
const CAMERA_ON = { camera: 'on', microphone: 'on', facing: 'front' };

const getNativeView = () => screen.getByTestId('capture-page', { includeHiddenElements: true });

function emitNativeEvent(handlerName, nativeEvent = {}) {
  const event = { nativeEvent, persist() {}, preventDefault() {}, isDefaultPrevented: () => true };
  getNativeView().props[handlerName](event);
}

function enterWebViewPreview() {
  return enterPreview({
    createBroadcastCapture: createPageCapture,
    BroadcastPreview: WebViewCapturePreview,
    WebView,
  });
}

/** Plays the page: evaluates injected scripts on `origin`, and posts messages from `senderUrl`. */
async function loadPage({ origin = WEBSITE_ORIGIN, senderUrl = SENDER_URL } = {}) {
  const methodNames = ['configure', 'join', 'publish', 'unpublish', 'leave'];
  const methods = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  const channel = createChannel({
    send: data => emitNativeEvent('onMessage', { url: senderUrl, data }),
    methods,
  });
  Commands.injectJavaScript.mockImplementation((_view, script) =>
    runInNewContext(script, { location: { origin }, window: { [RECEIVER_NAME]: channel.receive } })
  );
  const report = (...message) => act(async () => channel.notify(...message));
  await report('ready');
  await report('reportStatus', CAMERA_ON);
  return { ...methods, report };
}

test('loads the capture page without a parameter, and lets only its host capture', async () => {
  await enterWebViewPreview();
  expect(getNativeView().props).toMatchObject({
    newSource: { uri: PAGE_URL },
    mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
});

test.each([
  [PAGE_URL, true],
  [`${WEBSITE_ORIGIN}.other.example/capture.html`, false],
  [`${WEBSITE_ORIGIN}@other.example/`, false],
  [`${WEBSITE_ORIGIN}:8443/`, false],
  [PAGE_URL.replace('https', 'http'), false],
])('a navigation to %s is allowed: %s', async (url, isAllowed) => {
  await enterWebViewPreview();
  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  const { shouldStartLoadWithLockIdentifier } =
    TurboModuleRegistry.getEnforcing('RNCWebViewModule');
  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a foreign page that starts to load anyway is stopped', async () => {
  await enterWebViewPreview();
  await act(async () => emitNativeEvent('onLoadingStart', { url: 'https://other.example/' }));
  expect(Commands.stopLoading).toHaveBeenCalled();
});

test('messages from another origin are ignored', async () => {
  await enterWebViewPreview();
  await loadPage({ senderUrl: 'https://other.example' });
  expect(queryButton('Go live')).toBeDisabled();
});

test('a document of another origin receives no message', async () => {
  await enterWebViewPreview();
  const page = await loadPage({ origin: 'https://other.example' });
  await pressButton('Beauty off');
  expect(Commands.injectJavaScript).toHaveBeenCalled();
  expect(page.configure).not.toHaveBeenCalled();
});

test('the page is given a token only after "Go live"', async () => {
  const { classroom } = await enterWebViewPreview();
  const page = await loadPage();
  await findButton('Go live', { disabled: false });
  expect(page.join).not.toHaveBeenCalled();

  await pressButton('Go live');
  await waitFor(() => expect(page.publish).toHaveBeenCalledWith({ audio: true, video: true }));
  expect(page.join).toHaveBeenCalledWith(
    classroom.roomId,
    expect.objectContaining({ mediaRoomId: expect.any(String) })
  );
});

test.each([
  [true, 'Flash off'],
  [false, 'No flash'],
])('a rear camera with hasTorch %s shows "%s"', async (hasTorch, label) => {
  await enterWebViewPreview();
  const page = await loadPage();
  await pressButton('Switch camera');
  await page.report('reportStatus', { ...CAMERA_ON, facing: 'back', hasTorch });
  expect(await findButton(label, { disabled: !hasTorch })).toBeOnTheScreen();
});

test.each([
  ['camera', 'The camera is paused'],
  ['microphone', 'The microphone is paused'],
])('an interrupted %s is explained', async (device, text) => {
  await enterWebViewPreview();
  const page = await loadPage();
  await page.report('reportStatus', { ...CAMERA_ON, [device]: 'interrupted' });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('when its process dies, a new WebView resumes the broadcast with the same settings', async () => {
  await enterWebViewPreview();
  const firstPage = await loadPage();
  await pressButton('Beauty off');
  await pressButton('Go live');
  await waitFor(() => expect(firstPage.publish).toHaveBeenCalled());
  const firstView = getNativeView();

  await act(async () => emitNativeEvent(PROCESS_EXIT_EVENT));
  expect(getNativeView() === firstView).toBe(false);
  const secondPage = await loadPage();
  await waitFor(() => expect(secondPage.publish).toHaveBeenCalled());
  expect(secondPage.configure).toHaveBeenCalledWith(expect.objectContaining({ isBeautyOn: true }));
});

test.each([
  ['onLoadingError', { description: 'net::ERR_NAME_NOT_RESOLVED' }],
  ['onHttpError', { statusCode: 503 }],
])('after %s, the failure shows until "Try again" loads the page', async (eventName, event) => {
  await enterWebViewPreview();
  await act(async () => emitNativeEvent(eventName, event));
  await findHeading('Couldn’t set up the broadcast');
  await pressButton('Try again');
  await loadPage();
  expect(await findButton('Go live', { disabled: false })).toBeOnTheScreen();
});
