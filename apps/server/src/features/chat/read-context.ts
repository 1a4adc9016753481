import { AppError } from '@evenhand/api';
import { buildPrepPack } from '@evenhand/law';
import type { CaseRecord } from '@evenhand/law/help';
import { eq } from 'drizzle-orm';
import { found } from '../../db/ownership';
import { users } from '../../db/schema/accounts';
import type { FlagRef } from '../../db/schema/chat';
import type { Services } from '../../services';
import { getCase } from '../cases/read-cases';
import { listDocuments } from '../documents/read-documents';
import { readPackInput } from '../prep/get-prep-pack';
import { getScan, listScans } from '../scans/read-scans';

const NEWEST_SCANS = 5;

export const readHomeState = async ({ db }: Services, userId: string) =>
  found(await db.select({ state: users.state }).from(users).where(eq(users.id, userId))).state;

export const readCaseRecord = async (
  services: Services,
  userId: string,
  caseId: string,
): Promise<CaseRecord> => {
  const facts = await getCase(services, { userId, id: caseId });
  const [input, documents, summaries] = await Promise.all([
    readPackInput(services, userId, facts),
    listDocuments(services, { userId, caseId }),
    listScans(services, { userId, caseId }),
  ]);
  const finished = summaries.filter(({ status }) => status === 'done').slice(0, NEWEST_SCANS);
  const scans = await Promise.all(finished.map(({ id }) => getScan(services, { userId, id })));
  return { case: facts, pack: buildPrepPack(input), deadlines: input.deadlines, documents, scans };
};

export const readClause = async (
  services: Services,
  userId: string,
  { scanId, flagId }: FlagRef,
) => {
  const { flags } = await getScan(services, { userId, id: scanId });
  return { scanId, flag: found(flags.filter(({ id }) => id === flagId)) };
};

/** Null once the scan is deleted, or reviewed again without that flag. */
export const readEarlierClause = (services: Services, userId: string, flag: FlagRef) =>
  readClause(services, userId, flag).catch((error: unknown) => {
    if (error instanceof AppError && error.code === 'not_found') return null;
    throw error;
  });
