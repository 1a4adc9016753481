import type { ChatMessage } from '@evenhand/api';
import type { HelpMemory } from '@evenhand/law/help';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, sealed } from '../columns';
import { owner } from './accounts';
import { parentCase } from './cases';

export interface FlagRef {
  scanId: string;
  flagId: string;
}

/** An answer also keeps what it was about, for a follow-up to it. */
export type MessageBody = Pick<ChatMessage, 'content' | 'links'> & {
  memory?: HelpMemory;
  flag?: FlagRef;
};

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Null in the general thread. */
    caseId: parentCase(),
    role: text().$type<ChatMessage['role']>().notNull(),
    body: sealed<MessageBody>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId, table.caseId, table.createdAt), index().on(table.caseId)],
);
