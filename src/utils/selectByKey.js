/** Returns the same one of `items` for the same `key`, on every device. */
export function selectByKey(items, key) {
  let hash = 0;
  for (const character of key) hash = (hash * 33 + character.codePointAt(0)) % 65_521;
  return items[hash % items.length];
}
