import { AppError } from '@evenhand/api';
import { QueryClient } from '@tanstack/react-query';
import { profileOf, startLoopbackServer } from '../../test/loopbackServer';
import { NO_SESSION, useSessionStore } from '../stores/sessionStore';
import { createApi } from './api';
import { createHttp } from './api/http';
import { createSession } from './session';

let server, api, session, tokensAtWipe, refusals;

const signedInAs = () => useSessionStore.getState().token;

beforeEach(async () => {
  refusals = {};
  server = await startLoopbackServer({
    'GET /profile': ({ token }) => refusals[token] ?? profileOf(token.split('-')[0]),
    'DELETE /account': () => new AppError('no_session'),
  });
  let saved = null;
  api = createApi(
    createHttp({
      baseUrl: server.url,
      getToken: signedInAs,
      onSessionExpired: () => session.expire(),
      onAccountDeleted: () => session.endAsDeleted(),
    }),
  );
  session = createSession({
    api,
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    tokenStore: { read: () => saved, write: (value) => (saved = value) },
    wipe: async () => tokensAtWipe?.push(signedInAs()),
  });
  session.restore();
  await session.start('ana-1');
  tokensAtWipe = [];
});

afterEach(() => server.stop());

const restart = () => {
  useSessionStore.setState(NO_SESSION);
  session.restore();
};

const expire = async () => {
  await expect(api.account.remove()).rejects.toMatchObject({ code: 'no_session' });
  restart();
  expect(signedInAs()).toBeNull();
};

test('a restart restores the session with no server', () => {
  server.stop();
  restart();
  expect(signedInAs()).toBe('ana-1');
});

test('an expired session keeps the data for the same user', async () => {
  await expire();
  await session.start('ana-2');
  expect(signedInAs()).toBe('ana-2');
  expect(tokensAtWipe).toEqual([]);
});

test("the data is wiped before another user's token can be used", async () => {
  await expire();
  await session.start('ben-1');
  expect(signedInAs()).toBe('ben-1');
  expect(tokensAtWipe).toEqual([null]);
});

test.each([
  ['keeps the data for the same user', 'ana-2', []],
  ['wipes the data for another user', 'ben-1', [null]],
])('a session that could not be read %s', async (_, token, wipes) => {
  useSessionStore.setState(NO_SESSION);
  await session.start(token);
  expect(tokensAtWipe).toEqual(wipes);
});

test('signing out wipes the data and outlasts a restart', async () => {
  await session.end();
  restart();
  expect(useSessionStore.getState()).toEqual(NO_SESSION);
  expect(tokensAtWipe).toEqual([null]);
});

test('a late refusal of an old token leaves the new session alone', async () => {
  const refusal = api.account.remove();
  useSessionStore.setState({ token: 'ana-2' });
  await expect(refusal).rejects.toMatchObject({ code: 'no_session' });
  expect(signedInAs()).toBe('ana-2');
});

test('an account deleted on another phone is wiped from this one', async () => {
  refusals['ana-1'] = new AppError('account_deleted');
  await expect(api.profile.read()).rejects.toMatchObject({ code: 'account_deleted' });
  restart();
  expect(useSessionStore.getState()).toEqual(NO_SESSION);
  expect(tokensAtWipe).toEqual([null]);
});

describe('an expired session', () => {
  const check = () => session.checkExpired(useSessionStore.getState().expiredToken);
  beforeEach(expire);

  test.each([
    ['no_session', []],
    ['internal', []],
    ['account_deleted', [null]],
  ])('that is told %s has the wipes %j', async (code, wipes) => {
    refusals['ana-1'] = new AppError(code);
    await check();
    expect(tokensAtWipe).toEqual(wipes);
  });

  test('keeps its data when the server is out of reach', async () => {
    server.stop();
    await check();
    expect(tokensAtWipe).toEqual([]);
  });

  test('that hears late of its deletion leaves the next user alone', async () => {
    refusals['ana-1'] = session.start('ben-1').then(() => new AppError('account_deleted'));
    await check();
    expect(signedInAs()).toBe('ben-1');
  });
});
