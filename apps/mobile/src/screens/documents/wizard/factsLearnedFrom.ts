import { caseInputSchema, type Case } from '@evenhand/api';
import { answerDeadlineFor, courtsOf } from '@evenhand/law';
import { isTheCasesFiling } from '../viewer/filing';
import type { DocumentInCase } from '../WithDocument';

const SHARED_FACTS = ['opposingParty', 'court', 'courtName', 'county', 'caseNumber'] as const;

/** What a court paper says that its case has left blank. A draft must never move a deadline. */
export const factsLearnedFrom = (found: DocumentInCase): Partial<Case> => {
  if (!isTheCasesFiling(found)) return {};
  const facts = found.file.case;
  const dueAt = answerDeadlineFor(facts)?.dueAt;
  const learned: Partial<Case> = {};

  for (const key of SHARED_FACTS) {
    const { data: answer } = caseInputSchema.shape[key].safeParse(found.document.answers[key]);
    if (!answer || facts[key]) continue;
    if (key === 'court' && !courtsOf(facts.state).some((court) => court.key === answer)) continue;
    if (answerDeadlineFor({ ...facts, ...learned, [key]: answer })?.dueAt === dueAt)
      learned[key] = answer;
  }
  return learned;
};
