import {
  AppError,
  type ErrorCode,
  isSevere,
  type Paper,
  type StateCode,
  type ViewpointChoice,
} from '@evenhand/api';
import { tidyPages } from '@evenhand/intake/text';
import { serveTasks } from '@evenhand/intake/threads';
import { paperKindOf, readPaper, stateNoteFor, statesNoTerms } from '@evenhand/law';
import { type Lead, reviewContract } from '@evenhand/reviewer';
import { randomUUID } from 'node:crypto';
import { EMPTY_REPORT, failedOutcome, type Outcome } from './outcome';

type Reading = ReturnType<typeof tidyPages>;

const NOT_CONTRACTS: Partial<Record<Paper['kind'], ErrorCode>> = {
  summons: 'court_paper',
  eviction: 'urgent_court_paper',
  default: 'urgent_court_paper',
  collection_letter: 'collection_letter',
};

/** Turns away what is not a contract, since a score would call it safe. */
const admit = (pages: string[]): { refusal: Outcome } | { reading: Reading } => {
  const code = NOT_CONTRACTS[paperKindOf(pages)];
  if (code) return { refusal: failedOutcome(new AppError(code), readPaper(pages)) };
  return { reading: tidyPages(pages) };
};

interface Review {
  reading: Reading;
  state: StateCode | null;
  choice?: ViewpointChoice;
  leads?: Lead[];
}

const review = ({ reading, state, choice, leads }: Review): Outcome => {
  const { pages, unreadPages, duplicatePages, missingPages } = reading;
  const { findings, viewpoint, glance, clauseCount, ...scored } = reviewContract({
    pages,
    choice,
    leads,
  });
  // Asked last, so that a real risk is shown whatever words it comes in.
  if (findings.every(({ severity }) => severity === 1) && statesNoTerms(pages.join('\n'))) {
    return failedOutcome(new AppError('not_a_contract'));
  }
  return {
    status: 'done',
    errorCode: null,
    ...scored,
    severeCount: findings.filter(isSevere).length,
    unreadPages,
    missingPages,
    report: {
      ...EMPTY_REPORT,
      duplicatePages,
      clauseCount,
      reviewer: leads ? 'language_model' : 'built_in',
      viewpoint,
      glance,
      flags: findings.map((finding) => ({
        id: randomUUID(),
        ...finding,
        stateNote: stateNoteFor({ state, viewpoint, glance, finding }),
      })),
    },
  };
};

const tasks = { admit, review };

export type ReviewTasks = typeof tasks;

export default serveTasks(tasks);
