import { AppError } from '@evenhand/api';
import type { Box } from '../layout/boxes';
import { range } from '../lists';
import type { GrayImage } from '../photos/gray-image';
import { clamp } from '../statistics';
import { boxAround, type Point } from './boxes';
import { checkBeforeDrawing } from './page-limits';
import type { ListedPage } from './page-objects';
import { scratchInteger, type PdfPage } from './pdfium';

const MAX_SIDE = 20_000;
const GRAY_FORMAT = 1;
const WHITE = 0xffffffff;

/** The page in about so many pixels, whatever size the file claims that its paper is. */
export const rasterize = (pdfPage: ListedPage, pixelCount: number): GrayImage => {
  checkBeforeDrawing(pdfPage);
  const { api, memory, page } = pdfPage;
  const [pageWidth, pageHeight] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  const scale = Math.sqrt(pixelCount / (pageWidth * pageHeight));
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

/** A view of each row of the pixels that show a part of the page. */
export const pixelsIn = (pdfPage: PdfPage, { pixels, width, height }: GrayImage, box: Box) => {
  const { direct: api, page, scratch } = pdfPage;
  const toPixel = (x: number, y: number): Point => {
    api.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, -y, scratch, scratch + 4);
    const within = (index: number, limit: number) =>
      clamp(scratchInteger(pdfPage, index), 0, limit);
    return { x: within(0, width), y: -within(1, height) };
  };
  const area = boxAround([toPixel(box.left, box.top), toPixel(box.right, box.bottom)]);
  return range(area.bottom - area.top)
    .map((row) => (area.top + row) * width)
    .map((start) => pixels.subarray(start + area.left, start + area.right));
};
