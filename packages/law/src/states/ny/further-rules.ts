import { CASE_LAW, PRACTICE, read, recalled, secondary } from '../../sources';
import type { FurtherRules } from '../types';
import { businessLaw, civilCourtAct, practiceLaw } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be handed to you, or else mailed and also left with a suitable person or fixed to your door. The clerk\'s "Additional Notice of Lawsuit" in a consumer credit case is not service, but no default judgment can be entered until 20 days after it is mailed.',
    ...read(practiceLaw('306-d, 308')),
  },
  otherService: {
    text: 'Service by a notice in a newspaper is complete 28 days after the first one, and the answer is due 30 days later. In Supreme Court, service outside the state also gives 30 days.',
    ...read(practiceLaw('316(c), 320(a)')),
  },
  moreTime: {
    text: 'The judge may give you more time if you have a reasonable excuse.',
    ...read(practiceLaw('3012(d)')),
  },
  filingByMail: {
    text: 'A copy for the other side counts when it is mailed, but a paper for the court must reach the clerk in office hours.',
    ...recalled(practiceLaw('2103(b)(2)'), PRACTICE),
  },
  venue: {
    text: 'A consumer credit case belongs in the county where you live or where the deal was made. In Supreme Court, serve a demand to move it before or with your answer, then ask the court within 15 days.',
    ...read(practiceLaw('503(f), 511')),
  },
  arbitrationDefense: {
    text: 'If you want to arbitrate, say so in your answer and ask the court promptly. Fighting the case in court gives up that right.',
    ...recalled(practiceLaw('7503(a)'), CASE_LAW),
  },
  identityTheft: {
    text: 'A debt that someone coerced you into is a defense, if the required papers are attached to your answer.',
    ...read(businessLaw('604-cc(4)')),
  },
  otherStates: {
    text: 'If a non-resident sues on a claim that arose elsewhere, it must be in time there as well as in New York.',
    ...read(practiceLaw('202')),
  },
  collectionLaw: {
    text: 'In New York, a collector or debt buyer must prove a charged-off debt within 60 days of your request, and pause until it does. Collection agencies in New York City need a license.',
    ...recalled(
      'New York Codes, Rules and Regulations, Title 23, § 1.4',
      'New York City Administrative Code § 20-490',
    ),
  },
  originalCreditors: {
    text: "New York's own law also bars creditors from claiming fees that are not due, posing as officials or spreading false credit information. Public officers enforce it.",
    ...read(businessLaw('601, 602')),
  },
  medicalDebt: {
    text: 'A hospital or licensed provider that wins a medical debt case in New York cannot garnish your wages or put a lien on your home.',
    ...read(practiceLaw('5201(b), 5231(b)')),
  },
  judgments: {
    text: "A New York judgment lasts 20 years. Interest is 2% on a person's consumer debt, and 9% otherwise.",
    ...read(practiceLaw('211(b), 5004')),
  },
  lawyers: {
    text: 'Lawyers are allowed in small claims but are not required. A corporation that is sued may send an officer or employee.',
    ...read(civilCourtAct('1809(2)')),
  },
  jury: {
    text: 'In small claims, only the side that is sued may ask for a jury. A jury demand in the New York City Civil Court costs $70.',
    ...read(civilCourtAct('1806, 1911(h)')),
  },
  deception: {
    text: 'If a business deceives you, you can sue for your loss or $50, whichever is more. If it was on purpose, the judge can triple that, up to $1,000.',
    ...read(businessLaw('349')),
  },
  aiDrafting: {
    text: 'New York allows court papers drafted with AI, with no statewide duty to say so. You must check them for invented material. Some judges require you to disclose it.',
    ...secondary('New York Codes, Rules and Regulations, Title 22, Part 161'),
  },
  finePrint: {
    text: 'In New York, a business that wrote a consumer contract or home lease cannot use print smaller than 8 points as evidence.',
    ...read(practiceLaw('4544')),
  },
};
