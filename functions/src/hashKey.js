import { createHash } from 'node:crypto';

/** Hashes JSON-serializable `parts` to a string that is a valid document id and task id. */
export function hashKey(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}
