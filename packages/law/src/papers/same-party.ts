import { distance } from 'fastest-levenshtein';

const FILLER = new Set(
  'the and of mr ms mrs dr llc llp lp inc incorporated corp corporation co company ltd na pc'.split(
    ' ',
  ),
);

const wordsOf = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\p{M}.'’]/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\d]+/u)
    .filter((word) => word && !FILLER.has(word));

const isRespelling = (one: string, other: string) =>
  one.startsWith(other) ||
  other.startsWith(one) ||
  [...one].sort().join('') === [...other].sort().join('') ||
  distance(one, other) <= (Math.min(one.length, other.length) > 5 ? 2 : 1);

/** A respelled, shortened or completed name is a correction. Any other is another party. */
export const isSameParty = (before: string, after: string): boolean => {
  const [shorter = [], longer = []] = [wordsOf(before), wordsOf(after)].sort(
    (one, other) => one.length - other.length,
  );
  if (shorter.join('') === longer.join('')) return true;
  return (
    shorter.length > 0 && shorter.every((word) => longer.some((other) => isRespelling(word, other)))
  );
};
