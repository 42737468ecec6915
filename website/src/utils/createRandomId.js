/** crypto.randomUUID exists only on HTTPS and localhost. */
export function createRandomId() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
