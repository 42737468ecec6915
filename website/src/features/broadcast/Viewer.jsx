import { selectViewerStatus } from '@chalkbell/client/broadcast/viewer/viewerStatus';
import { LogOut } from 'lucide-react';
import { Link } from 'react-router';
import { useStore } from 'zustand';

import { Avatar, IconButton, Logo } from '../../components/index.js';
import { useAccount } from '../../session/AccountContext.jsx';
import { useServices } from '../../session/ServicesContext.js';
import { formatClockTime } from '../classrooms/formatting.js';
import StatusBadge from '../classrooms/StatusBadge.jsx';
import Player from './Player.jsx';
import { useViewerSession } from './useViewerSession.js';

function ViewerHeader() {
  const { session } = useServices();
  const account = useAccount();

  return (
    <header className="flex items-center gap-3 py-4">
      <Link to="/" aria-label="Chalkbell home" className="mr-auto shrink-0 rounded-small">
        <Logo />
      </Link>
      <Avatar account={account} />
      <bdi className="truncate text-body-strong max-medium:sr-only">{account.displayName}</bdi>
      <IconButton icon={LogOut} label="Sign out" onClick={() => session.signOut()} />
    </header>
  );
}

function Broadcast({ session, summary }) {
  const state = useStore(session.store);
  const { title, ownerName, startedAtMs } = state.classroom ?? summary;
  const status = selectViewerStatus(state);
  const isLive = Boolean(startedAtMs) && status !== 'unavailable';
  const facts = ['Broadcast', ownerName, isLive && `started at ${formatClockTime(startedAtMs)}`];

  return (
    <main className="flex flex-col gap-5">
      <title>{`${title} · Chalkbell`}</title>
      <Player status={status} sources={state.sources} onRetry={session.retryConnection} />
      <div className="px-1">
        <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
          <h1 className="text-title wrap-anywhere medium:text-display">
            <bdi>{title}</bdi>
          </h1>
          {isLive && <StatusBadge state="live" />}
        </div>
        <p className="mt-1 text-text-secondary">{facts.filter(Boolean).join(' · ')}</p>
      </div>
    </main>
  );
}

export default function Viewer({ summary }) {
  const session = useViewerSession(summary.roomId);

  return (
    <div className="mx-auto max-w-300 px-3 pb-8 medium:px-8">
      <ViewerHeader />
      {session && <Broadcast session={session} summary={summary} />}
    </div>
  );
}
