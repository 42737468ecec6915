import { CopyPlus, Send } from 'lucide-react';
import { Link } from 'react-router';

import { Button, PageHeader } from '../../components/index.js';
import ClassroomMenu from './ClassroomMenu.jsx';
import { MODES } from './modes.js';
import StatusBadge from './StatusBadge.jsx';

export default function ClassroomHeader({ classroom, openDialog }) {
  const isEnded = classroom.state === 'ended';
  const mainAction = isEnded
    ? { dialogName: 'duplicate', icon: CopyPlus, label: 'Duplicate' }
    : { dialogName: 'share', icon: Send, label: 'Share invitation' };

  return (
    <PageHeader
      title={classroom.title}
      badge={<StatusBadge state={classroom.state} />}
      eyebrow={
        <>
          <Link to="/classrooms" className="py-3 underline underline-offset-3">
            Classrooms
          </Link>
          {` / ${MODES[classroom.mode].label} class`}
        </>
      }
    >
      <Button
        icon={mainAction.icon}
        onClick={() => openDialog(mainAction.dialogName, classroom)}
        className="grow"
      >
        {mainAction.label}
      </Button>
      <ClassroomMenu
        classroom={classroom}
        openDialog={openDialog}
        className="size-button! rounded-medium! border-thick border-border bg-surface shadow-button"
      />
    </PageHeader>
  );
}
