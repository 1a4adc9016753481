import { buildPrepPack } from '@evenhand/law';
import type { Owned } from '../../db/ownership';
import type { Services } from '../../services';
import { getCase } from '../cases/read-cases';
import { listDeadlines } from '../deadlines/read-deadlines';
import { listPrepEntries } from './prep-entries';

export const getPrepPack = async (services: Services, ofCase: Owned) => {
  const scope = { userId: ofCase.userId, caseId: ofCase.id };
  const [facts, entries, deadlines] = await Promise.all([
    getCase(services, ofCase),
    listPrepEntries(services, scope),
    listDeadlines(services, scope),
  ]);
  return buildPrepPack({ case: facts, entries, deadlines, now: new Date() });
};
