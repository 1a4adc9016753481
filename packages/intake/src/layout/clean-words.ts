import { findInitials } from './initials';
import { findLineNumbers } from './line-numbers';
import { groupIntoRows, pitch, withoutWords, type Row, type Word } from './rows';

const BLANK = /^_+$/;
const NOTE_MARK = /^\d{1,2}$/;
const LIST_MARKER =
  /^(?:\(?(?:\d{1,2}|[a-z]|[ivx]{2,5})[.)]|\d{1,2}(?:\.\d{1,2}){1,3}\.?|[^\p{L}\d])$/iu;
const MAX_MARKER_GAP_EMS = 6;

/** A value typed on a blank stands in its place. */
const dropFilledBlanks = (words: Word[]) =>
  words.filter((word, index) => {
    if (!BLANK.test(word.text)) return true;
    const overlaps = (other?: Word) =>
      other &&
      !BLANK.test(other.text) &&
      Math.min(word.right, other.right) - Math.max(word.left, other.left) > other.size * 0.3;
    return !overlaps(words[index - 1]) && !overlaps(words[index + 1]);
  });

/** Some programs make bold or shadowed type by printing twice. */
const isOverprint = (last: Word, word: Word) =>
  Math.abs(word.right - last.right) < word.size * (word.text.length > 1 ? 0.3 : 0.15) &&
  last.text.endsWith(word.text);

/** Left in, a footnote's mark would turn $50 into $501. */
const isNoteMark = (last: Word, word: Word) =>
  word.size < last.size * 0.85 &&
  pitch(word, last) > 0.2 &&
  word.left - last.right < last.size * 0.5 &&
  NOTE_MARK.test(word.text);

const joinPieces = (words: Word[]) => {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    if (last && isOverprint(last, word)) continue;
    if (last && isNoteMark(last, word)) {
      const isNumerator = /^[/⁄]/.test(words[words.indexOf(word) + 1]?.text ?? '');
      if (isNumerator) joined.push(word);
      continue;
    }
    const reach = word.size * (word.followsSpace ? 0.05 : 0.15);
    if (last && word.left - last.right < reach && word.left - last.right > -3 * reach) {
      joined[joined.length - 1] = { ...last, text: last.text + word.text, right: word.right };
    } else {
      joined.push(word);
    }
  }
  return joined;
};

/** A narrow cell may hold only "3." on its first line, and the heading itself on the next. */
const hasHeadingBelow = (marker: Word, text: Word, [below, beside]: Word[]) =>
  below &&
  Math.abs(below.left - marker.left) < marker.size * 0.2 &&
  Math.abs((beside ?? text).left - text.left) < marker.size * 0.2 &&
  below.right < text.left - marker.size * 0.7 &&
  /^\p{Lu}\p{L}{3}/u.test(below.text);

/** Widens "1." or a bullet up to its text, so that the indent isn't taken for a table's gap. */
const attachMarkers = (words: Word[], nextRow: Word[]) =>
  words.map((word, index) => {
    const next = words[index + 1];
    const isMarker =
      next &&
      word.left - (words[index - 1]?.right ?? -Infinity) > word.size &&
      next.left - word.right < word.size * MAX_MARKER_GAP_EMS &&
      LIST_MARKER.test(word.text) &&
      !hasHeadingBelow(word, next, nextRow);
    return isMarker ? { ...word, right: next.left } : word;
  });

const withClearMargins = (rows: Row[]) => {
  const unnumbered = withoutWords(rows, findLineNumbers(rows));
  return withoutWords(unnumbered, findInitials(unnumbered));
};

export const toCleanRows = (words: Word[]): Row[] =>
  withClearMargins(groupIntoRows(words)).map((row, index, rows) => ({
    ...row,
    words: attachMarkers(joinPieces(dropFilledBlanks(row.words)), rows[index + 1]?.words ?? []),
  }));
