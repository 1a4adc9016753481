import type { Case } from '@evenhand/api';
import { eq } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import { found, isOwned, type Owned } from '../../db/ownership';
import { newestFirst } from '../../db/paging';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { cases } from '../../db/schema/cases';
import type { Services } from '../../services';

const toCase = (vault: Vault, row: typeof cases.$inferSelect): Case => ({
  id: row.id,
  ...vault.open(row.content),
  createdAt: row.createdAt.toISOString(),
});

const selectCase = preparedQuery((db, record: Slots<Owned>) =>
  db.select().from(cases).where(isOwned(cases, record)),
);

export const getCase = async ({ db, vault }: Services, record: Owned) =>
  toCase(vault, found(await selectCase(db, record)));

const selectCases = preparedQuery((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(cases)
    .where(eq(cases.userId, userId))
    .orderBy(...newestFirst(cases)),
);

export const listCases = async ({ db, vault }: Services, userId: string) =>
  (await selectCases(db, { userId })).map((row) => toCase(vault, row));
