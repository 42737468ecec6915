import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';

// Without a lead nobody could turn photo inspection off, so it ends with them.
export const NO_LEAD = { leadTeacherId: null, inspectionOn: false, inspectionStartedAt: null };

/** Resolves to the participant who is lead, or to undefined if that is nobody or the caller. */
export async function readOtherLead(reader, refs, classroom, caller) {
  const { leadTeacherId } = classroom;
  if (leadTeacherId === null || leadTeacherId === caller.id) return undefined;
  const [lead] = await readDocuments(reader, refs.participants.doc(leadTeacherId));
  return lead;
}

/** Makes `lead` an observer and cuts their feed. A connected lead needs `shouldReplaceLead`. */
export function demoteLead(transaction, refs, lead, shouldReplaceLead) {
  if (lead.connected && !shouldReplaceLead) {
    throw new Refusal(ErrorReason.LEAD_TAKEN, 'Another teacher is connected as lead.', {
      leadName: lead.displayName,
    });
  }
  transaction.update(refs.participants.doc(lead.accountId), { classRole: 'observer' });
  transaction.delete(refs.feeds.doc(lead.accountId));
}
