import { query, where } from 'firebase/firestore';
import pLimit from 'p-limit';

import { defineCallable } from '../../callables.js';
import { createFileStore } from '../../files/fileStore.js';
import { getCollectionReference } from '../documents.js';
import { watchStore } from '../watchStore.js';
import { startPhotoTimer } from './photoTimer.js';
import { selectCanViewPhotos } from './selectors.js';

const setInspection = defineCallable('setInspection');

function selectGalleryStartMs(state) {
  return selectCanViewPhotos(state) ? state.classroom.inspectionStartedAtMs : null;
}

/** Photo inspection: the lead's switch and `inspectionPhotos`, and the student's timer. */
export function createInspection(context) {
  const { backend, listeners, roomId, store } = context;
  const fileStore = createFileStore(backend);
  // Two quick taps on the switch must reach the server in order.
  const runInOrder = pLimit(1);

  function watchPhotos(startedAtMs) {
    listeners.stop('inspectionPhotos');
    store.setState({ inspectionPhotos: null });
    if (startedAtMs === null) return;

    const lessonPhotos = query(
      getCollectionReference(context, 'inspectionPhotos'),
      where('lessonId', '==', store.getState().lessonId)
    );
    listeners.watchQuery(
      'inspectionPhotos',
      lessonPhotos,
      // Photos from before inspection was last turned on would pass for current ones.
      photos =>
        store.setState({
          inspectionPhotos: photos.filter(photo => photo.takenAtMs >= startedAtMs),
        }),
      { isLeadOnly: true }
    );
  }

  context.onClose(watchStore(store, selectGalleryStartMs, watchPhotos));

  return {
    setInspectionOn: inspectionOn =>
      runInOrder(() => setInspection(backend, { roomId, inspectionOn })),
    /** Resolves to the JPEG bytes of one of `inspectionPhotos`. */
    downloadPhoto: photo => fileStore.get(photo.fileKey),
    /** No photo is taken without a camera. Returns a function that detaches it. */
    attachPhotoCamera: takePhoto => startPhotoTimer(context, fileStore, takePhoto),
  };
}
