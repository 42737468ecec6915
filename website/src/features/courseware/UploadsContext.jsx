import { createUploadQueue, isUploadActive } from '@chalkbell/client/courseware/uploadQueue';
import { createFileStore } from '@chalkbell/client/files/fileStore';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { reportActivity } from '../../session/idleTimer.js';
import { useServices } from '../../session/ServicesContext.js';
import { createRandomId } from '../../utils/createRandomId.js';

const UploadsContext = createContext(null);

function createUploadServices(backend) {
  const fileStore = createFileStore(backend);
  return { fileStore, queue: createUploadQueue({ backend, fileStore, createId: createRandomId }) };
}

/** Above the pages, so that uploads continue while the teacher browses. Signing out stops them. */
export function UploadsProvider({ children }) {
  const { backend } = useServices();
  const [services] = useState(() => createUploadServices(backend));
  const { queue } = services;

  useEffect(() => {
    function confirmUnload(event) {
      if (queue.store.getState().uploads.some(isUploadActive)) event.preventDefault();
    }
    window.addEventListener('beforeunload', confirmUnload);
    // A large video can take longer than the idle timeout.
    const unsubscribe = queue.store.subscribe(reportActivity);
    return () => {
      window.removeEventListener('beforeunload', confirmUnload);
      unsubscribe();
      queue.abortTransfers();
    };
  }, [queue]);

  return <UploadsContext value={services}>{children}</UploadsContext>;
}

export function useFileStore() {
  return use(UploadsContext).fileStore;
}

/** Returns the queue's actions, and the `uploads` of one classroom. */
export function useUploads(roomId) {
  const { queue } = use(UploadsContext);
  const { uploads } = useStore(queue.store);
  return { ...queue, uploads: uploads.filter(upload => upload.roomId === roomId) };
}
