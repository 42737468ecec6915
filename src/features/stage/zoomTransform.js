// A transform is `{scale, x, y}` around the centre of a frame. A frame is `{width, height}` of the
// view, and the `aspectRatio` of the content that is fitted into it, if that is known.

// Enough for a portrait page to fill the width of a phone in landscape, with some to spare.
const MAX_SCALE = 5;

export const FIT_TRANSFORM = { scale: 1, x: 0, y: 0 };

function clampOffset(offset, contentLength, viewLength) {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Keeps the content from leaving the view. */
function clampTransform({ scale, x, y }, { width, height, aspectRatio }) {
  'worklet';
  const contentWidth = aspectRatio ? Math.min(width, height * aspectRatio) : width;
  const contentHeight = aspectRatio ? contentWidth / aspectRatio : height;
  return {
    scale,
    x: clampOffset(x, contentWidth * scale, width),
    y: clampOffset(y, contentHeight * scale, height),
  };
}

/** Scales by `factor`, and keeps the content under `focalPoint`, in the view's coordinates, still. */
export function scaleTransform(transform, factor, focalPoint, frame) {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  const x = focalX - (focalX - transform.x) * ratio;
  const y = focalY - (focalY - transform.y) * ratio;
  return clampTransform({ scale, x, y }, frame);
}

export function panTransform({ scale, x, y }, change, frame) {
  'worklet';
  return clampTransform({ scale, x: x + change.x, y: y + change.y }, frame);
}

/** The same scale, with the content's top edge in view. */
export function getTopTransform(transform, frame) {
  return clampTransform({ ...transform, y: Infinity }, frame);
}
