import { useState } from 'react';

import { showErrorToast } from './showErrorToast';

/** Returns `[run, isRunning]` for an asynchronous `action`. A rejection is shown as a toast. */
export function useAction(action) {
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments) {
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error);
    }
    setIsRunning(false);
  }

  return [run, isRunning];
}
