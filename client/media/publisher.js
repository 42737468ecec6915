import { logError } from '../logger.js';
import { createCaptureDevice } from './capture.js';

/** Keeps the microphone, the camera and this participant's feed matching the latest request. */
export function createPublisher({ devices, feedRegistry, onLocalVideo }) {
  let settings = null;
  let isPreviewEnabled = false;
  let feed = null;

  const microphone = createCaptureDevice({ kind: 'audio', devices, onSourceChange: updateSenders });
  const camera = createCaptureDevice({
    kind: 'video',
    devices,
    onSourceChange(source) {
      updateSenders();
      onLocalVideo(source);
    },
  });

  const isSendingAudio = () => Boolean(settings?.audio && !settings.isMuted);
  const isSendingVideo = () => Boolean(settings?.video && !settings.isCameraOff);

  function updateSenders() {
    feed?.publication.setSources({
      audio: isSendingAudio() ? microphone.getSource() : null,
      video: isSendingVideo() ? camera.getSource() : null,
    });
  }

  function updateMicrophone() {
    return isSendingAudio() ? microphone.open() : microphone.close();
  }

  function updateCamera() {
    if (isSendingVideo()) return camera.open(settings.facing ?? 'front');
    if (!isPreviewEnabled) return camera.close();
    return camera.open('front').catch(error => logError('Camera preview', error));
  }

  async function negotiateFeed(ownFeed) {
    const isCancelled = () => feed !== ownFeed;
    const offerSdp = await ownFeed.publication.createOffer();
    const response = await feedRegistry.createFeed(offerSdp, isCancelled);
    if (!response) return;
    if (isCancelled()) {
      await feedRegistry.cutFeed(response.feedId);
      return;
    }
    ownFeed.feedId = response.feedId;
    await ownFeed.publication.acceptAnswer(response.answerSdp);
  }

  function openFeed(link) {
    const kinds = { audio: settings.audio, video: settings.video };
    const ownFeed = { ...kinds, publication: link.createPublication(kinds), feedId: null };
    feed = ownFeed;
    updateSenders();
    // Closing a peer connection leaves its pending promises unsettled, so closeFeed settles this one.
    ownFeed.negotiation = new Promise((resolve, reject) => {
      ownFeed.cancelNegotiation = resolve;
      negotiateFeed(ownFeed).then(resolve, reject);
    });
  }

  async function closeFeed() {
    if (!feed) return;
    const { publication, feedId, cancelNegotiation } = feed;
    feed = null;
    cancelNegotiation();
    publication.close();
    if (feedId) await feedRegistry.cutFeed(feedId);
  }

  function unpublish() {
    settings = null;
    const cutting = closeFeed();
    updateMicrophone();
    updateCamera();
    return cutting;
  }

  async function publish(link, requestedSettings) {
    const { audio = false, video = false } = requestedSettings;
    if (!audio && !video) return unpublish();

    const ownSettings = { ...requestedSettings, audio, video };
    settings = ownSettings;
    if (feed && (feed.audio !== audio || feed.video !== video)) closeFeed();
    updateSenders();
    try {
      await Promise.all([updateMicrophone(), updateCamera()]);
      if (settings !== ownSettings) return;
      if (!feed) openFeed(link);
      await feed.negotiation;
    } catch (error) {
      if (settings !== ownSettings) return;
      unpublish();
      throw error;
    }
  }

  async function setPreviewEnabled(isEnabled) {
    isPreviewEnabled = isEnabled;
    if (!isSendingVideo()) await updateCamera();
  }

  function stop() {
    isPreviewEnabled = false;
    unpublish();
  }

  return { publish, unpublish, setPreviewEnabled, stop };
}
