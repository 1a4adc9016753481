import type { Viewpoint } from '@evenhand/api';
import {
  countOf,
  isDuration,
  isNotice,
  listOf,
  monthsOf,
  readFigures,
  readNoticeDeadline,
  readNoticeMethods,
  tidyText,
} from '../figures';
import { sentencesWith, type Paragraph } from './paragraphs';

const DEAL =
  '(?:agreement|lease|contract|membership|tenancy|plan|subscription|enrollment|program|loan|engagement|rental|deal)';
const ABOUT_TERM = new RegExp(
  String.raw`\bterm\b|\bcommit|\b${DEAL} (?:shall |will )?(?:runs?|lasts?|begins?|starts?|commences?|is for|period|length|continues?)\b|-(?:month|year) ${DEAL}`,
  'i',
);
const TERM_BEFORE = new RegExp(
  String.raw`(?:\b(?:term|commitment|${DEAL} (?:period|length))(?: of (?:this|the|your) (?:\w+ )?${DEAL})?(?: ?\([^()]{1,25}\))?[ .:]{0,40}(?:is|shall be|will be|of)?|\b(?:term|${DEAL})\b[^;]{0,70}\b(?:runs?|lasts?|continues?|continuing|is for|be for|in (?:effect|force) for))(?: for)?(?: an?(?: \w+)? (?:period|term) of)? ?$`,
);
const TERM_AFTER = new RegExp(
  String.raw`^ (?:(?:initial|minimum|fixed) (?:term|period)|commitment|${DEAL}\b)`,
);
const NOT_THE_TERM =
  /renew|extend|extension|successive|additional|surviv|\b(?:after|following|if|within|warranty|confidential\w*|compet\w+|solicit\w*|option|example|any)\b/;
const HAS_TIME =
  /(?:[\d)]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|teen|ty|\ba)[- ](?:full |calendar |consecutive |business ){0,2}(?:day|week|month|year|season|semester)|\d{4}|month[- ]to/i;
const COUNTS_FROM_THE_END = /^,? (?:after|following|thereafter|beyond|before|prior|or\b|if\b)/;

const DATE = String.raw`(?:[A-Z][a-z]{2,8}\.? \d{1,2}(?:st|nd|rd|th)?,? \d{4}|\d{1,2}/\d{1,2}/\d{4}|\d{4}-\d\d-\d\d)`;
const DATE_RANGE = new RegExp(
  String.raw`(${DATE})[^.;]{0,50}?(?:\b(?:through|until|end(?:s|ing)?|expir\w+|terminat\w+)\b[^.;]{0,25}?|\bto |- ?)(${DATE})`,
);
const MONTH_IN_MS = 30.44 * 24 * 60 * 60 * 1000;
const MONTH_TO_MONTH = new RegExp(
  String.raw`\b(?:this is a|(?:term|${DEAL}) (?:is|shall be|runs)(?: on)?(?: a| from)?|term:) month[- ]to[- ]month`,
  'i',
);

const sentencesMatching = function* (paragraphs: Paragraph[], cue: RegExp) {
  for (const { text } of paragraphs)
    yield* sentencesWith(cue, text)
      .filter((sentence) => HAS_TIME.test(sentence))
      .map(tidyText);
};

const termBetweenDates = (sentence: string) => {
  const range = DATE_RANGE.exec(sentence);
  if (!range || NOT_THE_TERM.test(sentence.slice(0, range.index).toLowerCase())) return null;
  const [, first = '', last = ''] = range;
  const timeOf = (date: string) => Date.parse(date.replace(/(?<=\d)(?:st|nd|rd|th)/, ''));
  const months = (timeOf(last) - timeOf(first)) / MONTH_IN_MS;
  // Rounded down, so that a reminder counted from it is never late.
  const whole = Math.floor(months + 0.13);
  if (!(months > 0)) return null;
  const dates = `${first} to ${last}`;
  return {
    text: months - whole < 0.1 && whole > 0 ? `${countOf(whole, 'month')}, ${dates}` : dates,
    months: whole || null,
  };
};

export const readTerm = (
  paragraphs: Paragraph[],
): { text: string; months: number | null } | null => {
  for (const sentence of sentencesMatching(paragraphs, ABOUT_TERM)) {
    const length = readFigures(sentence).find(
      (figure) =>
        isDuration(figure) &&
        !isNotice(figure) &&
        figure.value >= 7 &&
        (TERM_BEFORE.test(figure.before) ||
          (TERM_AFTER.test(figure.after) &&
            /\b(?:is|for|to|has) an?(?: initial| minimum)? $/.test(figure.before))) &&
        !NOT_THE_TERM.test(figure.before) &&
        !COUNTS_FROM_THE_END.test(figure.after),
    );
    const term = length
      ? { text: length.text, months: monthsOf(length) }
      : termBetweenDates(sentence);
    if (term) return term;
    if (MONTH_TO_MONTH.test(sentence) && !NOT_THE_TERM.test(sentence.toLowerCase()))
      return { text: 'Month to month', months: null };
  }
  return null;
};

const ABOUT_NOTICE =
  /\b(?:day|week|month)s?\b['’]?s?(?: \w+){0,3} (?:notice|before|prior|ahead|advance)|notice (?:of|period)/i;
const ENDING =
  /cancel|terminat|renew|\bend (?:this|the|it|your)|\bvacat|mov(?:e|ing)[- ]out|\bresign|\bquit\b|withdraw|last day|notice period/;
const ANOTHER_MATTER =
  /\b(?:breach\w*|default|cure|remed\w+|increase\w*|chang\w+|amend\w*|modif\w+|enter|entry|arbitrat\w+|insurance|military|trial|remind\w*|disabilit\w+|good reason|appointment|reservation|option|casualty|damaged?|refund\w*|notify you|charged?|billed)\b/;

/** The notice that the user must give to end the contract or stop it from renewing. */
export const readNoticePeriod = (
  paragraphs: Paragraph[],
  { userParty }: Viewpoint,
): string | null => {
  const user = (userParty ?? 'you').toLowerCase();
  const isByUser = (sentence: string) =>
    /\b(?:either|each|any) (?:party|side|of us)|\bunless\b|^to cancel|notice period:/.test(
      sentence,
    ) ||
    [
      ' may',
      ' must',
      ' can',
      ' shall give',
      ' shall provide',
      ' will give',
      ' agree',
      ' need',
    ].some((verb) => sentence.includes(user + verb));

  for (const written of sentencesMatching(paragraphs, ABOUT_NOTICE)) {
    const sentence = written.toLowerCase();
    if (!ENDING.test(sentence) || ANOTHER_MATTER.test(sentence) || !isByUser(sentence)) continue;
    const deadline = readNoticeDeadline(readFigures(written));
    if (deadline)
      return [deadline.text, listOf(readNoticeMethods(sentence), 'or')].filter(Boolean).join(', ');
  }
  return null;
};
