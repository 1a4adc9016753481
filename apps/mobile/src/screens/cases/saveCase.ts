import type { Case } from '@evenhand/api';
import { fileOf } from '../../services/sync/caseFiles';
import type { RecordWriter } from '../../services/sync/createSync';
import type { Draft } from '../../services/sync/records';
import { followCase } from './followCase';

/** A first filing or hearing date moves the status on, unless the user has set it. */
const statusOf = ({ status = 'open', hearingOn, filedOn }: Draft<'cases'>, before?: Case) => {
  if (status === 'closed' || status !== (before?.status ?? 'open')) return status;
  if (hearingOn && !before?.hearingOn) return 'hearing_set';
  return filedOn && !before?.filedOn && status === 'open' ? 'filed' : status;
};

/** Saves a case, and with it the deadlines that follow from its facts. */
export const saveCase = (sync: RecordWriter, draft: Draft<'cases'>): Case => {
  const before = fileOf(sync.read(), draft.id);
  const saved = sync.save('cases', { ...draft, status: statusOf(draft, before?.case) });
  followCase(sync, saved.id, before);
  return saved;
};
