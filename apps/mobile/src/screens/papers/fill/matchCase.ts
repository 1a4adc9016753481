import type { Case, Paper } from '@evenhand/api';

const bareNumberOf = ({ caseNumber }: Paper | Case) =>
  caseNumber?.toUpperCase().replace(/[^A-Z\d]/g, '');

export const isAboutAnotherSuit = (paper: Paper, facts: Case): boolean => {
  const [printed, saved] = [paper, facts].map(bareNumberOf);
  return Boolean(printed && saved) && printed !== saved;
};

/** The case that a paper was added from, or else the one with its case number. */
export const caseForPaper = (cases: Case[], paper: Paper, caseId?: string) =>
  cases.find(({ id }) => id === caseId) ??
  cases.find((facts) => bareNumberOf(paper) && bareNumberOf(paper) === bareNumberOf(facts));
