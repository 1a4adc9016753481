import { heightOf } from '../layout/boxes';
import { quantile } from '../statistics';
import { findBlobs, findRuns, type Blob, type Run } from './blobs';
import type { GrayImage } from './gray-image';

// In pixels. A letter's runs are shorter, and a rule is thinner.
const MIN_MEAN_RUN = 40;
const MIN_HEIGHT = 14;
/** A solid bar has less. */
const MIN_CONTRAST = 40;
const MIN_LETTERS = 5;

/** A dark highlighter passes for ink and joins all that it covers. Gives the letters under it. */
export const underHighlight = ({ pixels, width }: GrayImage, blob: Blob): Blob[] => {
  if (heightOf(blob) < MIN_HEIGHT || blob.area < blob.runs.length * MIN_MEAN_RUN) return [blob];
  const levelsIn = ({ y, left, right }: Run) =>
    pixels.subarray(y * width + left, y * width + right);
  const levels = Buffer.concat(blob.runs.map(levelsIn));
  const [ink, ground] = [quantile(levels, 0.02), quantile(levels, 0.6)];
  if (ground - ink < MIN_CONTRAST) return [blob];
  const letters = findBlobs(
    blob.runs.flatMap((run) =>
      findRuns(
        { pixels: levelsIn(run), width: run.right - run.left, height: 1 },
        (ink + ground) / 2,
      ).map(({ left, right }) => ({ y: run.y, left: run.left + left, right: run.left + right })),
    ),
  );
  const tall = letters.filter((letter) => heightOf(letter) >= MIN_HEIGHT / 2);
  return tall.length < MIN_LETTERS ? [blob] : letters;
};
