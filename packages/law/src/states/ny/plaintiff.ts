import { PRACTICE, read, recalled, secondary } from '../../sources';
import { link } from '../shorthand';
import type { Steps } from '../types';
import { civilCourtAct, courtRule } from './citations';
import { NYC_SMALL_CLAIMS, inEveryPart } from './small-claims-parts';

const action = link('Open CourtHelp', 'https://www.nycourts.gov/courthelp');

export const plaintiff: Steps = {
  before: inEveryPart({
    id: 'claim-allowed',
    text: 'Check that you can use small claims court.',
    reason:
      'It is for people who are suing for money. A corporation or partnership must use the commercial claims part. You cannot sue on a claim that someone passed to you.',
    source: read(civilCourtAct('1801, 1801-A, 1809')),
  }),
  filing: [
    {
      id: 'free-form',
      courts: NYC_SMALL_CLAIMS,
      text: "Put your claim on the court's free Statement of Claim, form CIV-SC-50.",
      reason: "The clerk expects the court's own form. Use anything you typed as a worksheet.",
      source: secondary('New York City Civil Court form CIV-SC-50'),
      action,
    },
    {
      id: 'free-form',
      text: "Put your claim on the court's own free form.",
      reason:
        'Each court has its own, and the clerk expects it. Use anything you typed as a worksheet.',
      source: recalled(PRACTICE),
      action,
    },
    ...inEveryPart({
      id: 'clerk-check',
      text: 'Sign the form, and check it for what clerks send back.',
      reason:
        "It needs your name and home address, the other side's name and home or work address, the amount, the reason and the dates.",
      source: read(courtRule('208.41(a), (b)')),
    }),
  ],
  service: [
    ...inEveryPart({
      id: 'serve-claim',
      text: 'Give the clerk a good mailing address for {opponent}.',
      reason:
        'The clerk serves the claim for you, by regular and certified mail. It counts if the regular letter has not come back in 21 days.',
      source: read(civilCourtAct('1803(a)')),
    }),
    ...inEveryPart({
      id: 'prove-claim-served',
      text: 'After 21 days, ask the clerk whether the mail came back.',
      reason:
        'If it did, ask how else to serve it. A claim that is not served within 4 months is dismissed.',
      source: read(courtRule('208.41(d), (g)')),
    }),
  ],
  afterwards: inEveryPart({
    id: 'collect',
    text: 'If you win, they have 30 days from the notice of judgment to pay.',
    reason:
      'After that, the clerk can give you an "information subpoena" to find their money. A sheriff or marshal can then take it for you.',
    source: read(civilCourtAct('1811, 1812')),
  }),
};
