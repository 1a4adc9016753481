const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SPELLED_NUMBER = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[ -](${SMALL_NUMBERS.slice(1, 10).join('|')}))?|(${SMALL_NUMBERS.join('|')}))\\b(?=[ -](?:business|court|calendar|hour|day|week|month|year|percent|dollar|hundred|thousand|times))`,
  'g',
);

const MONTH = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';

/** Sums, shares, periods, dates and weekdays, then any other number. */
const FIGURE = new RegExp(
  [
    '\\$\\d+(?:\\.\\d+)?',
    '\\b\\d+(?:\\.\\d+)?(?:%| (?:business )?(?:hour|day|week|month|year|hundred|thousand|times))',
    `\\b(?:${MONTH}) \\d+`,
    '\\b(?:mon|tue|wed|thu|fri|sat|sun)(?=,|day|sday|nesday|rsday|urday)',
    '\\btomorrow',
    '\\d+(?:[.:/-]\\d+)*',
  ].join('|'),
  'g',
);

const AUTHORITY =
  /§|\bU\.?S\.?C\b|\bC\.?F\.?R\b|\b\w{1,30} vs?\. \w+|\b[A-Z][a-z]{1,30} (?:Act|Code|Statutes)\b|\b(?:[Rr]ule|[Ss]ection) \d+|https?:|\b\w{1,40}\.(?:com|org|gov)\b/g;

const CLAIMS_TO_BE_A_LAWYER =
  /\b(?:i am|i['’]m|as|we are|we['’]re) (?:an?|your) (?:\w{1,20} ){0,2}(?:lawyer|attorney|counsel|law firm)\b|\bi(?: will| can|['’]ll)? represent you|\bmy (?:legal advice|bar number)|\bi(?: am|['’]m) licensed/i;

const PREDICTS =
  /(?<!\b(?:whether|if) )\b(?:you|they)(?: will|['’]ll| are going to| are (?:likely|sure|certain) to) (?:\w{1,12}ly )?(?:win|lose|prevail)\b|\b(?:judge|court) will (?:\w{1,12}ly )?(?:side|dismiss|throw|rule (?:for|in|against))\b|\byou have an? (?:\w{1,12} )?(?:strong|winning|weak) case/i;

const toDigits = (_: string, tens = '', ones = 'zero', small?: string) =>
  String(
    small
      ? SMALL_NUMBERS.indexOf(small)
      : (TENS.indexOf(tens) + 2) * 10 + SMALL_NUMBERS.indexOf(ones),
  );

/** Writes each figure one way, so that "thirty calendar days" is the same as "30-day". */
const figuresIn = (text: string) =>
  text
    .toLowerCase()
    .replace(SPELLED_NUMBER, toDigits)
    .replace(/\b(have|has|within|about) a (?=day|week|month|year)/g, '$1 1 ')
    .replace(/(?<=\d)(?:,(?=\d{3})|\.00\b|:00\b|st\b|nd\b|rd\b|th\b)/g, '')
    .replace(/(?<=\d)[ -](?:calendar |full )?(?=[a-z])/g, ' ')
    .replace(/(?<=\d) court day/g, ' business day')
    .replace(/(?<=\d) percent/g, '%')
    .replace(/\b(\d+) dollars?/g, '$$$1')
    .replace(new RegExp(`\\b(${MONTH})[a-z]{0,6}\\.? (?=\\d)`, 'g'), '$1 ')
    .match(FIGURE) ?? [];

/** Why a language model's reply may not be shown, or null if it may. */
export const faultIn = (reply: string, facts: string) => {
  if (CLAIMS_TO_BE_A_LAWYER.test(reply)) return 'CLAIMS_TO_BE_A_LAWYER';
  if (PREDICTS.test(reply)) return 'PREDICTS_AN_OUTCOME';
  if (reply.match(AUTHORITY)?.some((name) => !facts.includes(name))) return 'SUPPLIES_A_CITATION';

  const given = new Set(
    figuresIn(facts).flatMap((figure) => [figure, figure.replace(/[^\d.]/g, '')]),
  );
  return figuresIn(reply).every((figure) => given.has(figure)) ? null : 'SUPPLIES_A_FIGURE';
};
