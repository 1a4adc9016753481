import type { Case, Paper } from '@evenhand/api';
import type { CaseFile } from '../../../services/sync/caseFiles';

const bareNumberOf = ({ caseNumber }: Paper | Case) =>
  caseNumber?.toUpperCase().replace(/[^A-Z\d]/g, '');

export const isAboutAnotherSuit = (paper: Paper, facts: Case): boolean => {
  const [printed, saved] = [paper, facts].map(bareNumberOf);
  return Boolean(printed && saved) && printed !== saved;
};

export const hasSameNumber = (paper: Paper, facts: Case): boolean =>
  Boolean(bareNumberOf(paper)) && bareNumberOf(paper) === bareNumberOf(facts);

/** The case that a paper was added from, or else the one with its case number. */
export const caseForPaper = (files: CaseFile[], paper: Paper, caseId?: string) =>
  files.find((file) => file.case.id === caseId && paper.kind !== 'unknown') ??
  files.find((file) => hasSameNumber(paper, file.case));
