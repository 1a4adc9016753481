import type { Block } from '@evenhand/law';
import { drawCaption } from './caption';
import {
  type BlockOf,
  drawBanner,
  drawCallout,
  drawChecklist,
  drawHandoutHeading,
  drawPrompt,
  drawTable,
} from './handout-blocks';
import { INCH, type Page } from './page';
import type { Content } from './pdfmake';
import { spaced } from './typeface';

const SIGNING_RULE = '_'.repeat(32);
// A longer block breaks across pages rather than leave most of one empty.
const SHORT_BLOCK = 900;

const drawSignature = ({ above, lines }: BlockOf<'signature'>, page: Page): Content => {
  const signed = {
    text: [SIGNING_RULE, ...lines].join('\n'),
    ...spaced(page.fontSize, page.tightLeading),
  };
  if (page.style !== 'pleading') return [{ text: above ?? '', marginBottom: 20 }, signed];
  return {
    columns: [above ?? '', { ...signed, width: page.width * 0.55 }],
    margin: [0, page.leading, 0, page.gap],
  };
};

const drawBlock = (block: Block, page: Page, number: number): Content => {
  const isPleading = page.style === 'pleading';
  const marginBottom = isPleading ? 0 : page.gap;
  switch (block.type) {
    case 'caption':
      return drawCaption(block, page);
    case 'heading':
      if (page.style === 'handout') return drawHandoutHeading(block.text, page);
      return {
        text: block.text,
        bold: true,
        alignment: 'center',
        marginTop: page.gap / 2,
        marginBottom,
      };
    case 'paragraph':
      return {
        text: block.numbered ? `${number}.  ${block.text}` : block.text,
        bold: block.bold,
        leadingIndent: isPleading ? INCH / 2 : 0,
        marginBottom,
      };
    case 'lines':
      return {
        text: block.lines.join('\n'),
        ...spaced(page.fontSize, page.tightLeading),
        margin: [isPleading ? INCH : 0, 0, 0, page.gap],
      };
    case 'list':
      return { ol: [...block.items], margin: [INCH / 4, 0, 0, marginBottom] };
    case 'signature':
      return drawSignature(block, page);
    case 'banner':
      return drawBanner(block, page);
    case 'callout':
      return drawCallout(block, page);
    case 'table':
      return drawTable(block, page);
    case 'checklist':
      return drawChecklist(block, page);
    case 'prompt':
      return drawPrompt(block, page);
  }
};

const isShort = (block: Block) => JSON.stringify(block).length < SHORT_BLOCK;

const isFormalPart = (block: Block) =>
  block.type === 'lines' || (block.type === 'paragraph' && !block.numbered);

/** No heading ends a page, no signature starts one, and an oath stays with what it swears to. */
const belongTogether = (before: Block, block: Block, { style }: Page) =>
  isShort(before) &&
  isShort(block) &&
  (before.type === 'heading' ||
    block.type === 'signature' ||
    block.type === 'list' ||
    (style === 'pleading' && isFormalPart(before) && isFormalPart(block)));

export const drawBlocks = (blocks: Block[], page: Page): Content[] => {
  const groups: { stack: Content[]; unbreakable?: boolean; pageBreak?: 'before' }[] = [];
  let number = 0;
  blocks.forEach((block, index) => {
    if (block.type === 'paragraph' && block.numbered) number += 1;
    const drawn = drawBlock(block, page, number);
    const [before, group] = [blocks[index - 1], groups.at(-1)];
    if (before && group && belongTogether(before, block, page)) {
      group.stack.push(drawn);
      group.unbreakable = true;
    } else {
      groups.push({
        stack: [drawn],
        ...(block.type === 'heading' && block.newPage && { pageBreak: 'before' }),
      });
    }
  });
  return groups;
};
