import type { Case } from '@evenhand/api';
import { eq } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import { found, isOwned, type Owned } from '../../db/ownership';
import { newestFirst } from '../../db/paging';
import { cases } from '../../db/schema/cases';
import type { Services } from '../../services';

const toCase = (vault: Vault, row: typeof cases.$inferSelect): Case => ({
  id: row.id,
  ...vault.open(row.content),
  createdAt: row.createdAt.toISOString(),
});

export const getCase = async ({ db, vault }: Services, record: Owned) =>
  toCase(vault, found(await db.select().from(cases).where(isOwned(cases, record))));

export const listCases = async ({ db, vault }: Services, userId: string) => {
  const rows = await db
    .select()
    .from(cases)
    .where(eq(cases.userId, userId))
    .orderBy(...newestFirst(cases));
  return rows.map((row) => toCase(vault, row));
};
