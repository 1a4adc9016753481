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
import { breakAtEmail, spaced } from './typeface';

const SIGNING_RULE = '_'.repeat(32);
// A longer block breaks across pages rather than leave most of one empty.
const SHORT_BLOCK = 900;

const drawSignature = ({ above, lines }: BlockOf<'signature'>, page: Page): Content => {
  const width = page.style === 'pleading' ? page.width * 0.55 : page.width;
  const signed = {
    text: [SIGNING_RULE, ...breakAtEmail(lines, page.fontSize, width)].join('\n'),
    ...spaced(page.fontSize, page.tightLeading),
  };
  if (page.style !== 'pleading') return [{ text: above ?? '', marginBottom: 20 }, signed];
  return {
    columns: [above ?? '', { ...signed, width }],
    marginTop: page.leading,
    marginBottom: page.gap,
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
    case 'subparagraph':
      return { text: block.text, marginLeft: INCH, marginBottom };
    case 'lines':
      return {
        text: block.lines.join('\n'),
        ...spaced(page.fontSize, page.tightLeading),
        marginLeft: isPleading ? INCH : 0,
        marginBottom: page.gap,
      };
    case 'list':
      return { ol: [...block.items], marginLeft: INCH / 4, marginBottom };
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

/** Space after the last block would spill over from a full page, and make a blank one. */
const withoutSpaceAfter = (content: Content): Content => {
  if (typeof content === 'string') return content;
  return Array.isArray(content)
    ? [...content.slice(0, -1), ...content.slice(-1).map(withoutSpaceAfter)]
    : { ...content, marginBottom: 0 };
};

const startsPage = (block: Block) => block.type === 'heading' && block.newPage;

export const drawBlocks = (blocks: Block[], page: Page): Content[] => {
  const groups: { stack: Content[]; unbreakable?: boolean; pageBreak?: 'before' }[] = [];
  let number = 0;
  blocks.forEach((block, index) => {
    if (block.type === 'paragraph' && block.numbered) number += 1;
    const [before, next, group] = [blocks[index - 1], blocks[index + 1], groups.at(-1)];
    const content = drawBlock(block, page, number);
    const drawn = !next || startsPage(next) ? withoutSpaceAfter(content) : content;
    // A paper's title stays under its caption, even if the text has to start on the next page.
    const followsTitle = blocks[index - 2]?.type === 'caption';
    if (before && group && !followsTitle && belongTogether(before, block, page)) {
      group.stack.push(drawn);
      group.unbreakable = true;
    } else {
      groups.push({
        stack: [drawn],
        ...(startsPage(block) && { pageBreak: 'before' }),
      });
    }
  });
  return groups;
};
