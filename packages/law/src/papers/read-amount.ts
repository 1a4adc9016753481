import { centsSchema, parseCents, type Paper } from '@evenhand/api';
import { DIGIT, endOfLast, has, loose, repairDigits } from './loose';
import { mentionsOf, type Mention } from './paper-text';
import { heaviestOf, winnerOf } from './votes';

const AMOUNT = new RegExp(
  `\\$[\\s_*]{0,6}(${DIGIT}{1,3}(?:(?:, ?|\\.(?=...[.,]\\w))${DIGIT}{3}){1,2}|${DIGIT}{1,8})(?:(?:\\. ?|,)(${DIGIT}{2}))?(?![\\dOIS]|(?<=\\D)[A-Za-z]|[.,]\\d| [\\d.,]{1,4}\\d| \\d\\b)`,
  'g',
);
const REACH = 150;

const ASIDE = loose(
  /(including|inclusive of|exclusive of|excluding|not counting|after (all|allowing|applying)|with all)[^$]{0,90}?(?=\bis\b|[:)]|\bthere\b|\bthe (sum|balance|total|amount)\b|$)/,
);
const SENTENCE_END = /[a-z]{3}\. (?=[A-Z\d])/g;
const OTHER_SUM = loose(
  /exceeds?|exceeding|excess of|(less|more|greater) than|up to|limited to\D{0,20}|claims? to $|hasta|\b(under|over|between) $|limit\b|maximum|minimum|the most\D{0,40}|jurisdiction\D{0,30}/,
  /\bfees?\b|costs?\b|interest|penalt(y|ies)|charges\b|credits\b|credited|payments?\b(?! of (the|said))|(?<!un|not |never )paid|\bbond\b|exempt/,
  /borrowed|\blent\b|loaned|financed|received|sold for|original (principal |loan )?(amount|sum|balance|principal)|monthly rent/,
  /(balance |due )?(at )?charge off( balance| amount)?|you owed|settle\D{0,40}|accept|offer|save\b|\bonly $/,
);
const OTHER_SUM_AFTER = loose(
  /^ \)? (or (less|more)|o mas|and under|(a|per|each) (month|week|day|quarter|year)|monthly)/,
  /^ (in|for|as) (court |reasonable |accrued |prejudgment |late |filing )?(costs|attorney|interest|fees)/,
);
const CLAIMED_AFTER = loose(
  /^ \)? (is|remains) (now |still )?(the total|due|owed|owing|unpaid|past due)/,
  /^ (plus|together with|with) (\w{3,12} )?(interest|costs)/,
  /^ (in|for|as) (unpaid |past due |back )?(damages|rent)/,
);
const STILL_OWED_AFTER = loose(/^ (remains|is still|is now) (due|owed|owing|unpaid)/);
// As in "$900 principal, $80 interest". In capitals, such a word is a table's label for the next sum.
const NAMED_AFTER =
  /^ (?:(?:in|as|on|for) )?(?:(?:court|accrued|attorney'?s?'?) )?(principal|interest|costs|fees)\b(?! (of|at|in the)\b|:)/;

/** How surely the words before a sum mark it as the claim in a suit, or as all that is owed. */
const CUES = [
  { claimed: 6, owed: 7, pattern: loose(/demand of complaint/) },
  {
    claimed: 5,
    owed: 3,
    pattern: loose(
      /amount (claimed|demanded|sued for|of (the )?(claim|suit)|in controversy)|(claim|demand|prayer|suit) amount|demand(ed)?:/,
    ),
  },
  { claimed: 4, owed: 2, pattern: loose(/principal( (sum|amount|balance))?( (due|owed))?/) },
  {
    claimed: 3,
    owed: 3,
    pattern: loose(
      /judgment|damage[sd]|recover|\bowes?\b|owing|indebted|seek(s|ing)|\bsu(es|ing|ed)\b|\bclaims?\b|demands|\bask(s|ing)?\b|requests|deficiency|relief of/,
    ),
  },
  {
    claimed: 2,
    owed: 4,
    pattern: loose(
      /balance|\bdue\b|\bowed\b|unpaid|arrears|back rent|leaving|amount of (the )?debt/,
    ),
  },
  { claimed: 2, owed: 5, pattern: loose(/total(ing)?\b[a-z ]{0,30}/) },
  {
    claimed: 2,
    owed: 6,
    pattern: loose(
      /(total|current|outstanding|remaining) (amount |balance )?(now )?(due|owed|balance)|(debt|due) now|(now|remains|remaining) due/,
    ),
  },
];
const BARE_SUM = loose(/(sum|amount)( of)? $/);

const weigh = ({ before, after }: Mention, sought: 'claimed' | 'owed') => {
  if (has(after, OTHER_SUM_AFTER)) return 0;
  const sentence = before.slice(endOfLast(before, SENTENCE_END)).replace(ASIDE, '');
  const lead =
    NAMED_AFTER.exec(after)?.[1] ??
    (has(after, STILL_OWED_AFTER) && sought === 'owed' ? 'now due' : sentence);
  const [nearest] = CUES.map((cue) => ({
    weight: cue[sought],
    end: endOfLast(lead, cue.pattern),
  })).sort((a, b) => b.end - a.end || b.weight - a.weight);
  const otherEnd = endOfLast(lead, OTHER_SUM);
  const byWhatFollows = has(after, CLAIMED_AFTER) ? 3 : 0;
  if (nearest && nearest.end > otherEnd) return Math.max(nearest.weight, byWhatFollows);
  return otherEnd > 0 ? 0 : byWhatFollows || Number(has(lead, BARE_SUM));
};

const centsOf = ({ match: [, dollars = '', cents = ''] }: Mention) =>
  centsSchema.safeParse(parseCents(repairDigits(`${dollars.replace(/[., ]/g, '')}.${cents}`)))
    .data ?? 0;

/** Where a row of sums ends in their total, the label just before the row is the total's. */
const isPartOfTotal = (mention: Mention, at: number, mentions: Mention[]) => {
  const lastInRow = mentions.slice(at).find(({ after }) => after !== ' ') ?? mention;
  return centsOf(lastInRow) > centsOf(mention);
};

/** A suit's claim before interest and costs, or all that is owed on a judgment or in a letter. */
export const readAmount = (text: string, kind: Paper['kind']): number | null => {
  const sought = kind === 'summons' ? 'claimed' : 'owed';
  const votes = mentionsOf(text, AMOUNT, REACH).flatMap((mention, at, mentions) => {
    const value = centsOf(mention);
    if (!value || (sought === 'owed' && isPartOfTotal(mention, at, mentions))) return [];
    return { value, weight: weigh(mention, sought) };
  });
  return winnerOf(heaviestOf(votes));
};
