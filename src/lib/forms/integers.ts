/** The code point of zero in the Arabic-Indic, Persian and Devanagari digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns the integer that `text` spells, or null. A separator makes it null, because "1,200"
 * and "1.200" mean different numbers in different countries.
 */
export function parseInteger(text: string): number | null {
  const latinText = [...text.trim()].map(convertDigit).join("");
  if (!/^-?\d+$/.test(latinText)) return null;
  // "-0" parses to negative zero, which would be shown with its sign.
  return Number(latinText) || 0;
}
