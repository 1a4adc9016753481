import { cutOut } from './cut-out';
import { brightnessAt, plainImage, type GrayImage } from './gray-image';
import { withPaleInk, type Ink } from './ink';
import type { LitPage } from './page-cells';
import { findPageShape, toPage, toPhoto } from './page-shape';

type Point = { x: number; y: number };

const MARGIN = 60;
/** Only a long strip turned diagonally, which is no page, needs more. */
const MAX_PIXELS = 20_000_000;

const extent = (values: Float64Array) => {
  const start = Math.floor(values.reduce((a, b) => Math.min(a, b))) - MARGIN;
  return { start, length: Math.ceil(values.reduce((a, b) => Math.max(a, b))) + MARGIN - start };
};

const pixelAt = ({ pixels, width }: GrayImage, { x, y }: Point) =>
  x < 0 || x >= width ? NaN : (pixels[Math.floor(y) * width + Math.floor(x)] ?? NaN);

const copyRow = (image: GrayImage, row: Uint8Array, from: Point, next: Point) => {
  const [stepX, stepY] = [next.x - from.x, next.y - from.y];
  for (let column = 0; column < row.length; column++) {
    row[column] = brightnessAt(image, from.x + column * stepX, from.y + column * stepY);
  }
};

/**
 * The inked part of an evenly lit image of a photo, with its lines level and its margins upright.
 * It may be upside down.
 */
export const straighten = (image: GrayImage, ink: Ink, photo: GrayImage): LitPage => {
  const shape = findPageShape(ink, Math.hypot(image.width, image.height) / 2);
  const placed = toPage(shape, withPaleInk(ink, image));
  const { start: left, length: width } = extent(placed.x);
  const { start: top, length: height } = extent(placed.y);
  if (width * height > MAX_PIXELS) return { ...image, lightAt: (x, y) => pixelAt(photo, { x, y }) };
  const fromMiddle = toPhoto(shape);
  const locate = (column: number, row: number) => {
    const { x, y } = fromMiddle(left + column, top + row);
    return { x: x + Math.floor(image.width / 2), y: y + Math.floor(image.height / 2) };
  };

  const lightAt = (x: number, y: number) => pixelAt(photo, locate(x, y));
  if (Object.values(shape).every((correction) => correction === 0)) {
    const { x, y } = locate(0, 0);
    return {
      ...cutOut(image, { left: x, top: y, right: x + width, bottom: y + height }, []),
      lightAt,
    };
  }

  const page = plainImage(width, height);
  for (let row = 0; row < height; row++) {
    copyRow(
      image,
      page.pixels.subarray(row * width, (row + 1) * width),
      locate(0, row),
      locate(1, row),
    );
  }
  return { ...page, lightAt };
};
