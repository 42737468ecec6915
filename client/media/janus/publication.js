import { openPeerConnection } from './peerConnection.js';

// The camera captures 720p. The lowest layer comes first, because WebRTC drops layers from the end
// when the resolution falls. The MediaServer tells Janus this order. No layer has a frame rate of
// its own: a phone encodes all three in one libvpx encoder, which needs the rates to be equal.
const ENCODINGS_BY_KIND = {
  audio: [{ maxBitrate: 24_000, priority: 'high', networkPriority: 'high' }],
  video: [
    { rid: 'l', scaleResolutionDownBy: 4, maxBitrate: 150_000 },
    { rid: 'm', scaleResolutionDownBy: 2, maxBitrate: 450_000 },
    { rid: 'h', scaleResolutionDownBy: 1, maxBitrate: 1_200_000 },
  ],
};

/** WebRTC has no API for Opus DTX. Janus answers with `usedtx=1` only if the offer has it. */
function enableOpusDtx(sdp) {
  return sdp.replace('useinbandfec=1', 'useinbandfec=1;usedtx=1');
}

/** The sending connection. Its kinds are fixed; the sources come and go without negotiation. */
export function createPublication({ webrtc, iceServers, kinds, onLost, onClose }) {
  const { connection, close: closeConnection } = openPeerConnection({ webrtc, iceServers, onLost });
  const senders = Object.entries(ENCODINGS_BY_KIND)
    .filter(([kind]) => kinds[kind])
    .map(([kind, sendEncodings]) => {
      const { sender } = connection.addTransceiver(kind, { direction: 'sendonly', sendEncodings });
      return { kind, sender, track: null };
    });
  let isClosed = false;

  function reportFailure(error) {
    if (!isClosed) onLost(error);
  }

  function setSources(sources) {
    for (const entry of senders) {
      const track = sources[entry.kind]?.getTracks()[0] ?? null;
      if (track === entry.track) continue;
      entry.track = track;
      entry.sender.replaceTrack(track).catch(reportFailure);
      // A browser fires this when the device is unplugged or revoked, never for track.stop().
      if (track) track.onended = () => reportFailure(new Error(`The ${entry.kind} track ended.`));
    }
  }

  async function createOffer() {
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    return enableOpusDtx(offer.sdp);
  }

  function close() {
    isClosed = true;
    closeConnection();
    onClose();
  }

  return {
    setSources,
    createOffer,
    acceptAnswer: sdp => connection.setRemoteDescription({ type: 'answer', sdp }),
    getStats: () => connection.getStats(),
    close,
  };
}
