// No 0/o, 1/l/i, 2/z, 5/s, 6/b, 9/g/q or u/v, no r ("rn" looks like "m"), and no e, with which a
// spreadsheet could read a password as a number. Lower case is the quickest to type on a phone.
const ALPHABET = 'acdfhjkmnptwxy3478';
// 18^10 is about 2^41.
const GENERATED_PASSWORD_LENGTH = 10;

export function generatePassword() {
  const numbers = crypto.getRandomValues(new Uint32Array(GENERATED_PASSWORD_LENGTH));
  return Array.from(numbers, number => ALPHABET[number % ALPHABET.length]).join('');
}
