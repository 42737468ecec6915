import { isUploadActive, UploadStatus } from '@chalkbell/client/courseware/uploadQueue';
import { getFailureMessage } from '@chalkbell/functions/shared/coursewareUploads';
import { X } from 'lucide-react';

import { getErrorMessage } from '../../appModules.js';
import { Button, IconButton } from '../../components/index.js';
import FileRow from './FileRow.jsx';

function UploadProgress({ upload: { name, status, percent = 0 } }) {
  return (
    <div className="flex flex-wrap items-center gap-x-3">
      <div
        role="progressbar"
        aria-label={`Uploading ${name}`}
        aria-valuenow={percent}
        className="my-1.5 h-2 min-w-24 grow overflow-hidden rounded-pill bg-divider"
      >
        <div
          style={{ width: `${percent}%` }}
          className="h-full rounded-pill bg-accent-courseware transition-[width] duration-progress"
        />
      </div>
      <span className="min-w-28 tabular-nums">
        {status === UploadStatus.WAITING ? 'Waiting to upload' : `Uploading · ${percent}%`}
      </span>
    </div>
  );
}

function getProblem({ status, error, failureReason }) {
  if (status === UploadStatus.REJECTED) return getFailureMessage(failureReason);
  return status === UploadStatus.INTERRUPTED ? getErrorMessage(error) : null;
}

/** A file that has no record yet. */
export default function UploadRow({ upload, onRetry, onCancel }) {
  const { name, kind, status } = upload;

  return (
    <FileRow
      kind={kind}
      name={name}
      detail={<UploadProgress upload={upload} />}
      problem={getProblem(upload)}
      recovery={
        status === UploadStatus.INTERRUPTED && (
          <Button variant="secondary" size="small" onClick={onRetry}>
            Try again
          </Button>
        )
      }
    >
      <IconButton
        icon={X}
        label={`${isUploadActive(upload) ? 'Cancel uploading' : 'Dismiss'} ${name}`}
        onClick={onCancel}
      />
    </FileRow>
  );
}
