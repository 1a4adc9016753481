import { companyAtStart, isTail, namesBusiness } from './business-words';
import { upTo } from './loose';

type NameLine = {
  words: string;
  /** A divider or a second column stands beside it, so it is no title above the caption. */
  isInCaption: boolean;
};

const NARROWEST_COLUMN = 18;
/** Letters differ in width, so a line can be full with fewer of them than the next. */
const USABLE_WIDTH = 0.85;
const LONGEST_TAIL = 2;

const widthWithNextWord = (above: string, below: string) =>
  above.length + 1 + `${below} `.indexOf(' ');

const hadRoom = (above: string, below: string) =>
  widthWithNextWord(above, below) <
  (companyAtStart(below) || upTo(below, /, /)).length * USABLE_WIDTH;

const couldBeParty = (words: string) => words.endsWith(',') || namesBusiness(words);

/** Whether one of two lines makes no sense without the other. */
export const needEachOther = (above: string, below: string): boolean =>
  / (of|the|and|&|no\.)$/i.test(above) ||
  /^(of|and|&) /i.test(below) ||
  isTail(below, hadRoom(above, below) && !namesBusiness(above) ? 1 : LONGEST_TAIL);

const fillsColumn = ({ words, isInCaption }: NameLine, below: string) =>
  isInCaption &&
  !words.endsWith(',') &&
  !hadRoom(words, below) &&
  widthWithNextWord(words, below) >= NARROWEST_COLUMN;

/** The one name in a caption's lines, or nothing where a line may or may not be part of it. */
export const joinWrapped = (lines: NameLine[]): string => {
  let name = '';
  for (const [at, { words }] of lines.entries()) {
    const above = lines[at - 1];
    if (!above || needEachOther(above.words, words) || fillsColumn(above, words)) {
      name = `${name} ${words}`.trim();
    } else if (companyAtStart(name) || (name.endsWith(',') && !couldBeParty(words))) {
      return name;
    } else {
      const isTitle = !above.isInCaption && !couldBeParty(name) && hadRoom(above.words, words);
      if (!isTitle || !couldBeParty(words)) return '';
      name = words;
    }
  }
  return name;
};
