import { createLiveMedia } from '@chalkbell/client/media/liveMedia';

import { createFakeLink } from './fakeLink.js';

/**
 * A LiveMedia without devices or a media server. A remote source is `{participantId}` and the
 * camera's is `{kind, facing}`. `audioOutput.play(source)` starts a tone and returns a function
 * that stops it. The members after LiveMedia's are for tests.
 */
export function createFakeLiveMedia({ publishFeed, unpublishFeed, audioOutput }) {
  const openSources = new Set();
  const isAvailableByKind = { audio: true, video: true };
  let link = null;
  let reportInterruption = null;

  const liveMedia = createLiveMedia({
    publishFeed,
    unpublishFeed,
    audioOutput,
    createLink(token, listeners) {
      link = createFakeLink(token, listeners);
      return link;
    },
    devices: {
      async open(kind, facing) {
        if (!isAvailableByKind[kind]) throw new Error(`The fake ${kind} device is unavailable.`);
        const source = { kind, facing };
        openSources.add(source);
        return source;
      },
      close: source => openSources.delete(source),
    },
    audioSession: {
      start(onInterruptionChange) {
        reportInterruption = onInterruptionChange;
      },
    },
  });

  const findSource = kind => [...openSources].find(source => source.kind === kind);

  return {
    ...liveMedia,
    /** `audio` is whether the microphone is open; `video` is `front`, `back` or null. */
    getCapture: () => ({
      audio: Boolean(findSource('audio')),
      video: findSource('video')?.facing ?? null,
    }),
    dropLink: () => link.drop(),
    setQuality: quality => link.setQuality(quality),
    setInterrupted: isInterrupted => reportInterruption(isInterrupted),
    setDeviceAvailable(kind, isAvailable) {
      isAvailableByKind[kind] = isAvailable;
    },
  };
}
