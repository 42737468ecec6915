import { X } from 'lucide-react';

import { Button, Card, IconButton } from '../../../components/index.js';
import { formatNumber } from '../formatCount.js';
import { getAccountActions } from './accountActions.js';

/** Fixed to the bottom of the window, so that selecting a row moves no other row. */
export default function SelectionBar({ accounts, onAction, onClear }) {
  return (
    <Card
      as="section"
      isRaised
      aria-label="Selected accounts"
      className="fixed inset-x-3 bottom-4 z-10 mx-auto flex max-w-200 flex-wrap items-center gap-x-3 gap-y-1 p-3 motion-safe:animate-enter expanded:left-67"
    >
      <div className="flex grow items-center gap-1">
        <IconButton icon={X} label="Clear selection" onClick={onClear} />
        <p role="status" className="text-body-strong">
          {formatNumber(accounts.length)} selected
        </p>
      </div>
      <div className="flex flex-wrap gap-2.5 *:grow max-medium:w-full">
        {getAccountActions(accounts, onAction).map(({ label, icon, isDestructive, onSelect }) => (
          <Button
            key={label}
            size="small"
            variant={isDestructive ? 'danger' : 'secondary'}
            icon={icon}
            onClick={onSelect}
          >
            {label}
          </Button>
        ))}
      </div>
    </Card>
  );
}
