/** The fields of `playback/current` that copy the courseware record, which students cannot read. */
export function getFileFields({ id, name, kind, fileKey, pageCount, durationSec }) {
  return { coursewareId: id, name, kind, fileKey, pageCount, durationSec };
}

/** `playback/current` while nothing plays. */
export const STOPPED_PLAYBACK = Object.freeze({
  coursewareId: null,
  name: null,
  kind: null,
  fileKey: null,
  pageCount: null,
  durationSec: null,
  page: 1,
  positionSec: 0,
  playing: false,
});
