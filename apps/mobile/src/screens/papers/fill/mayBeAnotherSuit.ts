import type { Paper } from '@evenhand/api';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { isInCourt } from '../../cases/editor/caseForm';
import { hasSameNumber, isAboutAnotherSuit } from './matchCase';
import { fillFromPaper, isSuing } from './paperDetails';

const isPastItsSummons = ({ case: facts, deadlines }: CaseFile) =>
  Boolean(facts.filedOn ?? facts.judgment ?? facts.judgmentOn) ||
  deadlines.some(({ kind, done }) => done && (kind === 'answer_due' || kind === 'hearing'));

const contradicts = (paper: Paper, { case: facts }: CaseFile) =>
  (facts.appearOn !== null && facts.appearOn !== paper.appearOn) ||
  (isInCourt(facts) &&
    fillFromPaper(facts, paper, {}).details.some((one) => one.decidesDeadline && one.replaces));

/** Filled into this case, a second lawsuit would get no deadline, or take the first one's away. */
export const mayBeAnotherSuit = (paper: Paper, file: CaseFile): boolean => {
  if (isAboutAnotherSuit(paper, file.case)) return true;
  const startsSuit = paper.kind === 'summons' || paper.kind === 'eviction';
  if (!startsSuit || hasSameNumber(paper, file.case)) return false;
  return isSuing(file.case) || isPastItsSummons(file) || contradicts(paper, file);
};
