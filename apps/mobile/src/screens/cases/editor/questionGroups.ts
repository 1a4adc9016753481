import type { CaseInput } from '@evenhand/api';
import { isDefending, type CaseFacts } from '@evenhand/law';
import type { ComponentType } from 'react';
import { isInCourt, mayPrintDate, type QuestionsProps } from './caseForm';
import { ClaimQuestions } from './ClaimQuestions';
import { CourtQuestions } from './CourtQuestions';
import { PaperQuestions } from './PaperQuestions';
import { FilingQuestions, HearingQuestions, JudgmentQuestions } from './ProgressQuestions';

type Group = {
  Questions: ComponentType<QuestionsProps>;
  fields: (keyof CaseInput)[];
  isNeeded: boolean;
};

/** The editor's questions after the basic ones, in order, with whether a case like this needs them. */
export const questionGroupsFor = (facts: CaseFacts, isNew: boolean): Group[] => {
  const served = isDefending(facts);
  const papers: Group = {
    Questions: PaperQuestions,
    fields: served ? ['court', 'service', 'servedOn', 'appearOn'] : ['appearOn'],
    // A case begun from a default paper has no time left to count, whenever that paper came.
    isNeeded: !(isNew && served && facts.judgment),
  };
  return [
    ...(mayPrintDate(facts) ? [papers] : []),
    {
      Questions: ClaimQuestions,
      fields: ['opposingParty', 'amountCents', 'claimKind', 'debtKind', 'aroseOn'],
      isNeeded: true,
    },
    {
      Questions: CourtQuestions,
      fields: ['courtName', 'county', 'caseNumber', 'court'],
      isNeeded: true,
    },
    {
      Questions: FilingQuestions,
      fields: served ? ['filedOn'] : ['filedOn', 'servedOn'],
      isNeeded: isInCourt(facts) && !isNew,
    },
    {
      Questions: HearingQuestions,
      fields: ['hearingOn'],
      isNeeded: facts.type !== 'contract' && !isNew,
    },
    {
      Questions: JudgmentQuestions,
      fields: ['judgment', 'judgmentOn'],
      isNeeded: isInCourt(facts) && !isNew,
    },
  ];
};
