import type { Answers, GeneratedDocument, StateCode } from '@evenhand/api';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, sealed } from '../columns';
import { owner } from './accounts';
import { parentCase } from './cases';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    caseId: parentCase().notNull(),
    templateCode: text().notNull(),
    templateVersion: integer().notNull(),
    kind: text().$type<GeneratedDocument['kind']>().notNull(),
    state: text().$type<StateCode>().notNull(),
    title: text().notNull(),
    answers: sealed<Answers>().notNull(),
    status: text().$type<GeneratedDocument['status']>().notNull(),
    paid: boolean().notNull().default(false),
    purchaseId: text(),
    /** The opposing party when it was paid for, so that small corrections cannot add up to another. */
    paidParty: sealed<string>(),
    pdfRef: text().notNull(),
    createdAt: createdAt(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.caseId)],
);

export type DocumentRow = typeof documents.$inferSelect;
