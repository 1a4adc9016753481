// What the documents' typeface can draw: Latin, Greek and Cyrillic, with their marks and common signs.
const UNPRINTABLE =
  /[^\n -~¡-\u0377\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u052f\u1e00-\u1eff\u2010-\u2027\u2030-\u205e\u20a0-\u20be\u2100-\u214f⅓⅔⅛-⅞←-↕−≈≠≤≥■□▪○●◦]/gu;

/** Drops what pasted text hides, and swaps look-alikes such as full-width letters for plain ones. */
export const tidyTyped = (typed: string): string =>
  typed
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cf}]|[\ufe00-\ufe0f\ufffc]/gu, '')
    .normalize('NFC')
    .replace(UNPRINTABLE, (character) => character.normalize('NFKC'))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** Names the characters that would be lost in print. Null if there are none. */
export const describeUnprintable = (text: string): string | null => {
  const found = [...new Set(text.match(UNPRINTABLE))];
  if (found.length === 0) return null;
  const named = found
    .slice(0, 8)
    .map((character) => `"${character}"`)
    .join(', ');
  return `${named} cannot be printed. Use English letters instead, with any accents, or leave ${found.length === 1 ? 'it' : 'them'} out.`;
};
