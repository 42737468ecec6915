import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useRef, useState } from 'react';

import { IconButton, Table } from '../../components/index.js';
import { formatNumber } from './formatCount.js';

/** A Table that draws `pageSize` of its `rows` at a time. A new `key` returns it to the first page. */
export default function PagedTable({ label, rows, pageSize = 50, ...tableProps }) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const containerRef = useRef(null);
  const lastIndex = Math.max(Math.ceil(rows.length / pageSize) - 1, 0);
  const pageIndex = Math.min(requestedIndex, lastIndex);
  const start = pageIndex * pageSize;
  const pageRows = rows.slice(start, start + pageSize);

  function showPage(index) {
    setRequestedIndex(index);
    containerRef.current.focus({ preventScroll: true });
    containerRef.current.scrollIntoView();
  }

  return (
    <div ref={containerRef} tabIndex={-1} className="scroll-mt-6 outline-none">
      <Table label={label} rows={pageRows} {...tableProps} />
      {lastIndex > 0 && (
        <nav aria-label={`${label} pages`} className="mt-3 flex items-center justify-end gap-1">
          <p aria-live="polite" className="mr-2 text-text-secondary tabular-nums">
            {formatNumber(start + 1)}–{formatNumber(start + pageRows.length)} of{' '}
            {formatNumber(rows.length)}
          </p>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={pageIndex === 0}
            onClick={() => showPage(pageIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={pageIndex === lastIndex}
            onClick={() => showPage(pageIndex + 1)}
          />
        </nav>
      )}
    </div>
  );
}
