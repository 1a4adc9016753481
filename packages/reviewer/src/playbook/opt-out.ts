import { isDuration, listOf, readFigures, readNoticeMethods } from '../figures';
import type { Clause } from './clause';
import { reminderAfter } from './reminders';

const REACH = 450;

const MENTION =
  /\bopt(?:s|ing)?[- ]{0,2}out\b|\b(?:reject|decline|refuse|withdraw from|get out of|say no to|turn down|be excluded from|exclude yourself from) (?:this|these|the|it\b|arbitration)|\bturn (?:this|it) down|\brejection notice|\bif you(?:'d| would)? (?:rather|prefer|want to|wish to) (?:not|(?:to )?(?:keep|go to court|preserve))|\b(?:do not|don't) (?:want|wish) (?:this|to be bound)/g;
const DENIED =
  /\b(?:no|not|cannot|can't|never|without|shall|agrees?)\b(?: (?:right|option|way|ability|be able|be allowed|to|an?|any)){0,3} $/;
const CONDITIONAL = /\b(?:if|who|unless)\b[^.,]{0,30}\b(?:do|does|did) not $/;
const ABOUT_SOMETHING_ELSE =
  /^[^.]{0,30}\b(?:change|amendment|modification|revision|offer|settlement|renewal|cookies|text messages|e-?mails)/;
const WINDOW =
  /\b(?:within|no later than|have|has|first|during|inside|up to)(?: the| a| a period of)? $/;

const offersOptOut = (section: string, { index, 0: words }: RegExpExecArray) => {
  const lead = section.slice(Math.max(0, index - 50), index);
  return (
    (!DENIED.test(lead) || CONDITIONAL.test(lead)) &&
    !ABOUT_SOMETHING_ELSE.test(section.slice(index + words.length, index + 90))
  );
};

const readAround = (section: string, index: number) => {
  const start = Math.max(0, index - REACH / 3, section.lastIndexOf('. ', index));
  const passage = section.slice(start, index + REACH);
  const window = readFigures(passage).find(
    (figure) =>
      isDuration(figure) &&
      (WINDOW.test(figure.before) || /^ (?:right to )?opt/.test(figure.after)),
  );
  return { window, methods: readNoticeMethods(passage) };
};

/** A way out of the term, offered anywhere in its section. */
export const readOptOut = ({ section }: Clause, subject: string) => {
  const offers = [...section.matchAll(MENTION)]
    .filter((mention) => offersOptOut(section, mention))
    .slice(0, 8)
    .map(({ index, 0: words }) => ({
      ...readAround(section, index),
      isExplicit: words.startsWith('opt'),
    }));
  const offer = offers.find(({ window }) => window) ?? offers.find(({ isExplicit }) => isExplicit);
  if (!offer) return null;

  const { window, methods } = offer;
  const how = methods.length > 0 ? ` ${listOf(methods, 'or')}` : '';
  return {
    sentence: window
      ? `You can opt out${how} within ${window.text}.`
      : 'The contract mentions a way to opt out, so check how and by when.',
    days: window?.value,
    reminder: window ? reminderAfter(`Last day to opt out of ${subject}`, window) : null,
  };
};
