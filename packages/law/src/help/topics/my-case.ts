import { FIND_LEGAL_AID } from '../../prep/actions';
import { OPEN_CASE, PREP_PACK, SCAN, scanLink } from '../links';
import { timeToRespond } from '../passages/answer-time';
import {
  caseChecks,
  caseDates,
  caseDocuments,
  caseFacts,
  caseReviews,
  flagPassages,
  nextStep,
  savedDeadlines,
} from '../passages/case-passages';
import type { AnswerPart, Asking, CaseRecord, HelpTopic } from '../types';

const NO_CASE_HERE =
  "I can't see your cases or scans in this chat. Open a case and ask in its Chat section, where I can use its dates, documents and flags.";

const inCase =
  (answer: (record: CaseRecord) => AnswerPart[]) =>
  ({ record }: Asking) =>
    record ? answer(record) : [NO_CASE_HERE];

export const FLAGGED_CLAUSE: HelpTopic = {
  id: 'flagged-clause',
  phrasings: `is this legal, what does this clause mean, can i negotiate this, is this bad,
      is this normal, explain this`,
  broad: true,
  leansOnEarlier: true,
  weight: () => 0.4,
  answer: ({ clause, question: { asked } }) => {
    if (!clause) return [];
    const { meaning, quote, law, request, wording } = flagPassages(clause.flag);
    return [
      asked.includes('legal') &&
        (law ??
          "I don't know of a rule in your state on this clause, so I can't say whether it would be enforced. A lawyer or legal aid office can."),
      asked.includes('negotiate') && [request, wording],
      [meaning, quote, law, request, wording],
    ];
  },
  link: ({ clause }) => (clause ? scanLink(clause.scanId) : undefined),
};

const NEXT_STEP: HelpTopic = {
  id: 'next-step',
  phrasings: 'what do i do, what do i do in this case',
  broad: true,
  weight: () => 0.3,
  answer: ({ record }) =>
    record
      ? [caseChecks(record, 'deadline'), nextStep(record), caseDates(record, 'response', 'hearing')]
      : [
          "I don't know enough to say. If this is about a lawsuit, a debt, a deposit or a contract, tell me which and what happened. For anything else, try a legal aid office.",
          NO_CASE_HERE,
        ],
  link: ({ record }) => (record ? PREP_PACK : FIND_LEGAL_AID),
};

export const MY_CASE: HelpTopic[] = [
  FLAGGED_CLAUSE,
  NEXT_STEP,
  {
    id: 'my-deadlines',
    phrasings: `when is my deadline, what are my deadlines, what dates are coming up,
      deadline in this case, how long is left, am i late`,
    broad: true,
    weight: () => 0.6,
    answer: (asking) => {
      const { record } = asking;
      if (!record)
        return [
          NO_CASE_HERE,
          'If you were sued, the time to respond is short.',
          timeToRespond(asking),
        ];
      return [
        caseChecks(record, 'deadline'),
        caseDates(record, 'response', 'hearing', 'deposit-due', 'sue-by'),
        record.pack.answerDue?.steps.join(' '),
        savedDeadlines(record),
      ];
    },
    link: OPEN_CASE,
  },
  {
    id: 'my-documents',
    phrasings: `what documents do i have, my documents in this case, what are my documents,
      status of my answer, is my answer ready, is my letter ready, what have i filed`,
    broad: true,
    answer: inCase((record) => [caseDocuments(record), nextStep(record)]),
    link: OPEN_CASE,
  },
  {
    id: 'my-flags',
    phrasings: `what is risky in my contract, what are the flags, worst clause in my lease,
      what did the scan find, what was flagged, problems with my contract, what is my score,
      worst part of my contract, summarize my contract`,
    broad: true,
    weight: () => 1.2,
    answer: inCase((record) => {
      const worst = record.scans[0]?.flags[0];
      if (record.scans.length === 0) return ['This case has no finished scan yet.'];
      return [
        caseReviews(record).slice(0, 1),
        worst && Object.values(flagPassages(worst)),
        caseReviews(record),
      ];
    }),
    link: ({ record }) => (record?.scans[0] ? scanLink(record.scans[0].id) : SCAN),
  },
  {
    id: 'my-case',
    phrasings: `summarize my case, tell me about my case, what is my case number,
      status of my case, case summary, what is this case about, how much am i being sued for,
      who is suing me, who is the other side`,
    broad: true,
    weight: () => 1.2,
    answer: inCase((record) => [
      caseFacts(record),
      caseDates(record, 'response', 'hearing'),
      nextStep(record),
      caseDocuments(record),
      caseReviews(record),
    ]),
    link: OPEN_CASE,
  },
];
