import { scratchFloat, type PdfPage } from './pdfium';

const PATH = 2;
const IMAGE = 3;
const GROUP = 5;
const MAX_NESTING = 8;
/** Rules and boxes have no more segments than this. */
const BOX_SEGMENTS = 5;

/** What a page shows besides text: the share that images cover, and the segments of its curves. */
export const measureArtwork = (pdfPage: PdfPage) => {
  const { direct: api, page, scratch } = pdfPage;
  let imageArea = 0;
  let curveSegments = 0;

  const visit = (object: number, outerScale: number, depth: number) => {
    const type = api.FPDFPageObj_GetType(object);
    if (type === PATH) {
      const segments = api.FPDFPath_CountSegments(object);
      if (segments > BOX_SEGMENTS) curveSegments += segments;
    }
    if ((type !== IMAGE && type !== GROUP) || depth > MAX_NESTING) return;
    api.FPDFPageObj_GetMatrix(object, scratch);
    const at = (index: number) => scratchFloat(pdfPage, index);
    const areaScale = outerScale * Math.abs(at(0) * at(3) - at(1) * at(2));
    if (type === IMAGE) imageArea += areaScale;
    for (let index = api.FPDFFormObj_CountObjects(object) - 1; index >= 0; index--) {
      visit(api.FPDFFormObj_GetObject(object, index), areaScale, depth + 1);
    }
  };

  for (let index = api.FPDFPage_CountObjects(page) - 1; index >= 0; index--) {
    visit(api.FPDFPage_GetObject(page, index), 1, 0);
  }
  const pageArea = api.FPDF_GetPageWidthF(page) * api.FPDF_GetPageHeightF(page);
  return { imageShare: imageArea / pageArea, curveSegments };
};
