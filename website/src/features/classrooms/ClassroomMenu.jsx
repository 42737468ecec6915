import { CircleStop, CopyPlus, Pencil, Send, Trash2 } from 'lucide-react';

import { ActionMenu } from '../../components/index.js';

const ACTIONS = [
  { dialogName: 'share', label: 'Share invitation', icon: Send },
  { dialogName: 'edit', label: 'Edit', icon: Pencil },
  { dialogName: 'duplicate', label: 'Duplicate', icon: CopyPlus, isAvailableWhenEnded: true },
  { dialogName: 'end', label: 'End class', icon: CircleStop, isDestructive: true },
  {
    dialogName: 'delete',
    label: 'Delete',
    icon: Trash2,
    isDestructive: true,
    isAvailableWhenEnded: true,
  },
];

export default function ClassroomMenu({ classroom, openDialog, className }) {
  const actions = ACTIONS.filter(
    action => action.isAvailableWhenEnded || classroom.state !== 'ended'
  ).map(action => ({ ...action, onSelect: () => openDialog(action.dialogName, classroom) }));

  return (
    <ActionMenu label={`More for ${classroom.title}`} actions={actions} className={className} />
  );
}
