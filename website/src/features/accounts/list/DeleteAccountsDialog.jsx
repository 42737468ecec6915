import { deleteAccounts } from '@chalkbell/client/admin/adminActions';
import { Trash2 } from 'lucide-react';
import { useState } from 'react';
import toast from 'react-hot-toast';

import { ConfirmDialog } from '../../../components/index.js';
import { useAccount } from '../../../session/AccountContext.jsx';
import { useServices } from '../../../session/ServicesContext.js';
import { describeAccounts } from '../formatCount.js';
import NewOwnerField, { describeTransfer } from './NewOwnerField.jsx';

export default function DeleteAccountsDialog({ accounts, allAccounts, onClose }) {
  const { backend } = useServices();
  const [newOwnerId, setNewOwnerId] = useState(useAccount().id);

  async function handleConfirm() {
    const classroomCount = await deleteAccounts(backend, accounts, newOwnerId);
    toast.success(`Deleted ${describeAccounts(accounts)}.${describeTransfer(classroomCount)}`);
  }

  return (
    <ConfirmDialog
      icon={Trash2}
      title={`Delete ${describeAccounts(accounts)}?`}
      message="They’re signed out and leave any running class at once. Past class reports keep their name. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {accounts.some(({ role }) => role === 'teacher') && (
        <NewOwnerField
          allAccounts={allAccounts}
          formerOwners={accounts}
          value={newOwnerId}
          onChange={event => setNewOwnerId(event.target.value)}
        />
      )}
    </ConfirmDialog>
  );
}
