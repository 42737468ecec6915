import { CoursewareStatus } from '@chalkbell/functions/shared/courseware';
import { getFailureMessage } from '@chalkbell/functions/shared/coursewareUploads';
import { Check, CopyPlus, Eye, Trash2 } from 'lucide-react';

import { describeCourseware } from '../../appModules.js';
import { ActionMenu, Badge, IconButton, Spinner } from '../../components/index.js';
import FilePicker from './FilePicker.jsx';
import FileRow from './FileRow.jsx';

const DETAIL_BY_PENDING_STATUS = {
  [CoursewareStatus.QUEUED]: 'Waiting to convert…',
  [CoursewareStatus.CONVERTING]: 'Converting… ready soon',
};

/** `onReplace(files)` is absent where the classroom takes no more uploads. */
export default function RecordRow({ record, openDialog, onReplace }) {
  const { name, kind, status } = record;
  const deleteButton = (
    <IconButton icon={Trash2} label={`Delete ${name}`} onClick={() => openDialog('delete')} />
  );

  if (status === CoursewareStatus.FAILED) {
    const recovery = onReplace && (
      <FilePicker variant="secondary" onFiles={onReplace}>
        Upload again
      </FilePicker>
    );
    return (
      <FileRow name={name} problem={getFailureMessage(record.failureReason)} recovery={recovery}>
        {deleteButton}
      </FileRow>
    );
  }

  const isReady = status === CoursewareStatus.READY;
  const openPreview = isReady ? () => openDialog('preview') : undefined;
  const actions = [
    isReady && { label: 'Preview', icon: Eye, onSelect: openPreview },
    { label: 'Also add to…', icon: CopyPlus, onSelect: () => openDialog('copy') },
  ].filter(Boolean);

  return (
    <FileRow
      kind={kind}
      name={name}
      detail={isReady ? describeCourseware(record) : DETAIL_BY_PENDING_STATUS[status]}
      onOpen={openPreview}
    >
      <span className="mr-2 flex @max-md:sr-only">
        {isReady ? (
          <Badge tone="success" icon={Check}>
            Ready
          </Badge>
        ) : (
          <Spinner />
        )}
      </span>
      <ActionMenu label={`More for ${name}`} actions={actions} />
      {deleteButton}
    </FileRow>
  );
}
