import { RotateCw, TriangleAlert } from 'lucide-react';

import { getErrorMessage } from '../appModules.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';

export default function ErrorState({ title, error, onRetry }) {
  return (
    <EmptyState
      role="alert"
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" size="small" icon={RotateCw} onClick={onRetry}>
        Try again
      </Button>
    </EmptyState>
  );
}
