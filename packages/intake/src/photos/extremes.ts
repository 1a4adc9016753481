import { WHITE, type GrayImage } from './gray-image';

type Extreme = 'light' | 'dark';

/** The cell that each pixel of a row falls in. */
export const cellsAlong = (length: number, cells: number) =>
  Int32Array.from({ length }, (_, x) => (x * cells) / length);

/** The lightest or darkest level in each square cell, going by every other pixel. */
export const extremeByCell = (
  { pixels, width, height }: GrayImage,
  extreme: Extreme,
  size: number,
): GrayImage => {
  const [columns, rows] = [Math.ceil(width / size), Math.ceil(height / size)];
  const isLight = extreme === 'light';
  const cells = new Uint8Array(columns * rows).fill(isLight ? 0 : WHITE);
  const columnOf = cellsAlong(width, columns);
  for (let y = 0; y < height; y += 2) {
    const rowStart = Math.floor((y * rows) / height) * columns;
    for (let x = 0; x < width; x += 2) {
      const cell = rowStart + (columnOf[x] ?? 0);
      const own = cells[cell] ?? 0;
      const other = pixels[y * width + x] ?? 0;
      cells[cell] = isLight ? Math.max(own, other) : Math.min(own, other);
    }
  }
  return { pixels: cells, width: columns, height: rows };
};

/** Grows the light or dark areas by `reach` pixels on every side. */
export const spread = (image: GrayImage, extreme: Extreme, reach: number): GrayImage => {
  const pixels = new Uint8Array(image.pixels);
  const isLight = extreme === 'light';
  for (const step of [1, image.width]) {
    const source = pixels.slice();
    for (let shift = -reach * step; shift <= reach * step; shift += step) {
      if (shift === 0) continue;
      const end = pixels.length - Math.max(shift, 0);
      for (let index = Math.max(-shift, 0); index < end; index++) {
        const own = pixels[index] ?? 0;
        const other = source[index + shift] ?? 0;
        pixels[index] = isLight ? Math.max(own, other) : Math.min(own, other);
      }
    }
  }
  return { ...image, pixels };
};
