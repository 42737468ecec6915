import { useLayoutEffect, useRef } from 'react';

// The browser cannot return the focus to a deleted row, or from two dialogs that close together.
function recoverLostFocus(opener) {
  if (document.activeElement !== document.body) return;
  const target = opener.isConnected ? opener : document.querySelector('main');
  target?.focus({ preventScroll: true });
}

/**
 * A native modal dialog, open while it is mounted. The browser keeps the focus inside it, and returns
 * the focus when it closes. Escape calls `onClose`. An element with `data-autofocus` is focused first.
 */
export default function Modal({ onClose, className, ...props }) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    const opener = document.activeElement;
    dialog.showModal();
    dialog.querySelector('[data-autofocus]')?.focus();
    return () => {
      dialog.close();
      queueMicrotask(() => recoverLostFocus(opener));
    };
  }, []);

  // A browser lets a page refuse `cancel` only once in a row, so the key itself is handled too.
  function closeOnEscape(event) {
    if (event.key !== 'Escape' || event.defaultPrevented) return;
    event.preventDefault();
    onClose();
  }

  function closeOnCancel(event) {
    // A nested dialog and a dismissed file picker also send `cancel`.
    if (event.target !== dialogRef.current) return;
    event.preventDefault();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      onKeyDown={closeOnEscape}
      onCancel={closeOnCancel}
      className={`text-left text-body whitespace-normal text-text-primary backdrop:bg-scrim ${className}`}
      {...props}
    />
  );
}
