import type { Line } from 'tesseract.js';
import { layOut } from '../layout/lay-out';
import type { Word } from '../layout/rows';
import { median, shareOf } from '../statistics';
import { evenLighting } from './even-lighting';
import type { GrayImage } from './gray-image';
import { sampleInk } from './ink';
import { straighten } from './straighten';
import { recognizeLines } from './tesseract';
import { turnUpright } from './turn-upright';

export interface Recognition {
  /** Empty if the page couldn't be read well enough to rely on. */
  text: string;
  isBlank: boolean;
}

/** Fewer dark pixels than one short word has. */
const MIN_INK = 150;
const DOUBTFUL_WORD = 50;
const MAX_DOUBTFUL_SHARE = 0.25;

/** The paper's edge, a staple or a signature, read as a few stray characters. */
const isNoise = ({ confidence, text }: Line) =>
  !/[\p{L}\d]/u.test(text) || (confidence < DOUBTFUL_WORD && !/[\p{L}\d]{4}/u.test(text));

const toWords = (lines: Line[]): Word[] => {
  const usualSize = median(lines.map((line) => line.rowAttributes.rowHeight));
  return lines.flatMap(({ words, baseline, rowAttributes: { rowHeight } }) =>
    words
      .filter(({ text }) => text !== '|')
      .map(({ text, bbox }, index, kept) => {
        // A line's height depends on its letters, so only a large difference is another type size.
        const size = Math.abs(rowHeight / usualSize - 1) < 0.4 ? usualSize : rowHeight;
        const nextLeft = kept[index + 1]?.bbox.x0 ?? Infinity;
        return {
          text,
          left: bbox.x0,
          right: Math.min(bbox.x1, nextLeft - size * 0.2),
          baseline: (baseline.y0 + baseline.y1) / 2,
          size,
          followsSpace: true,
        };
      }),
  );
};

export const recognizePage = async (photo: GrayImage): Promise<Recognition> => {
  const image = await evenLighting(photo);
  const ink = sampleInk(image);
  if (ink.length < MIN_INK) return { text: '', isBlank: true };

  const page = await turnUpright(straighten(image, ink));
  const lines = (await recognizeLines(page, 'page')).filter((line) => !isNoise(line));
  const doubtful = shareOf(
    lines.flatMap((line) => line.words),
    (word) => word.confidence < DOUBTFUL_WORD,
  );
  return { text: doubtful > MAX_DOUBTFUL_SHARE ? '' : layOut(toWords(lines)), isBlank: false };
};
