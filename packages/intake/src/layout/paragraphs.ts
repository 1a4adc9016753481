import { neighbors } from '../lists';
import { quantile } from '../statistics';
import { endsSentence, startsMidSentence } from '../text/sentences';
import { pitch, spaceWidth, type Row } from './rows';

/** A line of output, and the printed rows where it begins and ends. */
export interface Line {
  text: string;
  first: Row;
  last: Row;
}

const TAB_EMS = 2;
/** The rest of a blank that a short value doesn't fill. */
const GAP_IN_SENTENCE = /\t(?=[\p{Ll},.%])|(?<=\$|\b(?:of|is|be|to|at|for|on|within|pay))\t/gu;
const DOUBLE_SPACING_EMS = 2.5;

export const rowText = (row: Row) => {
  let text = '';
  let edge = row.left;
  let space: number | undefined;
  for (const word of row.words) {
    const gap = word.left - edge;
    const isTab = gap > row.size * TAB_EMS && gap > 3 * (space ??= spaceWidth([row]));
    text += (text && (isTab ? '\t' : ' ')) + word.text;
    edge = Math.max(edge, word.right);
  }
  return text;
};

export const toLine = (row: Row): Line => ({
  text: rowText(row).replace(GAP_IN_SENTENCE, ' '),
  first: row,
  last: row,
});

/** The page's line spacing, measured where sentences run on if there are such places. */
const lineSpacing = (lines: Line[]) => {
  const pairs = neighbors(lines).filter(([above, below]) => pitch(above.last, below.first) > 0);
  const runOn = pairs.filter(([, below]) => startsMidSentence(below.text));
  const pitches = (runOn.length > 0 ? runOn : pairs).map(([a, b]) => pitch(a.last, b.first));
  return Math.min(quantile(pitches, runOn.length > 0 ? 0.6 : 0.25), DOUBLE_SPACING_EMS);
};

const startsParagraph = (above: Line, below: Line, spacing: number) => {
  const hasEnded = endsSentence(above.text);
  if (!hasEnded && startsMidSentence(below.text)) return false;
  const distance = pitch(above.last, below.first);
  const isNextColumn = distance <= 0;
  if (isNextColumn) return hasEnded;
  const firstWordWidth = (below.first.words[0]?.right ?? 0) - below.first.left;
  const hadRoom = below.first.right - above.last.right > firstWordWidth + 2 * above.last.size;
  return distance > spacing * 1.2 || (hasEnded && hadRoom);
};

/** Joins lines, with a blank line between paragraphs. */
export const joinLines = (lines: Line[]) => {
  const spacing = lineSpacing(lines);
  return lines
    .map((line, index) => {
      const above = lines[index - 1];
      return above && startsParagraph(above, line, spacing) ? `\n${line.text}` : line.text;
    })
    .join('\n');
};
