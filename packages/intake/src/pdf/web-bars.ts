import { centerOf, heightOf, middleOf, touches, widthOf, type Box } from '../layout/boxes';
import type { AnnotatedPage } from './annotations';
import { scratchBox, turnBox } from './boxes';
import type { PageText } from './page-text';
import { readString } from './pdfium';

/** What Chrome and Firefox call themselves in a PDF. An editor puts its own name there. */
const BROWSER_ENGINE = /^(?:Skia|cairo)\b/;
/** Apple's and Microsoft's, which print for browsers and for PDF editors alike. */
const SYSTEM_PRINTER = /Quartz PDFContext|Print To PDF/;
const BROWSER = /Safari|Firefox|Chrom/;
const WEB_ADDRESS = /^https?:\/\//;
/** A bar is centered more exactly than a hand would place a patch. */
const CENTERED_POINTS = 2;
/** A browser prints the address nearer to the paper's edge than a document's own footer is. */
const ADDRESS_MARGIN_POINTS = 30;
const BAR_MARGIN_POINTS = 108;
const MIN_BAR_POINTS = { width: 144, height: 20 };

/** Tells a printed web page's bars and pop-ups, which land anywhere in its text, from white-outs. */
export const createWebBarTest = (pdfPage: AnnotatedPage, text: PageText) => {
  const { api, document, page, scratch, annotations } = pdfPage;
  const property = (name: string) =>
    readString(pdfPage, (...buffer) => api.FPDF_GetMetaText(document, name, ...buffer));
  const producer = property('Producer');
  api.FPDF_GetPageBoundingBox(page, scratch);
  const paper = turnBox(scratchBox(pdfPage, 2), text.turn);
  const fromEdge = (level: number) => heightOf(paper) / 2 - Math.abs(level - middleOf(paper));

  const showsBrowser =
    BROWSER.test(property('Creator')) ||
    text.words.some(
      (word) => fromEdge(word.baseline) < ADDRESS_MARGIN_POINTS && WEB_ADDRESS.test(word.text),
    );
  const mayBeBar = (patch: Box) =>
    widthOf(patch) > MIN_BAR_POINTS.width &&
    heightOf(patch) > MIN_BAR_POINTS.height &&
    Math.min(fromEdge(patch.top), fromEdge(patch.bottom)) < BAR_MARGIN_POINTS;
  const wasAddedLater = (patch: Box) =>
    annotations.drawn.some((box) => touches(box, patch) && widthOf(box) > widthOf(patch) - 1);

  return (patch: Box) =>
    BROWSER_ENGINE.test(producer) ||
    Math.abs(centerOf(patch) - centerOf(paper)) < CENTERED_POINTS ||
    (SYSTEM_PRINTER.test(producer) && (showsBrowser || mayBeBar(patch)) && !wasAddedLater(patch));
};
