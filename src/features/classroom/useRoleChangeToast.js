import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { watchStore } from '@chalkbell/client/classroom/watchStore';
import { useEffect } from 'react';

import { showToast } from '../../components';
import { useSession } from './ClassroomContext';

/** Tells a lead who has been replaced why their controls changed. */
export function useRoleChangeToast() {
  const { store } = useSession();
  useEffect(
    () =>
      watchStore(store, selectIsLead, isLead => {
        if (!isLead) showToast({ message: 'Another teacher is leading now. You’re observing.' });
      }),
    [store]
  );
}
