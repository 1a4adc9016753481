import { randomUUID } from 'node:crypto';
import {
  requeueOverdueReminders,
  sendReminder,
} from '@evenhand/server/features/deadlines/send-reminder';
import { startWorker } from '@evenhand/server/worker';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { fromNow } from './testing/client';
import { startLoopback } from './testing/loopback';
import { startTestServer } from './testing/test-server';

const DAY = 1_440;
const answers =
  (statusFor) =>
  ({ body, reply }) =>
    reply.writeHead(statusFor(body)).end();
const ACCEPT = answers(() => 204);

let relay, server;
beforeAll(async () => {
  relay = await startLoopback(ACCEPT);
  // A worker's sweep would send reminders of its own while a test has the clock set ahead.
  server = await startTestServer({
    environment: { ROLE: 'api', PUSH_RELAY_URL: relay.url, PUSH_RELAY_SECRET: 'a-secret' },
  });
});
afterEach(() => {
  vi.useRealTimers();
  Object.assign(relay, { answer: ACCEPT, received: [] });
});
afterAll(() => server.stop().finally(relay.stop));

const newPhone = async (email, pushToken = randomUUID()) => {
  const phone = await server.newUser(email);
  const register = (heldReminders = []) =>
    phone.call('PUT', '/profile/push-token', { pushToken, heldReminders });
  await register();
  const pushes = () =>
    relay.received.map(({ body }) => body).filter(({ token }) => token === pushToken);
  return { ...phone, pushToken, register, pushes };
};

const newDeadline = async (phone, fields = {}) => {
  const caseId = await phone.saveCase({ opposingParty: 'Midland' });
  const saved = {
    caseId,
    title: 'Midland, $900',
    dueAt: fromNow(8 * DAY),
    reminderOffsets: [7 * DAY],
    ...fields,
  };
  const id = await phone.saveDeadline(saved);
  const [reminder] = await phone.read(`/reminders?caseId=${caseId}`);
  return {
    ...saved,
    id,
    reminder,
    change: (changes) => phone.saveDeadline({ ...saved, ...changes }, id),
  };
};

/** Minutes before `dueAt`, once the list of reminders and the job queue agree on them. */
const scheduledOffsets = async (phone, { id, dueAt }) => {
  const listed = (await phone.read('/reminders')).map(({ at }) => new Date(at));
  const jobs = await server.query(
    'select run_at from graphile_worker.jobs where key like $1 order by 1',
    `%${id}%`,
  );
  expect(jobs.map((job) => job.run_at)).toEqual(listed);
  return listed.map((at) => (Date.parse(dueAt) - at) / 60_000);
};

const deliver = ({ reminder }) => sendReminder(server.services, reminder.id);

test('reminders skip past times, and follow each change to their deadline', async () => {
  const phone = await newPhone();
  const deadline = await newDeadline(phone, {
    dueAt: fromNow(3 * DAY),
    reminderOffsets: [7 * DAY, DAY, 120],
  });
  expect(await scheduledOffsets(phone, deadline)).toEqual([DAY, 120]);

  await deadline.change({ done: true, updatedAt: fromNow(-5) });
  expect(await scheduledOffsets(phone, deadline)).toEqual([DAY, 120]);
  const dueAt = fromNow(30 * DAY);
  await deadline.change({ dueAt });
  expect(await scheduledOffsets(phone, { ...deadline, dueAt })).toEqual([7 * DAY, DAY, 120]);
  await deadline.change({ done: true });
  expect(await scheduledOffsets(phone, deadline)).toEqual([]);
  await deadline.change({ reminderOffsets: [120, 120] });
  expect(await scheduledOffsets(phone, deadline)).toEqual([120]);
});

test.each([
  ['deadline', ({ id }) => `/deadlines/${id}`],
  ['case', ({ caseId }) => `/cases/${caseId}`],
])('deleting the %s cancels them, and a later edit revives nothing', async (_, pathOf) => {
  const phone = await newPhone();
  const deadline = await newDeadline(phone);
  await phone.call('DELETE', pathOf(deadline));
  await deadline.change({});
  expect([await phone.read('/deadlines'), await scheduledOffsets(phone, deadline)]).toEqual([
    [],
    [],
  ]);
});

test('the job alerts each phone once, and names no party or amount', async () => {
  const worker = await startWorker(server.services);
  onTestFinished(worker.stop);
  const phone = await newPhone();
  const tablet = await newPhone(phone.email);
  const { reminder, caseId } = await newDeadline(phone);
  await tablet.register([reminder.id]);
  await server.query(
    `update reminders set at = now() - interval '2 minutes' where id = $1`,
    reminder.id,
  );
  // The tablet has shown its own notification, and no longer lists it.
  await tablet.register([]);
  await requeueOverdueReminders(server.services);

  await expect.poll(() => phone.read('/reminders')).toEqual([]);
  expect(phone.pushes()).toEqual([{ ...reminder, caseId, token: phone.pushToken, silent: false }]);
  expect(tablet.pushes()).toMatchObject([{ title: 'Your answer is due in 7 days', silent: true }]);
  expect(JSON.stringify(phone.pushes())).not.toMatch(/Midland|\$/);
  expect(relay.received[0].authorization).toBe('Bearer a-secret');
});

test('a push that fails is tried again for that phone alone', async () => {
  const phone = await newPhone();
  const tablet = await newPhone(phone.email);
  const deadline = await newDeadline(phone);
  relay.answer = answers(({ token }) => (token === tablet.pushToken ? 503 : 200));
  await expect(deliver(deadline)).rejects.toMatchObject({ code: 'HTTP_503' });
  relay.answer = ACCEPT;
  await deliver(deadline);
  await deliver(deadline);
  expect([phone.pushes().length, tablet.pushes().length]).toEqual([1, 2]);
});

test('a late push gives the time that is really left, and none comes after the deadline', async () => {
  const phone = await newPhone();
  const [late, tooLate] = [await newDeadline(phone), await newDeadline(phone)];
  vi.setSystemTime(fromNow(5.1 * DAY));
  await deliver(late);
  vi.setSystemTime(fromNow(3 * DAY));
  await deliver(tooLate);
  expect(phone.pushes()).toMatchObject([{ title: 'Your answer is due in 2 days' }]);
  expect(await phone.read('/reminders')).toEqual([]);
});

test('a token that the relay calls gone is forgotten', async () => {
  const phone = await newPhone();
  relay.answer = answers(() => 410);
  await deliver(await newDeadline(phone));
  expect((await phone.read('/profile')).pushToken).toBeNull();
});

test('a phone is pushed to only for its newest session, until that ends', async () => {
  const seller = await newPhone();
  const buyer = await newPhone(undefined, seller.pushToken);
  const reinstalled = await newPhone(buyer.email, seller.pushToken);
  const [sellers, first, second] = [
    await newDeadline(seller),
    await newDeadline(buyer),
    await newDeadline(buyer),
  ];
  await deliver(sellers);
  await deliver(first);
  await reinstalled.call('POST', '/auth/sign-out');
  await deliver(second);
  expect(buyer.pushes()).toMatchObject([{ deadlineId: first.id }]);
});
