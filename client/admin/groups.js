/** Splits "7B; Choir" or "7B, Choir" into distinct class names. */
export function parseGroups(text) {
  const names = text.split(/[,;|]/).map(name => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export const formatGroups = groups => groups.join(', ');
