import type { ContractKind, Glance } from '@evenhand/api';
import { capitalize, isCharge, namedMonthsOf, specificNameOf, type Amount } from '../figures';
import { readFeeRows } from './fee-rows';
import type { Paragraph } from './paragraphs';

/** What a sum with no name is for, by the words of its sentence. The first match wins. */
const OCCASIONS: [string, RegExp][] = [
  [
    'Returned payment fee',
    /bounce|dishonor|insufficient funds|\bnsf\b|bad check|(?:returned|declined|rejected|failed) (?:check|payment|card|ach)|(?:check|payment|card|draft)s?\b[^,]{0,25}\b(?:returned|declined|rejected)/,
  ],
  [
    'Interest on late payments',
    /(?:interest|finance charge).{0,110}(?:\blate\b|overdue|past.due|unpaid|delinquent|not paid)|(?:\blate\b|overdue|past.due|delinquent|not paid).{0,110}(?:interest|finance charge)/,
  ],
  ['Late pickup fee', /\blate\b.{0,60}pick|pick.{0,60}\blate\b/],
  [
    'Late fee',
    /(?:rent|pay|dues|invoice|bill|tuition|installment|balance).{0,60}(?:\blate\b|overdue|past.due|delinquent|(?:arrives?|received|paid) after|not (?:paid|received) (?:by|within))/,
  ],
  [
    'Early termination fee',
    /(?:terminat|cancel|leav|\bend|break|mov)\w{0,8}\b.{0,40}\bearly\b|\bearly (?:terminat|cancel)/,
  ],
  ['Overage charge', /\boverages?\b|\bexcess (?:mile|usage|use)/],
  ['Holdover charge', /\bhold(?:s|ing)? ?over/],
  ['Cancellation fee', /\bcancel|no.show/],
  ['Deposit', /(?<! and )(?:security|damage) deposit|\bas security\b|against damage/],
];

const CHARGING =
  /\b(?:pay|pays|charged?|billed|fees?|costs?|owes?|assessed|adds?|added|carry|carries|grows|hands over|deposit|interest|extra)\b/;
const NOT_A_COST =
  /\b(?:liab\w+|insurance (?:of|with|in)|coverage|limits?|arbitrat\w+|example|e\.g|reimburse you|pay you|award\w*|salary|bonus|severance|discount|refund of|credit of|per share|prison|(?:may|shall) not (?:demand|exceed (?:two|three|one))|minimum payment)\b/;
/** "1.5% a month (18% a year)" is one charge. */
const RESTATED = /%[^%]{0,30}(?:\(|\bor |which is )$/;
const EARNINGS =
  /consult|advis|retainer|bonus|monthly|annual|hourly|service|director|success|referral|finder|cash|base|project/;

const labelOf = (amount: Amount, isPaidWork: boolean): string | null => {
  const sentence = `${amount.before}${amount.text}${amount.after}`;
  if (!isCharge(amount) || NOT_A_COST.test(sentence)) return null;
  const name = specificNameOf(amount);
  if (name) return isPaidWork && EARNINGS.test(name) ? null : name;
  if (
    isPaidWork ||
    RESTATED.test(amount.before) ||
    !CHARGING.test(sentence) ||
    amount.figures[0].kind === 'multiple'
  )
    return null;

  const occasion = OCCASIONS.find(([, cue]) => cue.test(sentence))?.[0];
  const purpose =
    amount.figures[0].kind === 'money'
      ? amount.purpose
          ?.replace(/^(?:the|an?|your|any) /, '')
          .replace(/^(?=each |every )/, 'charge for ')
      : null;
  const task = /^ to (?!the |you|us)([a-z]+ [^,;.(]{3,45})(?:[,;.]|$)/.exec(amount.after)?.[1];
  const unnamed = task ? `Fee to ${task}` : 'Other fee';
  return occasion ?? purpose ?? (amount.name ? unnamed : null);
};

/** Every fee that has an amount, in the contract's order, apart from the price itself. */
export const readFees = (
  paragraphs: Paragraph[],
  kind: ContractKind,
  price: Amount | undefined,
): Glance['fees'] => {
  const isPaidWork = kind === 'employment' || kind === 'contractor';
  const rowLabels = isPaidWork ? new Map<Amount, string>() : readFeeRows(paragraphs);
  const fees = new Map<string, Glance['fees'][number]>();

  for (const amount of paragraphs.flatMap(({ amounts }) => amounts)) {
    if (amount === price || amount.figures[0].value === 0) continue;
    const label = rowLabels.get(amount) ?? labelOf(amount, isPaidWork);
    const key = `${label?.toLowerCase().replace(/^(?:monthly|annual|additional|one-time) /, '')} ${amount.figures[0].text}`;
    if (label && !fees.has(key))
      fees.set(key, {
        label: capitalize(label),
        amount: capitalize(amount.text + namedMonthsOf(amount)),
      });
  }
  return [...fees.values()];
};
