import { CircleAlert } from 'lucide-react';
import { useId } from 'react';

const CONTROL_CLASSES =
  'h-field w-full rounded-medium border-regular border-border bg-surface text-field placeholder:text-text-secondary focus-visible:-outline-offset-3 disabled:border-border-muted disabled:bg-surface-muted disabled:text-text-secondary aria-invalid:border-thick aria-invalid:border-text-error aria-invalid:outline-text-error';

/** A label, a hint and an error around the control that `renderControl(controlProps)` returns. */
export default function Field({ label, hint, error, className = '', renderControl }) {
  const controlId = useId();
  const descriptionId = useId();

  return (
    <div className={`flex flex-col gap-1.5 ${className}`}>
      <label htmlFor={controlId} className="text-caption-strong">
        {label}
      </label>
      <div className="relative flex items-center">
        {renderControl({
          id: controlId,
          'aria-invalid': Boolean(error),
          'aria-describedby': error || hint ? descriptionId : undefined,
          className: CONTROL_CLASSES,
        })}
      </div>
      {error && (
        <p
          id={descriptionId}
          role="alert"
          className="flex gap-1.5 text-caption-strong text-text-error"
        >
          <CircleAlert aria-hidden className="mt-0.5 size-icon-badge shrink-0" />
          {error}
        </p>
      )}
      {hint && !error && (
        <p id={descriptionId} className="text-caption text-text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}
