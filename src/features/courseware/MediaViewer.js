import { logError } from '@chalkbell/client/logger';
import { getMediaKey } from '@chalkbell/functions/shared/courseware';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from '../classroom/ClassroomContext';
import AudioStage from './AudioStage';
import MediaPlayer from './MediaPlayer';

/**
 * Plays the audio or video of `playback`, and reports `onLoadChange({status})`. A new source would
 * interrupt the player, so it keeps its URL until that fails, and then takes the renewed one.
 */
export default function MediaViewer({ playback, isSmall, height, onLoadChange }) {
  const session = useSession();
  const mediaKey = getMediaKey(playback);
  const [playerUrl, setPlayerUrl] = useState(null);
  const latestUrlRef = useRef(null);

  const handleUrlError = useEffectEvent(error => {
    logError(`No URL for ${mediaKey}`, error);
    if (playerUrl === null) onLoadChange({ status: 'failed' });
  });

  useEffect(
    () =>
      session.watchFileUrl(mediaKey, {
        onUrl(url) {
          latestUrlRef.current = url;
          setPlayerUrl(currentUrl => currentUrl ?? url);
        },
        onError: error => handleUrlError(error),
      }),
    [mediaKey, session]
  );

  function handleStatusChange(status) {
    const hasRenewedUrl = latestUrlRef.current !== playerUrl;
    if (status === 'failed' && hasRenewedUrl) setPlayerUrl(latestUrlRef.current);
    else onLoadChange({ status });
  }

  return (
    <>
      {playerUrl && (
        <MediaPlayer
          key={playerUrl}
          url={playerUrl}
          coursewareId={playback.coursewareId}
          onStatusChange={handleStatusChange}
        />
      )}
      {playback.kind === 'audio' && (
        <AudioStage playback={playback} isSmall={isSmall} height={height} />
      )}
    </>
  );
}
