import { useState } from 'react';

import { getErrorMessage } from '../appModules.js';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import Notice from './Notice.jsx';

/** It closes when `onConfirm()` resolves, and shows the error when it rejects. */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runAction() {
    setIsPending(true);
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (actionError) {
      setError(actionError);
      setIsPending(false);
    }
  }

  function closeUnlessPending() {
    if (!isPending) onClose();
  }

  return (
    <Dialog
      role="alertdialog"
      size="small"
      tone={isDestructive ? 'danger' : 'brand'}
      onClose={closeUnlessPending}
      {...dialogProps}
    >
      <div className="flex flex-col gap-4">
        {children}
        {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
        <div className="flex flex-wrap gap-3 *:grow">
          <Button variant="secondary" data-autofocus disabled={isPending} onClick={onClose}>
            {cancelLabel}
          </Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            onClick={runAction}
          >
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Dialog>
  );
}
