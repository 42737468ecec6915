import {
  createBroadcastSession,
  selectCloseReason,
} from '@chalkbell/client/broadcast/createBroadcastSession';
import { watchLeadName } from '@chalkbell/client/broadcast/watchLeadName';
import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { watchStore } from '@chalkbell/client/classroom/watchStore';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { REVOCATION_REASONS } from '@chalkbell/functions/shared/revocation';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount, useServices } from '../../context';
import { showErrorToast } from '../classroom/showErrorToast';
import { useDeviceState } from '../classroom/useDeviceState';
import { createErrorNotice } from '../joining/joinSteps';
import { saveRecentClass } from '../scan/recentClasses';

const ENDED_NOTICE = { message: 'Your broadcast has ended', tone: 'info' };

const selectIsClosed = state => state.connectionState === ConnectionState.CLOSED;

/**
 * Owns the capture and the session while the screen is mounted, and returns to Scan when the
 * session closes. `leadName` is the other teacher who is live, or null.
 */
export function useBroadcastVisit(summary) {
  const navigation = useNavigation();
  const { backend, createBroadcastCapture } = useServices();
  const { signOut } = useAccount();
  const [leadName, setLeadName] = useState(summary.leadName ?? null);
  const [capture] = useState(() => createBroadcastCapture());
  const [session] = useState(() =>
    createBroadcastSession({ backend, capture, roomId: summary.roomId, sessionId: randomUUID() })
  );
  useDeviceState(session);
  useEffect(() => watchLeadName(backend, summary.roomId, setLeadName), [backend, summary.roomId]);

  function returnToScan(notice) {
    if (REVOCATION_REASONS.includes(notice?.reason)) signOut();
    navigation.popTo('Scan', { notice });
  }

  async function goLive(options) {
    try {
      await session.goLive(options);
      saveRecentClass(session.store.getState().accountId, summary);
    } catch (error) {
      if (selectIsClosed(session.store.getState())) return;
      const notice = createErrorNotice(error);
      if (error.reason === ErrorReason.LEAD_TAKEN) setLeadName(error.details.leadName);
      else if (notice.isFinal) returnToScan(notice);
      else showErrorToast(error);
    }
  }

  const handleClosed = useEffectEvent(() => {
    const state = session.store.getState();
    const reason = selectCloseReason(state);
    if (reason) returnToScan({ ...createErrorNotice({ reason }), isFinal: false });
    else returnToScan(state.lessonId ? ENDED_NOTICE : undefined);
  });

  useEffect(() => {
    const stopWatching = watchStore(session.store, selectIsClosed, () => handleClosed());
    return () => {
      stopWatching();
      session.leave();
    };
  }, [session]);

  return { capture, session, leadName, goLive };
}
