import type {
  ContractKind,
  ContractText,
  ErrorCode,
  RiskBand,
  Scan,
  StateCode,
} from '@evenhand/api';
import { type AnyPgColumn, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ScanReport } from '../../review/outcome';
import { createdAt, instant, sealed } from '../columns';
import { owner } from './accounts';
import { parentCase } from './cases';

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    caseId: parentCase(),
    revisionOf: uuid().references((): AnyPgColumn => scans.id, { onDelete: 'set null' }),
    requestId: uuid(),
    title: sealed<string>(),
    state: text().$type<StateCode>(),
    sourceType: text().$type<Scan['sourceType']>().notNull(),
    fileRefs: text().array().notNull(),
    pageCount: integer().notNull(),
    pagesDone: integer().notNull().default(0),
    /** The text of each page as it was read, on the phone or from the files. */
    pages: sealed<string[]>(),
    status: text().$type<Scan['status']>().notNull(),
    errorCode: text().$type<ErrorCode>(),
    contractKind: text().$type<ContractKind>(),
    riskScore: integer(),
    riskBand: text().$type<RiskBand>(),
    severeCount: integer().notNull().default(0),
    unreadPages: integer().array().notNull().default([]),
    missingPages: integer().array().notNull().default([]),
    report: sealed<ScanReport>(),
    contract: sealed<ContractText>(),
    /** Where it holds a place while in progress, and what it spends when done. */
    allowance: text().$type<'free' | 'pro'>().notNull(),
    attempts: integer().notNull().default(0),
    /** Renewed by the worker that has it, so that a dead worker's scan can be told from a slow one. */
    heartbeatAt: instant().notNull().defaultNow(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.caseId),
    index().on(table.revisionOf),
    index().on(table.status, table.heartbeatAt),
  ],
);

export type ScanRow = typeof scans.$inferSelect;
