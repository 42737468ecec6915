import { X } from 'lucide-react';
import { useId } from 'react';

import IconButton from './IconButton.jsx';
import IconTile from './IconTile.jsx';
import Modal from './Modal.jsx';

const WIDTH_BY_SIZE = { small: 'w-join-column', regular: 'w-sheet-card', large: 'w-200' };

/** Open while it is mounted: `{isOpen && <Dialog … />}`. */
export default function Dialog({
  title,
  message,
  icon,
  tone,
  size = 'regular',
  role,
  onClose,
  children,
}) {
  const titleId = useId();
  const messageId = useId();

  return (
    <Modal
      role={role}
      aria-labelledby={titleId}
      aria-describedby={message ? messageId : undefined}
      onClose={onClose}
      className={`m-auto max-h-[calc(100dvh---spacing(6))] max-w-[calc(100vw---spacing(6))] rounded-large border-thick border-border bg-surface p-5 shadow-card motion-safe:animate-enter medium:p-6 ${WIDTH_BY_SIZE[size]}`}
    >
      <div className="relative mb-5">
        {icon && <IconTile icon={icon} tone={tone} isLarge />}
        <h2 id={titleId} className={`text-title wrap-anywhere ${icon ? 'mt-4' : 'pr-12'}`}>
          {title}
        </h2>
        {message && (
          <p id={messageId} className="mt-2 wrap-anywhere text-text-secondary">
            {message}
          </p>
        )}
        <IconButton icon={X} label="Close" onClick={onClose} className="absolute -top-2 -right-2" />
      </div>
      {children}
    </Modal>
  );
}
