import { Plus, Upload } from 'lucide-react';
import { useState } from 'react';

import { Button, ErrorState, PageHeader, SkeletonRows } from '../components/index.js';
import AccountActionDialog from '../features/accounts/list/AccountActionDialog.jsx';
import { INITIAL_CRITERIA } from '../features/accounts/list/accountFilters.js';
import AccountList from '../features/accounts/list/AccountList.jsx';
import { useAccounts } from '../features/accounts/list/useAccounts.js';
import MissingAccountsNotice from '../features/accounts/passwords/MissingAccountsNotice.jsx';
import PasswordBatchView from '../features/accounts/passwords/PasswordBatchView.jsx';
import { useAccount } from '../session/AccountContext.jsx';

export default function AccountsPage() {
  const { schoolName } = useAccount();
  const { data: accounts, isLoading, error, retry } = useAccounts();
  const [criteria, setCriteria] = useState(INITIAL_CRITERIA);
  const [action, setAction] = useState(null);
  const [passwordBatch, setPasswordBatch] = useState(null);

  if (passwordBatch) {
    return (
      <PasswordBatchView
        batch={passwordBatch}
        title={passwordBatch.totalCount === 1 ? 'New password' : 'New passwords'}
        progressLabel="Resetting passwords"
        renderSummary={results => <MissingAccountsNotice results={results} />}
        onClose={() => setPasswordBatch(null)}
      />
    );
  }

  function showPasswordBatch(batch) {
    setAction(null);
    setPasswordBatch(batch);
  }

  return (
    <>
      <PageHeader eyebrow={schoolName} title="Accounts">
        <Button variant="secondary" icon={Upload} to="/accounts/import" className="grow">
          Import
        </Button>
        <Button icon={Plus} onClick={() => setAction({ type: 'add' })} className="grow">
          Add account
        </Button>
      </PageHeader>
      {isLoading && <SkeletonRows label="Loading accounts" rowCount={8} />}
      {error && <ErrorState title="Couldn’t load the accounts" error={error} onRetry={retry} />}
      {accounts && (
        <AccountList
          accounts={accounts}
          criteria={criteria}
          onCriteriaChange={setCriteria}
          onAction={setAction}
        />
      )}
      {action && (
        <AccountActionDialog
          action={action}
          allAccounts={accounts ?? []}
          onPasswordBatch={showPasswordBatch}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
