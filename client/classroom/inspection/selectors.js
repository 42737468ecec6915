import { ConnectionState } from '../connection/connectionMachine.js';
import { selectIsCapturePaused, selectIsLead, selectIsLive, selectOwnStage } from '../selectors.js';

function selectIsInspectionOn(state) {
  return selectIsLive(state) && state.classroom.inspectionOn;
}

export function selectCanViewPhotos(state) {
  return selectIsInspectionOn(state) && selectIsLead(state);
}

/** True whenever selectCanTakePhoto is. */
export function selectIsIndicatorVisible(state) {
  return selectIsInspectionOn(state) && !selectIsLead(state);
}

export function selectCanTakePhoto(state) {
  return (
    selectIsIndicatorVisible(state) &&
    state.self?.classRole === 'student' &&
    state.self.connected &&
    state.connectionState === ConnectionState.CONNECTED &&
    state.permissions?.hasCameraAccess === true &&
    !selectIsCapturePaused(state)
  );
}

export function selectInspectionSchedule({ classroom }) {
  const { inspectionStartedAtMs, inspectionIntervalSec } = classroom;
  return { inspectionStartedAtMs, inspectionIntervalSec };
}

/**
 * Where a photo comes from: `{videoSource}` for the live video, `{videoSource: null}` for the front
 * camera, or null when the stage owns the camera and is not sending its front side.
 */
export function selectPhotoSource(state) {
  const { self, stageNotice, localVideo, facing } = state;
  if (self.stage !== 'video' && !localVideo) return { videoSource: null };
  const isSendingVideo = selectOwnStage(state) === 'video' && !stageNotice && localVideo !== null;
  return isSendingVideo && facing === 'front' ? { videoSource: localVideo } : null;
}

/** The connected students by name, each with their latest `photo` or null. Null while loading. */
export function getGalleryEntries({ rosterPage, inspectionPhotos }) {
  if (!rosterPage || !inspectionPhotos) return null;
  const photoById = new Map(inspectionPhotos.map(photo => [photo.id, photo]));
  return rosterPage
    .filter(participant => participant.classRole === 'student')
    .map(({ id, displayName, hasCameraAccess }) => ({
      id,
      displayName,
      hasCameraAccess,
      photo: (hasCameraAccess && photoById.get(id)) || null,
    }));
}
