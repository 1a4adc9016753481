import type { CaseInput } from '@evenhand/api';
import { withUserLock } from '../../db/ownership';
import { cases } from '../../db/schema/cases';
import { applyEdit, type Edit } from '../../db/synced-records';
import type { Services } from '../../services';
import { getCase } from './read-cases';

export const saveCase = async (services: Services, edit: Edit<CaseInput>) => {
  const { db, vault } = services;
  await withUserLock(db, edit.userId, (tx) => applyEdit({ tx, vault }, cases, edit));
  return getCase(services, edit);
};
