import type { Case, Paper } from '@evenhand/api';
import { isSameParty } from '@evenhand/law';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { isInCourt } from '../../cases/editor/caseForm';
import { hasSameNumber, isAboutAnotherSuit } from './matchCase';
import { fillFromPaper, isSuing } from './paperDetails';

/** People type a sum rounded, or without its costs and interest. */
const SAME_SUM_WITHIN = 0.1;

const isPastItsSummons = ({ case: facts, deadlines }: CaseFile) =>
  Boolean(facts.filedOn ?? facts.judgment ?? facts.judgmentOn) ||
  deadlines.some(({ kind, done }) => done && (kind === 'answer_due' || kind === 'hearing'));

const namesAnotherParty = ({ plaintiff }: Paper, { opposingParty }: Case) =>
  !!plaintiff && !!opposingParty && !isSameParty(plaintiff, opposingParty);

const claimsAnotherSum = ({ amountCents: printed }: Paper, { amountCents: saved }: Case) =>
  !!printed && !!saved && Math.abs(printed - saved) > printed * SAME_SUM_WITHIN;

/** A case with no date yet takes its deadline from this paper, whoever sent it. */
const wasServedAnotherClaim = (paper: Paper, facts: Case) =>
  Boolean(facts.servedOn ?? facts.appearOn) &&
  (namesAnotherParty(paper, facts) || claimsAnotherSum(paper, facts));

const contradicts = (paper: Paper, { case: facts }: CaseFile) =>
  (facts.appearOn !== null && facts.appearOn !== paper.appearOn) ||
  wasServedAnotherClaim(paper, facts) ||
  (isInCourt(facts) &&
    fillFromPaper(facts, paper, {}).details.some((one) => one.decidesDeadline && one.replaces));

/** Filled into this case, a second lawsuit would get no deadline, or take the first one's away. */
export const mayBeAnotherSuit = (paper: Paper, file: CaseFile): boolean => {
  if (isAboutAnotherSuit(paper, file.case)) return true;
  const startsSuit = paper.kind === 'summons' || paper.kind === 'eviction';
  if (!startsSuit || hasSameNumber(paper, file.case)) return false;
  return isSuing(file.case) || isPastItsSummons(file) || contradicts(paper, file);
};
