import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const openFace = (face: string) =>
  create(
    readFileSync(
      createRequire(import.meta.url).resolve(`@expo-google-fonts/tinos/${face}/Tinos_${face}.ttf`),
    ),
  ) as Font;

const regular = openFace('400Regular');

/**
 * Tinos has the measurements of Times New Roman, which court rules name. It is parsed once here,
 * or every document would decode its tables again.
 */
export const FACES = { normal: regular, bold: openFace('700Bold') };

/** The height of a line with no added spacing, for each point of type. */
const NATURAL_HEIGHT = (regular.ascent - regular.descent) / regular.unitsPerEm;

/** Type of this size, with its lines exactly `leading` points apart. */
export const spaced = (fontSize: number, leading: number) => ({
  fontSize,
  lineHeight: leading / (fontSize * NATURAL_HEIGHT),
});

export const widthOf = (text: string, fontSize: number): number =>
  (regular.glyphsForString(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0) * fontSize) /
  regular.unitsPerEm;

/** Breaks only between words, so a single long word can still be too wide. */
export const wrapText = (text: string, fontSize: number, width: number): string[] =>
  text.split(/\n+/).flatMap((paragraph) =>
    paragraph.split(' ').reduce<string[]>((lines, word) => {
      const joined = `${lines.at(-1)} ${word}`;
      return lines.length > 0 && widthOf(joined, fontSize) <= width
        ? lines.with(-1, joined)
        : [...lines, word];
    }, []),
  );
