import { heightOf, touches, widthOf, type Box } from '../layout/boxes';
import type { Blob } from './blobs';
import { plainImage, WHITE, type GrayImage } from './gray-image';

/** Copies a box out of the page, with the given blobs painted over. */
export const cutOut = (page: GrayImage, box: Box, unwanted: Blob[]): GrayImage => {
  const copy = plainImage(widthOf(box), heightOf(box));
  const { pixels, width } = copy;
  const [left, right] = [Math.max(box.left, 0), Math.min(box.right, page.width)];
  for (let y = Math.max(box.top, 0); y < box.bottom; y++) {
    const row = page.pixels.subarray(y * page.width + left, y * page.width + right);
    pixels.set(row, (y - box.top) * width + left - box.left);
  }
  for (const run of unwanted.filter((blob) => touches(blob, box)).flatMap(({ runs }) => runs)) {
    const [from, to] = [Math.max(run.left - 1, left), Math.min(run.right + 1, right)];
    for (let y = Math.max(run.y - 1, box.top); y <= run.y + 1 && from < to; y++) {
      const start = (y - box.top) * width - box.left;
      pixels.fill(WHITE, start + from, start + to);
    }
  }
  return copy;
};
