import { clearExpired } from '@evenhand/server/jobs/clear-expired';
import { afterAll, expect, test } from 'vitest';
import { sessionOf } from './testing/client';
import { startTestServer } from './testing/test-server';

const DELETED = [401, 'account_deleted'];
const ENDED = [401, 'no_session'];

const server = await startTestServer();
afterAll(() => server.stop());

const refusalOf = async (phone) => {
  const { status, body } = await phone.call('GET', '/cases');
  return [status, body.error?.code];
};

const expireSessionsOf = async ({ id }) => {
  await server.query(`update sessions set expires_at = 'epoch' where user_id = $1`, id);
  await clearExpired(server.services);
};

test('every token of a deleted account says so, also after the purge and a new start', async () => {
  const expired = await server.newUser();
  await expireSessionsOf(expired);
  const [phone, tablet] = [
    await server.newUser(expired.email),
    await server.newUser(expired.email),
  ];
  await phone.call('DELETE', '/account');
  expect(await refusalOf(tablet)).toEqual(DELETED);

  await expect.poll(() => server.query('select from users where id = $1', phone.id)).toEqual([]);
  await server.newUser(phone.email);
  for (const each of [phone, tablet, expired]) expect(await refusalOf(each)).toEqual(DELETED);
});

test('a made-up token learns nothing of which accounts were deleted', async () => {
  const phone = await server.newUser();
  const [{ number }] = await server.query('select number from users where id = $1', phone.id);
  await phone.call('DELETE', '/account');
  for (const stamp of [number, Buffer.from(`${number}`).toString('base64url'), ''])
    expect(await refusalOf(sessionOf(server.url, `${stamp}.made-up`))).toEqual(ENDED);
});

test('a session that is signed out or has expired has only ended', async () => {
  const phone = await server.newUser();
  const tablet = await server.newUser(phone.email);
  await phone.call('POST', '/auth/sign-out');
  await expireSessionsOf(tablet);
  for (const each of [phone, tablet]) expect(await refusalOf(each)).toEqual(ENDED);
});

test('a session or account that a restored backup lacks is not taken for deleted', async () => {
  const { email, id } = await server.newUser();
  const [backup] = await server.query('select last_drawn from account_numbers');
  const [laterSession, laterAccount] = [await server.newUser(email), await server.newUser()];

  await server.query('delete from sessions where user_id = $1', id);
  await server.query('delete from users where id = $1', laterAccount.id);
  await server.query('update account_numbers set last_drawn = $1', backup.last_drawn);

  for (const signingIn of [email, email, undefined, undefined]) {
    for (const each of [laterSession, laterAccount]) expect(await refusalOf(each)).toEqual(ENDED);
    await server.newUser(signingIn);
  }
});

test('an empty database takes no account for deleted', async () => {
  const empty = () => server.query('delete from users; delete from account_numbers');
  await empty();
  const first = await server.newUser();
  await empty();
  expect(await refusalOf(first)).toEqual(ENDED);
});
