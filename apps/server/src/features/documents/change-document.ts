import { AppError, type DocumentChange } from '@evenhand/api';
import { found, isOwned, type Owned, withUserLock } from '../../db/ownership';
import { documents } from '../../db/schema/documents';
import { deleteForGood } from '../../db/synced-records';
import type { Services } from '../../services';
import { discardPdf } from './pdf-files';
import { selectDocument, toDocument } from './read-documents';

export const markDocument = ({ db, vault }: Services, record: Owned, { status }: DocumentChange) =>
  withUserLock(db, record.userId, async (tx) => {
    if (found(await selectDocument(tx, record)).status === 'draft')
      throw new AppError('wrong_state', 'This is a draft. Generate the final document first.');
    const change = { status, updatedAt: new Date() };
    return toDocument(
      vault,
      found(await tx.update(documents).set(change).where(isOwned(documents, record)).returning()),
    );
  });

export const deleteDocument = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, async (tx) => {
    await discardPdf(tx, found(await selectDocument(tx, record)).pdfRef);
    await deleteForGood(tx, documents, record);
  });
