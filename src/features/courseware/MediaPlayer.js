import { followPlayback } from '@chalkbell/client/classroom/playback/followPlayback';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../classroom/ClassroomContext';

function configurePlayer(player) {
  // Any other mode takes the audio focus from the live call. docs/courseware.md has the details.
  player.audioMixingMode = 'mixWithOthers';
  // Drift is corrected through the rate, which by default changes the pitch on Android.
  player.preservesPitch = true;
  player.allowsExternalPlayback = false;
}

function getLoadStatus(playerStatus, hasLoaded) {
  if (playerStatus === 'error') return 'failed';
  // Android reports "idle" both before loading and at the end of the media.
  return hasLoaded && playerStatus !== 'loading' ? 'shown' : 'loading';
}

/** One expo-video player for one `url`. It has no controls of its own and follows the class. */
export default function MediaPlayer({ url, coursewareId, onStatusChange }) {
  const { store } = useSession();
  const player = useVideoPlayer(url, configurePlayer);
  const { status: playerStatus } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (playerStatus === 'readyToPlay' && !hasLoaded) setHasLoaded(true);

  const status = getLoadStatus(playerStatus, hasLoaded);
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus(status);
  }, [status]);

  useEffect(
    () => (hasLoaded ? followPlayback(store, coursewareId, player) : undefined),
    [coursewareId, hasLoaded, player, store]
  );

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores rounded corners and the zoom's transform.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
