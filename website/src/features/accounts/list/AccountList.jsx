import { SearchX, Upload, Users } from 'lucide-react';
import { useDeferredValue, useMemo, useState } from 'react';

import { Button, EmptyState } from '../../../components/index.js';
import { formatCount } from '../formatCount.js';
import { filterAccounts, INITIAL_CRITERIA } from './accountFilters.js';
import AccountTable from './AccountTable.jsx';
import AccountToolbar from './AccountToolbar.jsx';
import SelectionBar from './SelectionBar.jsx';
import UnsavedPasswordsNotice from './UnsavedPasswordsNotice.jsx';

export default function AccountList({ accounts, criteria, onCriteriaChange, onAction }) {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const shownCriteria = useDeferredValue(criteria);
  const matches = useMemo(() => filterAccounts(accounts, shownCriteria), [accounts, shownCriteria]);
  // An action never reaches an account that the filters hide.
  const selectedAccounts = matches.filter(({ id }) => selectedIds.has(id));
  const clearSelection = () => setSelectedIds(new Set());

  function changeCriteria(fields) {
    onCriteriaChange({ ...criteria, ...fields });
    clearSelection();
  }

  return (
    <div className={`flex flex-col gap-4 ${selectedAccounts.length > 0 ? 'pb-36' : ''}`}>
      <UnsavedPasswordsNotice accounts={accounts} onAction={onAction} />
      {accounts.length === 1 ? (
        <EmptyState
          icon={Users}
          title="Add your students and teachers"
          message="Import the list that your school already has, as a CSV or Excel file. Chalkbell makes the passwords."
        >
          <Button size="small" icon={Upload} to="/accounts/import">
            Import a spreadsheet
          </Button>
        </EmptyState>
      ) : (
        <AccountToolbar accounts={accounts} criteria={criteria} onChange={changeCriteria} />
      )}
      <p role="status" className="text-caption text-text-secondary">
        {formatCount(matches.length, 'account')}
      </p>
      {selectedAccounts.length > 0 && (
        <SelectionBar
          accounts={selectedAccounts}
          onAction={action => onAction({ ...action, onDone: clearSelection })}
          onClear={clearSelection}
        />
      )}
      {matches.length > 0 ? (
        <AccountTable
          key={JSON.stringify(shownCriteria)}
          accounts={matches}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onAction={onAction}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No accounts match"
          message="Check the spelling, or search by account ID."
        >
          <Button variant="secondary" size="small" onClick={() => changeCriteria(INITIAL_CRITERIA)}>
            Show all accounts
          </Button>
        </EmptyState>
      )}
    </div>
  );
}
