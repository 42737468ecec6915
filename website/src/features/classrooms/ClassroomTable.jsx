import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router';

import { IconTile, Table } from '../../components/index.js';
import ClassroomMenu from './ClassroomMenu.jsx';
import { formatDay } from './formatting.js';
import { MODES } from './modes.js';
import StatusBadge from './StatusBadge.jsx';

const WIDE_ONLY = 'whitespace-nowrap max-medium:hidden';

function TitleCell({ classroom }) {
  const { roomId, title, mode, state, createdAtMs } = classroom;

  return (
    <Link to={`/classrooms/${roomId}`} className="group flex items-center gap-3 rounded-small">
      <IconTile icon={MODES[mode].icon} tone={MODES[mode].tone} />
      <span className="min-w-0">
        <span className="line-clamp-2 text-body-strong wrap-anywhere group-hover:underline">
          <bdi>{title}</bdi>
        </span>
        <span className="block text-caption text-text-secondary max-medium:hidden">
          Created {formatDay(createdAtMs)}
        </span>
        <span className="mt-0.5 flex flex-wrap items-center gap-x-2 text-caption text-text-secondary medium:hidden">
          {formatRoomCode(roomId)}
          <StatusBadge state={state} />
        </span>
      </span>
    </Link>
  );
}

function ActionsCell({ classroom, openDialog }) {
  return (
    <div className="flex items-center justify-end">
      <Link
        to={`/classrooms/${classroom.roomId}`}
        aria-label={`Open ${classroom.title}`}
        className="flex min-h-touch-target items-center gap-1 rounded-small pr-2 pl-3 text-button-small hover:bg-divider active:opacity-60 max-expanded:hidden"
      >
        Open
        <ChevronRight aria-hidden className="size-icon-small" />
      </Link>
      <ClassroomMenu classroom={classroom} openDialog={openDialog} />
    </div>
  );
}

export default function ClassroomTable({ classrooms, openDialog }) {
  const columns = [
    {
      key: 'title',
      header: 'Classroom',
      className: 'medium:w-2/5',
      renderCell: classroom => <TitleCell classroom={classroom} />,
    },
    {
      key: 'mode',
      header: 'Type',
      className: WIDE_ONLY,
      renderCell: ({ mode }) => MODES[mode].label,
    },
    {
      key: 'code',
      header: 'Room code',
      className: WIDE_ONLY,
      renderCell: ({ roomId }) => <span className="font-semibold">{formatRoomCode(roomId)}</span>,
    },
    {
      key: 'state',
      header: 'Status',
      className: WIDE_ONLY,
      renderCell: ({ state }) => <StatusBadge state={state} />,
    },
    {
      key: 'actions',
      header: 'Actions',
      isHeaderHidden: true,
      renderCell: classroom => <ActionsCell classroom={classroom} openDialog={openDialog} />,
    },
  ];

  return (
    <Table label="Classrooms" columns={columns} rows={classrooms} getRowKey={row => row.roomId} />
  );
}
