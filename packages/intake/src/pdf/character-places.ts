import { boxAround } from './boxes';
import { matrixOf, place, TEXT, UNMOVED, type ListedPage, type Matrix } from './page-objects';
import { scratchDouble, scratchFloat } from './pdfium';

/**
 * Reads where a character is on the page, into `scratch`. PDFium gives the letters that a marked
 * ligature stands for their place within their group instead, which would make "final" into "nal".
 */
export const createPlaceReader = (pdfPage: ListedPage, textPage: number) => {
  const { direct: api, memory, scratch } = pdfPage;
  const groups = new Map<number, Matrix>();
  for (const { object, type, outer: group } of pdfPage.objects) {
    if (type === TEXT && group !== UNMOVED && api.FPDFPageObj_CountMarks(object) > 0)
      groups.set(object, group);
  }

  const givenOrigin = (index: number) => {
    api.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    return { x: scratchDouble(pdfPage, 0), y: scratchDouble(pdfPage, 1) };
  };

  const forgottenGroup = (index: number) => {
    if (groups.size === 0) return undefined;
    const object = api.FPDFText_GetTextObject(textPage, index);
    if (!groups.has(object)) return undefined;
    const { e, f } = matrixOf(pdfPage, object, UNMOVED);
    const { x, y } = givenOrigin(index);
    return x === e && y === f ? groups.get(object) : undefined;
  };

  const readOrigin = (index: number) => {
    const group = forgottenGroup(index);
    const given = givenOrigin(index);
    if (!group) return;
    const { x, y } = place(group, given.x, given.y);
    memory.HEAPF64.set([x, y], scratch / 8);
  };

  const readBox = (index: number) => {
    const group = forgottenGroup(index);
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    if (!group) return;
    const { left, top, right, bottom } = boxAround(
      [0, 2].map((at) => place(group, scratchFloat(pdfPage, at), scratchFloat(pdfPage, at + 1))),
    );
    memory.HEAPF32.set([left, -top, right, -bottom], scratch / 4);
  };

  return { readOrigin, readBox };
};
