import { parseRoomCode } from '@chalkbell/functions/shared/roomCode';
import { CircleStop, RotateCw, SearchX, TriangleAlert } from 'lucide-react';
import { useParams } from 'react-router';

import { getErrorMessage } from '../appModules.js';
import { Button, Card, Spinner } from '../components/index.js';
import BroadcastInvitation from '../features/broadcast/BroadcastInvitation.jsx';
import Invitation from '../features/invitation/Invitation.jsx';
import RoomCodeForm from '../features/invitation/RoomCodeForm.jsx';
import { useClassroomSummary } from '../features/invitation/useClassroomSummary.js';
import PublicLayout from '../layout/PublicLayout.jsx';
import PublicMessage from '../layout/PublicMessage.jsx';

export function JoinContent({ isLoading, data: summary, error, retry }) {
  if (isLoading) {
    return (
      <Card isRaised role="status" className="flex flex-col items-center gap-4 px-8 py-28">
        <Spinner />
        <h1 className="text-heading">Finding your class…</h1>
      </Card>
    );
  }
  if (error) {
    return (
      <PublicMessage
        icon={TriangleAlert}
        tone="danger"
        title="Couldn’t open the invitation"
        message={getErrorMessage(error)}
      >
        <Button icon={RotateCw} onClick={retry}>
          Try again
        </Button>
      </PublicMessage>
    );
  }
  if (summary === null) {
    return (
      <PublicMessage
        icon={SearchX}
        title="No class has this code"
        message="Check the code, or ask your teacher for a new invitation."
      >
        <RoomCodeForm />
      </PublicMessage>
    );
  }
  if (summary.state === 'ended') {
    return (
      <PublicMessage
        icon={CircleStop}
        tone="neutral"
        eyebrow={summary.title}
        title="This class has ended"
        message="Ask your teacher for a new invitation."
      >
        <RoomCodeForm />
      </PublicMessage>
    );
  }
  if (summary.mode === 'broadcast') return <BroadcastInvitation summary={summary} />;
  return <Invitation summary={summary} />;
}

/** The page of an invitation's link. It needs no account. */
export default function JoinPage() {
  const lookup = useClassroomSummary(parseRoomCode(useParams().code));

  return (
    <PublicLayout title={lookup.data?.title ?? 'Join a class'}>
      <JoinContent {...lookup} />
    </PublicLayout>
  );
}
