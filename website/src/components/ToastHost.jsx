import { CircleAlert, CircleCheck } from 'lucide-react';
import { Toaster } from 'react-hot-toast';

import { durations } from '../appModules.js';

const TOAST_OPTIONS = { success: { duration: durations.toastVisible } };

/** Draws react-hot-toast's `toast.success(text)` and `toast.error(text)`. */
export default function ToastHost() {
  return (
    <Toaster
      position="bottom-center"
      toastOptions={TOAST_OPTIONS}
      containerClassName="print:hidden"
    >
      {({ type, message, visible, ariaProps }) => (
        <div
          {...ariaProps}
          hidden={!visible}
          className="flex max-w-sheet-card items-center gap-3 rounded-medium bg-border px-5 py-3.5 text-body-strong wrap-anywhere text-text-on-stage motion-safe:animate-enter"
        >
          {type === 'error' ? (
            <CircleAlert aria-hidden className="size-5 shrink-0 text-accent-broadcast" />
          ) : (
            <CircleCheck aria-hidden className="size-5 shrink-0 text-accent-stage" />
          )}
          {message}
        </div>
      )}
    </Toaster>
  );
}
