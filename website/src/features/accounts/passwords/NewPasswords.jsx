import { formatCsv } from '@chalkbell/client/admin/formatCsv';
import {
  formatPasswordMessage,
  getPasswordCsvRow,
  PASSWORD_CSV_HEADER,
} from '@chalkbell/client/admin/passwordExports';
import { Download, KeyRound, Printer } from 'lucide-react';
import { useState } from 'react';
import { flushSync } from 'react-dom';

import {
  Button,
  Card,
  ConfirmDialog,
  CopyButton,
  IconTile,
  SearchField,
} from '../../../components/index.js';
import { useAccount } from '../../../session/AccountContext.jsx';
import { IDLE_TIMEOUT_MINUTES } from '../../../session/idleTimer.js';
import { matchesSearch } from '../../../utils/matchesSearch.js';
import { CLASS_COLUMN, createNameColumn } from '../accountColumns.jsx';
import { downloadCsv } from '../downloadCsv.js';
import { formatCount } from '../formatCount.js';
import PagedTable from '../PagedTable.jsx';
import PasswordSlips from './PasswordSlips.jsx';

const PAGE_SIZE = 20;

const renderPassword = ({ password }) => (
  <span className="font-mono text-body-strong text-text-primary">{password}</span>
);

const COLUMNS = [
  createNameColumn(renderPassword),
  CLASS_COLUMN,
  {
    key: 'password',
    header: 'Password',
    className: 'max-medium:hidden',
    renderCell: renderPassword,
  },
];

/**
 * Offers the generated passwords of `accounts`. `onSaved(accounts)` names those that were downloaded,
 * printed or copied. `children` go between the main actions and the long table.
 */
export default function NewPasswords({ accounts, onSaved, children }) {
  const { schoolName } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [hasSlips, setHasSlips] = useState(false);
  const [isConfirmingPrint, setIsConfirmingPrint] = useState(false);
  const matches = accounts.filter(({ displayName, loginId, groups }) =>
    matchesSearch([displayName, loginId, ...groups], searchText)
  );

  function downloadPasswords() {
    const rows = [PASSWORD_CSV_HEADER, ...accounts.map(getPasswordCsvRow)];
    downloadCsv('chalkbell-passwords.csv', formatCsv(rows));
    onSaved(accounts);
  }

  // Thousands of slips are slow to draw, so they are mounted only when they are needed.
  function printSlips() {
    flushSync(() => setHasSlips(true));
    window.print();
    // A browser does not report whether its print dialog was cancelled.
    setIsConfirmingPrint(true);
  }

  const copyColumn = {
    key: 'copy',
    header: 'Message',
    isHeaderHidden: true,
    className: 'w-px whitespace-nowrap',
    renderCell: account => (
      <CopyButton
        text={formatPasswordMessage(account, schoolName)}
        title={`Copy the message for ${account.displayName}`}
        onCopied={() => onSaved([account])}
      >
        Copy message
      </CopyButton>
    ),
  };

  return (
    <>
      <Card isRaised className="flex flex-wrap items-center gap-4 p-5 medium:p-6">
        <IconTile icon={KeyRound} isLarge />
        <div className="grow basis-56">
          <h2 className="text-heading">Save {formatCount(accounts.length, 'new password')}</h2>
          <p className="text-text-secondary">
            Passwords are shown only now. Later, you can only reset them. After{' '}
            {IDLE_TIMEOUT_MINUTES} minutes without activity, you’re signed out and they’re gone.
          </p>
        </div>
        <div className="flex flex-wrap gap-3 *:grow max-medium:w-full">
          <Button size="small" icon={Download} onClick={downloadPasswords}>
            Download CSV
          </Button>
          <Button size="small" variant="secondary" icon={Printer} onClick={printSlips}>
            Print slips
          </Button>
        </div>
      </Card>
      {children}
      <div className="-mb-3 flex flex-wrap items-center justify-between gap-3">
        <h2 className="text-heading">Send a password by message</h2>
        {accounts.length > PAGE_SIZE && (
          <SearchField
            label="Find a name or class"
            value={searchText}
            onChange={setSearchText}
            className="w-full medium:w-72"
          />
        )}
      </div>
      <PagedTable
        key={searchText}
        label="New passwords"
        columns={[...COLUMNS, copyColumn]}
        rows={matches}
        pageSize={PAGE_SIZE}
        getRowKey={account => account.id}
      />
      {matches.length === 0 && (
        <p role="status" className="text-center text-text-secondary">
          No name, account ID or class matches.
        </p>
      )}
      {isConfirmingPrint && (
        <ConfirmDialog
          icon={Printer}
          title="Did the slips print?"
          message="Check that you have every page. Until then, the passwords don’t count as saved."
          cancelLabel="Not yet"
          confirmLabel="Yes, they printed"
          isDestructive={false}
          onConfirm={() => onSaved(accounts)}
          onClose={() => setIsConfirmingPrint(false)}
        />
      )}
      {hasSlips && <PasswordSlips accounts={accounts} schoolName={schoolName} />}
    </>
  );
}
