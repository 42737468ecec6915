import { createInvitationUrl } from '@chalkbell/client/classrooms/invitation';
import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { Logo, PrintArea } from '../../components/index.js';
import JoinSteps from '../invitation/JoinSteps.jsx';
import QrCode from './QrCode.jsx';

/** What printing a classroom's page gives: one sheet to hand out or pin up. */
export default function JoinPoster({ classroom }) {
  return (
    <PrintArea>
      <div className="flex flex-col items-center gap-5 p-6 text-center">
        <Logo />
        <div>
          <p className="line-clamp-2 text-numeral wrap-anywhere">{classroom.title}</p>
          <p className="mt-2 text-heading text-text-secondary">{classroom.ownerName}</p>
        </div>
        <QrCode
          classroom={classroom}
          className="size-96 rounded-large border-thick border-border"
        />
        <div>
          <p className="text-overline text-text-secondary uppercase">Room code</p>
          <p className="text-numeral">{formatRoomCode(classroom.roomId)}</p>
        </div>
        <JoinSteps />
        <p className="text-text-secondary">
          Need the app? Go to {createInvitationUrl(window.location.origin, classroom.roomId)}
        </p>
      </div>
    </PrintArea>
  );
}
