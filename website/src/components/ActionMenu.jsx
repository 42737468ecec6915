import { Ellipsis } from 'lucide-react';
import { useId, useRef } from 'react';

import IconButton from './IconButton.jsx';

/**
 * A "more" button with a native popover of `actions`, each `{label, icon, isDestructive?, onSelect}`.
 * A browser without CSS anchor positioning centers the popover.
 */
export default function ActionMenu({ label, actions, className }) {
  const popoverId = useId();
  const buttonRef = useRef(null);
  const popoverRef = useRef(null);

  function selectAction(action) {
    popoverRef.current.hidePopover();
    // A dialog that the action opens returns the focus to this button.
    buttonRef.current.focus();
    action.onSelect();
  }

  function closeWhenFocusLeaves({ relatedTarget }) {
    const popover = popoverRef.current;
    const isOutside = relatedTarget !== buttonRef.current && !popover.contains(relatedTarget);
    if (relatedTarget && isOutside) popover.hidePopover();
  }

  return (
    <>
      <IconButton
        ref={buttonRef}
        icon={Ellipsis}
        label={label}
        popoverTarget={popoverId}
        className={className}
      />
      <div
        ref={popoverRef}
        id={popoverId}
        popover="auto"
        onBlur={closeWhenFocusLeaves}
        className="anchored-popover min-w-56 rounded-medium border-regular border-border bg-surface p-1.5 text-text-primary shadow-card"
      >
        {actions.map(({ icon: Icon, ...action }) => (
          <button
            key={action.label}
            type="button"
            onClick={() => selectAction(action)}
            className={`flex min-h-touch-target w-full items-center gap-3 rounded-small px-3 text-left text-button-small whitespace-nowrap hover:bg-surface-muted focus-visible:-outline-offset-3 active:bg-divider ${action.isDestructive ? 'text-text-error' : ''}`}
          >
            <Icon aria-hidden className="size-icon-small" />
            {action.label}
          </button>
        ))}
      </div>
    </>
  );
}
