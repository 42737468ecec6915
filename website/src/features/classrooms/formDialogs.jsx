import {
  createClassroom,
  duplicateClassroom,
  updateClassroom,
} from '@chalkbell/client/classrooms/callables';
import { INSPECTION_INTERVAL_SEC, MAX_TITLE_LENGTH } from '@chalkbell/functions/shared/classrooms';
import { useForm } from 'react-hook-form';
import toast from 'react-hot-toast';

import { FormDialog } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';
import ClassroomFields, { TitleField } from './ClassroomFields.jsx';
import { useCreation } from './useCreation.js';

// A term's courseware takes longer to copy than a callable's default timeout.
const DUPLICATION_TIMEOUT_MS = 300_000;

const NEW_CLASSROOM = {
  title: '',
  mode: 'interactive',
  inspectionIntervalSec: INSPECTION_INTERVAL_SEC.default,
};

export function CreateDialog({ onClose }) {
  const form = useForm({ defaultValues: NEW_CLASSROOM });
  const createAndOpen = useCreation(createClassroom);

  async function submitDetails(details) {
    await createAndOpen(details);
    toast.success('Classroom created. Share its invitation next.');
  }

  return (
    <FormDialog
      form={form}
      title="New classroom"
      submitLabel="Create classroom"
      onSubmit={submitDetails}
      onClose={onClose}
    >
      <ClassroomFields form={form} />
    </FormDialog>
  );
}

export function EditDialog({ classroom, onClose }) {
  const { backend } = useServices();
  const { roomId, title, mode, inspectionIntervalSec, state } = classroom;
  const form = useForm({ defaultValues: { title, mode, inspectionIntervalSec } });

  async function submitDetails(details) {
    await updateClassroom(backend, { ...details, roomId });
    onClose();
    toast.success('Changes saved');
  }

  return (
    <FormDialog
      form={form}
      title="Edit classroom"
      message="The room code and the invitation link stay the same."
      submitLabel="Save changes"
      onSubmit={submitDetails}
      onClose={onClose}
    >
      <ClassroomFields form={form} lockedMode={state === 'live' ? mode : null} />
    </FormDialog>
  );
}

export function DuplicateDialog({ classroom, onClose }) {
  const copyTitle = `${classroom.title} (copy)`;
  const form = useForm({
    defaultValues: { title: copyTitle.length <= MAX_TITLE_LENGTH ? copyTitle : classroom.title },
  });
  const duplicateAndOpen = useCreation(duplicateClassroom, { timeoutMs: DUPLICATION_TIMEOUT_MS });

  async function submitTitle({ title }) {
    await duplicateAndOpen({ roomId: classroom.roomId, title });
    onClose();
    toast.success('Classroom duplicated. It has a new room code.');
  }

  return (
    <FormDialog
      form={form}
      title="Duplicate classroom"
      message="The copy has the same settings and courseware, and a new room code. Past lessons aren’t copied."
      submitLabel="Duplicate"
      onSubmit={submitTitle}
      onClose={onClose}
    >
      <TitleField form={form} />
    </FormDialog>
  );
}
