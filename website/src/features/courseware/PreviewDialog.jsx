import { getMediaKey, getPageKey, isMediaKind } from '@chalkbell/functions/shared/courseware';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { ChevronLeft, ChevronRight, RotateCw } from 'lucide-react';
import { useCallback, useState } from 'react';

import { describeCourseware, getErrorMessage } from '../../appModules.js';
import { Button, Dialog, IconButton, Spinner } from '../../components/index.js';
import { useSubscription } from '../../utils/useSubscription.js';
import { useFileStore } from './UploadsContext.jsx';

const LOAD_ERROR = { reason: ErrorReason.FILE_UNAVAILABLE };

/** Shows the file at `fileKey` in an `img`, `video` or `audio` element, once it has a URL. */
function StoredFile({ as: Tag, fileKey, ...props }) {
  const fileStore = useFileStore();
  const [hasFailed, setHasFailed] = useState(false);
  const url = useSubscription(
    useCallback(
      (onData, onError) => void fileStore.url(fileKey).then(onData, onError),
      [fileStore, fileKey]
    )
  );

  function retryLoading() {
    setHasFailed(false);
    url.retry();
  }

  if (url.error || hasFailed) {
    return (
      <div className="flex flex-col items-center gap-3 text-center">
        <div role="alert">
          <p className="text-body-strong">Couldn’t load the preview</p>
          <p className="text-caption text-text-secondary">
            {getErrorMessage(url.error ?? LOAD_ERROR)}
          </p>
        </div>
        <Button variant="secondary" size="small" icon={RotateCw} onClick={retryLoading}>
          Try again
        </Button>
      </div>
    );
  }
  if (url.isLoading) {
    return (
      <span role="status" aria-label="Loading the preview">
        <Spinner />
      </span>
    );
  }
  return <Tag src={url.data} onError={() => setHasFailed(true)} {...props} />;
}

function Frame({ record: { width, height }, children }) {
  return (
    <div
      style={{ aspectRatio: width ? width / height : undefined }}
      className="grid max-h-[max(--spacing(64),100dvh---spacing(72))] w-full grid-cols-1 grid-rows-1 place-items-center rounded-medium bg-surface-muted p-3"
    >
      {children}
    </div>
  );
}

function PagePreview({ record }) {
  const { pageCount } = record;
  const [pageNumber, setPageNumber] = useState(1);
  const showPage = number => setPageNumber(Math.min(pageCount, Math.max(1, number)));

  return (
    <>
      <Frame record={record}>
        <StoredFile
          key={pageNumber}
          as="img"
          fileKey={getPageKey(record, pageNumber)}
          alt={`Page ${pageNumber} of ${record.name}`}
          className="max-h-full min-h-0 max-w-full"
        />
      </Frame>
      {pageCount > 1 && (
        <div className="mt-3 flex items-center gap-2">
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            aria-disabled={pageNumber === 1}
            className="aria-disabled:text-border-muted"
            onClick={() => showPage(pageNumber - 1)}
          />
          <input
            type="range"
            aria-label="Page"
            data-autofocus
            min={1}
            max={pageCount}
            value={pageNumber}
            onChange={({ target }) => showPage(target.valueAsNumber)}
            className="h-touch-target min-w-0 grow rounded-small"
          />
          <IconButton
            icon={ChevronRight}
            label="Next page"
            aria-disabled={pageNumber === pageCount}
            className="aria-disabled:text-border-muted"
            onClick={() => showPage(pageNumber + 1)}
          />
          <p role="status" className="min-w-16 text-right text-body-strong tabular-nums">
            {pageNumber} / {pageCount}
          </p>
        </div>
      )}
    </>
  );
}

/** Shows the converted files, which are what the class will see. */
export default function PreviewDialog({ record, onClose }) {
  return (
    <Dialog
      size={record.kind === 'audio' ? 'regular' : 'large'}
      title={record.name}
      message={describeCourseware(record)}
      onClose={onClose}
    >
      {isMediaKind(record.kind) ? (
        <Frame record={record}>
          <StoredFile
            as={record.kind}
            fileKey={getMediaKey(record)}
            aria-label={record.name}
            controls
            preload="metadata"
            className="max-h-full w-full"
          />
        </Frame>
      ) : (
        <PagePreview record={record} />
      )}
    </Dialog>
  );
}
