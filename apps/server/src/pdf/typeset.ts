import type { PageFormat, Paper } from '@evenhand/law';
import { drawBlocks } from './blocks';
import { draftMarks, LETTER_SIZE, measurePage, pageFurniture } from './page';
import { type ContentNode, pdfmake } from './pdfmake';
import { FACES, spaced } from './typeface';

pdfmake.setFonts({ Tinos: FACES });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

export const paperSection = (
  { footer, blocks }: Paper,
  format: PageFormat,
  draft: boolean,
): ContentNode => {
  const page = measurePage(format);
  return {
    ...pageFurniture(footer, page),
    ...draftMarks(draft),
    section: { stack: drawBlocks(blocks, page), ...spaced(page.fontSize, page.leading) },
  };
};

export const typeset = (title: string, sections: ContentNode[]): Promise<Uint8Array> =>
  pdfmake
    .createPdf({
      info: { title, creator: 'Evenhand' },
      language: 'en-US',
      pageSize: LETTER_SIZE,
      defaultStyle: { font: 'Tinos' },
      content: sections,
    })
    .getBuffer();
