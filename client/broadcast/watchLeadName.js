import { getClassroomSummary } from '../callables.js';
import { getClassroomReference } from '../classroom/documents.js';
import { watchServerData } from '../watchServerData.js';

/**
 * Calls `onChange(leadName)` with the other teacher who is live, or null, whenever the lead changes.
 * Returns a function that stops. Errors are dropped: going live reports the same cause to the user.
 */
export function watchLeadName(backend, roomId, onChange) {
  let currentLeadId;
  let isStopped = false;

  // The classroom has only the lead's id, and only the server may read their name.
  async function readLeadName(leadId) {
    return leadId ? (await getClassroomSummary(backend, { roomId })).leadName : null;
  }

  function handleSnapshot(snapshot) {
    const leadId = snapshot.get('leadTeacherId');
    if (leadId === currentLeadId) return;
    currentLeadId = leadId;
    readLeadName(leadId).then(
      leadName => !isStopped && leadId === currentLeadId && onChange(leadName ?? null),
      () => {}
    );
  }

  const reference = getClassroomReference({ backend, roomId });
  const unsubscribe = watchServerData(reference, handleSnapshot, () => {});
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
