import { randomUUID } from 'node:crypto';
import { clearExpired } from '@evenhand/server/jobs/clear-expired';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { fromNow, lastCode, send, sessionOf } from './testing/client';
import { startTestServer } from './testing/test-server';

const DAY = 1_440;
const REFUSED = {
  status: 400,
  body: { error: { code: 'wrong_code', message: 'Wrong or expired code' } },
};

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { PROXY_HOPS: '1' },
    standIns: ({ addressOf }) => ({ addressOf }),
  });
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.stop());

const newEmail = () => `${randomUUID()}@example.com`;
const letPass = (minutes) => vi.setSystemTime(fromNow(minutes));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const requestCode = (email, address = randomUUID()) =>
  send(`${server.url}/auth/request-code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify({ email }),
  });

const verify = (email, code, disclaimerAcceptedAt = fromNow(0)) =>
  server.call('POST', '/auth/verify', { email, code, disclaimerAcceptedAt });

const withCode = async (email = newEmail()) => {
  expect((await requestCode(email)).status).toBe(204);
  return [email, lastCode(server.outbox, email)];
};

const statusesOf = async (count, request) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => request(index))))
    .map(({ status }) => status)
    .sort();

test('a mailed code signs in once, and the disclaimer is recorded', async () => {
  const [email, code] = await withCode();
  expect((await verify(email, code, null)).body.error.message).toContain('Accept the disclaimer');

  const disclaimerAcceptedAt = fromNow(-1);
  const { body } = await verify(email, code, disclaimerAcceptedAt);
  const profile = await sessionOf(server.url, body.token).read('/profile');
  expect(profile).toMatchObject({
    email,
    disclaimerAcceptedAt,
    displayName: null,
    freeScansUsed: 0,
  });
  expect(await verify(email, code)).toEqual(REFUSED);
});

test('spellings of an address are one account, and a pasted code works', async () => {
  const ids = new Set();
  for (const [typed, gap] of [
    ['ana@example.com', ' '],
    [' Ana@Example.com ', '-'],
    ['\u200BANA@EXAMPLE.COM\n', '\u00A0'],
  ]) {
    await requestCode(typed);
    const code = lastCode(server.outbox, 'ana@example.com');
    const { body } = await verify(typed, ` ${code.slice(0, 3)}${gap}${code.slice(3)}\n`);
    ids.add((await sessionOf(server.url, body.token).read('/profile')).id);
  }
  expect([...ids]).toEqual([expect.any(String)]);
});

test.each(['ana', 'ana@example.com, bo@example.com', 'ana@example.com\r\nBcc: bo@example.com'])(
  '%j is no address, and nothing is mailed',
  async (typed) => {
    const mailed = server.outbox.mailTo().length;
    expect((await requestCode(typed)).body.error.message).toContain('valid email address');
    expect(server.outbox.mailTo()).toHaveLength(mailed);
  },
);

test("a code lasts ten minutes, until a newer one, and opens nobody else's account", async () => {
  const [inTime, tooLate, replaced] = [await withCode(), await withCode(), await withCode()];
  await withCode(replaced[0]);
  expect(await verify(...replaced)).toEqual(REFUSED);
  expect(await verify(newEmail(), inTime[1])).toEqual(REFUSED);
  letPass(9);
  expect((await verify(...inTime)).status).toBe(200);
  letPass(1);
  expect(await verify(...tooLate)).toEqual(REFUSED);
});

test.each([
  [4, 200],
  [5, 400],
  [40, 400],
])('after %i wrong codes at once, the right one gets %i', async (guesses, status) => {
  const [email, code] = await withCode();
  await statusesOf(guesses, () => verify(email, otherThan(code)));
  const digest = server.services.vault.digest(email);
  const tried = await server.query(
    'select attempts from sign_in_codes where email_digest = $1',
    digest,
  );
  expect(tried).toEqual([{ attempts: Math.min(guesses, 5) }]);
  expect((await verify(email, code)).status).toBe(status);
});

test('the right code sent three times at once gives one session', async () => {
  const sent = await withCode();
  expect(await statusesOf(3, () => verify(...sent))).toEqual([200, 400, 400]);
});

test('an address is mailed five codes in 15 minutes, and twenty in a day', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round++) {
    expect(await statusesOf(7, () => requestCode(email))).toEqual([
      ...Array(5).fill(204),
      429,
      429,
    ]);
    letPass(15);
  }
  expect((await requestCode(email)).body.error.message).toContain('tomorrow');
  expect(server.outbox.mailTo(email)).toHaveLength(20);
  letPass(DAY);
  expect((await requestCode(email)).status).toBe(204);
});

test.each([
  ['whatever it says was before it', (index) => `198.51.100.${index}, 203.0.113.7`],
  ['across its IPv6 network', (index) => `2001:db8:0:7::${index + 1}`],
])('one caller gets sixty codes an hour, %s', async (_, addressFor) => {
  const statuses = await statusesOf(61, (index) => requestCode(newEmail(), addressFor(index)));
  expect(statuses).toEqual([...Array(60).fill(204), 429]);
  expect((await requestCode(newEmail(), '2001:db8:0:8::1')).status).toBe(204);
});

test('mail that fails uses up no sends, and leaves the earlier code working', async () => {
  const [email, code] = await withCode();
  const outage = vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('Down'));
  for (let tries = 0; tries < 6; tries++) expect((await requestCode(email)).status).toBe(503);
  outage.mockRestore();
  expect((await verify(email, code)).status).toBe(200);
  expect((await requestCode(email)).status).toBe(204);
});

test('signing out ends that session alone', async () => {
  const phone = await server.newUser();
  const tablet = await server.newUser(phone.email);
  expect((await phone.call('POST', '/auth/sign-out')).status).toBe(204);
  expect((await phone.call('GET', '/profile')).status).toBe(401);
  expect((await tablet.call('GET', '/profile')).status).toBe(200);
});

test('a session ends after sixty days without use, and what has expired is cleared', async () => {
  const [used, idle] = [await server.newUser(), await server.newUser()];
  await withCode();
  letPass(59 * DAY);
  await used.read('/profile');
  letPass(2 * DAY);
  expect((await idle.call('GET', '/profile')).status).toBe(401);

  await clearExpired(server.services);
  expect((await used.call('GET', '/profile')).status).toBe(200);
  expect(await server.query('select user_id from sessions')).toEqual([{ user_id: used.id }]);
  expect(await server.query('select from sign_in_codes union all select from rate_limits')).toEqual(
    [],
  );
});
