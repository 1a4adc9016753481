import { quantile } from '../statistics';
import { brightnessAt, type GrayImage } from './gray-image';
import type { Point } from './ink';
import { findPageShape, toPage, toPhoto } from './page-shape';

const MARGIN = 60;
/** Only a long strip turned diagonally, which is no page, needs more. */
const MAX_PIXELS = 20_000_000;

const extent = (values: number[]) => {
  const start = Math.floor(quantile(values, 0)) - MARGIN;
  return { start, length: Math.ceil(quantile(values, 1)) + MARGIN - start };
};

/** The inked part of a page with its lines level and its margins upright. It may be upside down. */
export const straighten = (image: GrayImage, ink: Point[]): GrayImage => {
  const shape = findPageShape(ink, Math.hypot(image.width, image.height) / 2);
  const placed = ink.map(toPage(shape));
  const { start: left, length: width } = extent(placed.map((point) => point.x));
  const { start: top, length: height } = extent(placed.map((point) => point.y));
  if (width * height > MAX_PIXELS) return image;
  const locate = toPhoto(shape);

  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const from = locate({ x: left, y: top + row });
    const next = locate({ x: left + 1, y: top + row });
    const [x, y] = [from.x + Math.floor(image.width / 2), from.y + Math.floor(image.height / 2)];
    const [stepX, stepY] = [next.x - from.x, next.y - from.y];
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = brightnessAt(image, x + column * stepX, y + column * stepY);
    }
  }
  return { pixels, width, height };
};
