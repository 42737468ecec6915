import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * Reads `references` in one round trip through `reader`, a Firestore or a Transaction. Resolves to
 * their data, with undefined for a missing document.
 */
export async function readDocuments(reader, ...references) {
  const snapshots = await reader.getAll(...references);
  return snapshots.map(snapshot => snapshot.data());
}

/** Resolves to false, and writes nothing, when the document at `reference` already exists. */
export async function createIfAbsent(reference, data) {
  try {
    await reference.create(data);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
