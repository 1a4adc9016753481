import { basename } from 'node:path/posix';
import { eq } from 'drizzle-orm';
import { scans } from '../../db/schema/scans';
import type { Services } from '../../services';
import { type ExportEntry, jsonEntry } from '../account/export-entry';
import { toScan } from './read-scans';

export const exportScans = async (
  { db, vault, files }: Services,
  userId: string,
): Promise<ExportEntry[]> => {
  const rows = await db.select().from(scans).where(eq(scans.userId, userId));
  return rows.flatMap((row) => [
    jsonEntry(`scans/${row.id}/scan.json`, async () => ({
      ...toScan(vault, row),
      pages: row.pages && vault.open(row.pages),
      contract: row.contract && vault.open(row.contract),
    })),
    ...row.fileRefs.map((key) => ({
      path: `scans/${row.id}/${basename(key)}`,
      read: () => files.get(key),
    })),
  ]);
};
