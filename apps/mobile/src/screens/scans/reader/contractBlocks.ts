import type { ContractText, Flag } from '@evenhand/api';

type Mark = { start: number; end: number; flags: Flag[] };

/** A paragraph, or a flagged passage with its flags, worst first. */
export type Block = Mark & { text: string; opensPage: number | null };

/** Passages that overlap become one mark with all of their flags. */
const marksOf = (flags: Flag[]) => {
  const passages = flags.flatMap((flag) =>
    [flag, ...flag.repeats].map(({ start, end }) => ({ start, end, flag })),
  );
  const marks: Mark[] = [];
  for (const { start, end, flag } of passages.sort((a, b) => a.start - b.start)) {
    const open = marks.at(-1);
    if (open && start < open.end) {
      open.end = Math.max(open.end, end);
      open.flags = flags.filter((other) => other === flag || open.flags.includes(other));
    } else {
      marks.push({ start, end, flags: [flag] });
    }
  }
  return marks;
};

const paragraphsOf = (text: string, from: number, to: number): Mark[] =>
  [...text.slice(from, to).matchAll(/\S.*/g)].map((line) => ({
    start: from + line.index,
    end: from + line.index + line[0].length,
    flags: [],
  }));

/** The whole contract in order, cut so that each flagged passage is a row that can be jumped to. */
export const blocksOf = ({ text, pageStarts }: ContractText, flags: Flag[]): Block[] => {
  const marks = marksOf(flags);
  const spans = [
    ...marks.flatMap((mark, index) => [
      ...paragraphsOf(text, marks[index - 1]?.end ?? 0, mark.start),
      mark,
    ]),
    ...paragraphsOf(text, marks.at(-1)?.end ?? 0, text.length),
  ];
  const pages = spans.map(
    ({ start }) => pageStarts.findLastIndex((pageStart) => pageStart <= start) + 1,
  );
  return spans.map((span, index) => ({
    ...span,
    text: text.slice(span.start, span.end).trim(),
    opensPage:
      pageStarts.length > 1 && pages[index] !== pages[index - 1] ? (pages[index] ?? null) : null,
  }));
};
