import {
  MAX_FILE_MEGABYTE_COUNT,
  MAX_ROW_COUNT,
} from '@chalkbell/client/accountImport/readAccountFile';
import { Download, FileSpreadsheet } from 'lucide-react';
import { useRef, useState } from 'react';

import { Button, Card, IconTile } from '../../../components/index.js';
import { formatNumber } from '../formatCount.js';
import { downloadTemplate } from './downloadTemplate.js';

const COLUMN_HINTS = [
  ['Account ID', 'What they type to sign in. “Username” works too.'],
  ['Name', 'Or “First name” and “Last name”, in any script.'],
  ['Role', 'Student or teacher. Without it, you choose one for the whole file.'],
  ['Class', 'Optional. It sorts the password slips and filters the list.'],
  ['Password', 'Optional. Chalkbell makes the missing ones.'],
];

export default function FileChooser({ onChoose }) {
  const inputRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    const [file] = event.dataTransfer.files;
    if (file) onChoose(file);
  }

  function handleChange({ target }) {
    const [file] = target.files;
    // Otherwise choosing the same file again, after correcting it, sends no change event.
    target.value = '';
    if (file) onChoose(file);
  }

  return (
    <div className="grid gap-6 expanded:grid-cols-[3fr_2fr]">
      <div
        onDragOver={handleDragOver}
        onDragLeave={() => setIsDragging(false)}
        onDrop={handleDrop}
        className={`flex flex-col items-center justify-center rounded-large border-regular border-dashed border-border px-6 py-12 text-center ${isDragging ? 'bg-accent-courseware' : 'bg-accent-courseware-tint'}`}
      >
        <IconTile icon={FileSpreadsheet} isLarge />
        <h2 className="mt-4 text-heading">Drop a spreadsheet here</h2>
        <p className="mt-1 text-text-secondary">
          CSV or .xlsx, up to {formatNumber(MAX_ROW_COUNT)} rows and {MAX_FILE_MEGABYTE_COUNT}
          &nbsp;MB
        </p>
        <Button onClick={() => inputRef.current.click()} className="mt-5">
          Choose a file
        </Button>
        <input
          ref={inputRef}
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          hidden
          onChange={handleChange}
        />
      </div>
      <Card className="p-5 medium:p-6">
        <h2 className="text-heading">What the file needs</h2>
        <p className="mt-1 text-text-secondary">
          OneRoster and School Data Sync exports work as they are.
        </p>
        <dl className="my-4">
          {COLUMN_HINTS.map(([title, hint]) => (
            <div key={title} className="flex gap-3 border-t-thin border-divider py-2.5">
              <dt className="w-24 shrink-0 text-body-strong">{title}</dt>
              <dd className="text-text-secondary">{hint}</dd>
            </div>
          ))}
        </dl>
        <Button variant="secondary" size="small" icon={Download} onClick={downloadTemplate}>
          Download template
        </Button>
      </Card>
    </div>
  );
}
