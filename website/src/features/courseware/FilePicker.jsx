import { KIND_BY_EXTENSION } from '@chalkbell/functions/shared/coursewareUploads';
import { useRef } from 'react';

import { Button } from '../../components/index.js';

const ACCEPTED_EXTENSIONS = [...KIND_BY_EXTENSION.keys()].map(extension => `.${extension}`).join();

/** A button that opens the browser's file picker, and passes the chosen files to `onFiles`. */
export default function FilePicker({ onFiles, ...buttonProps }) {
  const inputRef = useRef(null);

  function submitChosenFiles({ target }) {
    if (target.files.length > 0) onFiles([...target.files]);
    // Otherwise choosing the same file again would fire no change event.
    target.value = '';
  }

  return (
    <>
      <Button size="small" onClick={() => inputRef.current.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        hidden
        multiple
        accept={ACCEPTED_EXTENSIONS}
        onChange={submitChosenFiles}
      />
    </>
  );
}
