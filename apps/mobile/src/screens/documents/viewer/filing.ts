import { isDefending } from '@evenhand/law';
import type { Sync } from '../../../services/sync/createSync';
import { saveCase } from '../../cases/saveCase';
import type { DocumentInCase } from '../WithDocument';

/** A defendant's own small claim starts another case, and leaves this one unanswered. */
export const isTheCasesFiling = ({ document, file }: DocumentInCase) =>
  document.kind === (isDefending(file.case) ? 'answer' : 'small_claims');

export const deadlinesMetBy = ({ document, file }: DocumentInCase) =>
  file.deadlines.filter(
    ({ kind, done }) => document.kind === 'answer' && kind === 'answer_due' && !done,
  );

export const needsFilingDay = (found: DocumentInCase) =>
  isTheCasesFiling(found) && !found.file.case.filedOn;

export const hasFilingDay = (found: DocumentInCase) =>
  isTheCasesFiling(found) && Boolean(found.file.case.filedOn);

export const recordFiling = (sync: Sync, found: DocumentInCase, filedOn: string) => {
  for (const deadline of deadlinesMetBy(found)) sync.save('deadlines', { ...deadline, done: true });
  if (needsFilingDay(found)) saveCase(sync, { ...found.file.case, filedOn });
};

export const undoFiling = (sync: Sync, { file }: DocumentInCase) => {
  const { status } = file.case;
  saveCase(sync, { ...file.case, filedOn: null, status: status === 'filed' ? 'open' : status });
};
