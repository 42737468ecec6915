import { selectViewerStatus } from './viewerStatus.js';

const FEED = { id: 'nadia', hasVideo: true };
const NO_SOURCES = { audio: null, video: null };
const AUDIO_SOURCE = { audio: {}, video: null };
const WATCHING = {
  connectionState: 'connected',
  classroom: { state: 'live', leadTeacherId: 'nadia' },
  feeds: [FEED],
  sources: { audio: {}, video: {} },
  mediaQuality: 'good',
  hasBeenLive: true,
  hasReceivedMedia: true,
};

test.each([
  ['live', 'video arrives', {}],
  ['waiting', 'no lesson has begun', { classroom: { state: 'scheduled' }, hasBeenLive: false }],
  ['finished', 'the lesson is over', { classroom: { state: 'scheduled' } }],
  ['waiting', 'the first feed is on its way', { feeds: [], hasReceivedMedia: false }],
  ['connecting', 'a feed has no track yet', { sources: NO_SOURCES }],
  ['paused', 'only a former broadcaster has a feed', { feeds: [{ ...FEED, id: 'anton' }] }],
  ['soundOnly', 'the feed has no video', { feeds: [{ id: 'nadia' }], sources: AUDIO_SOURCE }],
  ['videoPaused', 'a weak link drops the video', { mediaQuality: 'weak', sources: AUDIO_SOURCE }],
  ['disconnected', 'reconnecting has timed out', { connectionState: 'failed' }],
  ['ended', 'the classroom ended', { classroom: { state: 'ended' }, connectionState: 'closed' }],
])('the status is %s when %s', (expectedStatus, _case, fields) => {
  expect(selectViewerStatus({ ...WATCHING, ...fields })).toBe(expectedStatus);
});
