import { Link } from 'react-router';

import { useClassrooms } from './ClassroomsContext.jsx';
import StatusBadge from './StatusBadge.jsx';

export default function LiveNowLinks({ onNavigate }) {
  const { data: classrooms = [] } = useClassrooms();
  const liveClassrooms = classrooms.filter(classroom => classroom.state === 'live');

  if (liveClassrooms.length === 0) return null;
  return (
    <div className="mt-7">
      <p className="mb-1 px-4 text-overline text-text-secondary uppercase">Live now</p>
      {liveClassrooms.map(({ roomId, title, state }) => (
        <Link
          key={roomId}
          to={`/classrooms/${roomId}`}
          onClick={onNavigate}
          className="flex min-h-touch-target items-center justify-between gap-2 rounded-small pr-2 pl-4 text-body-strong hover:bg-divider active:opacity-60"
        >
          <bdi className="truncate">{title}</bdi>
          <StatusBadge state={state} />
        </Link>
      ))}
    </div>
  );
}
