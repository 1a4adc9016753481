import { randomUUID } from 'node:crypto';
import { chatMessageSchema, LIMITS, NOT_ADVICE_NOTE, PAGE_SIZE } from '@evenhand/api';
import { chatMessages } from '@evenhand/server/db/schema/chat';
import { DAILY_QUESTIONS } from '@evenhand/server/features/chat/answer-question';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { A_SUIT, newAsker } from './testing/asker';
import { startTestServer } from './testing/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

test("answers for the user's state, with its source, a link and the closing note", async () => {
  const user = await newAsker(server);
  const { content, ...message } = chatMessageSchema.parse(
    (await user.ask('max for small claims?')).body,
  );

  expect(message).toMatchObject({
    role: 'assistant',
    caseId: null,
    links: [{ templateKind: 'small_claims' }],
  });
  expect(content).toMatch(/^In California.*\$12,500[^]*Source: California Code of Civil Procedure/);
  expect(content.split('\n\n').at(-1)).toBe(NOT_ADVICE_NOTE);
  expect((await user.ask('and in Florida?')).body.content).toContain('$8,000');
});

test("a case's thread uses the case, and the general thread does not", async () => {
  const user = await newAsker(server);
  const caseId = await user.saveCase(A_SUIT);

  expect((await user.ask('when is my answer due', { caseId })).body.content).toMatch(
    /Jan(uary)? 11, 2027[^]*14 days/,
  );
  expect((await user.ask('when is my answer due')).body.content).not.toMatch(/2027|Texas/);
  expect((await user.ask('who is suing me')).body.content).not.toContain('Bluestem');
  expect(await user.thread(`caseId=${caseId}`)).toMatchObject([
    { role: 'assistant', caseId },
    { role: 'user', content: 'when is my answer due' },
  ]);
  expect(await user.thread()).toHaveLength(4);
});

test('a flag is answered about that clause, and so is a follow-up until its scan is deleted', async () => {
  const user = await newAsker(server);
  const { scanId, flag } = await user.scanLateFee();

  const { body } = await user.ask('What does this mean?', { scanId, flagId: flag.id });
  for (const part of [flag.quote, flag.explanation, flag.suggestedAsk])
    expect(body.content).toContain(part);
  expect(body.links).toMatchObject([{ type: 'scan', scanId }]);
  expect((await user.ask('is that legal?')).body.content.split('\n\n')[0]).toBe(
    flag.stateNote.text,
  );

  await user.call('DELETE', `/scans/${scanId}`);
  const afterwards = await user.ask('is that legal?');
  expect(afterwards.status).toBe(200);
  expect(afterwards.body.content).not.toContain(flag.quote);
});

test("another user's case, scan and thread are out of reach", async () => {
  const [owner, other] = [await newAsker(server), await newAsker(server)];
  const caseId = await owner.saveCase(A_SUIT);
  const { scanId, flag } = await owner.scanLateFee();
  await owner.ask('hello', { caseId });

  expect((await other.ask('hello', { caseId })).status).toBe(404);
  expect((await other.ask('hello', { scanId, flagId: flag.id })).status).toBe(404);
  expect(await other.thread(`caseId=${caseId}`)).toEqual([]);
  await other.call('DELETE', `/chat?caseId=${caseId}`);
  expect(await owner.thread(`caseId=${caseId}`)).toHaveLength(2);
  expect((await server.call('GET', '/chat')).status).toBe(401);
});

test.each([
  [400, { message: ' \n ' }],
  [400, { message: 'a'.repeat(LIMITS.chatCharacters + 1) }],
  [400, { message: 'hello', scanId: randomUUID() }],
  [200, { message: 'a'.repeat(LIMITS.chatCharacters) }],
  [200, { message: '¿Depósito? \0 🙂', caseId: null }],
])('request %# gets %i', async (status, request) => {
  const user = await newAsker(server);
  expect((await user.call('POST', '/chat', request)).status).toBe(status);
  expect(await user.thread()).toHaveLength(status === 200 ? 2 : 0);
});

test('a long thread comes in pages, with each answer after its question', async () => {
  const user = await newAsker(server);
  await Promise.all(Array.from({ length: 30 }, (_, number) => user.ask(`hello ${number}`)));

  const first = await user.thread();
  const all = [...first, ...(await user.thread(`before=${first.at(-1).id}`))];
  expect(first).toHaveLength(PAGE_SIZE);
  expect(new Set(all.map(({ id }) => id)).size).toBe(60);
  expect(all.map(({ role }) => role).join()).toBe(Array(30).fill('assistant,user').join());
});

test('the daily limit is stated and enforced, and clearing the thread gives nothing back', async () => {
  const user = await newAsker(server);
  for (let used = 1; used < LIMITS.chatMessagesPerDay; used++)
    await server.services.rateLimits.spend(DAILY_QUESTIONS, user.id);

  expect((await user.ask('hello')).status).toBe(200);
  await user.call('DELETE', '/chat');
  const refusal = await user.ask('hello');
  expect(refusal.status).toBe(429);
  expect(refusal.body.error.message).toContain('200 questions a day');
  expect(await user.thread()).toEqual([]);
});

test('messages are sealed, exported, and deleted with their case or thread', async () => {
  const user = await newAsker(server);
  const caseId = await user.saveCase(A_SUIT);
  await user.ask('my landlord Zebulon has my deposit', { caseId });
  await user.ask('hello');

  const rows = await server.services.db.select().from(chatMessages);
  expect(rows.map(({ body }) => body.toString('latin1')).join()).not.toMatch(/Zebulon|deposit/);
  const zip = await JSZip.loadAsync((await user.call('GET', '/account/export')).body);
  expect(JSON.parse(await zip.file('chat.json').async('string'))).toMatchObject([
    { content: 'my landlord Zebulon has my deposit', caseId },
    { role: 'assistant' },
    { content: 'hello' },
    { role: 'assistant' },
  ]);

  await user.call('DELETE', '/chat');
  expect(await user.thread(`caseId=${caseId}`)).toHaveLength(2);
  await user.call('DELETE', `/cases/${caseId}`);
  expect(await user.thread(`caseId=${caseId}`)).toEqual([]);
});
