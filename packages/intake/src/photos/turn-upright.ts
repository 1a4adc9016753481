import { sum } from '../statistics';
import { toGray, toSharp, WHITE, type GrayImage } from './gray-image';
import { recognizeLines } from './tesseract';

const SAMPLE_LENGTH = 600;
const SAMPLE_DEPTH = 130;
const SURE_WORD = 80;
/** This many letters in confident words settle it, and the other turns aren't tried. */
const SURE_LETTERS = 20;

/** The window with the most edges in it, which text has more of than pictures or rules do. */
const busiestWindow = (image: GrayImage, wanted: { width: number; height: number }) => {
  const width = Math.min(wanted.width, image.width);
  const height = Math.min(wanted.height, image.height);
  const at = (x: number, y: number) => image.pixels[y * image.width + x] ?? WHITE;
  let busiest = { left: 0, top: 0, edges: 0 };
  for (let top = 0; top + height <= image.height; top += Math.ceil(height / 2)) {
    for (let left = 0; left + width <= image.width; left += Math.ceil(width / 2)) {
      let edges = 0;
      for (let y = top; y < top + height - 2; y += 5) {
        for (let x = left; x < left + width - 2; x += 5) {
          edges += Math.abs((at(x, y) - at(x + 2, y)) * (at(x, y) - at(x, y + 2)));
        }
      }
      if (edges > busiest.edges) busiest = { left, top, edges };
    }
  }
  return { left: busiest.left, top: busiest.top, width, height };
};

const legibleLetters = async (image: GrayImage, degrees: number) => {
  const window = busiestWindow(
    image,
    degrees % 180 === 0
      ? { width: SAMPLE_LENGTH, height: SAMPLE_DEPTH }
      : { width: SAMPLE_DEPTH, height: SAMPLE_LENGTH },
  );
  const sample = await toGray(toSharp(image).extract(window).rotate(degrees));
  const words = (await recognizeLines(sample, 'sample')).flatMap((line) => line.words);
  return sum(
    words.map(({ text, confidence }) =>
      confidence >= SURE_WORD && /[a-z]{4}/i.test(text) ? text.length : 0,
    ),
  );
};

/** Turns a straightened page whichever way a small sample of it reads best. */
export const turnUpright = async (image: GrayImage) => {
  let best = { degrees: 0, letters: 0 };
  for (const degrees of [0, 180, 90, 270]) {
    const letters = await legibleLetters(image, degrees);
    if (letters > best.letters) best = { degrees, letters };
    if (letters >= SURE_LETTERS) break;
  }
  return best.degrees === 0 ? image : toGray(toSharp(image).rotate(best.degrees));
};
