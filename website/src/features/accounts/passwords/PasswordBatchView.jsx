import { Check } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { useBlocker } from 'react-router';

import { Button, PageHeader } from '../../../components/index.js';
import { useServices } from '../../../session/ServicesContext.js';
import { formatCount } from '../formatCount.js';
import BatchProgress from './BatchProgress.jsx';
import LeaveDialog from './LeaveDialog.jsx';
import NewPasswords from './NewPasswords.jsx';
import { usePasswordBatch } from './usePasswordBatch.js';

function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const warnOfUnload = event => event.preventDefault();
    window.addEventListener('beforeunload', warnOfUnload);
    return () => window.removeEventListener('beforeunload', warnOfUnload);
  }, [isEnabled]);
}

function useIdleNotice(unsavedCount) {
  const { session } = useServices();
  useEffect(() => {
    if (unsavedCount === 0) return undefined;
    session.setIdleNotice(
      `${formatCount(unsavedCount, 'new password')} hadn’t been saved. Sign in and open Accounts to make new ones.`
    );
    return () => session.setIdleNotice(null);
  }, [session, unsavedCount]);
}

function getLeaveWarning({ isRunning, unsavedCount }) {
  if (isRunning) return 'It hasn’t finished, and the passwords made so far would be lost.';
  if (unsavedCount === 0) return null;
  return `You haven’t downloaded, printed or copied ${formatCount(unsavedCount, 'password')}. You would have to reset them.`;
}

/**
 * Runs `batch` as the whole page: its progress, `renderSummary(results)` and its new passwords. It
 * asks before anything that would lose a password.
 */
export default function PasswordBatchView({ batch, title, progressLabel, renderSummary, onClose }) {
  const run = usePasswordBatch(batch);
  const summary = run.isComplete && renderSummary(run.results);
  const [isClosing, setIsClosing] = useState(false);
  const leaveWarning = getLeaveWarning(run);
  const blocker = useBlocker(
    ({ nextLocation }) => leaveWarning !== null && !nextLocation.state?.isLeaveConfirmed
  );
  const containerRef = useRef(null);
  useUnloadWarning(leaveWarning !== null);
  useIdleNotice(run.unsavedCount);

  // The button that had the focus is gone when the view opens, and again when the batch completes.
  useEffect(() => {
    containerRef.current.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [run.isComplete]);

  function cancelLeaving() {
    setIsClosing(false);
    blocker.reset?.();
  }

  return (
    <div ref={containerRef} tabIndex={-1} className="outline-none">
      <PageHeader eyebrow="Accounts" title={title}>
        {!run.isRunning && (
          <Button
            variant={leaveWarning || !run.isComplete ? 'secondary' : 'primary'}
            icon={Check}
            className="grow"
            onClick={() => (leaveWarning ? setIsClosing(true) : onClose())}
          >
            Done
          </Button>
        )}
      </PageHeader>
      <div className="flex flex-col gap-6">
        {!run.isComplete && <BatchProgress label={progressLabel} run={run} />}
        {!run.isRunning && run.newPasswords.length > 0 ? (
          <NewPasswords accounts={run.newPasswords} onSaved={run.markSaved}>
            {summary}
          </NewPasswords>
        ) : (
          summary
        )}
      </div>
      {(isClosing || blocker.state === 'blocked') && (
        <LeaveDialog
          message={leaveWarning}
          onLeave={isClosing ? onClose : blocker.proceed}
          onStay={cancelLeaving}
        />
      )}
    </div>
  );
}
