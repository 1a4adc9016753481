import { LIMITS, NOT_ADVICE_NOTE } from '@evenhand/api';
import { DAILY_QUESTIONS } from '@evenhand/server/features/chat/answer-question';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { A_SUIT, newAsker } from './testing/asker';
import { startLoopback, writes } from './testing/loopback';
import { startTestServer } from './testing/test-server';

const QUESTION = 'I was sued. How long do I have to answer?';
// The same model reviews scans, and this reply does for both tasks.
const says = (answer) => writes({ answer, flags: [] });

let model, server, user;

beforeAll(async () => {
  model = await startLoopback(() => {});
  server = await startTestServer({ environment: { AI_BASE_URL: model.url, AI_MODEL: 'test' } });
});
beforeEach(async () => {
  model.answer = says('Answer in writing, and soon.');
  user = await newAsker(server);
});
afterAll(async () => {
  model?.stop();
  await server?.stop();
});

const lastSent = () => JSON.stringify(model.received.at(-1).body);

test("the model words the answer, and the sources and closing note are the server's", async () => {
  model.answer = says('You have thirty days.');
  const { body } = await user.ask(QUESTION);

  expect(lastSent()).toContain('due 30 days after');
  expect(body.content.split('\n\n')).toEqual([
    'You have thirty days.',
    expect.stringMatching(/^Source: California Code of Civil Procedure/),
    NOT_ADVICE_NOTE,
  ]);
});

test("only a case's own thread sends its details", async () => {
  const caseId = await user.saveCase(A_SUIT);
  const otherCaseId = await user.saveCase({ title: 'Fence' });
  const { scanId, flag } = await user.scanLateFee(caseId);
  const details = ['Card suit', 'Bluestem', 'Texas', 'Jan 11, 2027', 'scored'];

  await user.ask(QUESTION, { caseId });
  for (const detail of [...details, flag.title]) expect(lastSent()).toContain(detail);
  expect(lastSent()).not.toContain(A_SUIT.notes);

  for (const thread of [{}, { caseId: otherCaseId }]) {
    await user.ask(QUESTION, thread);
    for (const detail of [...details, 'Ana Reyes']) expect(lastSent()).not.toContain(detail);
  }

  await user.ask('What does this mean?', { scanId, flagId: flag.id });
  expect(lastSent()).toContain(flag.quote);
  expect(lastSent()).not.toMatch(/Card suit|Bluestem|Jan 11/);
});

test('a failure is neither stored nor counted', async () => {
  for (let used = 1; used < LIMITS.chatMessagesPerDay; used++)
    await server.services.rateLimits.spend(DAILY_QUESTIONS, user.id);

  for (const failure of [
    ({ reply }) => reply.writeHead(400).end(),
    writes('Not JSON'),
    says(''),
    says('You have 45 days.'),
    says('As your lawyer, I say answer.'),
  ]) {
    model.answer = failure;
    expect(await user.ask(`${QUESTION} Is it 45 days?`)).toEqual({
      status: 502,
      body: { error: { code: 'chat_failed', message: "Couldn't answer, try again" } },
    });
  }
  expect(await user.thread()).toEqual([]);
  expect(server.logLines.join()).not.toContain('45 days');

  model.answer = says('You have 30 days.');
  expect((await user.ask(QUESTION)).status).toBe(200);
});

test.each([
  ['are you my lawyer?', 'I am not a lawyer'],
  ['will i win?', "I can't predict"],
  ['how do i get a divorce', 'legal aid'],
])('"%s" is not left to the model', async (question, expected) => {
  const calls = model.received.length;
  expect((await user.ask(question)).body.content).toContain(expected);
  expect(model.received).toHaveLength(calls);
});
