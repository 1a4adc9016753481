import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';
import type { Transaction } from '../../db/connect';
import { queueJobs } from '../../jobs/queue';

/** Each PDF gets a folder of its own inside the case's, so a failed save never harms the one before. */
export const newPdfRef = (userId: string, caseId: string) =>
  `${userId}/${caseId}/${randomUUID()}/document.pdf`;

export const discardPdf = (tx: Transaction, pdfRef: string) =>
  queueJobs(tx, 'remove_folder', [{ id: dirname(pdfRef) }]);
