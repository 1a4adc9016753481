import type { ContractKind } from '@evenhand/api';
import { isThreshold, periodOf, TIMES_A_YEAR, type Amount } from '../figures';
import type { Paragraph } from './paragraphs';

const RENT = 'rent|rental(?: rate| amount| payments?)?';
const PAY = 'salary|base (?:pay|compensation)|wage|(?:hourly|daily|pay) rate';
const PRICE = `${RENT}|dues|tuition|price|(?:monthly|weekly) (?:rate|payments?|installments|fee|charge)|(?:membership|subscription|rental|monitoring|boarding|storage|program|total) (?:fee|cost|rate)|contract (?:sum|amount)|(?:plan|membership|subscription|service|package) (?:costs|is)`;

const namedAs = (nouns: string) =>
  new RegExp(
    String.raw`\b(?:${nouns})\b(?:[^,;$]{0,60}\b(?:of|is|are|be|at|totals?))?(?: ?\([^()]{1,20}\))?[ .:=|(_-]{1,60}$`,
  );

const USUAL_CUE = namedAs(PRICE);
const CUES: Partial<Record<ContractKind, RegExp>> = {
  lease: namedAs(RENT),
  commercial_lease: namedAs(RENT),
  employment: namedAs(PAY),
  contractor: namedAs(`${PAY}|(?:consulting|monthly|flat|project) fee|retainer|compensation|rate`),
  loan: namedAs('principal(?: sum| amount)?|loan(?: amount)?|amount financed|promises? to pay'),
};

const SOMETHING_ELSE =
  /\b(?:late|deposit|increase\w*|additional|addition|extra|pet|parking|prorat\w+|pro-rat\w+|hold\w*over|discount\w*|example|penalty|if|unless|exceed\w*|bonus|insurance|terminat\w+|cancel\w*|exercise|share|also|on top)\b/;
const PLAINLY_PAID = /\b(?:pays?|costs?)(?: [\w']+){0,3}? (?:the sum of |a total of )?$/;

const isPlainSum = (amount: Amount) =>
  amount.text.startsWith('$') &&
  amount.figures[0].value >= 100 &&
  !isThreshold(amount) &&
  !SOMETHING_ELSE.test(`${amount.before} ${amount.name} ${amount.purpose}`);

export const readPrice = (paragraphs: Paragraph[], kind: ContractKind) => {
  if (kind === 'credit' || kind === 'guaranty') return null;
  const cue = CUES[kind] ?? USUAL_CUE;
  const sums = paragraphs.flatMap(({ amounts }) => amounts).filter(isPlainSum);
  const named = sums.filter(({ before, name }) => cue.test(name ? `${name} ` : before));
  const paid = sums.filter(
    (sum) =>
      !sum.name &&
      PLAINLY_PAID.test(sum.before) &&
      /^(?:hour|week|month|year)$/.test(periodOf(sum) ?? ''),
  );
  const candidates = named.length > 0 ? named : paid;
  const repeating =
    kind === 'loan' || kind === 'purchase' ? undefined : candidates.slice(0, 2).find(periodOf);
  const amount = repeating ?? candidates[0];
  if (!amount || (kind === 'subscription' && !repeating)) return null;

  const period = kind === 'loan' && named.length > 0 ? undefined : periodOf(amount);
  const [{ value, text: sum }] = amount.figures;
  const isOneOfSeveralPlans =
    !(kind in CUES) &&
    candidates.some((other) => periodOf(other) === period && other.figures[0].value !== value);
  if (isOneOfSeveralPlans) return null;

  const timesAYear = period === 'day' ? undefined : TIMES_A_YEAR.get(period);
  return {
    amount,
    text: period && amount.text === sum ? `${sum} per ${period}` : amount.text,
    monthlyCents:
      timesAYear && !amount.text.includes('square') ? Math.round((value * timesAYear) / 12) : null,
  };
};
