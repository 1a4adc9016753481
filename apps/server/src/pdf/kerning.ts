import type { Font, Glyph, GlyphPosition, GlyphRun } from 'fontkit';

/** Characters that Tinos never joins or replaces. Only the next one changes their spacing. */
const PLAIN = /^[ -~§–—‘’“”]*$/;

class PlainRun {
  glyphs: Glyph[] = [];
  positions: GlyphPosition[] = [];

  /** As in fontkit's own runs, this follows the positions, which the caller may scale. */
  get advanceWidth() {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

/**
 * The same font, setting plain text from a table of letter pairs. Shaping each word in full gives
 * the same result, but takes over a third of a long document's time.
 */
export const withPairKerning = (font: Font): Font => {
  const pairs = new Map<number, GlyphRun>();
  const pairAt = (text: string, index: number) => {
    const key = (text.charCodeAt(index) << 16) | text.charCodeAt(index + 1);
    let pair = pairs.get(key);
    if (!pair) pairs.set(key, (pair = font.layout(text.slice(index, index + 2))));
    return pair;
  };

  const layout = (text: string, features?: string[]) => {
    if (features || !PLAIN.test(text)) return font.layout(text, features);
    const run = new PlainRun();
    for (let index = 0; index < text.length; index++) {
      const { glyphs, positions } = pairAt(text, index);
      const { xAdvance } = positions[0] as GlyphPosition;
      run.glyphs.push(glyphs[0] as Glyph);
      run.positions.push({ xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 });
    }
    return run;
  };
  return Object.create(font, { layout: { value: layout } });
};
