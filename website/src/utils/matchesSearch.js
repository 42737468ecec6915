const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;

function normalizeText(text) {
  return text.normalize('NFKD').replace(LATIN_ACCENT_PATTERN, '').toLowerCase();
}

/** True if each word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(texts, query) {
  const searchedText = normalizeText(texts.join('\n'));
  return normalizeText(query)
    .split(/\s+/)
    .every(word => searchedText.includes(word));
}
