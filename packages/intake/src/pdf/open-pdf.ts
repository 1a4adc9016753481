import { AppError } from '@evenhand/api';
import { refuseAsDamaged } from '../refusals';
import { readAnnotations, type AnnotatedPage, type Annotations } from './annotations';
import { checkBeforeReading } from './page-limits';
import { listObjects, type ListedPage } from './page-objects';
import { discardPdfium, loadPdfium, type Pdfium, type PdfPage } from './pdfium';

interface PdfDocument extends Pdfium {
  document: number;
  pageCount: number;
}

const PASSWORD_ERROR = 4;
const UNKNOWN_ENCRYPTION_ERROR = 5;
const NO_FORM = 0;
const DYNAMIC_FORM = 2;
const FLATTEN_AS_DISPLAYED = 0;
const FLATTENED = 1;

/** PDFium opens what it can of a cut-off file, which would pass part of a contract as the whole. */
const isCutOff = (file: Uint8Array) => {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const end = bytes.lastIndexOf('startxref');
  return end < 0 || bytes.includes(' 0 obj', end);
};

export const withPdf = async <Result>(file: Uint8Array, use: (pdf: PdfDocument) => Result) => {
  if (isCutOff(file)) throw new AppError('file_damaged');
  const pdfium = await loadPdfium();
  const { api, memory } = pdfium;
  const address: number = api.pdfium.wasmExports.malloc(file.length);
  memory.HEAPU8.set(file, address);
  const document = api.FPDF_LoadMemDocument(address, file.length, '');
  try {
    if (!document) {
      const isLocked = [PASSWORD_ERROR, UNKNOWN_ENCRYPTION_ERROR].includes(api.FPDF_GetLastError());
      throw new AppError(isLocked ? 'file_locked' : 'file_damaged');
    }
    const pageCount = api.FPDF_GetPageCount(document);
    if (pageCount === 0) throw new AppError('file_empty');
    // Its only page says "Please wait", which would be reviewed in place of the contract.
    if (api.FPDF_GetFormType(document) === DYNAMIC_FORM) {
      throw new AppError(
        'unsupported_format',
        'This form opens only in Adobe Reader. Use PDF, Word or photos: open it there and print it to a new PDF.',
      );
    }
    return use({ ...pdfium, document, pageCount });
  } catch (error) {
    if (!(error instanceof AppError)) discardPdfium();
    return refuseAsDamaged(error);
  } finally {
    api.FPDF_CloseDocument(document);
    api.pdfium.wasmExports.free(address);
  }
};

const withLoadedPage = <Result>(
  pdf: PdfDocument,
  index: number,
  use: (page: ListedPage) => Result,
) => {
  const page = pdf.api.FPDF_LoadPage(pdf.document, index);
  if (!page) throw new AppError('file_damaged');
  try {
    const listed = { ...pdf, page, objects: listObjects({ ...pdf, page }) };
    checkBeforeReading(listed);
    return use(listed);
  } finally {
    pdf.api.FPDF_ClosePage(page);
  }
};

/** Whether there was anything to flatten. Even to find that out, PDFium parses the page again. */
const flatten = ({ api, page }: PdfPage, { drawn }: Annotations) =>
  drawn.length > 0 && api.FPDFPage_Flatten(page, FLATTEN_AS_DISPLAYED) === FLATTENED;

/** Some programs fill in a field's value and leave the drawing of it to the viewer. */
const drawFormValues = ({ api, document }: PdfDocument, page: number) => {
  const settings = api.PDFiumExt_OpenFormFillInfo();
  const form = api.PDFiumExt_InitFormFillEnvironment(document, settings);
  api.FORM_OnAfterLoadPage(page, form);
  api.FORM_OnBeforeClosePage(page, form);
  api.PDFiumExt_ExitFormFillEnvironment(form);
  api.PDFiumExt_CloseFormFillInfo(settings);
};

/** Opens a page with its form values and typed notes turned into ordinary page content. */
export const withPage = <Result>(
  pdf: PdfDocument,
  index: number,
  use: (page: AnnotatedPage) => Result,
) => {
  const first = withLoadedPage(pdf, index, (page) => {
    if (pdf.api.FPDF_GetFormType(pdf.document) !== NO_FORM) drawFormValues(pdf, page.page);
    const annotations = readAnnotations(page);
    return flatten(page, annotations) ? { annotations } : { result: use({ ...page, annotations }) };
  });
  if (!first.annotations) return first.result;
  return withLoadedPage(pdf, index, (page) => use({ ...page, annotations: first.annotations }));
};
