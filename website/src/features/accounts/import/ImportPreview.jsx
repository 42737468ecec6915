import { GraduationCap, Presentation, TriangleAlert } from 'lucide-react';

import {
  CLASS_COLUMN,
  createNameColumn,
  formatRoleAndClass,
  ROLE_COLUMN,
} from '../accountColumns.jsx';
import PagedTable from '../PagedTable.jsx';
import CountCards, { CARD_FILLS } from './CountCards.jsx';
import SkippedRows from './SkippedRows.jsx';

const COLUMNS = [
  {
    key: 'rowNumber',
    header: 'Row',
    className: 'w-20 text-text-secondary tabular-nums',
    renderCell: account => account.rowNumber,
  },
  createNameColumn(formatRoleAndClass),
  ROLE_COLUMN,
  CLASS_COLUMN,
  {
    key: 'password',
    header: 'Password',
    className: 'text-text-secondary max-medium:hidden',
    renderCell: ({ password }) => (password ? 'From the file' : 'Made for you'),
  },
];

/** `contents` comes from readAccountFile. */
export default function ImportPreview({ contents }) {
  const { accounts, skippedRows, loginIdTitle } = contents;
  const countRole = role => accounts.filter(account => account.role === role).length;
  const cards = [
    { label: 'Students', count: countRole('student'), icon: GraduationCap, ...CARD_FILLS.success },
    { label: 'Teachers', count: countRole('teacher'), icon: Presentation, ...CARD_FILLS.info },
    { label: 'Skipped', count: skippedRows.length, icon: TriangleAlert, ...CARD_FILLS.warning },
  ];

  return (
    <div className="flex flex-col gap-8">
      <CountCards cards={cards} />
      <SkippedRows rows={skippedRows} />
      {accounts.length > 0 && (
        <section>
          <h2 className="text-heading">Check the accounts</h2>
          <p className="mb-3 text-text-secondary">
            They sign in with the ID in the “{loginIdTitle}” column. An account that already exists
            keeps its password.
          </p>
          <PagedTable
            label="Accounts to import"
            columns={COLUMNS}
            rows={accounts}
            pageSize={20}
            getRowKey={account => account.rowNumber}
          />
        </section>
      )}
    </div>
  );
}
