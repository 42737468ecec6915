import { createAccountImport } from '@chalkbell/client/accountImport/importAccounts';
import { createAccounts } from '@chalkbell/client/admin/adminActions';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import ImportSetup from '../features/accounts/import/ImportSetup.jsx';
import ImportSummary from '../features/accounts/import/ImportSummary.jsx';
import PasswordBatchView from '../features/accounts/passwords/PasswordBatchView.jsx';
import { useServices } from '../session/ServicesContext.js';

export default function ImportAccountsPage() {
  const { backend } = useServices();
  const navigate = useNavigate();
  const [startedImport, setStartedImport] = useState(null);

  function startImport(contents) {
    const batch = createAccountImport(contents.accounts, input => createAccounts(backend, input));
    setStartedImport({ batch, contents });
  }

  if (!startedImport) return <ImportSetup onImport={startImport} />;
  return (
    <PasswordBatchView
      batch={startedImport.batch}
      title="Import accounts"
      progressLabel="Creating accounts"
      renderSummary={results => (
        <ImportSummary results={results} contents={startedImport.contents} />
      )}
      onClose={() => navigate('/accounts', { state: { isLeaveConfirmed: true } })}
    />
  );
}
