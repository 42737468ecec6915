import { useState } from 'react';

import ShareDialog from '../invitation/ShareDialog.jsx';
import { DeleteDialog, EndDialog } from './confirmDialogs.jsx';
import { CreateDialog, DuplicateDialog, EditDialog } from './formDialogs.jsx';
import { useClassroom } from './useClassroom.js';

const DIALOGS_BY_NAME = {
  create: CreateDialog,
  delete: DeleteDialog,
  duplicate: DuplicateDialog,
  edit: EditDialog,
  end: EndDialog,
  share: ShareDialog,
};

/**
 * `openDialog(name, classroom)` opens one of DIALOGS_BY_NAME, and the page renders `dialog`. A dialog
 * outlives its row, so it stays open while its own action removes that row.
 */
export function useClassroomDialogs({ onDeleted } = {}) {
  const [request, setRequest] = useState(null);
  // A lesson can start while the dialog is open.
  const { data: classroom = request?.classroom } = useClassroom(request?.classroom?.roomId);
  const DialogComponent = DIALOGS_BY_NAME[request?.name];

  return {
    openDialog: (name, targetClassroom) => setRequest({ name, classroom: targetClassroom }),
    classroomToDelete: request?.name === 'delete' ? classroom : undefined,
    dialog: DialogComponent && (
      <DialogComponent
        classroom={classroom}
        onDeleted={onDeleted}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
