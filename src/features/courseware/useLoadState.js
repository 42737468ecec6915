import { useEffect, useState } from 'react';

import { useIsConnected } from '../classroom/ClassroomContext';

// A request that hangs raises no error of its own.
const LOAD_TIMEOUT_MS = 30_000;

const INITIAL_REPORT = { status: 'loading' };

/**
 * Tracks a viewer's reports for the current `page`. `status` is `loading`, `shown` or `failed`.
 * `attemptNumber` is the viewer's key: `retry` raises it, and so does reconnecting after a failure.
 */
export function useLoadState(page) {
  const isConnected = useIsConnected();
  const [report, setReport] = useState(INITIAL_REPORT);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const isReportCurrent = (report.page ?? page) === page;
  const status = isReportCurrent ? report.status : 'loading';

  function retry() {
    setReport(INITIAL_REPORT);
    setAttemptNumber(attemptNumber + 1);
  }

  const [wasConnected, setWasConnected] = useState(isConnected);
  if (wasConnected !== isConnected) {
    setWasConnected(isConnected);
    if (isConnected && status === 'failed') retry();
  }

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setReport({ status: 'failed', page }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attemptNumber, page, status]);

  return { status, aspectRatio: report.aspectRatio, attemptNumber, setReport, retry };
}
