import { createAppUrl } from '@chalkbell/client/classrooms/invitation';
import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { ArrowRight } from 'lucide-react';

import { Button, Card, CopyButton } from '../../components/index.js';
import PublicMessage from '../../layout/PublicMessage.jsx';
import { MODES } from '../classrooms/modes.js';
import QrCode from '../classrooms/QrCode.jsx';
import InstallLinks from './InstallLinks.jsx';

/** What a family sees after following an invitation to a class that has not ended. */
export default function Invitation({ summary }) {
  const { roomId, title, mode, state } = summary;
  const roomCode = formatRoomCode(roomId);

  return (
    <>
      <PublicMessage
        icon={MODES[mode].icon}
        tone={MODES[mode].tone}
        eyebrow="You’re invited to"
        title={title}
        message={`${state === 'live' ? 'This class is live now. ' : ''}Sign in with the account your school gave you.`}
      >
        <Button to={createAppUrl(roomId)} icon={ArrowRight}>
          Open in Chalkbell
        </Button>
        <div className="flex items-center justify-between gap-4 rounded-medium bg-accent-brand-tint p-4">
          <div className="flex grow flex-wrap items-center justify-between gap-3 medium:flex-col medium:items-start">
            <div>
              <p className="text-overline text-text-secondary uppercase">Room code</p>
              <p className="text-title whitespace-nowrap select-all">{roomCode}</p>
            </div>
            <CopyButton text={roomCode}>Copy code</CopyButton>
          </div>
          {/* For a family that opened the link on a computer. A phone cannot scan itself. */}
          <QrCode classroom={summary} className="size-36 rounded-small max-medium:hidden" />
        </div>
      </PublicMessage>
      <Card className="flex flex-col gap-4 p-5 medium:px-8 medium:py-6">
        <div>
          <h2 className="text-heading">Don’t have the app yet?</h2>
          <p className="mt-1 text-text-secondary">Install it, then open this page again.</p>
        </div>
        <InstallLinks />
      </Card>
    </>
  );
}
