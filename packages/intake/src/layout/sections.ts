import { neighbors } from '../lists';
import { median } from '../statistics';
import { endsMidPhrase, startsMidSentence } from '../text/sentences';
import { widthOf } from './boxes';
import { columnsOf, type Gutter } from './gutters';
import { rowText } from './paragraphs';
import { stepOf, type Row } from './rows';

/** How far a heading is, in lines, from all the text above and below it. */
const CLEARANCE = { above: 1.15, below: 0.85 };
/** A line that ends any nearer to the gutter may be a full one. */
const SHORT_EMS = 3;
const OPEN_END = /[\p{L}\d,]$/u;

const resumes = ([head]: Row[]) => head !== undefined && startsMidSentence(rowText(head));

/** The short rows that stand alone in the first column, where the others stop and start again. */
const findHeadings = (band: Row[], line: number, edge: number) =>
  band.flatMap((row, index) => {
    const [above, below] = [band[index - 1], band[index + 1]];
    const isHeading =
      above &&
      below &&
      edge - row.right > row.size * SHORT_EMS &&
      stepOf([above, row]) > line * CLEARANCE.above &&
      stepOf([row, below]) > line * CLEARANCE.below &&
      below.left < edge &&
      below.right > edge &&
      !resumes([row]) &&
      !resumes([below]);
    return isHeading ? [index] : [];
  });

/** Whether a column stops in mid-sentence, for want of room for the word that the next begins with. */
const runsInto = (column: Row[], next: Row[], edge: number) => {
  const [foot, word] = [column.at(-1), next[0]?.words[0]];
  if (!foot || !word || !OPEN_END.test(rowText(foot))) return false;
  return edge - foot.right < widthOf(word) + foot.size || endsMidPhrase(rowText(foot));
};

/**
 * The columns in reading order. Headings that are too short to cross a gutter each start a new set
 * of columns, if the sentences run on that way.
 */
export const columnsBySection = (band: Row[], gutters: Gutter[]) => {
  const columns = columnsOf(band, gutters);
  const edge = Math.min(...gutters.map(({ left }) => left));
  const headings = findHeadings(band, median(neighbors(columns[0] ?? []).map(stepOf)), edge);
  if (headings.length === 0) return columns;

  const sections = neighbors([0, ...headings, band.length]).map((limits) =>
    columnsOf(band.slice(...limits), gutters),
  );
  const areApart = neighbors(sections).some(
    ([[first = [], second = []], [, nextSecond = []]]) =>
      runsInto(first, second, edge) || (resumes(nextSecond) && !resumes(second)),
  );
  return areApart ? sections.flat() : columns;
};
