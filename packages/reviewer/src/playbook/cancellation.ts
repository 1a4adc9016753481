import {
  isNotice,
  listOf,
  readFigures,
  readNoticeDeadline,
  readNoticeMethods,
  type Figure,
} from '../figures';
import type { Clause } from './clause';

const ENDING =
  /cancel|terminat|renew|\bend(?:s|ing)?\b|expir|vacat|mov(?:e|ing)[- ]out|\bstop|\bleav/;
const SENT_TO_USER =
  /\b(?:notify|remind|tell|send|e-?mail|give|provide|inform) you\b|\breminder|\b(?:be|are) (?:notified|charged|billed|invoiced)\b|\b(?:increase|price change|raise)/;
const isUsersNotice = (figure: Figure) =>
  isNotice(figure) &&
  !SENT_TO_USER.test(figure.before.split(/\b(?:unless|until|if)\b/).at(-1) ?? '');

/** How and when the user can stop a renewal, from the quote or else from its section. */
export const readCancellation = (clause: Clause) => {
  const aboutEnding = clause.section
    .split('. ')
    .filter((sentence) => ENDING.test(sentence))
    .join('. ');
  const figures = clause.figures.some(isUsersNotice) ? clause.figures : readFigures(aboutEnding);
  const deadline = readNoticeDeadline(figures, isUsersNotice);

  const instructions = `${clause.text}. ${aboutEnding}`
    .split(/\. |\b(?:unless|until)\b/)
    .filter((part) => !SENT_TO_USER.test(part));
  const methods = readNoticeMethods(instructions.join('. '));

  return {
    notice: deadline?.notice,
    /** " by certified mail", or nothing. */
    how: methods.length > 0 ? ` ${listOf(methods, 'or')}` : '',
    when: deadline?.text,
    isHard:
      Boolean(deadline?.isWindow) ||
      (methods.length > 0 && methods.every((method) => /d mail|letter|person/.test(method))),
  };
};
