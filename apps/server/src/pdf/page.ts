import type { PageFormat } from '@evenhand/law';
import type { Content, ContentNode } from './pdfmake';
import { spaced } from './typeface';

export const INCH = 72;
export const LETTER_SIZE = { width: 8.5 * INCH, height: 11 * INCH };
export const COLORS = {
  brand: '#0B4D64',
  soft: '#475569',
  rule: '#CBD5E1',
  well: '#F1F5F9',
  urgent: '#B91C1C',
};

/** A table with no rules and no padding. */
export const BARE = {
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 0,
  paddingBottom: () => 0,
};

const STYLES = {
  pleading: { size: 12, spacing: 2, margin: INCH },
  letter: { size: 11.5, spacing: 1.22, margin: INCH },
  handout: { size: 11, spacing: 1.25, margin: 0.8 * INCH },
};

export type Page = ReturnType<typeof measurePage>;

export const measurePage = ({
  style,
  fontSize = STYLES[style].size,
  numberedLines,
}: PageFormat) => {
  const { spacing, margin } = STYLES[style];
  const leading = fontSize * spacing;
  const singleLeading = fontSize * 1.22;
  const left = numberedLines ? 1.4 * INCH : margin;
  const height = numberedLines ? numberedLines * leading : LETTER_SIZE.height - 2 * margin;
  return {
    style,
    fontSize,
    leading,
    singleLeading,
    numberedLines,
    left,
    top: margin,
    right: margin,
    // The spare point keeps rounding from pushing the last line to the next page.
    bottom: LETTER_SIZE.height - margin - height - 1,
    width: LETTER_SIZE.width - left - margin,
    /** For addresses and captions. On pleading paper, these too must sit on the numbered lines. */
    tightLeading: numberedLines ? leading : singleLeading,
    /** The space after a block that is not double-spaced. */
    gap: numberedLines ? 0 : fontSize * 0.85,
  };
};

export const line = (
  from: [number, number],
  to: [number, number],
  lineColor = 'black',
): ContentNode => ({
  type: 'line',
  x1: from[0],
  y1: from[1],
  x2: to[0],
  y2: to[1],
  lineWidth: 0.5,
  lineColor,
});

const pleadingPaper = ({
  numberedLines = 0,
  left,
  top,
  width,
  fontSize,
  leading,
}: Page): Content => [
  {
    canvas: [left - 10, left - 7, left + width + 7].map((x) =>
      line([x, 0], [x, LETTER_SIZE.height]),
    ),
    absolutePosition: { x: 0, y: 0 },
  },
  {
    columns: [
      {
        width: left - 18,
        text: Array.from({ length: numberedLines }, (_, index) => index + 1).join('\n'),
        alignment: 'right',
        ...spaced(fontSize, leading),
      },
    ],
    absolutePosition: { x: 0, y: top },
  },
];

const footerOf = (
  title: string,
  number: number,
  { style, numberedLines, fontSize, left, right, width }: Page,
): Content => {
  if (numberedLines) {
    return {
      stack: [
        String(number),
        { canvas: [line([0, 1], [width, 1])] },
        { text: title.toUpperCase(), marginTop: 1 },
      ],
      alignment: 'center',
      fontSize,
      margin: [left, -4, right, 0],
    };
  }
  return {
    columns: [
      { text: title, width: width - INCH },
      { text: `Page ${number}`, width: INCH, alignment: 'right' },
    ],
    ...{
      pleading: { fontSize },
      letter: { fontSize: 10 },
      handout: { fontSize: 9, color: COLORS.soft },
    }[style],
    margin: [left, 18, right, 0],
  };
};

export const draftMarks = (draft: boolean): ContentNode =>
  draft
    ? {
        watermark: { text: 'DRAFT', opacity: 0.13, bold: true, fontSize: 150 },
        header: () => ({
          text: 'DRAFT: not for filing or sending',
          alignment: 'center',
          fontSize: 10,
          color: COLORS.urgent,
          marginTop: 18,
        }),
      }
    : {};

/** Everything on a paper's pages besides its text. */
export const pageFurniture = (footer: string, page: Page): ContentNode => {
  let firstPage: number | undefined;
  return {
    pageMargins: [page.left, page.top, page.right, page.bottom],
    background: page.numberedLines ? () => pleadingPaper(page) : null,
    footer: (current: number, pageCount: number) => {
      firstPage ??= current;
      return page.style === 'letter' && pageCount === 1
        ? ''
        : footerOf(footer, current - firstPage + 1, page);
    },
  };
};
