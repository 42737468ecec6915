import { Pencil } from 'lucide-react';

import { ActionMenu } from '../../../components/index.js';
import { useAccount } from '../../../session/AccountContext.jsx';
import {
  CLASS_COLUMN,
  createNameColumn,
  formatRoleAndClass,
  ROLE_COLUMN,
} from '../accountColumns.jsx';
import { formatCount } from '../formatCount.js';
import PagedTable from '../PagedTable.jsx';
import { getAccountActions } from './accountActions.js';
import AccountStatus from './AccountStatus.jsx';
import SelectionCheckbox from './SelectionCheckbox.jsx';

const NAME_COLUMN = createNameColumn(account => (
  <div className="mt-1 flex flex-wrap items-center gap-x-2 gap-y-1">
    <AccountStatus account={account} />
    {formatRoleAndClass(account)}
  </div>
));

const STATUS_COLUMN = {
  key: 'status',
  header: 'Status',
  className: 'max-medium:hidden',
  renderCell: account => <AccountStatus account={account} />,
};

/** The admin's own account can only be edited, and is never selected. */
export default function AccountTable({ accounts, selectedIds, onSelectionChange, onAction }) {
  const { id: ownId } = useAccount();
  const selectableIds = accounts.map(({ id }) => id).filter(id => id !== ownId);
  const selectedCount = selectableIds.filter(id => selectedIds.has(id)).length;
  const isEverySelected = selectedCount > 0 && selectedCount === selectableIds.length;

  function toggleAccount({ id }) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    onSelectionChange(nextIds);
  }

  function getRowActions(account) {
    const onSelect = () => onAction({ type: 'edit', accounts: [account] });
    const otherActions = account.id === ownId ? [] : getAccountActions([account], onAction);
    return [{ label: 'Edit', icon: Pencil, onSelect }, ...otherActions];
  }

  const selectionColumn = {
    key: 'selection',
    className: 'w-10',
    header: (
      <SelectionCheckbox
        label={`Select all ${formatCount(selectableIds.length, 'account')}`}
        checked={isEverySelected}
        isIndeterminate={selectedCount > 0 && !isEverySelected}
        disabled={selectableIds.length === 0}
        onChange={() => onSelectionChange(new Set(isEverySelected ? [] : selectableIds))}
      />
    ),
    renderCell: account =>
      account.id !== ownId && (
        <SelectionCheckbox
          label={`Select ${account.displayName}`}
          checked={selectedIds.has(account.id)}
          onChange={() => toggleAccount(account)}
        />
      ),
  };

  const actionsColumn = {
    key: 'actions',
    header: 'Actions',
    isHeaderHidden: true,
    className: 'w-14',
    renderCell: account => (
      <ActionMenu label={`Actions for ${account.displayName}`} actions={getRowActions(account)} />
    ),
  };

  return (
    <PagedTable
      label="Accounts"
      columns={[
        selectionColumn,
        NAME_COLUMN,
        ROLE_COLUMN,
        CLASS_COLUMN,
        STATUS_COLUMN,
        actionsColumn,
      ]}
      rows={accounts}
      getRowKey={account => account.id}
    />
  );
}
