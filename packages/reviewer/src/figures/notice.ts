import type { Figure } from './read-figures';

const NOTICE_FOLLOWS =
  /^(?:'s|'|s)?(?: of)?(?: (?!after|from|following|before|with|unless|until|upon|when|term|period|(?:to|of|and|but|the|for) )[a-z-]{3,12},?){0,3} (?:notice|notification|warning|word|heads[- ]up)\b/;
const AHEAD = /^'?(?: or more)?,? (?:before|prior|ahead|in advance|early|beforehand|preceding)\b/;
const NOTICE_OF = /\bnotice(?: period)?(?: of| is|:)(?: at least| not? less than)? $/;
const PAID_AHEAD = /(?:pa(?:y|id|yable)|billed|charged) $/;
const TELLING =
  /noti[cf]|cancel|terminat|\b(?:tell|told|hear|writ|e-?mail|mail|call|letter|let us know|say|opt|inform|object|word|request|speak|reach|silen|declin)/;

export const isDuration = (figure: Figure): boolean => figure.kind === 'duration';

/** Whether a duration is a warning that someone must give ahead of time. */
export const isNotice = (figure: Figure): boolean =>
  isDuration(figure) &&
  !PAID_AHEAD.test(figure.before) &&
  ((NOTICE_FOLLOWS.test(figure.after) && !figure.before.endsWith('within ')) ||
    NOTICE_OF.test(figure.before) ||
    (AHEAD.test(figure.after) && TELLING.test(figure.before + figure.after)));

const METHODS: [string, RegExp][] = [
  ['by certified mail', /\bcertified (?:or registered |u\.?s\.? )?(?:mail|letter)/],
  ['by registered mail', /\bregistered (?:or certified )?(?:mail|letter)/],
  ['by notarized letter', /\bnotarized (?:letter|notice)/],
  ['in person', /\bin[- ]person\b|\bhand[- ]deliver/],
  ['by phone', /\bby (?:tele)?phone\b|\bby calling\b|\bcall(?:ing)? us\b/],
  ['by email', /\b(?:by|via|or) e-?mail|\be-?mail(?:ing)? us\b/],
  ['online', /\bcancel[a-z ]{0,30} online\b|\baccount (?:settings|page)\b/],
];

const REFUSED =
  /(?:\bnot|n't) (?:be )?(?:accept|valid|effective|sufficient|enough|count|honor|allowed)|insufficient|ineffective|\b(?:cannot|can't|may not) (?:be )?cancel(?![^.]{0,40}except)/;

/** The ways of giving notice that lower-case text names, such as "by certified mail". */
export const readNoticeMethods = (text: string): string[] => {
  const allowed = text
    .split(/[.;] /)
    .filter((part) => !REFUSED.test(part))
    .join('. ')
    .replace(/\b(?:not|never) (?:by|via|in) [a-z -]{1,30}/g, '');
  const methods = METHODS.filter(([, pattern]) => pattern.test(allowed)).map(([name]) => name);
  if (methods.length > 0) return methods;
  return /\bwritten (?:\w+ )?(?:noti|request|cancel)|\bin writing\b|\bwrites? to\b/.test(text)
    ? ['in writing']
    : [];
};

const WINDOW_LINK =
  /^,? (?:and|nor|but|or|to)(?: not?)?(?: (?:more|less|later|earlier|fewer|sooner) than| at (?:least|most))? $/;

/** The first notice period. Of "not less than 90 nor more than 150 days", `notice` is the last chance. */
export const readNoticeDeadline = (figures: Figure[], qualifies = isNotice) => {
  const found = figures.find(qualifies);
  if (!found) return null;
  const linked = figures.filter(isDuration).find((other) => {
    const [first, second] = other.start < found.start ? [other, found] : [found, other];
    return other !== found && WINDOW_LINK.test(first.after.slice(0, second.start - first.end));
  });
  if (!linked) return { notice: found, text: found.text, isWindow: false };

  const [notice, earliest] = linked.value < found.value ? [linked, found] : [found, linked];
  return { notice, text: `${notice.text} to ${earliest.text}`, isWindow: true };
};
