import { copyCourseware } from '@chalkbell/client/courseware/callables';
import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { useForm } from 'react-hook-form';
import toast from 'react-hot-toast';

import { getErrorMessage } from '../../appModules.js';
import { Button, Dialog, FormDialog } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';
import { useClassrooms } from '../classrooms/ClassroomsContext.jsx';

const TITLE = 'Also add to…';
// Copying 500 pages takes longer than a callable's default timeout.
const COPY_TIMEOUT_MS = 60_000;

function TargetForm({ record, targets, onClose }) {
  const { backend } = useServices();
  const form = useForm({ defaultValues: { roomIds: [] } });
  const error = form.formState.errors.roomIds;
  const validate = roomIds => roomIds.length > 0 || 'Choose at least one classroom.';

  async function copyToTargets({ roomIds }) {
    const chosenTargets = targets.filter(({ roomId }) => roomIds.includes(roomId));
    // A classroom that already has the file is skipped, so submitting again is safe.
    for (const { roomId: targetRoomId, title } of chosenTargets) {
      const input = { roomId: record.classroomId, coursewareId: record.id, targetRoomId };
      try {
        await copyCourseware(backend, input, { timeoutMs: COPY_TIMEOUT_MS });
      } catch (copyError) {
        const message = `Couldn’t add it to ${title}. ${getErrorMessage(copyError)}`;
        form.setError('root', { message });
        return;
      }
    }
    onClose();
    const count = chosenTargets.length;
    toast.success(`Added to ${count === 1 ? chosenTargets[0].title : `${count} classrooms`}`);
  }

  return (
    <FormDialog
      form={form}
      title={TITLE}
      message={`Each classroom gets its own copy of ${record.name}.`}
      submitLabel="Add"
      onSubmit={copyToTargets}
      onClose={onClose}
    >
      <fieldset className="min-w-0">
        <legend className="mb-1 text-overline text-text-secondary uppercase">
          Your classrooms
        </legend>
        {targets.map(({ roomId, title }) => (
          <label
            key={roomId}
            className="flex min-h-button cursor-pointer items-center gap-3 border-b-thin border-divider py-2 last:border-b-0"
          >
            <input
              type="checkbox"
              value={roomId}
              className="size-5 shrink-0"
              {...form.register('roomIds', { validate })}
            />
            <span className="min-w-0 grow text-body-strong wrap-anywhere">{title}</span>
            <span className="shrink-0 text-caption text-text-secondary">
              {formatRoomCode(roomId)}
            </span>
          </label>
        ))}
      </fieldset>
      {error && (
        <p role="alert" className="text-caption text-text-error">
          {error.message}
        </p>
      )}
    </FormDialog>
  );
}

export default function CopyDialog({ record, onClose }) {
  const { data: classrooms = [] } = useClassrooms();
  const targets = classrooms.filter(
    ({ roomId, mode, state }) =>
      roomId !== record.classroomId && mode === 'interactive' && state !== 'ended'
  );

  if (targets.length > 0) return <TargetForm record={record} targets={targets} onClose={onClose} />;
  return (
    <Dialog
      size="small"
      title={TITLE}
      message="You have no other interactive classroom yet. Create one, then add this file to it."
      onClose={onClose}
    >
      <Button to="/classrooms" className="w-full">
        Go to classrooms
      </Button>
    </Dialog>
  );
}
