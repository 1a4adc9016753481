import { shareOf } from '../statistics';
import { startsMidSentence } from '../text/sentences';
import { sharesColumn } from './boxes';
import { MIN_PROSE_WORDS, pitch, type Row, type Word } from './rows';

const NUMBER = /^\d{1,4}\.?$/;
const SET_APART_EMS = 0.45;
const STEPS = [1, 2, 5, 10];
const MIN_NUMBERS = 3;
/** More make a table of figures, and each is compared with all before it. */
const MAX_NUMBERS = 300;
const MIN_LINES = 7;
const MIN_MID_SENTENCE_SHARE = 0.2;
const MAX_CROSSING_SHARE = 0.25;
const COLUMN_HEADING_EMS = 4;

const valueOf = (word: Word) => parseInt(word.text);

const numbersSetApart = ({ words }: Row) =>
  words.filter(
    (word, index) =>
      (words[index + 1]?.left ?? Infinity) - word.right > word.size * SET_APART_EMS &&
      word.left - (words[index - 1]?.right ?? -Infinity) > word.size * SET_APART_EMS &&
      NUMBER.test(word.text),
  );

/** Numbers that count up evenly, one under another. */
const findCounts = (numbers: Word[], minLines: number) => {
  if (numbers.length > MAX_NUMBERS) return [];
  const counts: { words: Word[]; last: Word; step?: number }[] = [];
  for (const word of numbers) {
    const count = counts.findLast(({ last, step }) => {
      if (!sharesColumn(word, last)) return false;
      const rise = valueOf(word) - valueOf(last);
      return step ? rise === step : STEPS.includes(rise);
    });
    if (count) {
      count.step = valueOf(word) - valueOf(count.last);
      count.words.push((count.last = word));
    } else {
      counts.push({ words: [word], last: word });
    }
  }
  return counts
    .filter(({ words, step = 0 }) => words.length >= Math.max(MIN_NUMBERS, minLines / step))
    .map(({ words }) => words);
};

/** A clause's or an item's number never stands in the middle of a sentence. */
const breaksSentence = (number: Word, prose: Row[]) => {
  const index = prose.findIndex((row) => pitch(row, number) < 0.5);
  const [above, beside] = [prose[index - 1]?.words ?? [], prose[index]?.words ?? []];
  const next = beside.find((word) => word.left > number.left) ?? beside[0];
  return (
    above.length >= MIN_PROSE_WORDS &&
    /^(?!(?:and|or)$)\p{L}+$/u.test(above.at(-1)?.text ?? '') &&
    startsMidSentence(next?.text ?? '') &&
    // Such as "2 months", under "1 month".
    !above.some((word) => word.left === next?.left && next.text.startsWith(word.text))
  );
};

/** A table's figures have a heading over them, or the page's text above and below. */
const isInMargin = ([first]: Word[], prose: Row[]) => {
  if (!first) return false;
  const crossing = prose.filter(({ words }) => words.some((word) => sharesColumn(word, first)));
  return (
    crossing.length <= prose.length * MAX_CROSSING_SHARE &&
    crossing.every((row) => Math.abs(pitch(row, first)) > COLUMN_HEADING_EMS)
  );
};

/** The numbers that pleading paper and some forms print beside each line. */
export const findLineNumbers = (rows: Row[]) =>
  findCounts(rows.flatMap(numbersSetApart), Math.min(MIN_LINES, rows.length * 0.6))
    .filter((count) => {
      const prose = rows
        .map((row) => ({ ...row, words: row.words.filter((word) => !count.includes(word)) }))
        .filter(({ words }) => words.length > 0);
      return (
        isInMargin(count, prose) &&
        shareOf(count, (number) => breaksSentence(number, prose)) >= MIN_MID_SENTENCE_SHARE
      );
    })
    .flat();
