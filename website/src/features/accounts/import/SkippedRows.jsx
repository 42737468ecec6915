import { formatCsv } from '@chalkbell/client/admin/formatCsv';
import { Download } from 'lucide-react';

import { Button } from '../../../components/index.js';
import { downloadCsv } from '../downloadCsv.js';
import PagedTable from '../PagedTable.jsx';

const COLUMNS = [
  {
    key: 'rowNumber',
    header: 'Row',
    className: 'w-20 text-body-strong tabular-nums',
    renderCell: row => row.rowNumber,
  },
  { key: 'reason', header: 'Reason', className: 'wrap-anywhere', renderCell: row => row.reason },
];

export default function SkippedRows({ rows }) {
  if (rows.length === 0) return null;

  function downloadRows() {
    const cells = rows.map(({ rowNumber, reason }) => [rowNumber, reason]);
    downloadCsv('chalkbell-skipped-rows.csv', formatCsv([['Row', 'Reason'], ...cells]));
  }

  return (
    <section>
      <div className="mb-3 flex flex-wrap items-center justify-between gap-3">
        <div>
          <h2 className="text-heading">Skipped rows</h2>
          <p className="text-text-secondary">
            You can correct them and import the whole file again. Nobody is added twice.
          </p>
        </div>
        <Button variant="secondary" size="small" icon={Download} onClick={downloadRows}>
          Download list
        </Button>
      </div>
      <PagedTable
        label="Skipped rows"
        columns={COLUMNS}
        rows={rows}
        pageSize={5}
        getRowKey={row => row.rowNumber}
      />
    </section>
  );
}
