import { randomUUID } from 'node:crypto';
import type { ScanOptions } from '@evenhand/api';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { Transaction } from '../../db/connect';
import { requireOwned, withUserLock } from '../../db/ownership';
import { cases } from '../../db/schema/cases';
import { scans } from '../../db/schema/scans';
import { queueJobs } from '../../jobs/queue';
import { inspectSource, type Source } from '../../review/inspect-source';
import type { Services } from '../../services';
import { getCase } from '../cases/read-cases';
import { allowanceWithRoom, REVIEW_REQUESTS } from './allowance';

const storeSource = async ({ files, vault }: Services, folder: string, source: Source) => {
  if ('pages' in source)
    return { fileRefs: [], pages: vault.seal(source.pages), pagesDone: source.pages.length };
  const fileRefs: string[] = [];
  for (const bytes of source.files) {
    const type = await fileTypeFromBuffer(bytes);
    const key = `${folder}/${fileRefs.length + 1}.${type?.ext ?? 'bin'}`;
    await files.put(key, bytes);
    fileRefs.push(key);
  }
  return { fileRefs };
};

const selectByRequest = (tx: Transaction, userId: string, requestId: string) =>
  tx
    .select({ id: scans.id })
    .from(scans)
    .where(and(eq(scans.userId, userId), eq(scans.requestId, requestId)));

export const createScan = async (
  services: Services,
  { userId, source, options }: { userId: string; source: Source; options: ScanOptions },
) => {
  const { db, vault, intake, rateLimits } = services;
  const { caseId, revisionOf, requestId, title } = options;
  await rateLimits.spend(REVIEW_REQUESTS, userId);
  const inspected = await inspectSource(intake, source);
  const itsCase = caseId ? await getCase(services, { userId, id: caseId }) : null;

  return withUserLock(db, userId, async (tx, user) => {
    const [earlier] = requestId ? await selectByRequest(tx, userId, requestId) : [];
    if (earlier) return earlier;
    if (caseId) await requireOwned(tx, cases, { userId, id: caseId });
    if (revisionOf) await requireOwned(tx, scans, { userId, id: revisionOf });
    const allowance = await allowanceWithRoom(tx, user);
    const id = randomUUID();
    await tx.insert(scans).values({
      id,
      userId,
      caseId,
      revisionOf,
      requestId,
      allowance,
      title: title ? vault.seal(title) : null,
      state: options.state ?? itsCase?.state ?? user.state,
      status: 'pages' in source ? 'analyzing' : 'extracting',
      ...inspected,
      ...(await storeSource(services, `${userId}/${id}`, source)),
    });
    await queueJobs(tx, 'review_scan', [{ id }]);
    return { id };
  });
};
