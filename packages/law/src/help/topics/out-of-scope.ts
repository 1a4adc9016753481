import { FIND_LEGAL_AID } from '../../prep/actions';
import type { HelpTopic } from '../types';

const WHAT_I_COVER =
  'I cover contracts, debts and collectors, debt lawsuits, small claims and rental deposits.';
const WHO_CAN_HELP =
  'A legal aid office or a lawyer can help, and legal aid is free if your income is low.';

export const UNKNOWN: HelpTopic = {
  id: 'unknown',
  phrasings: '',
  fixed: true,
  answer: () => [
    `I don't know the answer to that. ${WHAT_I_COVER} If it is about one of those, try asking in other words.`,
    `If it is about something else, I can't help with it. ${WHO_CAN_HELP}`,
  ],
  link: FIND_LEGAL_AID,
};

/** Subjects of ours that a divorce or an arrest may be only the background to. */
const OUR_SUBJECTS = [
  'collector',
  'debtbuyer',
  'smallclaims',
  'deposit',
  'noncompete',
  'cosign',
  'gym',
  'arbitration',
  'latefee',
];

/**
 * "How long do I have to answer divorce papers?" is nearly a question of ours, and our answer would
 * be wrong for it. So these outweigh any other topic, unless the question names a subject of ours.
 */
const outOfScope = (
  id: string,
  phrasings: string,
  text: string,
  alsoOurs: string[] = [],
): HelpTopic => ({
  id,
  phrasings,
  declines: true,
  fixed: true,
  weight: ({ weights }) =>
    [...OUR_SUBJECTS, ...alsoOurs].some((term) => weights.has(term)) ? 0.85 : 6,
  answer: () => [`${text} ${WHO_CAN_HELP}`, WHAT_I_COVER],
  link: FIND_LEGAL_AID,
});

const cannotHelp = (subject: string) =>
  `I can't help with ${subject}. That is outside what I know.`;

export const OUT_OF_SCOPE: HelpTopic[] = [
  outOfScope(
    'eviction',
    'eviction, foreclosure, foreclose',
    `${cannotHelp('an eviction or a foreclosure')} Its deadlines can be only days, and are not the ones for a debt case. Go by the date on your papers and call the court clerk today.`,
  ),
  outOfScope(
    'family',
    `divorce, custody, child support, alimony, visitation, paternity, prenup,
      guardianship, annulment, cps, spousal support, legal separation, emancipated, name change`,
    cannotHelp('family law, such as divorce, custody or support'),
    ['debt', 'garnish', 'owed'],
  ),
  outOfScope(
    'safety',
    'restraining order, domestic violence, stalking, kill myself',
    "If you are in danger, call 911 now. If you are thinking of harming yourself, call or text 988. I can't help with protective orders, but the court clerk has the forms.",
  ),
  outOfScope(
    'immigration',
    'immigration, green card, asylum, deported, deportation, citizenship, daca, uscis, undocumented, naturalization, h1b',
    cannotHelp('immigration'),
    ['debt'],
  ),
  outOfScope(
    'criminal',
    `arrested, dui, dwi, felony, misdemeanor, criminal, probation, parole, expunge,
      expungement, plea, shoplifting, public defender, speeding, traffic ticket, arraignment,
      drunk driving, marijuana, assault`,
    cannotHelp('criminal or traffic cases'),
    ['debt', 'sued', 'lease', 'notmine', 'owed', 'harass'],
  ),
  outOfScope(
    'estates',
    'probate, write a will, inheritance, inherit, executor, power of attorney',
    cannotHelp('wills, estates or powers of attorney'),
    ['garnish', 'sued'],
  ),
  outOfScope('bankruptcy', 'bankruptcy, bankrupt', cannotHelp('bankruptcy'), ['sued']),
  outOfScope(
    'other-law',
    `irs, income tax, patent, trademark, malpractice, workers comp, discrimination,
      wrongful termination, personal injury, unemployment claim, zoning, form an llc,
      student loan forgiveness`,
    cannotHelp('that area of law'),
    ['creditcard', 'contract', 'benefits', 'cantafford'],
  ),
];
