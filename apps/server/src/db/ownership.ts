import { AppError } from '@evenhand/api';
import { and, eq, isNull } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type Database, inTransaction, type Queryable, type Transaction } from './connect';
import { preparedQuery, type Slots } from './prepared-query';
import { type User, users } from './schema/accounts';

export type OwnedTable = PgTable & { id: AnyPgColumn; userId: AnyPgColumn };

/** A record's ID with the acting user's. Another user's record is simply not found. */
export interface Owned {
  userId: string;
  id: string;
}

export const isOwned = (table: OwnedTable, { userId, id }: Slots<Owned>) =>
  and(eq(table.id, id), eq(table.userId, userId));

export interface CaseScope {
  userId: string;
  caseId?: string;
}

/** All of the user's rows, or those of one case. */
export const inScope = (table: OwnedTable & { caseId: AnyPgColumn }, scope: Slots<CaseScope>) =>
  and(eq(table.userId, scope.userId), scope.caseId ? eq(table.caseId, scope.caseId) : undefined);

export const found = <Row>([row]: Row[]): Row => {
  if (!row) throw new AppError('not_found');
  return row;
};

export const requireOwned = async (db: Queryable, table: OwnedTable, record: Owned) => {
  found(await db.select({ id: table.id }).from(table).where(isOwned(table, record)));
};

const lockUser = preparedQuery((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update'),
);

/** One user's writes take turns, so allowances, credits and deletions cannot race. */
export const withUserLock = <Result>(
  db: Database,
  userId: string,
  work: (tx: Transaction, user: User) => Promise<Result>,
): Promise<Result> =>
  inTransaction(db, async (tx) => {
    const [user] = await lockUser(tx, { userId });
    if (!user) throw new AppError('no_session');
    return work(tx, user);
  });
