import { AppError, LIMITS } from '@evenhand/api';
import { checkRawLength } from '../refusals';
import { totalLength } from '../statistics';
import { dropUnchosenOptions, TICKED_BOX } from './check-boxes';
import { isMarkedExact } from './exact-page';
import { liftFootnotes } from './footnotes';
import { countLetters, judgeText } from './judge-text';
import { normalize } from './normalize';
import { findMissingPages, inPrintedOrder } from './page-numbers';
import { findRepeatedPages } from './repeated-pages';
import { stripRunningLines } from './running-lines';
import { endsSentence } from './sentences';

interface TidyPages {
  /** As many as came in. An unread or repeated page is empty. */
  pages: string[];
  /** Zero-based, like `duplicatePages`. */
  unreadPages: number[];
  duplicatePages: number[];
  /** Printed page numbers that are skipped. */
  missingPages: number[];
}

const MIN_CLAUSE_WORDS = 4;
/** Exact text with fewer letters, such as a signature block, is too short to have a language. */
const MIN_JUDGED_LETTERS = 80;

/** A short page still counts if it is a whole clause, and not scraps of a blurred one. */
const isLongEnough = (text: string, pageCount: number) => {
  const signsOfClause = [text.split(' ').length >= MIN_CLAUSE_WORDS, endsSentence(text)];
  const isClause = pageCount === 1 ? signsOfClause.some(Boolean) : signsOfClause.every(Boolean);
  return isClause || text.length >= LIMITS.minPageCharacters;
};

const toPage = (raw: string) => {
  const [text, isExact] = [normalize(raw), isMarkedExact(raw)];
  // Recognition can read a ticked box as "[ ]", but it never gives a box's own character.
  const hasSureBoxes = isExact || text.includes(TICKED_BOX);
  return { text: hasSureBoxes ? dropUnchosenOptions(text) : text, isExact };
};

const judgePage = ({ text, isExact }: { text: string; isExact: boolean }, pageCount: number) => {
  const verdict = judgeText(text);
  const isRead =
    (verdict === 'english' && isLongEnough(text, pageCount)) ||
    (isExact && countLetters(text) < MIN_JUDGED_LETTERS);
  return { text: isRead ? text : '', verdict, isRead, isExact };
};

const whyNothingWasRead = (pages: ReturnType<typeof judgePage>[]) => {
  if (pages.some(({ verdict }) => verdict === 'foreign' || verdict === 'other_script')) {
    return new AppError('not_english');
  }
  return pages.every((page) => page.isExact)
    ? new AppError(
        'unreadable',
        'No readable text was found in this file. Check that it is the right one.',
      )
    : new AppError('unreadable');
};

/** Makes pages from any source ready for review, and accounts for those that can't be reviewed. */
export const tidyPages = (rawPages: string[]): TidyPages => {
  checkRawLength(totalLength(rawPages));
  const normalized = rawPages.map(toPage);
  if (totalLength(normalized.map(({ text }) => text)) > LIMITS.scanCharacters) {
    throw new AppError('too_much_text');
  }
  const judged = normalized.map((page) => judgePage(page, rawPages.length));
  if (!judged.some((page) => page.isRead && page.verdict === 'english'))
    throw whyNothingWasRead(judged);

  const duplicatePages = findRepeatedPages(judged);
  const isKept = (index: number) => !duplicatePages.includes(index);
  const stripped = inPrintedOrder(
    stripRunningLines(judged.map((page, index) => (isKept(index) ? page.text : ''))),
  );
  const pages = stripped.map(({ text }, index) =>
    liftFootnotes(text, stripped[index + 1]?.text ?? ''),
  );

  return {
    pages,
    unreadPages: judged.flatMap((page, index) => (page.isRead ? [] : [index])),
    duplicatePages,
    missingPages: findMissingPages(
      stripped.filter((_, index) => isKept(index)).map((page) => page.printedNumber),
      judged.map((page) => page.text),
    ),
  };
};
