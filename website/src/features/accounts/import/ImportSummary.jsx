import { summarizeImport } from '@chalkbell/client/accountImport/importAccounts';
import { TriangleAlert, UserCheck, UserPlus } from 'lucide-react';

import CountCards, { CARD_FILLS } from './CountCards.jsx';
import SkippedRows from './SkippedRows.jsx';

export default function ImportSummary({ results, contents }) {
  const { createdCount, existingCount, skippedRows } = summarizeImport(
    results,
    contents.skippedRows
  );
  const cards = [
    { label: 'Created', count: createdCount, icon: UserPlus, ...CARD_FILLS.success },
    { label: 'Already existed', count: existingCount, icon: UserCheck, ...CARD_FILLS.info },
    { label: 'Skipped', count: skippedRows.length, icon: TriangleAlert, ...CARD_FILLS.warning },
  ];

  return (
    <>
      <CountCards cards={cards} />
      <SkippedRows rows={skippedRows} />
    </>
  );
}
