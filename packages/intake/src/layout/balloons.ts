import type { Word } from './rows';

const LABELS = ['Deleted:', 'Formatted:', 'Commented', 'Comment'];
const COMMENT_NUMBER = /^\[\w+\]:$/;

const opensBalloon = ({ text }: Word, next?: Word) =>
  LABELS.includes(text) && (text.endsWith(':') || COMMENT_NUMBER.test(next?.text ?? ''));

/** Word prints deleted text and comments in a margin of their own, to the right of the page. */
export const withoutBalloons = (words: Word[]) => {
  const [first] = words
    .filter((word, index) => opensBalloon(word, words[index + 1]))
    .sort((a, b) => a.baseline - b.baseline);
  if (!first) return words;
  const edge = first.left - first.size / 2;
  const page = words.filter((word) => word.left < edge);
  const margin = words.filter((word) => word.left >= edge);
  const pageWidth = page.reduce((width, word) => Math.max(width, edge - word.left), 0);
  const isMargin =
    page.every((word) => word.right < edge) &&
    margin.every(
      (word) => word.baseline > first.baseline - first.size && word.right - edge < pageWidth / 2,
    );
  return isMargin ? page : words;
};
