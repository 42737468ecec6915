import { isTrackOn } from '../remoteTracks.js';
import { openPeerConnection } from './peerConnection.js';

/**
 * The one receiving connection, and which feed each of its mids carries. Janus reuses the mid of an
 * ended feed, so every offer comes with the full mapping.
 */
export function createReceiver({ webrtc, iceServers, onLost }) {
  const { connection, close: closeConnection } = openPeerConnection({ webrtc, iceServers, onLost });
  let streams = [];

  function findStream(feedId, kind) {
    return streams.find(stream => stream.feedId === feedId && stream.kind === kind);
  }

  function createStream({ feed_id: feedId, type: kind, mid }) {
    const { track } = connection.getTransceivers().find(entry => entry.mid === mid).receiver;
    return { feedId, kind, mid, track, source: new webrtc.MediaStream([track]) };
  }

  function replaceStreams(nextStreams) {
    const endedStreams = streams.filter(stream => !nextStreams.includes(stream));
    streams = nextStreams;
    for (const { source } of endedStreams) webrtc.releaseRemoteStream?.(source);
  }

  /** `janusStreams` is the `streams` array that Janus sent with `offer`. */
  async function acceptOffer(offer, janusStreams) {
    await connection.setRemoteDescription(offer);
    replaceStreams(
      janusStreams
        .filter(entry => entry.active)
        .map(entry => findStream(entry.feed_id, entry.type) ?? createStream(entry))
    );
    const answer = await connection.createAnswer();
    await connection.setLocalDescription(answer);
    return { type: 'answer', sdp: answer.sdp };
  }

  /** A phone plays every enabled audio track, so one that is not shown as on must be disabled. */
  function enableAudibleTracks(feeds) {
    for (const { feedId, kind, track } of streams) {
      if (kind !== 'audio') continue;
      track.enabled = feeds.some(feed => feed.feedId === feedId && isTrackOn(feed, kind));
    }
  }

  function removeFeeds(feedIds) {
    replaceStreams(streams.filter(stream => !feedIds.includes(stream.feedId)));
  }

  function close() {
    replaceStreams([]);
    closeConnection();
  }

  return {
    acceptOffer,
    enableAudibleTracks,
    removeFeeds,
    findStream,
    getStreams: () => streams,
    getStats: () => connection.getStats(),
    close,
  };
}
