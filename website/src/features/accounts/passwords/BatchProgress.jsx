import { Pause, Play } from 'lucide-react';
import { useState } from 'react';

import { getErrorMessage } from '../../../appModules.js';
import { Button, Card, Notice } from '../../../components/index.js';
import { formatNumber } from '../formatCount.js';

/** `run` comes from usePasswordBatch. `label` is such as "Creating accounts". */
export default function BatchProgress({ label, run }) {
  const { results, totalCount, isRunning, error } = run;
  const [isPauseRequested, setIsPauseRequested] = useState(false);

  function togglePause() {
    setIsPauseRequested(isRunning);
    if (isRunning) run.stop();
    else run.resume();
  }

  return (
    <Card isRaised className="flex flex-col gap-4 p-5 medium:p-6">
      <div className="flex flex-wrap items-baseline justify-between gap-x-4">
        <h2 className="text-heading">{isRunning ? label : 'Paused'}</h2>
        <p className="text-body-strong tabular-nums">
          {formatNumber(results.length)} of {formatNumber(totalCount)}
        </p>
      </div>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={results.length}
        aria-valuemax={totalCount}
        className="h-4 overflow-hidden rounded-pill bg-divider"
      >
        <div
          className={`h-full min-w-4 rounded-pill bg-accent-stage transition-[width] duration-progress ${isRunning ? 'motion-safe:animate-pulse' : ''}`}
          style={{ width: `${(100 * results.length) / totalCount}%` }}
        />
      </div>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="text-text-secondary">
          {isRunning
            ? 'Keep this tab open. The passwords come next.'
            : 'Nothing is lost. Continue picks up where it stopped.'}
        </p>
        <Button
          size="small"
          variant={isRunning ? 'secondary' : 'primary'}
          icon={isRunning ? Pause : Play}
          isLoading={isRunning && isPauseRequested}
          onClick={togglePause}
        >
          {isRunning ? 'Pause' : 'Continue'}
        </Button>
      </div>
    </Card>
  );
}
