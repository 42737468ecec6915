import { Maximize, Minimize, Volume2, VolumeX } from 'lucide-react';
import { useRef } from 'react';

import { Button, IconButton } from '../../components/index.js';
import PlayerMessage from './PlayerMessage.jsx';
import { useFullScreen } from './useFullScreen.js';
import { usePlayback } from './usePlayback.js';

const CONTROL_CLASSES = 'bg-stage-raised text-text-on-stage enabled:hover:bg-text-secondary!';

export default function Player({ status, sources, onRetry }) {
  const playerRef = useRef(null);
  const videoRef = useRef(null);
  const { isMuted, toggleSound } = usePlayback(videoRef, sources);
  const { isFullScreen, toggleFullScreen } = useFullScreen(playerRef, videoRef);
  const hasPicture = status === 'live';

  return (
    <section
      ref={playerRef}
      aria-label="Broadcast"
      className="relative flex h-[min(calc(100dvh-15rem),130vw)] min-h-76 flex-col overflow-hidden rounded-large border-thick border-border bg-stage shadow-card **:focus-visible:outline-accent-brand [&:fullscreen]:rounded-none [&:fullscreen]:border-0"
    >
      <video
        ref={videoRef}
        muted={isMuted}
        playsInline
        className={`absolute inset-0 size-full object-contain ${hasPicture ? '' : 'invisible'}`}
      />
      <PlayerMessage status={status} onRetry={onRetry} />
      <div className="absolute inset-x-3 bottom-3 flex items-center gap-2 medium:inset-x-4 medium:bottom-4">
        {sources.audio && isMuted && (
          <Button size="small" icon={VolumeX} onClick={toggleSound}>
            Tap to unmute
          </Button>
        )}
        {sources.audio && !isMuted && (
          <IconButton
            icon={Volume2}
            label="Mute"
            onClick={toggleSound}
            className={CONTROL_CLASSES}
          />
        )}
        {(hasPicture || isFullScreen) && (
          <IconButton
            icon={isFullScreen ? Minimize : Maximize}
            label={isFullScreen ? 'Exit full screen' : 'Full screen'}
            onClick={toggleFullScreen}
            className={`ml-auto ${CONTROL_CLASSES}`}
          />
        )}
      </div>
    </section>
  );
}
