import { formatCents } from '@evenhand/api';
import { WRITE_CLAIM, WRITE_DEMAND } from '../../prep/actions';
import type { Fact } from '../../sources';
import { amountsIn } from '../language/words';
import { PREP_PACK } from '../links';
import { caseChecks, caseDates } from '../passages/case-passages';
import { asDefendant, asPlaintiff, claimStep, reason } from '../passages/pack-steps';
import { FEDERAL, fromLaw, orUnknown, rules } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

const steps = (asking: Asking, ...ids: string[]) => ids.map((id) => claimStep(asking, id));

const why = (asking: Asking, id: string) => claimStep(asking, id, { reasonOnly: true });

/** Silent where the sum lies between two limits, such as a person's and a company's. */
const compareWith = ({ value, text }: Fact<number>, amounts: number[]) => {
  const [cents] = amounts;
  if (!cents || amounts.length > 1) return null;
  if (cents > value) return `${formatCents(cents)} is over that limit.`;
  return (
    amountsIn(text).every((limit) => cents <= limit) &&
    `${formatCents(cents)} is within that limit.`
  );
};

const limit = (asking: Asking) =>
  fromLaw(asking, ({ facts }) => {
    const fact = asPlaintiff(asking).court?.limit ?? facts.smallClaimsLimit;
    return {
      ...fact,
      text: [fact.text, compareWith(fact, asking.question.amounts)].filter(Boolean).join(' '),
    };
  });

const fee = (asking: Asking) => fromLaw(asking, () => asPlaintiff(asking).court?.claimFee);

