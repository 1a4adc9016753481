import type { ProductId, StateCode } from '@evenhand/api';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, sealed } from '../columns';

/** One row. A sequence would not do, since recovery from a crash or a backup moves it ahead. */
export const accountNumbers = pgTable('account_numbers', {
  id: integer().primaryKey().default(1),
  lastDrawn: integer().notNull(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Cleared on deletion, which frees the address before the purge. */
  email: text().unique(),
  /** Its tokens hold this. Cleared on deletion, which leaves a gap in `accountNumbers`. */
  number: integer().unique(),
  displayName: sealed<string>(),
  state: text().$type<StateCode>(),
  disclaimerAcceptedAt: instant().notNull(),
  freeScansUsed: integer().notNull().default(0),
  /** The `YYYY-MM` that `proScansUsed` counts. */
  proScanMonth: text(),
  proScansUsed: integer().notNull().default(0),
  createdAt: createdAt(),
  deletedAt: instant(),
});

export type User = typeof users.$inferSelect;

export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signInCodes = pgTable('sign_in_codes', {
  emailDigest: text().primaryKey(),
  codeDigest: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    expiresAt: instant().notNull(),
    pushToken: sealed<string>(),
    pushTokenHash: text(),
    heldReminders: text().array().notNull().default([]),
  },
  (table) => [index().on(table.userId), index().on(table.pushTokenHash)],
);

/** One row for each payment. The entitlement is read off these. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: owner(),
    productId: text().$type<ProductId>().notNull(),
    /** Only if the billing service stated it. */
    expiresAt: instant(),
    spentAt: instant(),
    refundedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);

/** The shape that rate-limiter-flexible writes to. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
