import type { Point } from './boxes';
import { scratchFloat, type PdfPage } from './pdfium';

export type Matrix = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

interface PageObject {
  object: number;
  type: number;
  /** The matrix of its group. */
  outer: Matrix;
}

export interface ListedPage extends PdfPage {
  /** Everything on the page, in the order that it is painted. */
  objects: PageObject[];
}

export const TEXT = 1;
export const PATH = 2;
export const IMAGE = 3;
const GROUP = 5;

export const UNMOVED: Matrix = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

export const place = (matrix: Matrix, x: number, y: number): Point => ({
  x: matrix.a * x + matrix.c * y + matrix.e,
  y: matrix.b * x + matrix.d * y + matrix.f,
});

export const areaScale = ({ a, b, c, d }: Matrix) => Math.abs(a * d - b * c);

export const matrixOf = (pdfPage: PdfPage, object: number, outer: Matrix): Matrix => {
  pdfPage.direct.FPDFPageObj_GetMatrix(object, pdfPage.scratch);
  const at = (index: number) => scratchFloat(pdfPage, index);
  const { a, b, c, d } = outer;
  const origin = place(outer, at(4), at(5));
  return {
    a: a * at(0) + c * at(1),
    b: b * at(0) + d * at(1),
    c: a * at(2) + c * at(3),
    d: b * at(2) + d * at(3),
    e: origin.x,
    f: origin.y,
  };
};

export const pageArea = ({ direct: api, page }: PdfPage) =>
  api.FPDF_GetPageWidthF(page) * api.FPDF_GetPageHeightF(page);

/** Done once for a page, since Chrome and others may store each letter as an object. */
export const listObjects = (pdfPage: PdfPage) => {
  const { direct: api, page } = pdfPage;
  const objects: PageObject[] = [];
  const enter = (object: number, outer: Matrix) => {
    const type = api.FPDFPageObj_GetType(object);
    if (type !== GROUP) {
      objects.push({ object, type, outer });
      return;
    }
    const matrix = matrixOf(pdfPage, object, outer);
    for (let index = 0, count = api.FPDFFormObj_CountObjects(object); index < count; index++) {
      enter(api.FPDFFormObj_GetObject(object, index), matrix);
    }
  };

  for (let index = 0, count = api.FPDFPage_CountObjects(page); index < count; index++) {
    enter(api.FPDFPage_GetObject(page, index), UNMOVED);
  }
  return objects;
};
