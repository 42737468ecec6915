import { findOwnResponse } from '@chalkbell/client/classroom/activities/results';

import { showToast } from '../../components';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

function selectStatus({ checkIn, accountId }) {
  if (!checkIn?.responses) return 'loading';
  if (findOwnResponse(checkIn, accountId)) return 'present';
  if (checkIn.pendingResponse) return 'sending';
  return checkIn.phase === 'open' ? 'waiting' : 'missed';
}

/** The user's part in the latest check-in: `loading`, `waiting`, `sending`, `present` or `missed`. */
export function useOwnCheckIn() {
  const session = useSession();
  const checkIn = useClassroom(state => state.checkIn);
  const status = useClassroom(selectStatus);

  function markPresent() {
    session
      .markPresent()
      .catch(() => showToast({ message: 'Your check-in wasn’t sent.', tone: 'error' }));
  }

  return { checkIn, status, markPresent };
}
