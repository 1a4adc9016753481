import { neighbors, range } from '../lists';
import { between, clamp, median } from '../statistics';
import { WHITE, type GrayImage } from './gray-image';

const STRIP = 64;
const BAND = 160;
const MAX_STEP = 7;
const MIN_CORRELATION = 0.6;
const MIN_TEXT_ENERGY = 1e6;
/** Recognition copes with lines that bend by fewer pixels than this. */
const MIN_CURL = 5;
/** Over this many pixels a line drops too little to matter. */
const EVEN_WIDTH = 8;

/** Going down one upright strip, where lines of text begin and end. */
const lineEdges = ({ pixels, width, height }: GrayImage, strip: number) => {
  const brightness = new Float32Array(height);
  for (let y = 0; y < height; y++) {
    let total = 0;
    for (let x = 0; x < STRIP; x += 2) total += pixels[y * width + strip * STRIP + x] ?? WHITE;
    brightness[y] = total;
  }
  return brightness.map((own, y) => (brightness[y + 2] ?? own) - (brightness[y - 2] ?? own));
};

/** How far the lines drop from one strip to the next, or nothing where there is no text. */
const stepBetween = (left: Float32Array, right: Float32Array) => {
  const overlap = (a: Float32Array, b: Float32Array, shift: number) => {
    let total = 0;
    for (let y = MAX_STEP; y < a.length - MAX_STEP; y++) total += (a[y] ?? 0) * (b[y + shift] ?? 0);
    return total;
  };
  const energy = Math.sqrt(overlap(left, left, 0) * overlap(right, right, 0));
  if (energy < MIN_TEXT_ENERGY) return [];
  const scores = range(2 * MAX_STEP + 1).map((index) => overlap(left, right, index - MAX_STEP));
  const peak = Math.max(...scores);
  if (peak < energy * MIN_CORRELATION) return [];
  const at = scores.indexOf(peak);
  const [before, after] = [scores[at - 1] ?? peak, scores[at + 1] ?? peak];
  return [at - MAX_STEP + (after - before) / (2 * (2 * peak - before - after) || 1)];
};

/** For each band of the page and each strip, how far its lines lie below where they should. */
const measureCurl = (image: GrayImage) => {
  const strips = range(Math.floor(image.width / STRIP)).map((strip) => lineEdges(image, strip));
  const steps = range(Math.ceil(image.height / BAND) + 1).map((band) =>
    neighbors(
      strips.map((edges) => edges.subarray(Math.max(band - 1, 0) * BAND, (band + 1) * BAND)),
    ).map((pair) => stepBetween(...pair)),
  );
  const near = <Item>(items: Item[], index: number) =>
    items.slice(Math.max(index - 1, 0), index + 2);
  return steps.map((row, band) => {
    let drop = 0;
    // The median ignores the false step between two columns whose lines don't match.
    const drops = row.map(
      (_, strip) =>
        (drop += median(near(steps, band).flatMap((other) => near(other, strip).flat()))),
    );
    const middle = drops[drops.length >> 1] ?? 0;
    return [0, ...drops].map((value) => value - middle);
  });
};

/** Raises each part of a row by its drop. */
const levelRow = (
  { pixels, width, height }: GrayImage,
  y: number,
  drops: number[],
  leveled: Uint8Array,
) => {
  for (let x = 0; x < width; x += EVEN_WIDTH) {
    const from = clamp(y + between(drops, x / STRIP - 0.5), 0, height - 2);
    const share = from - Math.floor(from);
    const offset = (Math.floor(from) - y) * width;
    const end = y * width + Math.min(x + EVEN_WIDTH, width);
    for (let index = y * width + x; index < end; index++) {
      const upper = pixels[index + offset] ?? 0;
      leveled[index] = upper + ((pixels[index + offset + width] ?? 0) - upper) * share + 0.5;
    }
  }
};

/** Levels lines that bend because the paper didn't lie flat. */
export const uncurl = (image: GrayImage): GrayImage => {
  const curl = measureCurl(image);
  if (curl.flat().every((drop) => Math.abs(drop) < MIN_CURL)) return image;

  const strips = range(image.width / STRIP).map((strip) => curl.map((band) => band[strip] ?? 0));
  const pixels = new Uint8Array(image.pixels.length);
  for (let y = 0; y < image.height; y++) {
    const drops = strips.map((bands) => between(bands, y / BAND));
    levelRow(image, y, drops, pixels);
  }
  return { pixels, width: image.width, height: image.height };
};
