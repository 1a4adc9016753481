const FRACTION_GLYPHS: Record<string, string> = {
  '½': ' 1/2',
  '¼': ' 1/4',
  '¾': ' 3/4',
  '⅓': ' 1/3',
};

/** A dollar amount with stray spaces, or the letter O for zero, as text recognition leaves it. */
const BROKEN_AMOUNT =
  /\$ ?\d[\dO]{0,8}(?: ?, ?[\dO]{3}(?!\d| ?(?:%|days|miles))){0,3}(?: ?\.[\dO]{2}| ?\. (?:00|OO|50|95|99))?(?![A-Za-z\d])/g;

/** Recognition takes a comma for a period. Only a price by the unit has three decimals. */
const DOTTED_THOUSANDS =
  /\$[1-9]\d{0,2}(?:[.,]\d{3}){1,3}(?!\d|(?: ?\/ ?| (?:per|an?|for each|each) )(?:\w{1,12} )?(?:gal|kwh|kilowatt|therm|[cm]cf|mile|min|share|page|copy|click|pound|lb|sq|unit)| [mb]illion)/gi;

/** Removes the marks of typesetting and recognition that hide a figure. Line breaks stay. */
export const tidyText = (text: string): string =>
  text
    .replace(/[½¼¾⅓]/g, (glyph) => FRACTION_GLYPHS[glyph] ?? glyph)
    .replace(/[ﬀ-ﬆ！-～]/g, (glyph) => glyph.normalize('NFKC'))
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐‑–]/g, '-')
    .replace(/[*\\\u00ad\r]/g, '')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(BROKEN_AMOUNT, (amount) => amount.replaceAll(' ', '').replaceAll('O', '0'))
    .replace(DOTTED_THOUSANDS, (amount) => amount.replaceAll('.', ','));
