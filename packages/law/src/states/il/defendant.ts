import { PRACTICE, read, recalled, secondary } from '../../sources';
import { DEBT_DEFENDANTS, link } from '../shorthand';
import type { Steps } from '../types';
import { courtRule, procedureCode } from './citations';
import { CIVIL, SMALL_CLAIMS } from './courts';

const action = link('Get the free forms', 'https://ilcourts.info/forms');

export const defendant: Steps = {
  filing: [
    {
      id: 'object-first',
      text: 'Before you file anything, check how and where you were sued.',
      reason:
        'To object to how you were served, you must file that motion before any answer or other motion. To move the case to another county, ask by your date to appear.',
      source: read(procedureCode('2-104(b)', '2-301')),
    },
    {
      id: 'file-appearance',
      text: 'File an Appearance form before your date.',
      reason:
        'It is a separate paper that tells the court you are taking part and where to reach you. It has a fee.',
      source: read(courtRule('101(a), 181')),
      action,
    },
    {
      id: 'respond-to-claims',
      courts: CIVIL,
      text: 'Admit or deny each numbered paragraph.',
      reason:
        'Illinois has no general denial, and what you do not deny counts as true. "I do not know" also counts as true, unless you attach a sworn statement that you really do not know.',
      source: read(procedureCode('2-610')),
    },
    {
      id: 'sworn-denial',
      courts: CIVIL,
      text: 'Sign the sworn certification at the end of your answer.',
      reason:
        'You need it if the complaint is sworn, or to deny that you signed a contract or that it was sold to them. No notary is needed. A knowing lie in it is a felony.',
      source: read(procedureCode('1-109', '2-605')),
    },
    {
      id: 'list-defenses',
      courts: CIVIL,
      text: 'List each defense that is true for you, with the facts behind it.',
      reason:
        'Number each one. You can lose a defense that you leave out, such as that the claim is too old or was paid.',
      source: recalled(procedureCode('2-613')),
    },
    {
      id: 'own-claim',
      courts: CIVIL,
      text: 'Decide whether to add a claim of your own, or ask for a jury.',
      reason:
        'Your own claim goes in the answer. A jury request is a separate form with a fee, due no later than your answer.',
      source: read(procedureCode('2-608', '2-1105(a)')),
    },
    {
      id: 'own-claim',
      courts: SMALL_CLAIMS,
      text: 'Decide whether to file a claim of your own, or ask for a jury.',
      reason:
        'Ask for a jury by your date to appear. It costs $12.50 for six jurors, or $25 for twelve.',
      source: read(courtRule('285'), procedureCode('2-608')),
    },
    {
      id: 'free-form',
      courts: CIVIL,
      text: "If you would rather fill in a form, get the state's free Answer/Response.",
      reason: 'Every Illinois court must accept it. A typed answer is fine too.',
      source: read(courtRule('10-101')),
      action,
    },
    {
      id: 'clerk-check',
      text: 'Sign each paper, and check it for what clerks send back.',
      reason:
        'Each needs the county, names, case number, and your address, phone and email. Online, send each as its own unlocked PDF, with 2 inches blank at the top of page 1.',
      source: secondary(courtRule('131'), 'eFileIL Electronic Document Standards'),
    },
  ],
  copies: [
    {
      id: 'copy-papers',
      text: 'Save the stamped copy of each paper, and print one for court.',
      reason: 'The other side gets a copy too. If you file on paper, bring two copies.',
      source: recalled(PRACTICE),
    },
  ],
  service: [
    {
      id: 'serve-answer',
      text: 'Send a copy of each paper you file to {opponent}, or to their lawyer if they have one.',
      reason:
        'Use email or the filing site. You may mail it or deliver it by hand if you, or a party with no lawyer, have no email.',
      source: read(courtRule('11')),
    },
    {
      id: 'prove-answer-served',
      text: 'File proof that you sent it.',
      reason:
        "Sign a sworn statement of when, how and to what address. For mail, add where you mailed it and that you paid the postage. The filing site's receipt also counts.",
      source: read(courtRule('12')),
    },
  ],
  deadlines: [
    {
      id: 'cook-county',
      courts: [...SMALL_CLAIMS, 'up_to_50k', 'unknown'],
      text: 'In Cook County, ask the clerk what your printed date is for.',
      reason: 'It may be a "return date" for filing your Appearance, and not a hearing.',
      source: recalled(PRACTICE),
    },
    {
      id: 'requests-to-admit',
      courts: CIVIL,
      text: 'If you get a "request to admit," reply within 28 days.',
      reason: 'Each fact in it counts as true if you do not.',
      source: read(courtRule('216(c)')),
    },
  ],
  evidence: [
    {
      id: 'identity-theft',
      packs: DEBT_DEFENDANTS,
      text: 'If someone stole your identity, fill in the two sworn identity theft forms.',
      reason:
        "Send the other side both the Attorney General's form and the Supreme Court's. File only the court's. They then have 90 days to drop the case or dispute it under oath.",
      source: read(courtRule('280.5')),
    },
  ],
};
