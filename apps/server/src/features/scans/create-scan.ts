import { randomUUID } from 'node:crypto';
import type { ScanOptions } from '@evenhand/api';
import { fileTypeFromBuffer } from 'file-type';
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

export const createScan = async (
  services: Services,
  { userId, source, options }: { userId: string; source: Source; options: ScanOptions },
) => {
  const { db, vault, intake, rateLimits } = services;
  const { caseId, revisionOf, title } = options;
  await rateLimits.spend(REVIEW_REQUESTS, userId);
  const inspected = await inspectSource(intake, source);
  const itsCase = caseId ? await getCase(services, { userId, id: caseId }) : null;
  const id = randomUUID();

  await withUserLock(db, userId, async (tx, user) => {
    if (caseId) await requireOwned(tx, cases, { userId, id: caseId });
    if (revisionOf) await requireOwned(tx, scans, { userId, id: revisionOf });
    const allowance = await allowanceWithRoom(tx, user);
    await tx.insert(scans).values({
      id,
      userId,
      caseId,
      revisionOf,
      allowance,
      title: title ? vault.seal(title) : null,
      state: options.state ?? itsCase?.state ?? user.state,
      status: 'pages' in source ? 'analyzing' : 'extracting',
      ...inspected,
      ...(await storeSource(services, `${userId}/${id}`, source)),
    });
    await queueJobs(tx, 'review_scan', [{ id }]);
  });
  return { id };
};
