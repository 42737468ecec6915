import { defineInt } from 'firebase-functions/params';

import { DEFAULT_VIEWER_LIMIT } from '../../shared/broadcast.js';

const viewerLimit = defineInt('BROADCAST_VIEWER_LIMIT', {
  description: 'The most accounts that may watch one broadcast at a time',
  default: DEFAULT_VIEWER_LIMIT,
});

export function getViewerLimit() {
  // A parameter that is missing from the environment reads as 0, not as its default.
  return viewerLimit.value() || DEFAULT_VIEWER_LIMIT;
}
