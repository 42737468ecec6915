import { selectLead } from '@chalkbell/client/classroom/selectors';
import { useEffect, useState } from 'react';

import { useClassroom, useSession } from '../classroom/ClassroomContext';

/** The id of the courseware's tile. Every other tile has its speaker's id. */
export const COURSEWARE_TILE_ID = 'courseware';

function selectDefaultTiles(state) {
  const lead = selectLead(state);
  const leadId = lead?.connected ? lead.id : null;
  const studentId = state.speakers.find(speaker => speaker.stage === 'video')?.id ?? null;
  const coursewareId = state.playback?.coursewareId ?? null;
  return coursewareId
    ? { coursewareId, primaryId: COURSEWARE_TILE_ID, secondaryId: studentId ?? leadId }
    : { coursewareId, primaryId: leadId, secondaryId: studentId };
}

/**
 * Courseware is large, or else the lead. The student on video is small, or else the lead while
 * courseware plays. A swap lasts until the small speaker or the file changes.
 */
export function useTiles() {
  const session = useSession();
  const { coursewareId, primaryId, secondaryId } = useClassroom(selectDefaultTiles);
  const pairId = `${coursewareId}/${secondaryId}`;
  const [swappedPairId, setSwappedPairId] = useState(null);
  if (swappedPairId && swappedPairId !== pairId) setSwappedPairId(null);

  const isSwapped = secondaryId !== null && (swappedPairId === pairId || primaryId === null);
  const [largeId, smallId] = isSwapped ? [secondaryId, primaryId] : [primaryId, secondaryId];
  useEffect(() => session.setLargeVideo(largeId), [session, largeId]);

  return { largeId, smallId, swapTiles: () => setSwappedPairId(isSwapped ? null : pairId) };
}
