import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { withPairKerning } from './kerning';
import type { ContentNode } from './pdfmake';

const pathOf = (face: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/tinos/${face}/Tinos_${face}.ttf`);

const openFace = (face: string) => withPairKerning(create(readFileSync(pathOf(face))) as Font);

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

export const widthOf = (text: string, fontSize: number, face = regular): number =>
  (face.layout(text).advanceWidth * fontSize) / face.unitsPerEm;

/** After a space, or after a dash or slash that joins two words. */
const LINE_BREAK = /(?<= )|(?<=\S[-–—/])(?=\p{L})/u;

/** Each line keeps its closing space. `fits` is false if a single word is too wide. */
export const wrapText = (text: string, fontSize: number, width: number, face = regular) => {
  const space = widthOf(' ', fontSize, face);
  const lines: string[] = [];
  let fits = true;
  for (const paragraph of text.split('\n')) {
    let [line, used] = ['', 0];
    for (const word of paragraph.split(LINE_BREAK)) {
      const needed = widthOf(word, fontSize, face);
      const room = word.endsWith(' ') ? width + space : width;
      if (line && used + needed > room) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += word;
      used += needed;
      fits &&= needed <= room;
    }
    lines.push(line);
  }
  return { lines, fits };
};

/** An email address that is too wide for its column breaks at the @, not at any letter. */
export const breakAtEmail = (lines: string[], fontSize: number, width: number): string[] =>
  lines.flatMap((line) => (wrapText(line, fontSize, width).fits ? line : line.split(/(?=@)/)));

/** pdfmake styles and draws each word by itself, unless it is handed finished lines. */
export const inLines = (
  text: string,
  width: number,
  style: ContentNode & { fontSize: number },
): ContentNode => {
  const face = style.bold ? FACES.bold : FACES.normal;
  const { lines, fits } = wrapText(text, style.fontSize, width, face);
  return { ...style, text: fits ? lines.join('\n') : text, noWrap: fits };
};
