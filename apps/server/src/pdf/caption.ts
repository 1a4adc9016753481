import type { Caption } from '@evenhand/law';
import { BARE, INCH, line, type Page } from './page';
import type { Content } from './pdfmake';
import { spaced, wrapText } from './typeface';

const GUTTER = 12;

const countLines = (texts: string[], { fontSize }: Page, width: number) =>
  texts.flatMap((text) => wrapText(text, fontSize, width).lines).length;

const drawCorner = ({ corner = [], headingLine }: Caption, page: Page): Content => {
  if (!headingLine) return corner.map((text) => ({ text, bold: true, marginBottom: page.gap }));
  const width = page.width * 0.55;
  const room = (headingLine - 1) * page.tightLeading;
  const count = countLines(corner, page, width);
  // A long address is single-spaced, as the rules allow, so that the heading keeps its line.
  const leading = page.numberedLines && count >= headingLine ? page.leading / 2 : page.tightLeading;
  const needed = Math.ceil((count * leading + page.gap) / page.tightLeading) * page.tightLeading;
  return {
    table: {
      widths: [width],
      heights: [Math.max(room, needed)],
      body: [[{ text: corner.join('\n'), ...spaced(page.fontSize, leading) }]],
    },
    layout: BARE,
  };
};

export const drawCaption = (caption: Caption, page: Page): Content => {
  const { heading, headingAtLeft, parties, divider, details } = caption;
  const [plaintiff, firstRole, versus, defendant, secondRole] = parties;
  const half = page.width / 2 - GUTTER;
  const space = page.numberedLines ? [] : [' '];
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
  const height = Math.max(
    countLines([...parties, ...space, ...space], page, half - GUTTER),
    countLines(facts, page, half),
  );
  const signs = Array<string>(height)
    .fill(divider ?? '')
    .join('\n');
  const rule = divider ? 0 : 0.5;
  return {
    stack: [
      drawCorner(caption, page),
      {
        text: heading.join('\n'),
        bold: true,
        alignment: headingAtLeft ? 'left' : 'center',
        marginBottom: page.tightLeading,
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
    ...spaced(page.fontSize, page.tightLeading),
    marginBottom: page.numberedLines ? page.leading : page.gap,
  };
};
