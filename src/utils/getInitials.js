// A leading abbreviation such as "Ms." or "Prof.", or a common title written without a period.
const TITLE_PATTERN = /^(?:[A-Za-z]{2,4}\.|mr|mrs|ms|mx|dr|miss|sir)\s+(?=\S)/i;
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the initials of the first and last words. A script without case gets one initial. */
export function getInitials(name) {
  const words = name.trim().replace(TITLE_PATTERN, '').split(/\s+/);
  const initials = words.flatMap(word => word.match(LETTER_PATTERN) ?? []);
  if (initials.length === 0) return '?';

  const [firstInitial] = initials;
  const hasCase = firstInitial.toUpperCase() !== firstInitial.toLowerCase();
  const lastInitial = hasCase && initials.length > 1 ? initials.at(-1) : '';
  return (firstInitial + lastInitial).toUpperCase();
}
