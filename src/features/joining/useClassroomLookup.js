import { getClassroomSummary } from '@chalkbell/client/callables';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAccount, useServices } from '../../context';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { createErrorNotice, getJoinStep, openJoinStep } from './joinSteps';

/**
 * `openClassroom(roomId)` looks the classroom up and goes to the next step of joining, or calls
 * `onNotice(notice, roomId)`. A later lookup, or leaving the screen, discards the result.
 */
export function useClassroomLookup({ onNotice }) {
  const navigation = useNavigation();
  const { backend } = useServices();
  const { getAccount } = useAccount();
  const [pendingRoomId, setPendingRoomId] = useState(null);
  const latestRequestId = useRef(0);

  const cancelLookup = useCallback(() => {
    latestRequestId.current += 1;
    setPendingRoomId(null);
  }, []);
  useFocusEffect(useCallback(() => cancelLookup, [cancelLookup]));

  async function openClassroom(roomId) {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setPendingRoomId(roomId);

    const step = await getClassroomSummary(backend, { roomId }).then(
      summary => getJoinStep({ summary, account: getAccount() }),
      error => ({ notice: createErrorNotice(error) })
    );
    if (requestId !== latestRequestId.current) return;

    setPendingRoomId(null);
    // Only Scan can offer to open the viewer.
    if (step.notice && !step.notice.watchRoomId) {
      playErrorHaptic();
      onNotice(step.notice, roomId);
    } else {
      playSuccessHaptic();
      openJoinStep(navigation, step);
    }
  }

  return { openClassroom, cancelLookup, pendingRoomId };
}
