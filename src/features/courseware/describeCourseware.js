import { isMediaKind } from '@chalkbell/functions/shared/courseware';

import { formatDuration } from '../classroom/formatDuration.js';

const LABEL_BY_KIND = {
  pdf: 'PDF',
  slides: 'Slides',
  doc: 'Document',
  audio: 'Audio',
  video: 'Video',
};

/** "Slides · 12 pages" or "Audio · 1:45", for a ready record. The website shows it too. */
export function describeCourseware({ kind, pageCount, durationSec }) {
  const length = isMediaKind(kind)
    ? formatDuration(durationSec)
    : `${pageCount} ${pageCount === 1 ? 'page' : 'pages'}`;
  return `${LABEL_BY_KIND[kind]} · ${length}`;
}
