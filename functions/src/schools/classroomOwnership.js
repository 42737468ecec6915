import { ErrorReason } from '../../shared/errorReasons.js';
import { queryByValues } from '../accounts/queryByValues.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';
import { getCollections } from '../references.js';

/** Makes `owner` the owner of every classroom of `accounts`, and resolves to their number. */
export async function setClassroomOwner(firestore, transaction, accounts, owner) {
  const teacherIds = accounts.filter(({ role }) => role === 'teacher').map(({ id }) => id);
  const { classrooms } = getCollections(firestore);
  const snapshots = await queryByValues(classrooms, 'ownerTeacherId', teacherIds, transaction);
  for (const { ref } of snapshots) {
    transaction.update(ref, { ownerTeacherId: owner.id, ownerName: owner.displayName });
  }
  return snapshots.length;
}

/** Gives the classrooms of `accounts` to the teacher `newOwnerId`, or to `caller` without one. */
export async function transferClassrooms(firestore, transaction, { accounts, newOwnerId, caller }) {
  const id = newOwnerId ?? caller.id;
  const [owner] = await readDocuments(transaction, getCollections(firestore).accounts.doc(id));
  const isEligible =
    owner?.schoolId === caller.schoolId &&
    owner.role === 'teacher' &&
    !owner.disabled &&
    accounts.every(account => account.id !== id);
  if (!isEligible) {
    throw new Refusal(
      ErrorReason.INVALID_INPUT,
      'newOwnerId is not another enabled teacher of the school.'
    );
  }
  return setClassroomOwner(firestore, transaction, accounts, { ...owner, id });
}
