import { deleteCourseware } from '@chalkbell/client/courseware/callables';
import { isUploadActive } from '@chalkbell/client/courseware/uploadQueue';
import { watchCourseware } from '@chalkbell/client/courseware/watchCourseware';
import { CoursewareStatus } from '@chalkbell/functions/shared/courseware';
import { Trash2 } from 'lucide-react';
import { useCallback, useId, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import toast from 'react-hot-toast';

import { getErrorMessage } from '../../appModules.js';
import { Card, ConfirmDialog, ErrorState, Notice, SkeletonRows } from '../../components/index.js';
import { useServices } from '../../session/ServicesContext.js';
import { useSubscription } from '../../utils/useSubscription.js';
import CopyDialog from './CopyDialog.jsx';
import DropZone from './DropZone.jsx';
import PreviewDialog from './PreviewDialog.jsx';
import RecordRow from './RecordRow.jsx';
import UploadRow from './UploadRow.jsx';
import { useUploads } from './UploadsContext.jsx';

function summarizeFiles(records, uploads) {
  const pendingStatuses = [CoursewareStatus.QUEUED, CoursewareStatus.CONVERTING];
  const pendingCount = records.filter(({ status }) => pendingStatuses.includes(status)).length;
  const fileCount = records.length + uploads.filter(isUploadActive).length;
  if (fileCount === 0) return 'No files yet';
  const summary = `${fileCount} ${fileCount === 1 ? 'file' : 'files'}`;
  return pendingCount > 0 ? `${summary} · ${pendingCount} converting` : summary;
}

export default function CoursewareCard({ classroom: { roomId, state } }) {
  const { backend } = useServices();
  const headingId = useId();
  const headingRef = useRef(null);
  const [dialog, setDialog] = useState(null);
  const { uploads: allUploads, addFile, retryUpload, cancelUpload } = useUploads(roomId);
  const {
    data: records = [],
    isLoading,
    error,
    retry,
  } = useSubscription(
    useCallback(
      (onData, onError) => watchCourseware(backend, roomId, { onData, onError }),
      [backend, roomId]
    )
  );
  // A record can arrive before the response of the call that created it.
  const uploads = allUploads.filter(upload => !records.some(({ id }) => id === upload.id));
  const canUpload = state !== 'ended';

  const addFiles = files => files.forEach(file => addFile(roomId, file));
  const deleteRecord = ({ id }) => deleteCourseware(backend, { roomId, coursewareId: id });
  // The focused control is about to disappear, which would send a keyboard back to the page's top.
  const focusHeading = () => headingRef.current.focus({ preventScroll: true });

  function replaceRecord(record, files) {
    focusHeading();
    addFiles(files);
    deleteRecord(record).catch(deleteError => toast.error(getErrorMessage(deleteError)));
  }

  async function confirmDeletion() {
    await deleteRecord(dialog.record);
    // An open modal keeps the focus to itself.
    flushSync(() => setDialog(null));
    focusHeading();
    toast.success('File deleted');
  }

  const dialogProps = { record: dialog?.record, onClose: () => setDialog(null) };

  return (
    <Card
      as="section"
      aria-labelledby={headingId}
      className="@container flex min-w-0 flex-col gap-3 p-4 medium:px-6 medium:pt-5"
    >
      <div className="flex items-baseline justify-between gap-3">
        <h2 ref={headingRef} id={headingId} tabIndex={-1} className="text-heading">
          Courseware
        </h2>
        <p role="status" className="text-caption text-text-secondary">
          {!isLoading && !error && summarizeFiles(records, uploads)}
        </p>
      </div>
      {canUpload ? (
        <DropZone onFiles={addFiles} />
      ) : (
        <Notice>
          Uploads are closed. You can still add this class’s files to your other classrooms.
        </Notice>
      )}
      <ul className="divide-y divide-divider empty:hidden">
        {uploads.map(upload => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={() => {
              focusHeading();
              retryUpload(upload.id);
            }}
            onCancel={() => {
              focusHeading();
              cancelUpload(upload.id);
            }}
          />
        ))}
        {records.map(record => (
          <RecordRow
            key={record.id}
            record={record}
            openDialog={name => setDialog({ name, record })}
            onReplace={canUpload ? files => replaceRecord(record, files) : undefined}
          />
        ))}
      </ul>
      {isLoading && <SkeletonRows label="Loading the files" rowCount={2} />}
      {error && <ErrorState title="Couldn’t load the files" error={error} onRetry={retry} />}

      {dialog?.name === 'preview' && <PreviewDialog {...dialogProps} />}
      {dialog?.name === 'copy' && <CopyDialog {...dialogProps} />}
      {dialog?.name === 'delete' && (
        <ConfirmDialog
          icon={Trash2}
          title={`Delete ${dialog.record.name}?`}
          message="If it’s playing in class, it stops. Copies in your other classrooms stay."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={dialogProps.onClose}
        />
      )}
    </Card>
  );
}
