import { createClassroomSession } from '@chalkbell/client/classroom/createClassroomSession';
import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { watchStore } from '@chalkbell/client/classroom/watchStore';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { REVOCATION_REASONS } from '@chalkbell/functions/shared/revocation';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount, useServices } from '../../context';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { saveRecentClass } from '../scan/recentClasses';
import { showErrorToast } from './showErrorToast';
import { useDeviceState } from './useDeviceState';

const LEAVE_TIMEOUT_MS = 3_000;

// Joining again cannot help after these, so the user returns to Scan.
const FINAL_JOIN_REASONS = [
  ...REVOCATION_REASONS,
  ErrorReason.BROADCAST_CLASSROOM,
  ErrorReason.CLASSROOM_ENDED,
  ErrorReason.CLASSROOM_NOT_FOUND,
];

const selectHasJoined = state => state.self !== null;
const selectIsClosed = state => state.connectionState === ConnectionState.CLOSED;

function createNotice(reason) {
  const tone = reason === ErrorReason.LESSON_FINISHED ? 'info' : 'error';
  return { message: getErrorMessage({ reason }), tone };
}

/** Joins the classroom while the screen is mounted, and navigates away when the visit ends. */
export function useClassroomVisit({ summary, classRole, shouldReplaceLead }) {
  const navigation = useNavigation();
  const { backend, createLiveMedia } = useServices();
  const { signOut } = useAccount();
  const [joinError, setJoinError] = useState(null);
  const isSwitchingAccount = useRef(false);
  const [session] = useState(() =>
    createClassroomSession({
      backend,
      createLiveMedia,
      roomId: summary.roomId,
      sessionId: randomUUID(),
      onCaptureError: showErrorToast,
    })
  );
  useDeviceState(session);

  function returnToScan(reason) {
    if (REVOCATION_REASONS.includes(reason)) signOut();
    navigation.popTo('Scan', { notice: reason ? createNotice(reason) : undefined });
  }

  function handleJoinError(error) {
    if (selectIsClosed(session.store.getState())) return;
    if (error.reason === ErrorReason.LEAD_TAKEN) {
      const { leadName } = error.details;
      navigation.replace('RoleChoice', { summary: { ...summary, leadName } });
    } else if (FINAL_JOIN_REASONS.includes(error.reason)) {
      returnToScan(error.reason);
    } else {
      setJoinError(error);
    }
  }

  function joinClass() {
    session.join({ classRole, shouldReplaceLead }).catch(handleJoinError);
  }

  function retryJoin() {
    setJoinError(null);
    joinClass();
  }

  /** Leaves first, while the account's token still exists. */
  async function switchAccount() {
    isSwitchingAccount.current = true;
    await pTimeout(session.leave(), { milliseconds: LEAVE_TIMEOUT_MS, message: false });
    await signOut();
    navigation.replace('SignIn', { summary });
  }

  const handleMount = useEffectEvent(joinClass);
  const handleJoined = useEffectEvent(() =>
    saveRecentClass(session.store.getState().accountId, summary)
  );
  const handleClosed = useEffectEvent(() => {
    if (!isSwitchingAccount.current) returnToScan(session.store.getState().closeReason);
  });

  useEffect(() => {
    const stopWatchingJoin = watchStore(session.store, selectHasJoined, () => handleJoined());
    const stopWatchingClose = watchStore(session.store, selectIsClosed, () => handleClosed());
    handleMount();
    return () => {
      stopWatchingJoin();
      stopWatchingClose();
      session.leave();
    };
  }, [session]);

  return { session, joinError, retryJoin, switchAccount };
}
