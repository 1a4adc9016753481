import type { Caption } from '@evenhand/law';
import { BARE, INCH, LETTER_SIZE, line, type Page } from './page';
import type { Content } from './pdfmake';
import { breakAtEmail, spaced, widthOf, wrapText } from './typeface';

const GUTTER = 12;

/** A word that is too wide runs on over several lines. */
const countLines = (texts: string[], { fontSize }: Page, width: number) =>
  texts
    .flatMap((text) => wrapText(text, fontSize, width).lines)
    .reduce((count, text) => count + (Math.ceil(widthOf(text.trim(), fontSize) / width) || 1), 0);

/** On pleading paper, what follows single-spaced text must start on a numbered line again. */
const toWholeLines = (height: number, { tightLeading }: Page) =>
  Math.ceil(height / tightLeading) * tightLeading;

const drawCorner = ({ corner = [], headingLine, singleSpaced }: Caption, page: Page): Content => {
  if (!headingLine) return corner.map((text) => ({ text, bold: true, marginBottom: page.gap }));
  const width = LETTER_SIZE.width / 2 - page.left;
  const room = (headingLine - 1) * page.tightLeading;
  const lines = breakAtEmail(corner, page.fontSize, width);
  const count = countLines(lines, page, width);
  // A long address is single-spaced, as the rules allow, so that the heading keeps its line.
  const fitted = page.numberedLines && count >= headingLine ? page.leading / 2 : page.tightLeading;
  const leading = singleSpaced ? page.singleLeading : fitted;
  return {
    table: {
      widths: [width],
      heights: [Math.max(room, toWholeLines(count * leading + page.gap, page))],
      body: [[{ text: lines.join('\n'), ...spaced(page.fontSize, leading) }]],
    },
    layout: BARE,
  };
};

export const drawCaption = (caption: Caption, page: Page): Content => {
  const { heading, headingAtLeft, parties, divider, details, singleSpaced } = caption;
  const [plaintiff, firstRole, versus, defendant, secondRole] = parties;
  const half = page.width / 2 - GUTTER;
  const leading = singleSpaced ? page.singleLeading : page.tightLeading;
  const space = leading < page.leading ? [' '] : [];
  const sides = [
    plaintiff,
    { text: firstRole, marginLeft: INCH },
    ...space,
    { text: versus, marginLeft: INCH / 2 },
    ...space,
    defendant,
    { text: secondRole, marginLeft: INCH },
  ];
  const facts = details.flatMap((detail, index) => (index === 0 ? detail : [...space, detail]));
  const count = Math.max(
    countLines([...parties, ...space, ...space], page, half - GUTTER),
    countLines(facts, page, half),
  );
  const signs = Array<string>(count)
    .fill(divider ?? '')
    .join('\n');
  const rule = divider ? 0 : 0.5;
  const height = (heading.length + 1 + count) * leading;
  return {
    stack: [
      drawCorner(caption, page),
      {
        text: heading.join('\n'),
        bold: true,
        alignment: headingAtLeft ? 'left' : 'center',
        marginBottom: leading,
      },
      {
        table: {
          widths: [half, divider ? 2 * GUTTER : GUTTER, half],
          body: [[{ stack: sides, marginRight: GUTTER }, divider ? signs : '', facts]],
        },
        layout: {
          ...BARE,
          vLineWidth: (index: number) => (index === 1 ? rule : 0),
          paddingBottom: () => page.gap / 2,
        },
      },
      divider ? [] : { canvas: [line([0, 0], [half, 0])] },
    ],
    ...spaced(page.fontSize, leading),
    marginBottom: page.numberedLines ? toWholeLines(height + leading, page) - height : page.gap,
  };
};
