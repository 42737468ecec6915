import { Trash2 } from 'lucide-react';
import { useState } from 'react';

import { getErrorMessage } from '../appModules.js';
import Button from './Button.jsx';
import ConfirmDialog from './ConfirmDialog.jsx';
import Dialog from './Dialog.jsx';
import Notice from './Notice.jsx';

/**
 * A dialog around the fields of `form`, which is react-hook-form's `useForm()`. `onSubmit(values)`
 * closes it, or rejects with the error to show. Closing it with unsaved changes asks first.
 */
export default function FormDialog({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}) {
  const { errors, isDirty, isSubmitting } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  function requestClose() {
    if (isSubmitting) return;
    if (isDirty) setIsDiscarding(true);
    else onClose();
  }

  return (
    <Dialog onClose={requestClose} {...dialogProps}>
      <form noValidate onSubmit={form.handleSubmit(submitValues)} className="flex flex-col gap-4">
        {children}
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <div className="mt-2 flex flex-wrap gap-3 *:grow">
          <Button variant="secondary" disabled={isSubmitting} onClick={requestClose}>
            Cancel
          </Button>
          <Button type="submit" isLoading={isSubmitting}>
            {submitLabel}
          </Button>
        </div>
      </form>
      {isDiscarding && (
        <ConfirmDialog
          icon={Trash2}
          title="Discard your changes?"
          message="What you entered hasn’t been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Dialog>
  );
}
