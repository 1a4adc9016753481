import { layOut } from '../layout/lay-out';
import { median, shareOf } from '../statistics';
import { blurredShare } from './blur';
import { evenLighting } from './even-lighting';
import type { GrayImage } from './gray-image';
import { sampleInk } from './ink';
import { readRegion, type RecognizedWord } from './read-region';
import { straighten } from './straighten';
import { findUprightText } from './upright-text';

export interface Recognition {
  /** Empty if the page couldn't be read well enough to rely on. */
  text: string;
  isBlank: boolean;
}

/** Fewer dark pixels than one short word has. */
const MIN_INK = 100;
const LIKELY_WORD = 70;
const DOUBTFUL_WORD = 50;
const MAX_DOUBTFUL_SHARE = 0.25;
const MAX_BLURRED_SHARE = 0.15;

/** A staple, a signature or the grain of the table, read as a few stray characters. */
const isNoise = (words: RecognizedWord[]) =>
  !words.some(({ text, confidence }) =>
    (confidence < LIKELY_WORD ? /[\p{L}\d]{4}|\$\d/u : /\d|\p{L}./u).test(text),
  );

/** A line's height depends on its letters, so only a large difference is another type size. */
const evenSizes = (words: RecognizedWord[]) => {
  const usual = median(words.map((word) => word.size));
  return words.map((word) => (word.size < usual * 1.5 ? { ...word, size: usual } : word));
};

export const recognizePage = async (photo: GrayImage): Promise<Recognition> => {
  const image = await evenLighting(photo);
  const ink = sampleInk(image);
  if (ink.length < MIN_INK) return { text: '', isBlank: true };

  const { page, regions } = await findUprightText(straighten(image, ink));
  const words: RecognizedWord[] = [];
  for (const region of regions) {
    const found = await readRegion(region);
    if (!isNoise(found)) words.push(...found);
  }
  const doubtful = shareOf(words, (word) => word.confidence < DOUBTFUL_WORD);
  const isLegible =
    doubtful <= MAX_DOUBTFUL_SHARE && blurredShare(page, words) <= MAX_BLURRED_SHARE;
  return { text: isLegible ? layOut(evenSizes(words)) : '', isBlank: false };
};
