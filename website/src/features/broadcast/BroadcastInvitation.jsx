import { createViewerPath } from '@chalkbell/client/broadcast/viewer/viewerPath';
import { createAppUrl } from '@chalkbell/client/classrooms/invitation';
import { Play, Radio } from 'lucide-react';

import { Button, Card } from '../../components/index.js';
import PublicMessage from '../../layout/PublicMessage.jsx';

/** The invitation to a broadcast, which is watched here and needs no app. */
export default function BroadcastInvitation({ summary: { roomId, title, state } }) {
  return (
    <>
      <PublicMessage
        icon={Radio}
        tone="danger"
        eyebrow="You’re invited to watch"
        title={title}
        message={`${state === 'live' ? 'It’s live now. ' : ''}Watch it right here, with the account your school gave you.`}
      >
        <Button to={createViewerPath(roomId)} icon={Play}>
          Watch the broadcast
        </Button>
      </PublicMessage>
      <Card className="flex flex-wrap items-center justify-between gap-4 p-5 medium:px-8">
        <h2 className="text-heading">Are you the teacher?</h2>
        <Button to={createAppUrl(roomId)} variant="secondary" size="small">
          Go live in the app
        </Button>
      </Card>
    </>
  );
}
