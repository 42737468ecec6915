import { ClientError } from '../../errors.js';
import { createChannel } from './channel.js';
import {
  createPageCapture,
  PAGE_LOAD_TIMEOUT_MS,
  PAGE_RETRY_DELAY_MS,
} from './createPageCapture.js';

/** Attaches a page whose `methods` the test supplies, and which reports that it is ready. */
function loadPage(capture, methods = {}) {
  const page = capture.attachPage(text => channel.receive(text));
  const channel = createChannel({ send: page.receive, methods });
  channel.notify('ready');
  return { ...page, channel };
}

function createListener(subscribe) {
  const listener = jest.fn();
  subscribe(listener);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a page that becomes ready gets the latest settings', () => {
  const capture = createPageCapture();
  const configure = jest.fn();
  capture.configure({ volume: 100 });
  capture.configure({ volume: 20 });
  loadPage(capture, { configure });
  expect(configure.mock.calls).toEqual([[{ volume: 20 }]]);
});

test('joining rejects while the page is not ready', async () => {
  const joining = createPageCapture().createLiveMedia({}).join('room', {});
  await expect(joining).rejects.toMatchObject({ reason: 'media-unavailable' });
});

test("the server's refusal of a feed keeps its reason on the way through the page", async () => {
  const capture = createPageCapture();
  const liveMedia = capture.createLiveMedia({
    publishFeed: () => Promise.reject(new ClientError('not-on-stage', 'No grant.')),
  });
  const { channel } = loadPage(capture, { publish: () => channel.call('publishFeed', 'v=0') });
  await expect(liveMedia.publish({ audio: true })).rejects.toMatchObject({
    reason: 'not-on-stage',
  });
});

test('a pending call rejects when the page restarts', async () => {
  const capture = createPageCapture();
  loadPage(capture, { join: () => new Promise(() => {}) });
  const joining = capture.createLiveMedia({}).join('room', {});
  capture.restart();
  await expect(joining).rejects.toMatchObject({ reason: 'media-unavailable' });
});

test('a page that reloads itself counts as a lost link', () => {
  const capture = createPageCapture();
  const onLinkLost = createListener(capture.createLiveMedia({}).onLinkLost);
  loadPage(capture).channel.notify('ready');
  expect(onLinkLost).toHaveBeenCalledTimes(1);
});

test('a detached page cannot publish', () => {
  const capture = createPageCapture();
  const publishFeed = jest.fn();
  capture.createLiveMedia({ publishFeed });
  const page = loadPage(capture);
  page.detach();
  page.channel.notify('publishFeed', 'v=0');
  expect(publishFeed).not.toHaveBeenCalled();
});

test('a page that never becomes ready is reported and loaded again', () => {
  const capture = createPageCapture();
  const onStatusChange = createListener(capture.onStatusChange);
  const onRestart = createListener(capture.onRestart);
  capture.attachPage(() => {});
  jest.advanceTimersByTime(PAGE_LOAD_TIMEOUT_MS + PAGE_RETRY_DELAY_MS);
  expect(onStatusChange).toHaveBeenCalledWith(expect.objectContaining({ hasPageFailed: true }));
  expect(onRestart).toHaveBeenCalledTimes(1);
});

test.each(['not JSON', 'null', '{"id":7}', '{"method":"constructor","parameters":[]}'])(
  'the message %s is ignored',
  text => {
    const capture = createPageCapture();
    const page = loadPage(capture);
    const onStatusChange = createListener(capture.onStatusChange);
    page.receive(text);
    expect(onStatusChange).not.toHaveBeenCalled();
  }
);
