const TRACK_KINDS = ['audio', 'video'];

export function isTrackOn(feed, kind) {
  return kind === 'audio' ? feed.hasAudio && !feed.isMuted : feed.hasVideo && !feed.isCameraOff;
}

/** Reports each remote track as it starts and ends, and plays the audio ones. */
export function createRemoteTracks({ audioOutput, onRemoteTrack }) {
  const activeTracks = new Map();

  function startTrack(key, track) {
    const stopPlayback = track.kind === 'audio' ? audioOutput?.play(track.source) : undefined;
    activeTracks.set(key, { ...track, stopPlayback });
    onRemoteTrack(track);
  }

  function endTrack(key) {
    const { participantId, kind, stopPlayback } = activeTracks.get(key);
    activeTracks.delete(key);
    stopPlayback?.();
    onRemoteTrack({ participantId, kind, source: null });
  }

  /** `getSource(feed, kind)` returns the source that is being received, or null. */
  function update(feeds, getSource) {
    const expectedTracks = new Map();
    for (const feed of feeds) {
      for (const kind of TRACK_KINDS) {
        const source = isTrackOn(feed, kind) && getSource(feed, kind);
        const { participantId } = feed;
        if (source) expectedTracks.set(`${participantId}/${kind}`, { participantId, kind, source });
      }
    }
    for (const [key, { source }] of activeTracks) {
      if (expectedTracks.get(key)?.source !== source) endTrack(key);
    }
    for (const [key, track] of expectedTracks) {
      if (!activeTracks.has(key)) startTrack(key, track);
    }
  }

  return { update };
}
