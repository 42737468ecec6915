import { readAccountFile } from '@chalkbell/client/accountImport/readAccountFile';
import { useCallback } from 'react';

import { useSubscription } from '../../../utils/useSubscription.js';

/** Reads `file`, again whenever `defaultRole` changes. Without a file, `data` is null. */
export function useAccountFile(file, defaultRole) {
  return useSubscription(
    useCallback(
      (onData, onError) => {
        if (file) readAccountFile(file, { defaultRole }).then(onData, onError);
        else onData(null);
      },
      [file, defaultRole]
    )
  );
}
