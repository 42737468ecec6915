import { STAGE_NOTICE_DURATION_MS } from '@chalkbell/functions/shared/limits';

import { setParticipantStage } from '../../callables.js';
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

  function acceptStage(acceptedStage) {
    clearTimeout(noticeTimer);
    // The next turn on video starts from the camera that the notice previews.
    const cameraDefaults = acceptedStage === 'video' ? {} : { facing: 'front', isCameraOff: false };
    store.setState({ acceptedStage, stageNotice: null, ...cameraDefaults });
  }

  function startNotice(stage) {
    clearTimeout(noticeTimer);
    const canSeeNotice = selectCanSeeNotice(store.getState());
    if (canSeeNotice) noticeTimer = setTimeout(() => acceptStage(stage), STAGE_NOTICE_DURATION_MS);
    const deadlineMs = canSeeNotice ? Date.now() + STAGE_NOTICE_DURATION_MS : null;
    store.setState({ stageNotice: { stage, deadlineMs } });
  }

  function applyGrant({ stage }) {
    const state = store.getState();
    const isAlreadyAccepted = getLowerStage(stage, state.acceptedStage) === stage;
    const isExpected = !state.self.needsStageNotice && selectCanSeeNotice(state);
    if (isAlreadyAccepted || isExpected) acceptStage(stage);
    else startNotice(stage);
  }

  function restartNotice() {
    const { stageNotice } = store.getState();
    if (stageNotice) startNotice(stageNotice.stage);
  }

  /** Moves the user to `voice` or `none`. Capture follows at once, even if the call then fails. */
  async function lowerOwnStage(stage) {
    acceptStage(stage);
    await setParticipantStage(backend, { roomId, participantId: accountId, stage });
  }

  context.onClose(watchStore(store, selectGrant, applyGrant));
  context.onClose(watchStore(store, selectCanSeeNotice, restartNotice));
  context.onClose(() => clearTimeout(noticeTimer));

  return { lowerOwnStage };
}
