import { ConnectionState } from '../../classroom/connection/connectionMachine.js';

/** The feed of the teacher who is live, or undefined while nobody sends. */
export function selectBroadcastFeed({ classroom, feeds }) {
  if (classroom?.state !== 'live') return undefined;
  return feeds?.find(feed => feed.id === classroom.leadTeacherId);
}

/** What the viewer shows. docs/broadcast.md describes each value. */
export function selectViewerStatus(state) {
  const { classroom, connectionState, feeds, sources } = state;
  if (classroom?.state === 'ended') return 'ended';
  if (connectionState === ConnectionState.CLOSED) return 'unavailable';
  if (connectionState === ConnectionState.FAILED) return 'disconnected';
  if (connectionState === ConnectionState.RECONNECTING) return 'reconnecting';
  if (!classroom || !feeds) return 'connecting';
  if (classroom.state !== 'live') return state.hasBeenLive ? 'finished' : 'waiting';
  if (state.isFull) return 'full';

  const feed = selectBroadcastFeed(state);
  if (!feed) return state.hasReceivedMedia ? 'paused' : 'waiting';
  if (sources.video) return 'live';
  if (!sources.audio) return 'connecting';
  if (!feed.hasVideo) return 'soundOnly';
  return state.mediaQuality === 'weak' ? 'videoPaused' : 'connecting';
}
