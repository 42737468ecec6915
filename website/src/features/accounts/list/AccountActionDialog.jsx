import { createPasswordReset, setAccountsDisabled } from '@chalkbell/client/admin/adminActions';
import { Ban, CircleCheck, KeyRound } from 'lucide-react';
import toast from 'react-hot-toast';

import { ConfirmDialog } from '../../../components/index.js';
import { useServices } from '../../../session/ServicesContext.js';
import { describeAccounts } from '../formatCount.js';
import AddAccountDialog from './AddAccountDialog.jsx';
import DeleteAccountsDialog from './DeleteAccountsDialog.jsx';
import EditAccountDialog from './EditAccountDialog.jsx';

/** The dialog of `action`, which is `{type, accounts?, onDone?}`. */
export default function AccountActionDialog({ action, allAccounts, onPasswordBatch, onClose }) {
  const { backend } = useServices();
  const { type, accounts = [], onDone } = action;
  const description = describeAccounts(accounts);

  async function setDisabled(disabled) {
    await setAccountsDisabled(backend, accounts, disabled);
    toast.success(`${disabled ? 'Disabled' : 'Enabled'} ${description}.`);
    onDone?.();
  }

  function resetPasswords() {
    onPasswordBatch(createPasswordReset(backend, accounts));
    onDone?.();
  }

  const confirmations = {
    disable: {
      icon: Ban,
      title: `Disable ${description}?`,
      message:
        'They’re signed out and leave any running class at once. You can enable them again at any time.',
      confirmLabel: 'Disable',
      onConfirm: () => setDisabled(true),
    },
    enable: {
      icon: CircleCheck,
      isDestructive: false,
      title: `Enable ${description}?`,
      message: 'They can sign in again with the password that they had.',
      confirmLabel: 'Enable',
      onConfirm: () => setDisabled(false),
    },
    reset: {
      icon: KeyRound,
      isDestructive: false,
      title: `Reset the ${accounts.length === 1 ? 'password' : 'passwords'} of ${description}?`,
      message:
        'The old password stops working. They’re signed out and leave any running class at once.',
      confirmLabel: 'Reset',
      onConfirm: resetPasswords,
    },
  };

  if (type === 'add') return <AddAccountDialog {...{ onPasswordBatch, onClose }} />;
  if (type === 'edit')
    return <EditAccountDialog account={accounts[0]} {...{ allAccounts, onClose }} />;
  if (type === 'delete') return <DeleteAccountsDialog {...{ accounts, allAccounts, onClose }} />;
  return <ConfirmDialog {...confirmations[type]} onClose={onClose} />;
}
