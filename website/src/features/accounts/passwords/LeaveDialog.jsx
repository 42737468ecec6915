import { TriangleAlert } from 'lucide-react';
import { useRef } from 'react';

import { ConfirmDialog } from '../../../components/index.js';

export default function LeaveDialog({ message, onLeave, onStay }) {
  // ConfirmDialog calls onClose after onConfirm too, and a blocker cannot be reset once it proceeds.
  const hasLeftRef = useRef(false);

  function leavePage() {
    hasLeftRef.current = true;
    onLeave();
  }

  return (
    <ConfirmDialog
      icon={TriangleAlert}
      title="Leave without the passwords?"
      message={message}
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={leavePage}
      onClose={() => hasLeftRef.current || onStay()}
    />
  );
}
