import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { CircleStop, Download, Printer } from 'lucide-react';

import { Button, Card, CopyButton, IconTile } from '../../components/index.js';
import { downloadQrImage } from './downloadQrImage.js';
import JoinPoster from './JoinPoster.jsx';
import QrCode from './QrCode.jsx';

const SECONDARY_BUTTON = { variant: 'secondary', size: 'small' };

function EndedCard({ roomCode }) {
  return (
    <Card className="flex flex-col items-center justify-center gap-2 self-start px-6 py-12 text-center">
      <IconTile icon={CircleStop} tone="neutral" isLarge />
      <h2 className="mt-2 text-heading">This code no longer works</h2>
      <p className="text-title text-text-secondary line-through">{roomCode}</p>
    </Card>
  );
}

export default function JoinCard({ classroom }) {
  const roomCode = formatRoomCode(classroom.roomId);

  if (classroom.state === 'ended') return <EndedCard roomCode={roomCode} />;
  return (
    <Card isRaised className="flex flex-col self-start overflow-hidden text-center">
      <div className="flex flex-col items-center gap-5 border-b-thick border-border bg-accent-brand px-6 py-8 expanded:py-12">
        <h2 className="text-title">
          {classroom.mode === 'broadcast' ? 'Scan to broadcast' : 'Scan to join'}
        </h2>
        <QrCode
          classroom={classroom}
          className="w-full max-w-72 rounded-large border-thick border-border"
        />
        <p className="max-w-56 font-semibold">Open Chalkbell and point the camera at this code.</p>
      </div>
      <div className="p-5 pt-6">
        <p className="text-overline text-text-secondary uppercase">Or type the room code</p>
        <p className="mt-1 text-numeral select-all">{roomCode}</p>
        <div className="mt-5 flex flex-wrap gap-3 *:grow">
          <CopyButton text={roomCode} className="basis-full">
            Copy code
          </CopyButton>
          <Button {...SECONDARY_BUTTON} icon={Download} onClick={() => downloadQrImage(classroom)}>
            Download QR
          </Button>
          <Button {...SECONDARY_BUTTON} icon={Printer} onClick={() => window.print()}>
            Print
          </Button>
        </div>
      </div>
      <JoinPoster classroom={classroom} />
    </Card>
  );
}
