import { endsSentence } from '../text/sentences';
import { ENGLISH_WORDS } from '../text/word-lists';
import { MIN_PROSE_WORDS, pitch, withoutWords, type Row, type Word } from './rows';

const INITIALS = /^(?:(?:\p{Lu}\.?){2,3}|\p{Ll}{2,3})$/u;
const NUMERAL_OR_ANSWER = /^(?:[ivx]+\.?|yes|no)$/i;
/** What goes with them. "DS" is on DocuSign's frame. */
const CAPTION = /^(?:\(?initials?\)?:?|DS|_+)$/i;
/** A printed "Initial" may be a table's label. */
const PRINTED_CAPTION = /initials|^[(_]/i;
/** More are a table's codes, such as the states'. */
const MAX_SIGNERS = 3;
/** Bounds the work on a page of scattered words. */
const MAX_MARKS = 100;
const SET_APART_EMS = 0.6;
const LEVEL_EMS = 0.05;
const HEADER_ROWS = 2;
const NEAR_EMS = 2.5;

export const isInitials = (text: string) =>
  INITIALS.test(text) && !NUMERAL_OR_ANSWER.test(text) && !ENGLISH_WORDS.has(text.toLowerCase());

const isMark = ({ text, start }: Word) =>
  start !== undefined && (CAPTION.test(text) || isInitials(text));

/** Is given a row's words from one of its ends inward. */
const marksAtEnd = (words: Word[]) => {
  for (const [index, word] of words.entries()) {
    if (!isMark(word)) break;
    const next = words[index + 1];
    if (
      !next ||
      Math.max(next.left - word.right, word.left - next.right) > next.size * SET_APART_EMS
    )
      return words.slice(0, index + 1);
  }
  return [];
};

const isNear = (row: Row, mark: Word) => Math.abs(pitch(row, mark)) < NEAR_EMS;

/** Only a header or a footer reaches into a margin. A table's column has other words in it. */
const isInMargin = (mark: Word, rows: Row[]) => {
  const body = rows.filter(
    (row, index) => Math.min(index, rows.length - 1 - index) >= HEADER_ROWS || isNear(row, mark),
  );
  return body.every((row) => row.left > mark.right) || body.every((row) => row.right < mark.left);
};

export const runsOn = (row: Row) =>
  row.words.length >= MIN_PROSE_WORDS && !endsSentence(row.words.at(-1)?.text ?? '');

/** A table's cell, such as "APR", is in the same type as the text beside it, and in step with it. */
const isCell = (mark: Word, rows: Row[]) =>
  rows.some((row, index) => {
    const offsets = [
      pitch(mark, row),
      (pitch(mark, row) + pitch(mark, rows[index - 1] ?? row)) / 2,
    ];
    return mark.size === row.size && offsets.some((offset) => Math.abs(offset) < LEVEL_EMS);
  });

const isStoredAfter = ({ start = 0 }: Word, row: Row) =>
  row.words.some((word) => (word.start ?? 0) < start);

/** Initials that were stamped in a PDF's margin, and would be read into the sentence beside them. */
export const findInitials = (rows: Row[]) => {
  const found = rows.flatMap(({ words }) => [words, words.toReversed()].flatMap(marksAtEnd));
  if (found.length > MAX_MARKS) return [];
  const text = withoutWords(rows, found);
  const marks = found.filter((mark) => isInMargin(mark, text));
  const signers = new Set(marks.map((mark) => mark.text).filter((mark) => !CAPTION.test(mark)));
  if (signers.size > MAX_SIGNERS) return [];
  return marks.filter((mark) => {
    const beside = text.filter((row) => isNear(row, mark));
    const isStamp = beside.every((row) => isStoredAfter(mark, row)) && !isCell(mark, beside);
    return beside.some(runsOn) && (isStamp || PRINTED_CAPTION.test(mark.text));
  });
};
