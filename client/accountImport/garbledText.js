import { getCellWords } from './cellText.js';

// Mojibake is UTF-8 that was read in a one-byte encoding: a lead byte, then its continuation bytes.

// Windows-1252. Real names have some continuations after an accent: JOSÉ’S, MATÚŠ, Tomáš’s.
const WINDOWS_RARE_BYTE = '[\\u0080-\\u009F¡-³µ¶¸-¿€‚ƒ„…†‡ˆ‰‹•˜™›]';
const WINDOWS_BYTE = `(?:${WINDOWS_RARE_BYTE}|[\\u00A0´·ŠŒŽ‘’“”–—šœžŸ])`;
const WINDOWS_SEQUENCE = `(?:[Â-ß]${WINDOWS_BYTE}|[à-ï]${WINDOWS_BYTE}{2})`;

// Mac OS Roman. Its continuations are mostly accented letters: d’éon has a lead and one of them.
const MAC_BYTE = '[ÄÅÇÉÑÖÜáàâäãåçéèêëíìîïñóòôöõúùûü†°¢£§•¶ß®©™´¨≠ÆØ∞±≤≥¥µ∂∑∏π∫ªºΩæø]';
const MAC_SEQUENCE = `(?:[Œœ–—“”‘’÷◊ÿŸ⁄€‹›]${MAC_BYTE}|[ÂÊÁËÈÍÎÏÌ]${MAC_BYTE}{2})`;

const MOJIBAKE_PATTERN = new RegExp(
  [
    `[ÂÃÄÅÎÐÑ×ØÙ]${WINDOWS_BYTE}`,
    `[Â-ß]${WINDOWS_RARE_BYTE}`,
    `[à-ð](?=${WINDOWS_BYTE}?${WINDOWS_RARE_BYTE})${WINDOWS_BYTE}{2}`,
    `${WINDOWS_SEQUENCE}{2}`,
    // The continuation byte was dropped.
    '[a-z]Ã',
    `[¬√ƒ≈∆»]${MAC_BYTE}`,
    `[‡·‚„‰]${MAC_BYTE}{2}`,
    `${MAC_SEQUENCE}{2}`,
  ].join('|')
);
const LOST_CHARACTER_PATTERN = /[?\uFFFD\p{Cc}]/u;

/**
 * True for a cell that an earlier save in the wrong encoding has damaged. It reads the raw cell,
 * because getCellWords removes two continuation bytes: the soft hyphen and the no-break space.
 */
export function isGarbled(cell) {
  return (
    LOST_CHARACTER_PATTERN.test(getCellWords(cell)) ||
    MOJIBAKE_PATTERN.test(String(cell ?? '').normalize('NFC'))
  );
}
