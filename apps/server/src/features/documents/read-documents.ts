import type { GeneratedDocument } from '@evenhand/api';
import type { Vault } from '../../adapters/vault';
import type { Queryable } from '../../db/connect';
import { type CaseScope, found, inScope, isOwned, type Owned } from '../../db/ownership';
import { newestFirst } from '../../db/paging';
import { type DocumentRow, documents } from '../../db/schema/documents';
import type { Services } from '../../services';

export const toDocument = (
  vault: Vault,
  { userId, paidParty, ...row }: DocumentRow,
): GeneratedDocument => ({
  ...row,
  answers: vault.open(row.answers),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const selectDocument = (db: Queryable, record: Owned) =>
  db.select().from(documents).where(isOwned(documents, record));

export const getDocument = async ({ db, vault }: Services, record: Owned) =>
  toDocument(vault, found(await selectDocument(db, record)));

export const listDocuments = async ({ db, vault }: Services, scope: CaseScope) => {
  const rows = await db
    .select()
    .from(documents)
    .where(inScope(documents, scope))
    .orderBy(...newestFirst(documents));
  return rows.map((row) => toDocument(vault, row));
};

export const getPdf = async ({ db, files }: Services, record: Owned) =>
  files.get(found(await selectDocument(db, record)).pdfRef);
