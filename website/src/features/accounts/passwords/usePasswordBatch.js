import { confirmPasswordsSaved } from '@chalkbell/client/admin/adminActions';
import { selectNewPasswords } from '@chalkbell/client/admin/passwordBatch';
import { logError } from '@chalkbell/client/logger';
import { useEffect, useState } from 'react';

import { reportActivity } from '../../../session/idleTimer.js';
import { useServices } from '../../../session/ServicesContext.js';

/** Runs `batch` from createPasswordBatch while the component is mounted. */
export function usePasswordBatch(batch) {
  const { backend } = useServices();
  const [attempt, setAttempt] = useState(() => ({ controller: new AbortController() }));
  const [outcome, setOutcome] = useState(null);
  const [results, setResults] = useState(batch.getResults);
  const [savedIds, setSavedIds] = useState(() => new Set());

  useEffect(() => {
    const unmountController = new AbortController();
    const finishAttempt = error => {
      if (!unmountController.signal.aborted) setOutcome({ attempt, error });
    };
    function handleResults() {
      setResults(batch.getResults());
      // Keeps the idle timer from signing the admin out during a long import.
      reportActivity();
    }
    batch
      .run({
        signal: AbortSignal.any([unmountController.signal, attempt.controller.signal]),
        onResults: handleResults,
      })
      .then(() => finishAttempt(null), finishAttempt);
    return () => unmountController.abort();
  }, [batch, attempt]);

  /** If the call fails, the account list only warns about passwords that are in fact saved. */
  function markSaved(accounts) {
    setSavedIds(ids => new Set([...ids, ...accounts.map(({ id }) => id)]));
    confirmPasswordsSaved(backend, batch.batchId, accounts).catch(error =>
      logError('confirmPasswordsSaved failed', error)
    );
  }

  const isComplete = results.length === batch.totalCount;
  const isRunning = !isComplete && outcome?.attempt !== attempt;
  const newPasswords = selectNewPasswords(results);
  return {
    results,
    totalCount: batch.totalCount,
    isComplete,
    isRunning,
    error: isRunning ? null : outcome?.error,
    newPasswords,
    unsavedCount: newPasswords.filter(({ id }) => !savedIds.has(id)).length,
    markSaved,
    stop: () => attempt.controller.abort(),
    resume: () => setAttempt({ controller: new AbortController() }),
  };
}
