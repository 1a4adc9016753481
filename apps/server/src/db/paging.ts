import { desc, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { isOwned, type OwnedTable } from './ownership';
import type { Slots } from './prepared-query';

type PagedTable = OwnedTable & { createdAt: AnyPgColumn };

export const newestFirst = (table: PagedTable) => [desc(table.createdAt), desc(table.id)];

export const olderThan = (
  table: PagedTable,
  { userId, before }: Slots<{ userId: string; before?: string }>,
) => {
  if (!before) return undefined;
  const position = sql`${table.createdAt}, ${table.id}`;
  return sql`(${position}) < (select ${position} from ${table} where ${isOwned(table, { userId, id: before })})`;
};
