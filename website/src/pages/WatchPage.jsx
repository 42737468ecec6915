import { parseRoomCode } from '@chalkbell/functions/shared/roomCode';
import { Navigate, useParams } from 'react-router';

import Viewer from '../features/broadcast/Viewer.jsx';
import { useClassroomSummary } from '../features/invitation/useClassroomSummary.js';
import PublicLayout from '../layout/PublicLayout.jsx';
import { JoinContent } from './JoinPage.jsx';

/** A broadcast, for the signed-in accounts of its school. */
export default function WatchPage() {
  const { code } = useParams();
  const lookup = useClassroomSummary(parseRoomCode(code));
  const summary = lookup.data;

  if (summary?.mode === 'broadcast') return <Viewer key={summary.roomId} summary={summary} />;
  if (summary) return <Navigate to={`/join/${summary.roomId}`} replace />;
  return (
    <PublicLayout title="Watch a broadcast">
      <JoinContent {...lookup} />
    </PublicLayout>
  );
}
