import type { Services } from '../../services';
import { type ExportEntry, jsonEntry } from '../account/export-entry';
import { listDocuments } from './read-documents';

export const exportDocuments = async (services: Services, userId: string): Promise<ExportEntry[]> =>
  (await listDocuments(services, { userId })).flatMap((document) => [
    jsonEntry(`documents/${document.id}/document.json`, async () => document),
    {
      path: `documents/${document.id}/${document.templateCode}.pdf`,
      read: () => services.files.get(document.pdfRef),
    },
  ]);
