import { ImportFileError, MissingRoleError } from '@chalkbell/client/accountImport/importFileError';
import { Upload } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';

import { Button, Notice, PageHeader, SkeletonRows } from '../../../components/index.js';
import { formatCount } from '../formatCount.js';
import FileChooser from './FileChooser.jsx';
import ImportPreview from './ImportPreview.jsx';
import RoleQuestion from './RoleQuestion.jsx';
import { useAccountFile } from './useAccountFile.js';

const UNREADABLE_FILE_MESSAGE = 'Close it in other programs, then choose it again.';

/** The steps before an import: choosing a file, its role and the preview. */
export default function ImportSetup({ onImport }) {
  const [{ file, defaultRole }, setSource] = useState({ file: null });
  const { data: contents, error, isLoading } = useAccountFile(file, defaultRole);
  const needsRole = error instanceof MissingRoleError;

  function renderStep() {
    if (contents) return <ImportPreview contents={contents} />;
    if (needsRole)
      return <RoleQuestion onChoose={role => setSource({ file, defaultRole: role })} />;
    if (file && isLoading) return <SkeletonRows label="Reading the file" />;
    return (
      <>
        {error && (
          <Notice tone="danger" className="mb-6">
            <p className="text-body-strong">Couldn’t import {file.name}</p>
            {error instanceof ImportFileError ? error.message : UNREADABLE_FILE_MESSAGE}
          </Notice>
        )}
        <FileChooser onChoose={chosenFile => setSource({ file: chosenFile })} />
      </>
    );
  }

  const hasFile = Boolean(contents) || needsRole;
  const eyebrow = (
    <p className="wrap-anywhere">
      <Link to="/accounts" className="-my-3 inline-block py-3 underline underline-offset-2">
        Accounts
      </Link>
      {hasFile && ` / ${file.name}`}
    </p>
  );

  return (
    <>
      <PageHeader eyebrow={eyebrow} title="Import accounts">
        {hasFile && (
          <Button variant="secondary" onClick={() => setSource({ file: null })} className="grow">
            Choose another file
          </Button>
        )}
        {contents?.accounts.length > 0 && (
          <Button icon={Upload} onClick={() => onImport(contents)} className="grow">
            Import {formatCount(contents.accounts.length, 'account')}
          </Button>
        )}
      </PageHeader>
      {renderStep()}
    </>
  );
}
