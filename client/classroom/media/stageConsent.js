import { STAGE_NOTICE_DURATION_MS } from '@chalkbell/functions/shared/limits';

import { setParticipantStage } from '../../callables.js';
import { getServerTimeMs } from '../classroomStore.js';
import { ConnectionState } from '../connection/connectionMachine.js';
import { getLowerStage, selectIsCapturePaused } from '../selectors.js';
import { watchStore } from '../watchStore.js';

function selectGrant({ self }) {
  return { stage: self?.stage ?? 'none', stageStartedAtMs: self?.stageStartedAtMs };
}

function selectCanSeeNotice(state) {
  return state.connectionState === ConnectionState.CONNECTED && !selectIsCapturePaused(state);
}

/**
 * Decides when a stage grant may start capture. A grant that the user did not ask for, or could not
 * see arrive, waits behind `stageNotice`: `{stage, deadlineMs}`, with `deadlineMs` on the device's
 * clock, and null while the notice cannot be seen.
 */
export function createStageConsent(context) {
  const { accountId, backend, roomId, store } = context;
  let noticeTimer = null;
  // On the server's clock, and Infinity while a notice cannot be seen.
  let visibleSinceMs = Infinity;

  function acceptStage(acceptedStage) {
    clearTimeout(noticeTimer);
    // A turn on video starts from the camera that the notice previews.
    store.setState({ acceptedStage, stageNotice: null, facing: 'front', isCameraOff: false });
  }

  function startNotice(stage) {
    clearTimeout(noticeTimer);
    const canSeeNotice = visibleSinceMs !== Infinity;
    if (canSeeNotice) noticeTimer = setTimeout(() => acceptStage(stage), STAGE_NOTICE_DURATION_MS);
    const deadlineMs = canSeeNotice ? Date.now() + STAGE_NOTICE_DURATION_MS : null;
    store.setState({ stageNotice: { stage, deadlineMs } });
  }

  function applyGrant({ stage, stageStartedAtMs }) {
    const { acceptedStage, self } = store.getState();
    const isStepDown = stage !== acceptedStage && getLowerStage(stage, acceptedStage) === stage;
    // A suspended app receives a grant only after it has returned, hence the grant's own time.
    const isExpected = !self.needsStageNotice && stageStartedAtMs >= visibleSinceMs;
    if (stage === 'none' || isStepDown || isExpected) {
      acceptStage(stage);
      return;
    }
    // The same stage again means that the user was taken off it during an outage.
    if (stage === acceptedStage) acceptStage('none');
    startNotice(stage);
  }

  function applyVisibility(canSeeNotice) {
    const state = store.getState();
    visibleSinceMs = canSeeNotice ? getServerTimeMs(state) : Infinity;
    if (state.stageNotice) startNotice(state.stageNotice.stage);
  }

  /** Moves the user to `voice` or `none`. Capture follows at once, even if the call then fails. */
  async function lowerOwnStage(stage) {
    acceptStage(stage);
    await setParticipantStage(backend, { roomId, participantId: accountId, stage });
  }

  context.onClose(watchStore(store, selectGrant, applyGrant));
  context.onClose(watchStore(store, selectCanSeeNotice, applyVisibility));
  context.onClose(() => clearTimeout(noticeTimer));

  return { lowerOwnStage };
}
