import { CASE_LAW, PRACTICE, read, recalled, secondary } from '../../sources';
import { DEBT_DEFENDANTS, dollars, link } from '../shorthand';
import type { Steps } from '../types';
import { civilCode, courtRule, form, procedureCode } from './citations';
import { SMALL_CLAIMS, SUPERIOR } from './courts';

export const defendant: Steps = {
  filing: [
    {
      id: 'respond-to-claims',
      courts: SUPERIOR,
      text: 'Check the last pages of the complaint for a sworn "verification."',
      reason:
        'If there is none, one general denial is allowed. If there is one, and the debt was sold, was passed to a collector or is over $35,000, you must answer each paragraph. Over $35,000, you must also swear to your answer.',
      source: read(procedureCode('92(b), 431.30(d), 446')),
    },
    {
      id: 'denial-form',
      courts: SUPERIOR,
      upToCents: dollars(1_000),
      text: 'If you are sued for $1,000 or less, a general denial must be on form PLD-050.',
      reason: 'You can answer paragraph by paragraph instead.',
      source: secondary(procedureCode('431.40'), form('PLD-050')),
    },
    {
      id: 'list-defenses',
      courts: SUPERIOR,
      text: 'List each defense that is true for you, one at a time.',
      reason:
        'You can lose a defense that you leave out. To say the claim is too old, give the dates or name the exact section of the law.',
      source: recalled(procedureCode('431.30(b), (g), 458'), CASE_LAW),
    },
    {
      id: 'object-first',
      courts: SUPERIOR,
      text: 'Before you file, check how and where you were sued.',
      reason:
        'To object to how you were served, or to the county, you must file a motion before or with your answer. The same goes for a related claim of your own, called a cross-complaint.',
      source: read(procedureCode('396b(a), 418.10(e), 426.30, 428.50')),
    },
    {
      id: 'free-form',
      courts: SUPERIOR,
      text: "If you would rather fill in a form, get the court's free PLD-C-010.",
      reason:
        'A typed answer is fine too. Take care with box 3b: it admits everything that you do not list. Box 3a cannot be used for a verified complaint over $1,000.',
      source: read(form('PLD-C-010')),
      action: link('Open the form', 'https://selfhelp.courts.ca.gov/jcc-form/PLD-C-010'),
    },
    {
      id: 'clerk-check',
      courts: SUPERIOR,
      text: 'Sign your answer, and check it for what clerks send back.',
      reason:
        'A typed answer needs numbered lines, the title at the foot of each page, and your contact details on page 1. Print on one side, and punch two holes at the top. The clerk must refuse a paper in the wrong format.',
      source: read(courtRule('2.102 to 2.118')),
    },
    {
      id: 'local-fee',
      courts: SUPERIOR,
      text: 'In Riverside, San Bernardino or San Francisco, ask about a local fee.',
      reason: 'These three counties may add a charge to the fee below.',
      source: recalled('California Statewide Civil Fee Schedule'),
    },
    {
      id: 'who-sued',
      courts: SMALL_CLAIMS,
      text: 'Check who is suing you.',
      reason:
        'Debt buyers and collection agencies generally cannot use small claims court. A company can claim no more than $6,250.',
      source: read(procedureCode('116.220, 116.420')),
    },
    {
      id: 'object-first',
      courts: SMALL_CLAIMS,
      text: 'If this is the wrong court, write to it before the hearing.',
      reason:
        'Say why. Send the other side a copy, and say in the letter that you did. Go to the hearing unless the court tells you not to.',
      source: read(procedureCode('116.370'), form('SC-100')),
    },
    {
      id: 'own-claim',
      courts: SMALL_CLAIMS,
      text: 'If they owe you money too, decide whether to file form SC-120.',
      reason:
        'It must be served at least 5 days before the hearing. If you were served 10 days or less before the hearing, 1 day is enough.',
      source: read(procedureCode('116.360'), form('SC-100')),
    },
  ],
  copies: [
    {
      id: 'copy-papers',
      courts: SUPERIOR,
      text: 'Make two copies of your signed answer and of the proof of service.',
      reason: 'The court keeps the originals. One copy is for the other side and one is yours.',
      source: recalled(PRACTICE),
    },
  ],
  service: [
    {
      id: 'serve-answer',
      courts: SUPERIOR,
      text: 'Have another adult mail a copy to {opponent}, or to their lawyer if they have one.',
      reason:
        'You cannot mail it yourself. The person must be over 18, not part of the case, and live or work in the county where they mail it.',
      source: read(procedureCode('465, 1013a(1)')),
    },
    {
      id: 'prove-answer-served',
      courts: SUPERIOR,
      text: 'Have that person sign a proof of service, and file it with your answer.',
      reason: 'It says what was mailed, when, where and to whom. Form POS-030 does this.',
      source: read(procedureCode('1013a(1)'), form('POS-030')),
    },
  ],
  deadlines: [
    {
      id: 'conference-date',
      courts: SUPERIOR,
      text: 'Do not wait for a "case management" date in your papers.',
      reason: 'That is a later meeting. It is not the day your answer is due.',
      source: recalled(form('SUM-100'), PRACTICE),
    },
    {
      id: 'requests-to-admit',
      courts: SUPERIOR,
      text: 'If you get "requests for admission," reply within 30 days.',
      reason: 'If you do not, the court can treat each statement in them as true.',
      source: read(procedureCode('2033.250')),
    },
  ],
  evidence: [
    {
      id: 'ask-for-records',
      packs: DEBT_DEFENDANTS,
      courts: SUPERIOR,
      text: 'If a debt buyer is suing, you can ask it in writing for the records.',
      reason:
        "It must send the contract and the debt's details within 15 days, or stop collecting. Your court deadline does not move.",
      source: read(civilCode('1788.52(c)')),
    },
    {
      id: 'witness-lists',
      courts: ['superior'],
      upToCents: dollars(35_000),
      text: "Before trial, you can ask for the other side's list of witnesses and exhibits.",
      reason:
        'This works in cases up to $35,000. Ask the clerk for the form and its deadline as soon as you have a trial date. They may try to use a sworn statement in place of a live witness.',
      source: read(procedureCode('96, 98')),
    },
    {
      id: 'medical-rules',
      packs: DEBT_DEFENDANTS,
      debts: ['medical'],
      text: 'For a hospital bill, find the date you were first billed.',
      reason:
        "You cannot be sued until 180 days after that. A collector's complaint must attach the hospital's financial aid papers.",
      source: read(civilCode('1788.185'), 'California Health and Safety Code § 127425'),
    },
  ],
  afterwards: [
    {
      id: 'list-assets',
      courts: SMALL_CLAIMS,
      text: 'If you lose and do not pay or challenge it, send them a list of what you own within 30 days.',
      reason:
        'The law requires it. Use form SC-133, and count from the day the decision is mailed.',
      source: recalled(procedureCode('116.830'), form('SC-133')),
    },
  ],
};
