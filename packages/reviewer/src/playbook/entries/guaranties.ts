import type { Clause } from '../clause';
import { costFigures } from '../cost';
import type { Entry, Reading } from '../entry';

const CAP =
  /\b(?:up to|not (?:to )?exceed|limited to|capped at|maximum(?: \w+){0,2} (?:of|is)|no more than)(?: the sum of| a total of)? $/;
const LIMITS_SOMETHING_ELSE =
  /\b(?:fees?|interest|costs|line|loan|credit)(?: of| at)? (?:up to|not to exceed) $|not limited to $/;
const UNLIMITED =
  /unlimited|without (?:any )?limit\b|no (?:dollar )?(?:limit|cap|ceiling)\b|without limitation as to amount/;
const EVERYTHING =
  /\b(?:all|every|any and all|everything|whatever|anything|full)\b|unconditional|continuing/;
const PURSUED_FIRST =
  /without (?:first|having to|being required|requiring)|(?:need not|not (?:be )?(?:have|need|required|obligated) to|n't|\b(?:do|does|did|is|wo)nt (?:have|need) to)[^.]{0,60}\b(?:first|before)\b|not (?:merely |just )?of collection|primary obligor/;
const OUTLASTS =
  /\b(?:includ\w+|all|any|every|through)\b[^.]{0,25}\b(?:renewals?|extensions?(?! of credit))\b/;

const readGuaranty = (clause: Clause, opening: string, usualSeverity: number): Reading => {
  const isUnlimited = clause.has(UNLIMITED);
  const cap = isUnlimited
    ? undefined
    : clause.amounts.find(({ before }) => CAP.test(before) && !LIMITS_SOMETHING_ELSE.test(before));
  return {
    severity: cap ? 3 : isUnlimited ? 5 : usualSeverity,
    says: [
      `${opening} from their own money${cap ? `, up to ${cap.text.replace('up to ', '')}` : ''}.`,
      isUnlimited && 'There is no limit on the amount.',
      clause.has(PURSUED_FIRST) && `${clause.them} does not have to try anyone else first.`,
      clause.has(OUTLASTS) && 'The promise carries on through renewals or extensions.',
    ],
    ask: cap
      ? 'Ask for an end date, and for the limit to include interest and costs.'
      : 'Ask to remove it, or to add a dollar limit and an end date.',
    replacement: [
      `The total that anyone must pay for another under this agreement is limited to ${cap ? cap.figures[0].text : 'three months of regular payments'}, including interest and costs, and that duty ends after 12 months of on-time payments.`,
      `${clause.other.name} must first give that person written notice of a missed payment and 30 days to resolve it.`,
    ],
    figures: costFigures(clause, cap),
  };
};

const personal_guaranty: Entry = {
  title: 'Personal guarantee',
  alsoCalled: 'personal guaranty, guarantor, surety, personally liable for a business debt',
  why: 'That puts personal savings and property at risk.',
  read: (clause) => {
    const debt = clause.has(/business|company|corporat|entity|\bllc\b/)
      ? "a business's debt"
      : "someone else's debt";
    return readGuaranty(
      clause,
      `Whoever signs this guarantee can be made to pay ${debt}`,
      clause.has(EVERYTHING) ? 5 : 4,
    );
  },
};

const cosigner_liability: Entry = {
  title: "Paying someone else's debt",
  alsoCalled: 'co-signer, cosigner, guarantor, joint and several liability',
  why: "That puts the signer's savings and credit at risk.",
  read: (clause) => {
    const isShared =
      clause.has(/joint|roommate|housemate/) &&
      !clause.has(/co-?sign|guarant|surety|parent|sponsor/);
    return isShared
      ? readGuaranty(
          clause,
          'Each person who signs can be made to pay the whole amount, not just a share,',
          2,
        )
      : readGuaranty(
          clause,
          "Whoever signs to back this contract can be made to pay another person's debt",
          clause.has(/unconditional|\bevery(?:thing)?\b/) ? 5 : 4,
        );
  },
};

export const GUARANTIES = { personal_guaranty, cosigner_liability };
