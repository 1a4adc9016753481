import { withoutBalloons } from './balloons';
import { toCleanRows } from './clean-words';
import { splitColumns } from './columns';
import { findGutters, withoutMargins } from './gutters';
import { settleLargeWords } from './large-words';
import { splitNarrowColumns } from './narrow-columns';
import { joinLines, toLine, type Line } from './paragraphs';
import type { Row, Word } from './rows';
import { settleStrays } from './strays';
import { tableLines } from './tables';

/** No real page needs more, and it bounds the work on one of scattered words. */
const MAX_DEPTH = 12;

const inReadingOrder = (rows: Row[], depth: number): Line[] => {
  const gutters = depth < MAX_DEPTH ? findGutters(rows) : [];
  const [longest] = gutters;
  if (!longest) return rows.map(toLine);
  const read = (part: Row[]) => inReadingOrder(part, depth + 1);

  // A table runs as far as all the gutters that cover most of it. So does a set of narrow columns.
  const edges = gutters.filter(
    ({ start, end }) =>
      Math.min(end, longest.end) - Math.max(start, longest.start) >
      (longest.end - longest.start) / 2,
  );
  const start = Math.max(...edges.map((edge) => edge.start));
  const end = Math.min(...edges.map((edge) => edge.end));

  const band = withoutMargins(rows, { ...longest, start, end });
  const narrow = splitNarrowColumns(rows.slice(band.start, band.end), edges);
  if (narrow) {
    return [
      ...read(rows.slice(0, band.start)),
      ...narrow.flat().map(toLine),
      ...read(rows.slice(band.end)),
    ];
  }

  for (const found of gutters) {
    const gutter = withoutMargins(rows, found);
    const columns = splitColumns(rows, gutter);
    if (columns)
      return [rows.slice(0, gutter.start), ...columns, rows.slice(gutter.end)].flatMap(read);
  }

  return [
    ...read(rows.slice(0, start)),
    ...tableLines(rows.slice(start, end), edges),
    ...read(rows.slice(end)),
  ];
};

/** A page's text in the order that a person reads it, whatever order the words came in. */
export const layOut = (words: Word[]) => {
  const { body, overlay } = settleLargeWords(withoutBalloons(words));
  const { page, notes } = settleStrays(body);
  return [page, overlay, notes]
    .map((layer) => joinLines(inReadingOrder(toCleanRows(layer), 0)))
    .filter(Boolean)
    .join('\n\n');
};
