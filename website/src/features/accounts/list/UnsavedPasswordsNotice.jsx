import { KeyRound, TriangleAlert } from 'lucide-react';

import { Button, Notice } from '../../../components/index.js';
import { describeAccounts } from '../formatCount.js';

/** Finds the accounts of an import or a reset whose tab closed before its passwords were saved. */
export default function UnsavedPasswordsNotice({ accounts, onAction }) {
  const unsavedAccounts = accounts.filter(account => account.hasUnsavedPassword);
  if (unsavedAccounts.length === 0) return null;

  const isSingle = unsavedAccounts.length === 1;
  return (
    <Notice tone="warning" icon={TriangleAlert}>
      <p className="text-body-strong">
        Nobody has the {isSingle ? 'password' : 'passwords'} of {describeAccounts(unsavedAccounts)}
      </p>
      <p>
        {isSingle ? 'It was' : 'They were'} never downloaded, printed or copied. If an import or a
        reset is still open in another tab, finish there first.
      </p>
      <Button
        variant="secondary"
        size="small"
        icon={KeyRound}
        onClick={() => onAction({ type: 'reset', accounts: unsavedAccounts })}
        className="mt-3 mb-1"
      >
        {isSingle ? 'Make a new password' : 'Make new passwords'}
      </Button>
    </Notice>
  );
}
