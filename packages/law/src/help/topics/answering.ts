import { answerLink, PREP_PACK } from '../links';
import { byCourt } from '../passages/by-court';
import { caseDates } from '../passages/case-passages';
import { asDefendant, claimStep, dateRule, reason, step } from '../passages/pack-steps';
import { FEDERAL, orUnknown, rules } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

const steps = (asking: Asking, ...ids: string[]) => ids.map((id) => step(asDefendant(asking), id));

/** Says so where the court in question takes no written answer. */
const noAnswerNeeded = ({ court }: Asking) => court?.response.value === 'appear' && court.response;

export const ANSWERING: HelpTopic[] = [
  {
    id: 'write-answer',
    phrasings: `general denial, can i deny everything in my answer,
      admit or deny each paragraph of the complaint, verified complaint general denial,
      how do i file an answer, how do i write an answer, what should my answer contain,
      how to write an answer to a lawsuit, lack of knowledge in my answer, is denying it enough`,
    related: 'claims true agree numbered write complaint',
    answer: (asking) => [
      orUnknown(
        asking,
        noAnswerNeeded(asking),
        steps(
          asking,
          'respond-to-claims',
          'sworn-denial',
          'list-defenses',
          'denial-form',
          'free-form',
        ),
      ),
    ],
    link: answerLink,
  },
  {
    id: 'answer-form',
    phrasings: `which form for my answer, is there an official answer form, being sued what form,
      where do i get the form to respond to a lawsuit, general denial form`,
    answer: (asking) => [
      orUnknown(
        asking,
        noAnswerNeeded(asking),
        steps(asking, 'free-form', 'denial-form', 'file-appearance'),
      ),
    ],
    link: answerLink,
  },
  {
    id: 'appearance',
    phrasings: `file an appearance, appearance form, appearance and answer,
      is an appearance enough`,

    answer: (asking) => [
      steps(asking, 'file-appearance'),
      byCourt(asking, ({ response }) => response),
      byCourt(asking, ({ answerFee }) => answerFee),
    ],
    link: answerLink,
  },
  {
    id: 'format',
    phrasings: `what format for my answer, can the answer be handwritten, court font size,
      will the clerk reject my papers, does the court need it typed, format of papers i file`,
    answer: (asking) => [
      orUnknown(
        asking,
        reason({ ...asking, side: asking.side ?? 'defendant' }, 'clerk-check'),
        steps(asking, 'free-form'),
      ),
    ],
    link: answerLink,
  },
  {
    id: 'defenses',
    phrasings: `what defenses can i raise, affirmative defenses in my answer,
      how to fight a debt lawsuit, sued for the wrong amount, leave a defense out of the answer,
      sued but the debt was paid off,
      what defenses can i use`,
    answer: (asking) => [
      steps(asking, 'list-defenses'),
      'Usual defenses in a debt case are that the debt is too old, is not yours, was paid, is for the wrong amount, or is not shown to belong to the company suing. Only you can say which are true.',
      steps(asking, 'respond-to-claims'),
      FEDERAL.raiseTheDefense,
    ],
    link: answerLink,
  },
  {
    id: 'notary',
    phrasings: `do i need a notary, does my answer have to be notarized, complaint is verified,
      affidavit attached to the petition, sworn account, sworn denial`,
    answer: (asking) => [
      orUnknown(
        asking,
        rules(asking, 'notary'),
        steps(asking, 'sworn-denial', 'respond-to-claims'),
      ),
    ],
    link: answerLink,
  },
  {
    id: 'answer-fee',
    phrasings: `how much does it cost to file an answer, fee to answer,
      cost to respond to a lawsuit, is filing an answer free, how much is the answer fee,
      do i pay to file my answer, appearance fee, being sued how much is the filing fee,
      sued and the fee to answer, how much to answer, how much to respond,
      sued do i have to pay to respond, sued is there a fee`,
    related: 'dollars pay clerk court free sued',
    answer: (asking) => [
      orUnknown(
        asking,
        byCourt(asking, ({ answerFee }) => answerFee),
        noAnswerNeeded(asking),
      ),
      steps(asking, 'fee-waiver').flat().slice(0, 1),
    ],
    link: PREP_PACK,
  },
  {
    id: 'fee-waiver',
    phrasings: `fee waiver, cant afford the filing fee, cant afford court costs,
      waive the court fee, low income fee, no money to file my answer,
      cant afford to file small claims, cant afford the fee to answer, qualify for a waiver`,
    related: 'clerk court file dollars income benefits answer small claims help',
    answer: (asking) => [
      'If you cannot afford a court fee, you can ask for a fee waiver.',
      claimStep(asking, 'fee-waiver', { reasonOnly: true }),
    ],
    link: PREP_PACK,
  },
  {
    id: 'e-filing',
    phrasings: `can i file online, do i have to efile, file my answer online, no computer to file,
      file small claims online, is efiling mandatory, where do i file my answer,
      what time does online filing close, clerk or online`,
    related: 'clerk paper mandatory required court electronic email',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'eFiling')),
      rules(asking, 'filingByMail'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'filing-by-mail',
    phrasings: `does the postmark count, postmarked by the deadline, mail my answer to the court,
      file by mail, mail the answer on the last day, postmark on my answer, postmark`,
    answer: (asking) => [
      noAnswerNeeded(asking),
      rules(asking, 'filingByMail'),
      byCourt(asking, ({ response }) => response),
      rules(asking, 'eFiling'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'serve-answer',
    phrasings: `send a copy of my answer to their lawyer, mail the answer myself, serve my answer,
      email my answer to the plaintiff, proof of service for the answer, certificate of service,
      mail a copy to the other side myself, give the plaintiff a copy,
      mail my answer to their attorney, send my answer to their lawyer,
      send the answer to the plaintiff, who mails the copy, can a friend mail my answer,
      mail a copy of my answer`,
    related: 'friend plaintiff side send drop email',
    answer: (asking) => [orUnknown(asking, steps(asking, 'serve-answer', 'prove-answer-served'))],
    link: PREP_PACK,
  },
  {
    id: 'copies',
    phrasings: `how many copies, copies to bring to court, copies of my evidence, copies to file,
      how many copies to file, how many copies to bring to court`,
    answer: (asking) => [
      step(asking, 'copy-exhibits'),
      step(asking, 'copy-papers'),
      step(asking, 'copy-claim'),
    ],
    link: PREP_PACK,
  },
  {
    id: 'redaction',
    phrasings: `account number, put my account number on the answer, redact papers i file,
      social security number on court papers, black out my evidence, credit card number last 4`,
    related: 'answer court file public full include write card',
    answer: (asking) => [orUnknown(asking, reason(asking, 'redact'))],
    link: answerLink,
  },
  {
    id: 'counterclaim',
    phrasings: `counterclaim, how long to file a counterclaim, countersue in small claims,
      counterclaim fee, counterclaim before the hearing, being sued can i countersue,
      being sued but they owe me`,
    answer: (asking) => {
      const own = steps(asking, 'own-claim');
      // Some states speak of a counterclaim only within another step.
      const within = steps(asking, 'object-first', 'list-defenses')
        .flat()
        .filter(({ text }) => text.includes('claim of your own'));
      return [caseDates(asking.record, 'own-claim'), orUnknown(asking, own, within)];
    },
    link: PREP_PACK,
  },
  {
    id: 'amend',
    phrasings: `amend, amend my answer, mistake in the answer i filed,
      change my answer after filing, forgot a defense, change the amount of my claim,
      mistake on my small claims form`,
    answer: (asking) => [
      caseDates(asking.record, 'amend'),
      orUnknown(asking, dateRule(asking, 'amend')),
    ],
    link: PREP_PACK,
  },
  {
    id: 'after-answering',
    phrasings: `what happens after i file my answer, filed my answer now what, discovery,
      how long for disclosures, disclosures after my answer, discovery in small claims,
      how long to respond to summary judgment`,
    answer: (asking) => [
      caseDates(asking.record, 'disclosures', 'hearing'),
      steps(asking, 'disclosures', 'requests-to-admit', 'ask-for-records'),
      "Watch your mail and email for the court's notices, and reply to anything the other side sends.",
    ],
    link: PREP_PACK,
  },
  {
    id: 'admissions',
    phrasings: `requests for admission, how long to answer requests for admission,
      ignore requests to admit`,
    weight: () => 1.3,
    answer: (asking) => [orUnknown(asking, steps(asking, 'requests-to-admit'))],
    link: PREP_PACK,
  },
  {
    id: 'ai-drafting',
    phrasings: 'use ai to write my answer, disclose ai',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'aiDrafting')),
      'Read every line before you sign. Ask the clerk whether your judge has a rule on AI.',
    ],
  },
];
