import { groupIntoRows, pitch, type Row, type Word } from './rows';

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

/** Some programs make bold type by printing twice. */
const isOverprint = (last: Word, word: Word) =>
  last.text.endsWith(word.text) && Math.abs(word.right - last.right) < word.size * 0.12;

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
    if (last && (isOverprint(last, word) || isNoteMark(last, word))) continue;
    const reach = word.size * (word.followsSpace ? 0.05 : 0.15);
    if (last && word.left - last.right < reach && word.left - last.right > -3 * reach) {
      joined[joined.length - 1] = { ...last, text: last.text + word.text, right: word.right };
    } else {
      joined.push(word);
    }
  }
  return joined;
};

/** Widens "1." or a bullet up to its text, so that the indent isn't taken for a table's gap. */
const attachMarkers = (words: Word[]) =>
  words.map((word, index) => {
    const next = words[index + 1];
    const isMarker =
      next &&
      word.left - (words[index - 1]?.right ?? -Infinity) > word.size &&
      next.left - word.right < word.size * MAX_MARKER_GAP_EMS &&
      LIST_MARKER.test(word.text);
    return isMarker ? { ...word, right: next.left } : word;
  });

export const toCleanRows = (words: Word[]): Row[] =>
  groupIntoRows(words).map((row) => ({
    ...row,
    words: attachMarkers(joinPieces(dropFilledBlanks(row.words))),
  }));
