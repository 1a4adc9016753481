import { median, quantile } from '../statistics';
import { couldBeTerm, figuresIn, startsMidSentence } from '../text/sentences';
import { sharesColumn } from './boxes';
import { gapsIn } from './gutters';
import { isInitials, runsOn } from './initials';
import { rowText } from './paragraphs';
import { groupIntoRows, MIN_PROSE_WORDS, pitch, stepOf, toRow, type Row, type Word } from './rows';

/** Fewer don't show where the margins are. */
const MIN_PROSE_LINES = 4;
const MAX_STRAY_WORDS = 3;
/** More are a table, and each is compared with all the others. */
const MAX_IN_MARGINS = 100;
/** Grain scores next to nothing, and even badly read print scores more. */
const MIN_CONFIDENCE = 0.05;
const MIN_CELLS = 3;
const LEVEL_EMS = 0.2;
const MAX_SIZE_RATIO = 2;
const CLEAR_EMS = 2;
const WORD = /\p{L}\p{Ll}|\p{Lu}{2}/u;
const HEADING = /^\p{Lu}(?:\p{Ll}{2}|\p{Lu}{3})/u;

const isLegible = ({ words }: Row) =>
  words.some(({ confidence = 1 }) => confidence >= MIN_CONFIDENCE);

const isMeaningful = (phrase: Row) =>
  /\d/.test(rowText(phrase)) ||
  couldBeTerm(rowText(phrase)) ||
  (isLegible(phrase) && phrase.words.some(({ text }) => WORD.test(text) && !isInitials(text)));

const isJunk = (phrase: Row) => !isLegible(phrase) && !isMeaningful(phrase);

const phrasesIn = (row: Row) => {
  const starts = new Set(gapsIn(row).map(({ right }) => right));
  const phrases: Word[][] = [];
  for (const word of row.words) {
    if (starts.delete(word.left)) phrases.push([]);
    phrases.at(-1)?.push(word);
  }
  return phrases.map(toRow);
};

/** Initials close to a line are recognized as part of it, so only the sentence tells them apart. */
const labels = (phrase: Row, line: Row) => {
  if (phrase.size >= line.size * MAX_SIZE_RATIO || Math.abs(pitch(line, phrase)) >= LEVEL_EMS)
    return false;
  const interrupts = phrase.left < line.left ? startsMidSentence(rowText(line)) : runsOn(line);
  return !(interrupts && isInitials(rowText(phrase)));
};

/** A photo's left margin may slant, even once its lines are level. */
const findMargins = (prose: Row[]) => {
  const slant = median(
    prose.flatMap((line, index) => {
      // The next line may be in another column.
      const below = prose[index + 2] ?? line;
      const shift = below.left - line.left;
      const isAligned = Math.abs(shift) < line.size && pitch(line, below) > 1;
      return isAligned ? shift / stepOf([line, below]) : [];
    }),
  );
  const left = quantile(
    prose.map((line) => line.left - slant * line.baseline),
    0,
  );
  const right = quantile(
    prose.map((line) => line.right),
    1,
  );
  return ({ baseline }: Row) => ({ left: left + slant * baseline, right });
};

/** Leaves a table's cells, which are headings or sums, level with the text, or in a column. */
const findAtSides = (phrases: Row[], prose: Row[]) => {
  const marginsAt = findMargins(prose);
  const [top, bottom] = [prose[0], prose.at(-1)];
  const outside = phrases.filter((phrase) => !sharesColumn(phrase, marginsAt(phrase)));
  if (!top || !bottom || outside.length > MAX_IN_MARGINS) return [];
  const inside = phrases.filter((phrase) => sharesColumn(phrase, marginsAt(phrase)));
  const isScrap = (phrase: Row) =>
    isJunk(phrase) ||
    isInitials(rowText(phrase)) ||
    (rowText(phrase).length === 1 && phrase.size >= top.size * MAX_SIZE_RATIO);
  const isBeside = (phrase: Row) => pitch(top, phrase) > 0 && pitch(phrase, bottom) > 0;
  const isLevel = (phrase: Row) => isLegible(phrase) && inside.some((line) => labels(phrase, line));
  const isCell = (phrase: Row) =>
    isLegible(phrase) &&
    (figuresIn(rowText(phrase)).length > 0 ||
      (phrase.left < marginsAt(phrase).left && HEADING.test(rowText(phrase))));
  const beside = outside.filter((phrase) => isBeside(phrase) && isLegible(phrase));
  const isColumn = new Set(beside.map(rowText)).size >= MIN_CELLS;
  const cells = beside.filter(
    (phrase) => isColumn || isCell(phrase) || (isLevel(phrase) && !isInitials(rowText(phrase))),
  );
  return outside.filter(
    (phrase) =>
      !isLevel(phrase) &&
      (isBeside(phrase) || isScrap(phrase)) &&
      !cells.some((cell) => sharesColumn(cell, phrase)),
  );
};

const findAtEnds = (phrases: Row[]) => {
  const [first, last] = [phrases.find(isMeaningful), phrases.findLast(isMeaningful)];
  if (!first || !last) return [];
  return phrases.filter(
    (phrase) => Math.max(pitch(phrase, first), pitch(last, phrase)) > CLEAR_EMS && isJunk(phrase),
  );
};

/**
 * Parts a picture's text from what was read outside its margins, such as a table top's grain or
 * written initials. What may mean something is kept as notes.
 */
export const settleStrays = (words: Word[]) => {
  const untouched = { page: words, notes: [] };
  if (words[0]?.confidence === undefined) return untouched;
  const phrases = groupIntoRows(words).flatMap(phrasesIn);
  // The first and last may be a header and a footer, which reach into the margins.
  const prose = phrases
    .filter((phrase) => phrase.words.length >= MIN_PROSE_WORDS && isLegible(phrase))
    .slice(1, -1);
  if (prose.length < MIN_PROSE_LINES) return untouched;
  const strays = [...findAtSides(phrases, prose), ...findAtEnds(phrases)].filter(
    (phrase) => phrase.words.length <= MAX_STRAY_WORDS,
  );
  const removed = new Set(strays.flatMap((phrase) => phrase.words));
  return {
    page: words.filter((word) => !removed.has(word)),
    // At the foot of the page, a lone digit would pass for its number.
    notes: strays
      .filter((phrase) => isMeaningful(phrase) && rowText(phrase).length > 1)
      .flatMap((phrase) => phrase.words),
  };
};
