import { endClassroom } from '@chalkbell/client/callables';
import { deleteClassroom } from '@chalkbell/client/classrooms/callables';
import { CircleStop, Trash2 } from 'lucide-react';
import toast from 'react-hot-toast';

import { ConfirmDialog, Notice } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';

// A term of lessons and files takes longer to delete than a callable's default timeout.
const DELETION_TIMEOUT_MS = 60_000;

function LiveWarning({ classroom }) {
  if (classroom.state !== 'live') return null;
  return <Notice tone="warning">A lesson is running. Everyone in it will be dismissed.</Notice>;
}

export function EndDialog({ classroom, onClose }) {
  const { backend } = useServices();

  async function endClass() {
    await endClassroom(backend, { roomId: classroom.roomId });
    toast.success('Class ended');
  }

  return (
    <ConfirmDialog
      icon={CircleStop}
      title={`End ${classroom.title} for good?`}
      message="Its code and invitation stop working, and it can’t be reopened. To stop for today only, use Finish lesson in the app."
      confirmLabel="End class"
      onConfirm={endClass}
      onClose={onClose}
    >
      <LiveWarning classroom={classroom} />
    </ConfirmDialog>
  );
}

export function DeleteDialog({ classroom, onDeleted, onClose }) {
  const { backend } = useServices();

  async function deleteClass() {
    const { roomId } = classroom;
    await deleteClassroom(backend, { roomId }, { timeoutMs: DELETION_TIMEOUT_MS });
    await onDeleted?.();
    toast.success('Classroom deleted');
  }

  return (
    <ConfirmDialog
      icon={Trash2}
      title={`Delete ${classroom.title}?`}
      message="Its lessons, attendance, chat and files are deleted, and its code stops working. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={deleteClass}
      onClose={onClose}
    >
      <LiveWarning classroom={classroom} />
    </ConfirmDialog>
  );
}
