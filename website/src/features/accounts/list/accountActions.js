import { Ban, CircleCheck, KeyRound, Trash2 } from 'lucide-react';

/** The actions that apply to `accounts`. Selecting one calls `onAction({type, accounts})`. */
export function getAccountActions(accounts, onAction) {
  const actions = [
    {
      type: 'reset',
      label: accounts.length === 1 ? 'Reset password' : 'Reset passwords',
      icon: KeyRound,
      targets: accounts,
    },
    {
      type: 'disable',
      label: 'Disable',
      icon: Ban,
      targets: accounts.filter(account => !account.disabled),
    },
    {
      type: 'enable',
      label: 'Enable',
      icon: CircleCheck,
      targets: accounts.filter(account => account.disabled),
    },
    { type: 'delete', label: 'Delete', icon: Trash2, isDestructive: true, targets: accounts },
  ];
  return actions
    .filter(({ targets }) => targets.length > 0)
    .map(({ type, targets, ...action }) => ({
      ...action,
      onSelect: () => onAction({ type, accounts: targets }),
    }));
}
