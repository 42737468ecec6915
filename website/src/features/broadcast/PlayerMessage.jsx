import {
  CircleCheck,
  CircleStop,
  Clock,
  Lock,
  Mic,
  Pause,
  RotateCw,
  Signal,
  Users,
  WifiOff,
} from 'lucide-react';

import { Button, IconTile, Spinner } from '../../components/index.js';

/** A message without an `icon` shows a spinner. */
const MESSAGE_BY_STATUS = {
  connecting: { title: 'Connecting…' },
  waiting: {
    icon: Clock,
    tone: 'brand',
    title: 'Waiting for the teacher',
    text: 'Keep this page open. The broadcast will start by itself.',
  },
  paused: {
    icon: Pause,
    tone: 'brand',
    title: 'The broadcast is paused',
    text: 'It continues as soon as the teacher is back.',
  },
  soundOnly: {
    icon: Mic,
    tone: 'stage',
    title: 'Sound only',
    text: 'The teacher’s camera is off.',
  },
  videoPaused: {
    icon: Signal,
    tone: 'warning',
    title: 'Video paused: weak connection',
    text: 'The sound continues.',
  },
  reconnecting: {
    title: 'Reconnecting…',
    text: 'Your connection dropped. We’re getting you back.',
  },
  disconnected: {
    icon: WifiOff,
    tone: 'danger',
    title: 'Couldn’t reconnect',
    text: 'Check your Wi-Fi or mobile data, then try again.',
  },
  full: {
    icon: Users,
    tone: 'warning',
    title: 'This broadcast is full',
    text: 'Keep this page open. You’ll get in when there’s room.',
  },
  finished: {
    icon: CircleCheck,
    tone: 'success',
    title: 'The broadcast has ended',
    text: 'Thanks for watching. The same link works next time.',
  },
  ended: {
    icon: CircleStop,
    tone: 'neutral',
    title: 'This class has ended',
    text: 'Ask your teacher for a new invitation.',
  },
  unavailable: {
    icon: Lock,
    tone: 'danger',
    title: 'You can’t watch this broadcast',
    text: 'It belongs to another school, or it’s no longer available.',
  },
};

/** Says why there is no picture. The region stays mounted, so that each change is announced. */
export default function PlayerMessage({ status, onRetry }) {
  const message = MESSAGE_BY_STATUS[status];

  return (
    <div role="status" className="relative flex grow items-center justify-center">
      {message ? (
        <div className="flex max-w-join-column flex-col items-center gap-2 px-5 py-6 text-center">
          <div className="mb-2">
            {message.icon ? (
              <IconTile icon={message.icon} tone={message.tone} isLarge />
            ) : (
              <Spinner className="size-10! text-accent-brand" />
            )}
          </div>
          <h2 className="text-heading text-text-on-stage medium:text-title">{message.title}</h2>
          {message.text && <p className="text-text-on-stage-secondary">{message.text}</p>}
          {status === 'disconnected' && (
            <Button size="small" icon={RotateCw} onClick={onRetry} className="mt-2">
              Retry
            </Button>
          )}
        </div>
      ) : (
        <span className="sr-only">The broadcast is playing</span>
      )}
    </div>
  );
}
