import { logError } from '@chalkbell/client/logger';
import { useSyncExternalStore } from 'react';

function subscribe(onChange) {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

export function useFullScreen(playerRef, videoRef) {
  const isFullScreen = useSyncExternalStore(subscribe, () => Boolean(document.fullscreenElement));

  async function toggleFullScreen() {
    try {
      if (isFullScreen) await document.exitFullscreen();
      else if (document.fullscreenEnabled) await playerRef.current.requestFullscreen();
      // On an iPhone, only a video element can fill the screen.
      else videoRef.current.webkitEnterFullscreen();
    } catch (error) {
      logError('Changing full screen failed', error);
    }
  }

  return { isFullScreen, toggleFullScreen };
}
