import { createViewerSession } from '@chalkbell/client/broadcast/viewer/createViewerSession';
import { useEffect, useState } from 'react';

import { useServices } from '../../session/ServicesContext.js';
import { useIsOnline } from '../../utils/useIsOnline.js';

/** Watches `roomId` while the component is mounted. Returns null during the first render. */
export function useViewerSession(roomId) {
  const { backend, createLiveMedia } = useServices();
  const isOnline = useIsOnline();
  const [session, setSession] = useState(null);

  useEffect(() => {
    // A stopped session cannot start again, so each run of this effect needs its own.
    const newSession = createViewerSession({ backend, createLiveMedia, roomId });
    newSession.start();
    // eslint-disable-next-line react-hooks/set-state-in-effect
    setSession(newSession);
    return newSession.stop;
  }, [backend, createLiveMedia, roomId]);

  useEffect(() => session?.setOnline(isOnline), [session, isOnline]);

  return session;
}
