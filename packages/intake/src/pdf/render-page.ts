import { AppError } from '@evenhand/api';
import type { GrayImage } from '../photos/gray-image';
import type { PdfPage } from './pdfium';

/** A letter page at about 230 dots an inch, whatever size the file claims that its paper is. */
const PIXELS = 5_000_000;
const MAX_SIDE = 20_000;
const GRAY_FORMAT = 1;
const WHITE = 0xffffffff;

export const renderPage = ({ api, memory, page }: PdfPage): GrayImage => {
  const [pageWidth, pageHeight] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  const scale = Math.sqrt(PIXELS / (pageWidth * pageHeight));
  // PDFium pads each row to four bytes.
  const width = Math.min(Math.ceil((pageWidth * scale) / 4) * 4, MAX_SIDE);
  const height = Math.min(Math.ceil(pageHeight * scale), MAX_SIDE);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, GRAY_FORMAT, 0, 0);
  if (!bitmap) throw new AppError('file_damaged');
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
  const start = api.FPDFBitmap_GetBuffer(bitmap);
  const pixels = memory.HEAPU8.slice(start, start + width * height);
  api.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height };
};
