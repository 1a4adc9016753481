import {
  isDuration,
  isNotice,
  listOf,
  readFigures,
  readNoticeMethods,
  type Figure,
} from '../figures';
import type { Clause } from './clause';

const ENDING =
  /cancel|terminat|renew|\bend(?:s|ing)?\b|expir|vacat|mov(?:e|ing)[- ]out|\bstop|\bleav/;
const SENT_TO_USER =
  /\b(?:notify|remind|tell|send|e-?mail|give|provide|inform) you\b|\breminder|\b(?:be|are) (?:notified|charged|billed|invoiced)\b|\b(?:increase|price change|raise)/;
const WINDOW_LINK =
  /^,? (?:and|nor|but|or|to)(?: not?)?(?: (?:more|less|later|earlier|fewer|sooner) than| at (?:least|most))? $/;

const isUsersNotice = (figure: Figure) =>
  isNotice(figure) &&
  !SENT_TO_USER.test(figure.before.split(/\b(?:unless|until|if)\b/).at(-1) ?? '');

/** Both ends of "not less than 90 nor more than 150 days", the later deadline first. */
const windowOf = (notice: Figure, figures: Figure[]): Figure[] => {
  const linked = figures.filter(isDuration).find((other) => {
    const [first, second] = other.start < notice.start ? [other, notice] : [notice, other];
    return other !== notice && WINDOW_LINK.test(first.after.slice(0, second.start - first.end));
  });
  return linked ? [notice, linked].sort((a, b) => a.value - b.value) : [notice];
};

/** How and when the user can stop a renewal, from the quote or else from its section. */
export const readCancellation = (clause: Clause) => {
  const aboutEnding = clause.section
    .split('. ')
    .filter((sentence) => ENDING.test(sentence))
    .join('. ');
  const figures = clause.figures.some(isUsersNotice) ? clause.figures : readFigures(aboutEnding);
  const found = figures.find(isUsersNotice);
  const [notice, earliest] = found ? windowOf(found, figures) : [];

  const instructions = `${clause.text}. ${aboutEnding}`
    .split(/\. |\b(?:unless|until)\b/)
    .filter((part) => !SENT_TO_USER.test(part));
  const methods = readNoticeMethods(instructions.join('. '));

  return {
    notice,
    /** " by certified mail", or nothing. */
    how: methods.length > 0 ? ` ${listOf(methods, 'or')}` : '',
    when: notice && earliest ? `between ${notice.text} and ${earliest.text}` : notice?.text,
    isHard:
      Boolean(earliest) ||
      (methods.length > 0 && methods.every((method) => /d mail|letter|person/.test(method))),
  };
};