export const SMALL_CLAIMS: HelpTopic[] = [
  {
    id: 'small-claims-limit',
    phrasings: `small claims limit, most i can sue for, how much can i sue for in small claims,
      how much can i get in small claims, can i do $5000 in small claims,
      is $5000 too much for small claims, owes me $5000 small claims,
      sue for $5000 in small claims, maximum amount small claims, does it fit in small claims,
      qualify for small claims, how much can i sue for, owes me what is the max,
      limit to sue in justice court`,
    related: `contractor mechanic roofer mover roommate tenant friend damage over under enough
      amount court regular vanished`,
    answer: (asking) => [
      caseChecks(asking.record, 'amount'),
      orUnknown(asking, limit(asking)),
      fromLaw(asking, ({ facts }) => facts.smallClaimsCourt),
    ],
    link: WRITE_CLAIM,
  },
  {
    id: 'how-to-sue',
    phrasings: `small claims, how do i file in small claims, how do i sue, someone owes me money, owes me,
      start a small claims case, steps to sue, contractor never finished, mechanic damaged my car,
      client wont pay my invoice, store wont refund me, owes me $500 what do i do,
      they ruined it what can i do`,
    related: `contractor mechanic roofer plumber mover roommate friend customer seller vanished
      ghosted disappeared paid finish court`,
    weight: () => 0.7,
    answer: (asking) => [
      'To get money that you are owed, ask for it in writing first. If that fails, you can file a small claim, have it served, and show your proof at a hearing.',
      limit(asking),
      fee(asking),
      rules(asking, 'smallClaimsVenue', 'demandFirst'),
      steps(asking, 'free-form'),
    ],
    link: WRITE_DEMAND,
  },
  {
    id: 'claim-fee',
    phrasings: `how much does it cost to file small claims, small claims filing fee, cost to sue,
      filing fee, small claims cost, cost to file a claim for $500,
      court fee to sue for $500 in small claims, how much is the filing fee, how much to sue,
      how much to file`,
    related: 'start open case pay clerk',
    ifSued: 'answer-fee',
    answer: (asking) => [
      orUnknown(asking, fee(asking)),
      steps(asking, 'service-fee', 'fee-waiver'),
    ],
    link: WRITE_CLAIM,
  },
  {
    id: 'where-to-sue',
    phrasings: `where do i file small claims, which county do i sue in,
      which court for small claims, sue someone in a different county, where do i file,
      sue someone who lives out of state, which court do i file in,
      they live in a different county where do i file`,
    answer: (asking) => [
      orUnknown(asking, why(asking, 'choose-court')),
      fromLaw(asking, ({ facts }) => facts.smallClaimsCourt),
    ],
    link: WRITE_CLAIM,
  },
  {
    id: 'claim-form',
    phrasings: `small claims form, what form to sue, form to start small claims,
      paperwork to file small claims, what do i write on my claim`,
    ifSued: 'answer-form',
    answer: (asking) => [orUnknown(asking, steps(asking, 'free-form', 'clerk-check'))],
    link: WRITE_CLAIM,
  },
  {
    id: 'demand-letter',
    phrasings: `demand letter, do i need a demand letter to sue,
      send a demand letter before small claims, write a demand letter,
      how long to wait after a demand letter, letter to someone who owes me, send a letter to sue,
      anything first before filing small claims`,
    answer: (asking) => [
      why(asking, 'send-demand'),
      'A demand letter says what happened, how much you want and the day to pay by. Keep a copy and proof that you sent it.',
      steps(asking, 'special-notice'),
    ],
    link: WRITE_DEMAND,
  },
  {
    id: 'serve-claim',
    phrasings: `how do i serve them, serve small claims papers, can i serve them myself,
      hire a process server, how long to serve the defendant, cant find them to serve,
      serve before the hearing how long, i filed small claims how long to serve,
      serve by certified mail, how long to file proof of service, cost to serve,
      small claims serve by mail myself, sheriff to serve, dodging service,
      how long before the hearing to serve`,
    related: 'defendant papers constable deliver friend hand filed avoiding',
    ifSued: 'serve-answer',
    answer: (asking) => [
      caseDates(asking.record, 'serve-claim', 'prove-claim-served'),
      orUnknown(
        asking,
        steps(asking, 'serve-claim', 'serve-in-time', 'prove-claim-served', 'service-fee'),
      ),
    ],
    link: PREP_PACK,
  },
  {
    id: 'who-can-sue',
    phrasings: `can my business sue in small claims, llc small claims, corporation small claims,
      can a debt buyer use small claims, can a collector sue in small claims,
      small claims for defamation, slander small claims, types of cases in small claims,
      how many small claims per year, collection agency sued me in small claims,
      collector in small claims, collector sued me in small claims can they do that,
      debt buyer sued me in small claims`,
    answer: (asking) => [
      reason(asDefendant(asPlaintiff(asking)), 'who-sued'),
      why(asking, 'claim-allowed'),
      orUnknown(asking, limit(asking)),
      rules(asking, 'lawyers'),
    ],
    link: WRITE_CLAIM,
  },
  {
    id: 'whom-to-name',
    phrasings: `what name do i sue, legal name of the business, sue the owner or the manager,
      registered agent, find their address to sue`,
    answer: (asking) => [steps(asking, 'name-defendant')],
    link: WRITE_CLAIM,
  },
  {
    id: 'suing-government',
    phrasings: 'sue the government, pothole, sue the city for damage, claim against the city',
    answer: (asking) => [
      orUnknown(asking, steps(asking, 'public-body')),
      why(asking, 'claim-allowed'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'deception',
    phrasings: `a business lied to me, scammed, sue for deceptive practices, dealer lied,
      scammed triple damages`,
    weight: () => 0.8,
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'deception'), steps(asking, 'special-notice')),
      limit(asking),
    ],
    link: WRITE_DEMAND,
  },
  {
    id: 'they-default',
    phrasings: `the defendant doesnt show up, i sued and they never answered,
      they dont show at the hearing, i sued how do i get a default, military affidavit,
      small claims they didnt show`,
    answer: (asking) => [
      'If the other side was properly served and does not respond, you can ask for a default judgment. Be ready to prove your claim anyway.',
      FEDERAL.militaryStatement,
      steps(asking, 'ask-for-default', 'prove-claim-served'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'collecting',
    phrasings: `i won how do i collect, i won but they wont pay, collect my judgment,
      won small claims get my money, judgment and they wont pay, i won can i garnish their wages,
      i won how long do they have to pay, i won now what, does the court collect for me`,
    related: 'judge awarded money assets ignoring small claims',
    answer: (asking) => [orUnknown(asking, steps(asking, 'collect')), rules(asking, 'judgments')],
    link: PREP_PACK,
  },
];
