import { AppError, type Revision } from '@evenhand/api';
import { compareRevisions } from '@evenhand/reviewer/revision';
import type { Owned } from '../../db/ownership';
import type { Services } from '../../services';
import { getScan } from './read-scans';

export const getRevision = async (services: Services, record: Owned): Promise<Revision> => {
  const after = await getScan(services, record);
  if (!after.revisionOf) throw new AppError('not_found', 'There is no earlier version to compare.');
  const before = await getScan(services, { ...record, id: after.revisionOf });
  if (before.riskScore === null || after.riskScore === null) {
    throw new AppError('wrong_state', 'Both versions need a finished review.');
  }
  return {
    scoreBefore: before.riskScore,
    scoreAfter: after.riskScore,
    changes: compareRevisions(before.flags, after.flags),
  };
};
