import { FIND_LEGAL_AID } from '../../prep/actions';
import { PREP_PACK } from '../links';
import { byCourt } from '../passages/by-court';
import { caseDates } from '../passages/case-passages';
import { dateRule, reason, step } from '../passages/pack-steps';
import { mentions, orUnknown, rules } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

/** In a case's thread, the step as that case's own pack words it. */
const ownStep = (asking: Asking, id: string) =>
  asking.record?.pack.sections.flatMap(({ items }) => items).find((item) => item.id === id)
    ?.reason ??
  reason(
    { ...asking, side: asking.side ?? (mentions(asking, 'debt') ? 'defendant' : 'plaintiff') },
    id,
  ).map(({ text }) => text);

export const HEARINGS: HelpTopic[] = [
  {
    id: 'lawyers',
    phrasings: `can i bring a lawyer to small claims, are lawyers allowed in small claims,
      can they have an attorney at the hearing, represent myself in court,
      go to court without a lawyer, hire a lawyer to sue, being sued do i need a lawyer,
      does my business need a lawyer in small claims, do i need a lawyer, lawyer in small claims`,
    related: 'side company bring business fair against',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'lawyers')),
      'Many people handle a small claim or a debt case on their own. A lawyer helps most when a lot is at stake or a date was missed, and legal aid is free if your income is low.',
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'hearing-date',
    phrasings: `when is my hearing, how long until the hearing,
      how soon is the small claims hearing after i file, how much notice of the trial`,
    answer: (asking) => [
      caseDates(asking.record, 'hearing'),
      asking.record?.pack.timeline.some(({ id, on }) => id === 'hearing' && !on) &&
        "This case has no hearing date yet. Watch for the court's notice, and add the date when it comes.",
      caseDates(asking.record, 'response'),
      orUnknown(asking, rules(asking, 'hearingDate'), reason(asking, 'what-happens')),
    ],
    link: PREP_PACK,
  },
  {
    id: 'at-the-hearing',
    phrasings: `what happens at the hearing, what to expect in court, prepare for court,
      prepare for my hearing, what do i say to the judge, what will the judge ask,
      nervous about court, what is a pretrial conference, what happens in small claims,
      ready for the hearing, what to wear to court`,
    answer: (asking) => [
      reason(asking, 'what-happens'),
      ownStep(asking, 'attend'),
      ['Judges often ask:', ownStep(asking, 'likely-questions')].flat().join(' '),
    ],
    link: PREP_PACK,
  },
  {
    id: 'evidence',
    phrasings: `what evidence do i need, what do i bring to court, what to bring to the hearing,
      show texts on my phone to the judge, how do i prove my case, evidence for small claims,
      repair estimates, what proof do i need for small claims, prove the damage, evidence,
      prove the cost of repairs, receipts for court,
      what proof do i bring`,
    answer: (asking) => [
      ownStep(asking, 'list-exhibits'),
      step(asking, 'repair-prices'),
      step(asking, 'copy-exhibits'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'witnesses',
    phrasings: `witnesses, bring a witness to the hearing, witness letter,
      subpoena in small claims`,
    answer: (asking) => [orUnknown(asking, step(asking, 'witnesses'))],
    link: PREP_PACK,
  },
  {
    id: 'postpone',
    phrasings: `postpone, reschedule my hearing, cant make my small claims court date,
      how long before the hearing to postpone, attend by zoom, hearing by phone, court by video,
      cost to postpone court, hearing conflicts with my surgery, hearing conflict,
      have to work the day of my hearing, hearing is during my surgery`,
    related: 'work sick vacation travel appointment conflict date',
    answer: (asking) => [
      caseDates(asking.record, 'postpone', 'requests'),
      orUnknown(asking, step(asking, 'postpone')),
    ],
    link: PREP_PACK,
  },
  {
    id: 'interpreter',
    phrasings: `interpreter, will the court provide an interpreter, free translator at the hearing,
      interpreter for small claims, how long before to request an interpreter,
      disability accommodation in court`,
    answer: (asking) => [
      orUnknown(asking, step(asking, 'interpreter')),
      dateRule(asking, 'requests'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'jury',
    phrasings: `jury, can i have a jury trial, jury in small claims, cost of a jury,
      how long to ask for a jury`,
    answer: (asking) => [
      orUnknown(
        asking,
        rules(asking, 'jury'),
        dateRule(asking, 'jury'),
        reason({ ...asking, side: 'defendant' }, 'own-claim').filter(({ text }) =>
          text.includes('jury'),
        ),
      ),
    ],
    link: PREP_PACK,
  },
  {
    id: 'appeal',
    phrasings: `appeal, how long to appeal, lost in small claims can i appeal, lost my trial,
      i lost in court now what, cost to appeal, appeal bond, judge got it wrong,
      fight the decision, appeal the judgment, i sued and lost, lost can i get a new trial,
      is the decision final, appeal the arbitrator in small claims, lost the case`,
    related: 'judge unfair wrong ruled disagree window',
    answer: (asking) => [
      caseDates(asking.record, 'appeal'),
      reason(asking, 'keep-appeal-right'),
      orUnknown(asking, step(asking, 'appeal')),
      reason(asking, 'what-happens').filter(({ text }) => text.includes('appeal')),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'settling',
    phrasings: `settle, settle the debt, payment plan with the collector,
      settle the lawsuit before the hearing, negotiate the debt, settled do i still go to court,
      cant pay the debt`,
    answer: (asking) => [
      step({ ...asking, side: asking.side ?? 'defendant' }, 'settle').map(({ text }) => text),
      asking.side !== 'plaintiff' && [
        'Before you pay on an old debt, check whether the time to sue has run out.',
        rules(asking, 'revival'),
      ],
      asking.side === 'defendant' && byCourt(asking, ({ response }) => response),
    ],
    link: PREP_PACK,
  },
];
