import { PDFDocument } from '@cantoo/pdf-lib';
import type { Block, FormFill } from '@evenhand/law';
import { draftMarks, INCH, LETTER_SIZE, line } from '../page';
import type { Content, ContentNode } from '../pdfmake';
import { paperSection, typeset } from '../typeset';
import { type Box, openBlank } from './blank';
import { fitText, LINE_PITCH } from './fit-text';

// From the top of a box to the bottom of its first line of type.
const FIRST_LINE = 10.4;

const cross = ({ x, y, width, height }: Box): Content => ({
  canvas: [line([1, 1], [width - 1, height - 1]), line([1, height - 1], [width - 1, 1])].map(
    (stroke) => ({ ...stroke, lineWidth: 1.2 }),
  ),
  absolutePosition: { x, y },
});

/** Typesets the answers on clear pages and lays those over the court's own, which stay as they are. */
export const fillForm = async (
  blankPath: string,
  form: FormFill,
  draft: boolean,
): Promise<Uint8Array> => {
  const { pageCount, boxOf, copyInto } = await openBlank(blankPath);
  const overlays = Array.from({ length: pageCount }, (): Content[] => [' ']);
  const continued = new Map<string, string>();
  const ticks = new Set(form.ticks);

  for (const { field, text, item, tickIfContinued } of form.entries) {
    const box = boxOf(field);
    const { lines, fontSize, rest } = fitText(text, box);
    lines.forEach((words, row) =>
      overlays[box.pageIndex]?.push({
        text: words,
        fontSize,
        noWrap: true,
        absolutePosition: { x: box.x + 2, y: box.y + row * LINE_PITCH + FIRST_LINE - fontSize },
      }),
    );
    if (rest) continued.set(rest === text ? item : `${item} (continued)`, rest);
    if (rest && tickIfContinued) ticks.add(tickIfContinued);
  }
  for (const box of [...ticks].map(boxOf)) overlays[box.pageIndex]?.push(cross(box));

  const sections = overlays.map((section): ContentNode => ({
    ...draftMarks(draft),
    pageMargins: [0, INCH / 2, 0, 0],
    section,
  }));
  const blocks = [...continued].flatMap(([item, rest]): Block[] => [
    { type: 'heading', text: item },
    ...rest.split('\n').map((text): Block => ({ type: 'paragraph', text })),
  ]);
  if (blocks.length > 0)
    sections.push(
      paperSection(
        { footer: form.attachmentFooter, blocks },
        { style: 'letter', fontSize: 12 },
        draft,
      ),
    );

  // Saving the decrypted blank itself gives a faulty file, so its pages are copied to a new one.
  const filled = await PDFDocument.create();
  filled.setTitle(form.title);
  const pages = await copyInto(filled);
  const typed = await PDFDocument.load(await typeset(form.title, sections));
  for (const [index, overlay] of (await filled.embedPages(typed.getPages())).entries())
    filled.addPage(pages[index] ?? [LETTER_SIZE.width, LETTER_SIZE.height]).drawPage(overlay);
  return filled.save({ objectsPerTick: Infinity });
};
