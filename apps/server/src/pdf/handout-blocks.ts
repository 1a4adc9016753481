import type { Block, Entry } from '@evenhand/law';
import { BARE, COLORS, line, type Page } from './page';
import type { Content, ContentNode } from './pdfmake';
import { inLines, spaced } from './typeface';

export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

const WRITING_LINE = 22;

const padded = (across: number, down: number) => ({
  ...BARE,
  paddingLeft: () => across,
  paddingRight: () => across,
  paddingTop: () => down,
  paddingBottom: () => down,
});

const drawEntry = (
  { text, note, source }: Entry,
  { width, fontSize }: Pick<Page, 'width' | 'fontSize'>,
  bold = true,
): Content[] => [
  inLines(text, width, { fontSize, bold }),
  note ? inLines(note, width, { ...spaced(10, 12.5), color: COLORS.soft, marginTop: 1 }) : [],
  source ? inLines(source, width, { ...spaced(8.5, 11), color: COLORS.brand, marginTop: 1 }) : [],
];

export const drawHandoutHeading = (text: string, { width }: Page): Content => ({
  stack: [
    { text, bold: true, color: COLORS.brand, ...spaced(18, 23) },
    { canvas: [{ ...line([0, 0], [width, 0], COLORS.brand), lineWidth: 1.2 }] },
  ],
  margin: [0, 10, 0, 9],
});

export const drawBanner = (
  { label, title, subtitle }: BlockOf<'banner'>,
  { width }: Page,
): Content => ({
  table: {
    widths: [width - 48],
    body: [
      [
        {
          stack: [
            { text: label.toUpperCase(), bold: true, characterSpacing: 1, ...spaced(10, 22) },
            { text: title, bold: true, ...spaced(26, 32) },
            { text: subtitle, ...spaced(13, 16) },
          ],
          color: 'white',
          fillColor: COLORS.brand,
        },
      ],
    ],
  },
  layout: padded(24, 24),
  marginBottom: 14,
});

export const drawCallout = ({ entry, urgent }: BlockOf<'callout'>, page: Page): Content => {
  const width = page.width - 27;
  return {
    table: {
      widths: [width],
      dontBreakRows: true,
      body: [[{ stack: drawEntry(entry, { ...page, width }), fillColor: COLORS.well }]],
    },
    layout: {
      ...padded(12, 8),
      vLineWidth: (index: number) => (index === 0 ? 3 : 0),
      vLineColor: urgent ? COLORS.urgent : COLORS.brand,
    },
    marginBottom: 8,
  };
};

export const drawTable = (
  { columns, shares, rows }: BlockOf<'table'>,
  { width, fontSize }: Page,
): Content => {
  const widths = shares.map((share) => share * width - 12);
  const head = columns?.map((text) => ({
    text,
    bold: true,
    fontSize: 9.5,
    color: COLORS.soft,
    fillColor: COLORS.well,
  }));
  const body = rows.map((row) =>
    widths.map((width, column) => {
      const cell = row[column] || ' ';
      return typeof cell === 'string'
        ? inLines(cell, width, { fontSize })
        : drawEntry(cell, { width, fontSize });
    }),
  );
  return {
    table: {
      widths,
      headerRows: head ? 1 : 0,
      keepWithHeaderRows: head ? 1 : 0,
      dontBreakRows: true,
      body: head ? [head, ...body] : body,
    },
    layout: {
      ...padded(6, 5),
      hLineWidth: (index: number) => (index === 0 ? 0 : 0.5),
      hLineColor: COLORS.rule,
    },
    marginBottom: 14,
  };
};

const tickBox = (done: boolean): ContentNode => {
  const pen = { lineColor: COLORS.brand, lineWidth: 1 };
  const points = [
    { x: 2.4, y: 6.6 },
    { x: 4.7, y: 9.2 },
    { x: 9, y: 3.4 },
  ];
  return {
    canvas: [
      { type: 'rect', x: 0, y: 1, w: 11, h: 11, r: 2, ...pen },
      ...(done ? [{ type: 'polyline' as const, points, ...pen, lineWidth: 1.6 }] : []),
    ],
  };
};

export const drawChecklist = (
  { title, items }: BlockOf<'checklist'>,
  { width, fontSize }: Page,
): Content =>
  items.map((item, index) => ({
    stack: [
      index === 0
        ? { text: title, bold: true, fontSize: 13, color: COLORS.brand, margin: [0, 7, 0, 6] }
        : [],
      {
        columns: [
          { ...tickBox(item.done), width: 20 },
          { stack: drawEntry(item, { width: width - 20, fontSize }, false), width: width - 20 },
        ],
      },
    ],
    unbreakable: true,
    marginBottom: 8,
  }));

/** The user's reply, or lines on which to write one. */
export const drawPrompt = (
  { entry, reply }: BlockOf<'prompt'>,
  { width, fontSize }: Page,
): Content => ({
  stack: [
    ...drawEntry(entry, { width, fontSize }),
    reply
      ? inLines(reply, width, { ...spaced(13, 18), marginTop: 4 })
      : {
          canvas: [1, 2].map((row) =>
            line([0, row * WRITING_LINE], [width, row * WRITING_LINE], COLORS.rule),
          ),
        },
  ],
  unbreakable: true,
  marginBottom: 13,
});
