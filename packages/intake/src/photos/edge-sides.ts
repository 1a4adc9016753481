import { cellsAlong, extremeByCell, spread } from './extremes';
import { WHITE, type GrayImage } from './gray-image';

/** The map holds one in this many of the photo's rows and columns. */
export const MAP_STEP = 2;
export const [FLAT, DARK_SIDE, LIGHT_SIDE] = [0, 1, WHITE];

const CELL = 6;
/** In levels of gray. More than a photo's grain. */
const MIN_EDGE = 45;

/** Maps which side of a nearby edge each pixel is on, which holds in any light and for any colors. */
export const mapEdgeSides = (photo: GrayImage): GrayImage => {
  const lightest = spread(extremeByCell(photo, 'light', CELL), 'light', 1);
  const darkest = spread(extremeByCell(photo, 'dark', CELL), 'dark', 1);
  const width = Math.ceil(photo.width / MAP_STEP);
  const height = Math.ceil(photo.height / MAP_STEP);
  const pixels = new Uint8Array(width * height);
  const columnOf = cellsAlong(width, lightest.width);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor((y * lightest.height) / height) * lightest.width;
    for (let x = 0; x < width; x++) {
      const cell = rowStart + (columnOf[x] ?? 0);
      const light = lightest.pixels[cell] ?? 0;
      const dark = darkest.pixels[cell] ?? 0;
      if (light - dark < MIN_EDGE) continue;
      const own = photo.pixels[(y * photo.width + x) * MAP_STEP] ?? 0;
      pixels[y * width + x] = own * 2 > light + dark ? LIGHT_SIDE : DARK_SIDE;
    }
  }
  return { pixels, width, height };
};
