import { eq } from 'drizzle-orm';
import { documents } from '../../db/schema/documents';
import type { Services } from '../../services';
import { type ExportEntry, jsonEntry } from '../account/export-entry';
import { toDocument } from './read-documents';

export const exportDocuments = async (
  { db, vault, files }: Services,
  userId: string,
): Promise<ExportEntry[]> =>
  (await db.select().from(documents).where(eq(documents.userId, userId))).flatMap((row) => [
    jsonEntry(`documents/${row.id}/document.json`, async () => ({
      ...toDocument(vault, row),
      paidParty: row.paidParty && vault.open(row.paidParty),
    })),
    { path: `documents/${row.id}/${row.templateCode}.pdf`, read: () => files.get(row.pdfRef) },
  ]);
