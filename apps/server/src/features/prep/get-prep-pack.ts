import type { Case } from '@evenhand/api';
import { buildPrepPack } from '@evenhand/law';
import type { Services } from '../../services';
import { listDeadlines } from '../deadlines/read-deadlines';
import { listPrepEntries } from './prep-entries';

export const readPackInput = async (services: Services, userId: string, facts: Case) => {
  const scope = { userId, caseId: facts.id };
  const [entries, deadlines] = await Promise.all([
    listPrepEntries(services, scope),
    listDeadlines(services, scope),
  ]);
  return { case: facts, entries, deadlines, now: new Date() };
};

export const getPrepPack = async (services: Services, userId: string, facts: Case) =>
  buildPrepPack(await readPackInput(services, userId, facts));
