import { type ChatMessage, PAGE_SIZE, type PageQuery } from '@evenhand/api';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import { type CaseScope, found, inScope, requireOwned, withUserLock } from '../../db/ownership';
import { newestFirst, olderThan } from '../../db/paging';
import { cases } from '../../db/schema/cases';
import { chatMessages, type MessageBody } from '../../db/schema/chat';
import type { Services } from '../../services';

/** One case's messages, or those of no case. */
const inThread = (thread: CaseScope) =>
  and(inScope(chatMessages, thread), thread.caseId ? undefined : isNull(chatMessages.caseId));

const toMessage = (
  vault: Vault,
  { body, createdAt, ...row }: typeof chatMessages.$inferSelect,
): ChatMessage => {
  const { content, links } = vault.open(body);
  return { ...row, content, links, createdAt: createdAt.toISOString() };
};

const selectPage = ({ db }: Services, query: PageQuery & CaseScope, size: number) =>
  db
    .select()
    .from(chatMessages)
    .where(and(inThread(query), olderThan(chatMessages, query)))
    .orderBy(...newestFirst(chatMessages))
    .limit(size);

export const listMessages = async (services: Services, query: PageQuery & CaseScope) =>
  (await selectPage(services, query, PAGE_SIZE)).map((row) => toMessage(services.vault, row));

/** The end of a thread, oldest first. */
export const lastMessages = async (services: Services, thread: CaseScope, count: number) =>
  (await selectPage(services, thread, count))
    .map(({ role, body }) => ({ role, ...services.vault.open(body) }))
    .reverse();

export const listEveryMessage = async ({ db, vault }: Services, userId: string) => {
  const rows = await db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(chatMessages.createdAt);
  return rows.map((row) => toMessage(vault, row));
};

/** Stores a question with its answer, or neither. */
export const saveExchange = (
  { db, vault }: Services,
  { userId, caseId }: CaseScope,
  question: string,
  answer: MessageBody,
) =>
  withUserLock(db, userId, async (tx) => {
    // The case may have been deleted while the answer was being written.
    if (caseId) await requireOwned(tx, cases, { userId, id: caseId });
    const save = (role: ChatMessage['role'], body: MessageBody) =>
      tx
        .insert(chatMessages)
        // The default, now(), would give both rows of a transaction the same time.
        .values({ userId, caseId, role, body: vault.seal(body), createdAt: sql`clock_timestamp()` })
        .returning();
    await save('user', { content: question, links: [] });
    return toMessage(vault, found(await save('assistant', answer)));
  });

export const clearThread = async ({ db }: Services, thread: CaseScope) => {
  await db.delete(chatMessages).where(inThread(thread));
};
