import { FIND_LEGAL_AID, WRITE_VALIDATION } from '../../prep/actions';
import { answerLink } from '../links';
import { timeToRespond } from '../passages/answer-time';
import { FEDERAL, mentions, orUnknown, rules } from '../passages/state-rules';
import type { HelpTopic } from '../types';

export const COLLECTORS: HelpTopic[] = [
  {
    id: 'validation',
    phrasings: `validation letter, how long to dispute a debt, make the collector prove it,
      letter from a collector, dispute in writing or call,
      collector first letter how long to dispute, how do i dispute a debt,
      how long to respond to a collection letter, collector proof, collector what do i do,
      sent to collections`,
    related: 'notice mail recognize owe bill writing demand strange',
    answer: (asking) => [
      FEDERAL.validation,
      FEDERAL.letterIsNotAnAnswer,
      FEDERAL.lateDispute,
      rules(asking, 'collectionLaw'),
    ],
    link: WRITE_VALIDATION,
  },
  {
    id: 'no-validation',
    phrasings: `disputed and no response, disputed the debt and no proof is it erased,
      collector never responded, how long do they have to respond to my validation letter,
      they cant validate does the debt go away, how long does the collector have to validate`,
    related: 'sent letter days waiting owe drop',
    answer: (asking) => [FEDERAL.silence, FEDERAL.validation, rules(asking, 'collectionLaw')],
    link: WRITE_VALIDATION,
  },
  {
    id: 'what-is-proof',
    phrasings: `what counts as validation, does the collector have to send the signed contract,
      validation was only a statement is that enough, validate with the original contract,
      collector sent a printout, disputed do they need my signature`,
    answer: (asking) => [FEDERAL.verification, FEDERAL.notRequired, rules(asking, 'collectionLaw')],
    link: WRITE_VALIDATION,
  },
  {
    id: 'late-dispute',
    phrasings: `too late to dispute the debt, missed the time to dispute,
      didnt dispute did i admit the debt, ignored the collection letter`,
    answer: () => [FEDERAL.lateDispute, FEDERAL.validation],
    link: WRITE_VALIDATION,
  },
  {
    id: 'collector-notice',
    phrasings: `what must a collector notice include, collector called but never sent a letter,
      does the collector have to send something in writing, what information must a collector give`,
    answer: () => [FEDERAL.notice, FEDERAL.validation],
    link: WRITE_VALIDATION,
  },
  {
    id: 'letter-and-lawsuit',
    phrasings: `does a validation letter stop the lawsuit,
      sued can i send a validation letter instead,
      sent a dispute letter do i still answer the summons,
      validation letter pause the court deadline, got served and sent a validation letter,
      called the collector does that count as an answer, sued and sent a validation letter,
      dispute letter pauses the case, validation instead of an answer,
      sued validation letter do i still answer`,
    related: 'drop dismiss instead enough freeze hold debt collector',
    weight: () => 1.2,
    answer: (asking) => [FEDERAL.letterIsNotAnAnswer, timeToRespond(asking)],
    link: answerLink,
  },
  {
    id: 'letter-wording',
    phrasings: `what to write in a validation letter, what to avoid in a dispute letter,
      what should i avoid with a collector, give a collector my social security number,
      admit the debt to a collector`,
    answer: (asking) => [
      'Say that you dispute the debt, and ask for proof and for the name of the original creditor. Do not say that you owe it or promise to pay. Leave out your Social Security number, bank and employer.',
      rules(asking, 'revival'),
      FEDERAL.validation,
    ],
    link: WRITE_VALIDATION,
  },
  {
    id: 'who-is-covered',
    phrasings: `original creditor, does the fdcpa apply to the original creditor,
      my own bank is calling, does the original creditor have to validate, fdcpa business debt,
      who does the fdcpa cover, is a debt buyer covered, fdcpa law firm,
      does the fdcpa cover business loans`,
    weight: () => 1.2,
    answer: (asking) => [
      FEDERAL.whoIsCovered,
      rules(asking, 'originalCreditors'),
      FEDERAL.debtBuyers,
    ],
  },
  {
    id: 'calls',
    phrasings: `how many times can a collector call, collector calling at night,
      calls every day about a debt, limit on collector calls, what time can they call,
      they call nonstop, collector calls at 6am is that legal, debt calls in the morning,
      collector calling`,
    related: 'phone early late weekend wake limit legal rule bill messages',
    answer: () => [FEDERAL.contact, FEDERAL.stopContact, FEDERAL.remedy, FEDERAL.whoIsCovered],
    link: WRITE_VALIDATION,
  },
  {
    id: 'stop-contact',
    phrasings: `make the collector stop calling, stop the calls,
      cease and desist letter to a collector, stop contacting me can they still sue`,
    related: 'never again letter writing debt tired',
    answer: () => [FEDERAL.stopContact, FEDERAL.contact, FEDERAL.validation],
    link: WRITE_VALIDATION,
  },
  {
    id: 'threats',
    phrasings: `collector threatened me, go to jail for debt, collector says i will be arrested,
      harassed about a debt, arrested for not paying a loan, jail if i lose the lawsuit,
      threatened with arrest`,
    related: 'pay sheriff scared criminal fraud say',
    answer: (asking) => [
      mentions(asking, 'jail') &&
        'A suit over a debt is a civil case, not a criminal one. But never ignore a court order to appear.',
      FEDERAL.threats,
      FEDERAL.remedy,
      FEDERAL.contact,
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'telling-others',
    phrasings: `collector called my boss, collector calling me at work,
      they called my family about my debt, told my family about my debt, collector told my boss,
      collector telling relatives, relatives about my debt`,
    answer: () => [FEDERAL.otherPeople, FEDERAL.stopContact, FEDERAL.remedy],
    link: WRITE_VALIDATION,
  },
  {
    id: 'suing-a-collector',
    phrasings: `collector broke the law, sue the collector for harassment,
      fdcpa violation how much, how long to sue for a collector violation,
      sue a collector over the calls, fdcpa, sue under the fdcpa, my rights with collectors,
      how much can i get for harassment, report a collector,
      collector broke the rules how long to sue`,
    related: 'break rules law lied illegal damages money rights complaint',
    answer: (asking) => [
      FEDERAL.remedy,
      rules(asking, 'collectionLaw'),
      FEDERAL.contact,
      FEDERAL.threats,
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'state-collection-law',
    phrasings: `does a collector need a license, collector bond, state debt collection law,
      collector registered`,
    answer: (asking) => [orUnknown(asking, rules(asking, 'collectionLaw', 'originalCreditors'))],
    link: WRITE_VALIDATION,
  },
  {
    id: 'added-charges',
    phrasings: `can a collector add fees, collector added interest, debt doubled with interest,
      collector charging interest, collector tacked on, collector amount is higher`,
    answer: () => [FEDERAL.addedCharges, FEDERAL.notice, FEDERAL.validation],
    link: WRITE_VALIDATION,
  },
  {
    id: 'credit-report',
    phrasings: `credit report, how long does a collection stay on my credit report,
      debt from years ago on my credit, medical bill on my credit report,
      remove a debt from my credit report, debt go away after years`,
    related: 'stay years report show remove hurt',
    // "My credit card" holds the words "my credit".
    weight: ({ text }) =>
      /credit(?! ?card)\b|(?:fall|drop)s? off|(?:7|seven) years|equifax|experian|transunion/.test(
        text,
      )
        ? 1.3
        : 0,
    answer: (asking) => [
      mentions(asking, 'medical') && [rules(asking, 'medicalReporting'), FEDERAL.medicalReporting],
      FEDERAL.creditReports,
    ],
    link: WRITE_VALIDATION,
  },
];
