import { heightOf, widthOf, type Box } from '../layout/boxes';
import { range } from '../lists';
import { scratchBox } from './boxes';
import type { ListedPage } from './page-objects';
import { readString, type PdfPage } from './pdfium';

/** What annotations say that is lost once they are turned into page content. */
export interface Annotations {
  /** The places of those that have something to show, unlike a link. */
  drawn: Box[];
  strikes: Box[];
  insertions: (Box & { text: string })[];
  checkBoxes: (Box & { isTicked: boolean })[];
}

export interface AnnotatedPage extends ListedPage {
  annotations: Annotations;
}

const FREE_TEXT = 3;
const STRIKE_OUT = 12;
const CARET = 14;
const FORM_FIELD = 20;
const UNSEEN_FLAGS = 2 | 32;

const textAt = (pdfPage: PdfPage, annotation: number, key: string) =>
  readString(pdfPage, (...buffer) =>
    pdfPage.api.FPDFAnnot_GetStringValue(annotation, key, ...buffer),
  );

/** Also draws each typed note that its program left for the viewer to draw. */
export const readAnnotations = (pdfPage: PdfPage): Annotations => {
  const { api, direct, page, scratch } = pdfPage;
  const found: Annotations = { drawn: [], strikes: [], insertions: [], checkBoxes: [] };

  const read = (annotation: number, box: Box) => {
    const type = direct.FPDFAnnot_GetSubtype(annotation);
    if (type === STRIKE_OUT) {
      const lines = range(direct.FPDFAnnot_CountAttachmentPoints(annotation)).map((line) => {
        direct.FPDFAnnot_GetAttachmentPoints(annotation, line, scratch);
        return scratchBox(pdfPage, 4);
      });
      found.strikes.push(...(lines.length > 0 ? lines : [box]));
    } else if (type === CARET) {
      found.insertions.push({ ...box, text: textAt(pdfPage, annotation, 'Contents') });
    } else if (type === FORM_FIELD) {
      // "N" is the state of a plain button. Some programs that fill in forms give text fields one.
      const state = textAt(pdfPage, annotation, 'AS');
      if (state && state !== 'N' && widthOf(box) < heightOf(box) * 2)
        found.checkBoxes.push({ ...box, isTicked: state !== 'Off' });
    } else if (type === FREE_TEXT && !api.FPDFAnnot_HasKey(annotation, 'AP')) {
      api.EPDFAnnot_GenerateAppearance(annotation);
    }
  };

  for (const index of range(direct.FPDFPage_GetAnnotCount(page))) {
    const annotation = direct.FPDFPage_GetAnnot(page, index);
    direct.FPDFAnnot_GetRect(annotation, scratch);
    const box = scratchBox(pdfPage, 2);
    if (!(direct.FPDFAnnot_GetFlags(annotation) & UNSEEN_FLAGS)) read(annotation, box);
    if (api.FPDFAnnot_HasKey(annotation, 'AP')) found.drawn.push(box);
    direct.FPDFPage_CloseAnnot(annotation);
  }
  return found;
};
