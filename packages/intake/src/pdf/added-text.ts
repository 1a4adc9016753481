import { centerOf, middleOf, touches, type Box } from '../layout/boxes';
import { pitch } from '../layout/rows';
import type { Annotations } from './annotations';
import type { Artwork } from './page-artwork';
import type { Letter, PageText } from './page-text';

const CARET_REACH_POINTS = 5;
const MAX_CORRECTION_WORDS = 12;
/** Any nearer to a printed line, typed words fill a blank in that line. */
const BETWEEN_LINES_EMS = 0.3;

/** The letter that a caret stands beside, and that letter with the caret's text in its place. */
export const placeInsertion = (
  caret: Annotations['insertions'][number],
  text: PageText,
  shown: (letter: Letter) => string,
) => {
  const distance = ({ right, bottom }: Letter) =>
    Math.hypot(right - centerOf(caret), 3 * (bottom - middleOf(caret)));
  const [letter] = text
    .wordsIn({ ...caret, left: -Infinity, top: caret.top - CARET_REACH_POINTS, right: Infinity })
    .flatMap(text.lettersOf)
    .sort((a, b) => distance(a) - distance(b));
  if (!letter) return undefined;
  const added = caret.text.replace(/\s+/g, ' ').trim();
  if (centerOf(letter) > centerOf(caret)) return { letter, text: `${added} ${shown(letter)}` };
  const rest = letter.word.text.slice(letter.index - letter.word.start + 1);
  const isOwnWord = shown(letter) === letter.text && !/^\w/.test(rest) && !/^[,.;:]/.test(added);
  return { letter, text: shown(letter) + (isOwnWord ? ' ' : '') + added };
};

/** The words typed between the lines, just above some that are struck out. */
export const findCorrection = (struck: Letter, ink: Box, artwork: Artwork, text: PageText) => {
  const above = text
    .wordsIn({ left: -Infinity, top: ink.top - struck.word.size, right: Infinity, bottom: ink.top })
    .filter((word) => pitch(word, struck.word) > BETWEEN_LINES_EMS);
  const typed = above.filter((word) =>
    artwork.isPaintedOver({ object: text.objectAt(word.start) }, struck),
  );
  const printed = above.filter((word) => !typed.includes(word));
  const isCorrection =
    typed.length <= MAX_CORRECTION_WORDS &&
    typed.flatMap(text.lettersOf).some((letter) => touches(letter, ink, struck.word.size / 2)) &&
    typed.every(
      (word, index) =>
        word.left - (typed[index - 1] ?? word).right < word.size &&
        printed.every((other) => Math.abs(pitch(other, word)) > BETWEEN_LINES_EMS),
    );
  return isCorrection ? typed : [];
};
