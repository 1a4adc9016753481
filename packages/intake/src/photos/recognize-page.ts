import { layOut } from '../layout/lay-out';
import { median } from '../statistics';
import { withDarkText } from './dark-text';
import { fadesAway } from './faded-lines';
import { hasIllegibleFinePrint } from './fine-print';
import type { GrayImage } from './gray-image';
import { createTableTest, groundOf } from './ground';
import { withHeadlines } from './headlines';
import { hiddenShare } from './hidden-text';
import { sampleInk } from './ink';
import type { LitPage } from './page-cells';
import { isDoubtful, isLikely, readLines, type RecognizedWord } from './read-lines';
import { straighten } from './straighten';
import { lightSheet } from './surface';
import { findText, findUprightText } from './upright-text';

export interface Recognition {
  /** Empty if the page couldn't be read well enough to rely on. */
  text: string;
  isBlank: boolean;
}

/** Fewer dark pixels than one short word has. */
const MIN_INK = 100;
/** As a type size, in pixels. */
const MAX_FLECK = 13;
const MAX_DOUBTFUL_SHARE = 0.25;
const MAX_HIDDEN_SHARE = 0.05;
const MAX_FADED_LINES = 3;

/** A staple, a signature or the grain of the table, read as a few stray characters. */
const isNoise = (words: RecognizedWord[]) =>
  !words.some((word) =>
    isLikely(word)
      ? /\d|\p{L}./u.test(word.text)
      : word.size > MAX_FLECK && /[\p{L}\d]{4}|\$\d/u.test(word.text),
  );

/** Wood grain reads as long words, which on a short page can outnumber the real ones. */
const withoutGrain = (page: LitPage, lines: RecognizedWord[][]) => {
  const isOnTable = createTableTest(page, lines.flat().filter(isLikely));
  const isGrain = (word: RecognizedWord) =>
    !isLikely(word) && isOnTable(word.left, word.baseline, groundOf(page, word));
  return lines.filter((line) => !line.every(isGrain));
};

/** A line's height depends on its letters, so only a large difference is another type size. */
const evenSizes = (words: RecognizedWord[]) => {
  const usual = median(words.map((word) => word.size));
  return words.map((word) =>
    word.size > usual / 2 && word.size < usual * 1.5 ? { ...word, size: usual } : word,
  );
};

export const recognizePage = async (given: GrayImage): Promise<Recognition> => {
  const photo = await withDarkText(given);
  const { outlined, plain, showsPaper } = await lightSheet(photo);
  const ink = sampleInk(outlined);
  if (ink.x.length < MIN_INK) return { text: '', isBlank: true };

  // A picture that is texture all over isn't worth turning.
  const find = showsPaper ? findUprightText : findText;
  const { page, sample, unread } = await find(straighten(plain, ink, photo));
  const read = [...sample, ...(await readLines(unread))];
  const lines = withoutGrain(
    page,
    read.filter((found) => !isNoise(found)),
  );
  const words = lines.flat();
  const trusted = words.filter((word) => !isDoubtful(word));
  const isLegible =
    words.length - trusted.length <= words.length * MAX_DOUBTFUL_SHARE &&
    lines.filter((line) => fadesAway(page, line)).length <= MAX_FADED_LINES &&
    !hasIllegibleFinePrint(page, read) &&
    hiddenShare(page, trusted) <= MAX_HIDDEN_SHARE;
  const text = isLegible ? layOut(evenSizes(await withHeadlines(page, lines))) : '';
  return { text, isBlank: false };
};
