import { randomUUID } from 'node:crypto';
import { errorBodySchema } from '@evenhand/api';
import { afterAll, expect, test } from 'vitest';
import { callerOf, lastCode, sendBillingEvent, sessionOf } from './testing/client';
import { formOf, fixture } from './testing/contracts';
import { newFullAccount, TYPED } from './testing/full-account';
import { bodiesOf, idsOf } from './testing/sample-requests';
import { readEveryFile, readEveryTable } from './testing/stored-data';
import { startTestServer } from './testing/test-server';

const OPEN = [
  'GET /health',
  'GET /service-info',
  'POST /auth/request-code',
  'POST /auth/verify',
  'POST /billing/events',
];
const ENDS_SESSION = ['POST /auth/sign-out', 'DELETE /account'];

const server = await startTestServer();
afterAll(() => server.stop());

const routes = server.app.openAPIRegistry.definitions.map(({ route }) => {
  const method = route.method.toUpperCase();
  return { ...route, method, name: `${method} ${route.path}` };
});
const routesBut = (...names) => routes.filter(({ name }) => !names.includes(name));

/** A good request to a route, as the parts that name records or hold input. */
const requestOf = ({ name, path, request }, account) => {
  const query = { caseId: account.caseId, before: account.textScan.id, state: 'TX' };
  return {
    ...(request?.params && { id: idsOf(account)[path.split('/')[1]] }),
    query: Object.fromEntries(
      Object.keys(request?.query?.shape ?? {}).map((key) => [key, query[key]]),
    ),
    body: bodiesOf(account)[name],
  };
};

const sendAs = (call, { name, method, path }, { id, query, body }) =>
  name === 'POST /billing/events'
    ? sendBillingEvent(server.url, body)
    : call(
        method,
        `${path.replace('{id}', encodeURIComponent(`${id}`.toWellFormed()))}?${new URLSearchParams(query)}`,
        body,
      );

/** Copies of a value, each with one of its strings replaced by one that `othersFor` gives. */
const variantsOf = (value, othersFor) => {
  if (typeof value === 'string') return othersFor(value);
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    variantsOf(inner, othersFor).map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  );
};

test('the sweeps leave out no route that the app serves', () => {
  const served = server.app.routes
    .filter(({ method, path }) => method !== 'ALL' && !path.startsWith('/dev/'))
    .map(({ method, path }) => `${method} ${path.replace(':id', '{id}')}`);
  expect(new Set(served)).toEqual(new Set(routes.map(({ name }) => name)));
});

test('every route answers its owner in the shape that it declares', async () => {
  const lasting = await newFullAccount(server);
  for (const route of routesBut('POST /auth/verify')) {
    const isDestructive = route.method === 'DELETE' || ENDS_SESSION.includes(route.name);
    const owner = isDestructive
      ? await newFullAccount(server)
      : { ...lasting, textScan: await lasting.whenEnded(lasting.textScan.id) };
    const { status, body } = await sendAs(owner.call, route, requestOf(route, owner));
    expect.soft(Object.keys(route.responses), route.name).toEqual([`${status}`]);
    const schema = route.responses[status]?.content?.['application/json'].schema;
    if (schema) expect.soft(schema.parse(body), route.name).toEqual(body);
  }
});

test('every route but the open ones refuses a missing, made-up or ended session', async () => {
  const owner = await newFullAccount(server);
  await owner.call('POST', '/auth/sign-out');
  for (const token of [undefined, 'made-up', owner.token]) {
    for (const route of routesBut(...OPEN)) {
      const reply = await sendAs(callerOf(server.url, token), route, requestOf(route, owner));
      expect.soft([reply.status, reply.body.error?.code], route.name).toEqual([401, 'no_session']);
    }
  }
});

test('no route shows or changes a record to another user, wherever its ID is put', async () => {
  const [owner, stranger] = [await newFullAccount(server), await newFullAccount(server)];
  await stranger.buy('pro_annual');
  const ownersIds = Object.values(idsOf(owner));
  const swap = (text) => ownersIds[Object.values(idsOf(stranger)).indexOf(text)];
  const ownersData = async () => [
    readEveryFile(server).filter(({ key }) => key.startsWith(owner.id)),
    Object.values(await readEveryTable(server))
      .flat()
      .filter((row) => [owner.id, ...ownersIds].some((id) => Object.values(row).includes(id))),
  ];
  await server.whenIdle();
  const before = await ownersData();

  for (const route of routesBut(...OPEN, ...ENDS_SESSION)) {
    const [own, owners] = [requestOf(route, stranger), requestOf(route, owner)];
    const oneAtATime = variantsOf(own, (text) => (swap(text) ? [swap(text)] : []));
    for (const request of oneAtATime.length > 0 ? [...oneAtATime, owners] : []) {
      const { status, body } = await sendAs(stranger.call, route, request);
      const isEmptyList = status < 300 && route.request.query && body.length === 0;
      if (!isEmptyList)
        expect.soft([status, body.error?.code], route.name).toEqual([404, 'not_found']);
    }
    if (route.method !== 'GET') continue;
    const { body } = await sendAs(stranger.call, route, { ...own, query: { state: 'TX' } });
    const shown = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect
      .soft(
        [owner.id, ...ownersIds].filter((id) => shown.includes(id)),
        route.name,
      )
      .toEqual([]);
  }
  const upload = formOf([fixture('clean.docx')], { caseId: owner.caseId });
  expect((await stranger.call('POST', '/scans', upload)).status).toBe(404);
  const overwrite = { ...stranger.documentRequest, id: owner.documentRequest.id };
  expect((await stranger.call('POST', '/documents', overwrite)).status).toBe(404);
  await stranger.call('DELETE', '/account');
  await server.whenIdle();

  expect(await ownersData()).toEqual(before);
  expect((await owner.read(`/cases/${owner.caseId}`)).notes).toContain(TYPED);
});

const ODD_TEXTS = [
  'a\0b',
  '\0',
  'a\uD83Db',
  '__proto__',
  'constructor',
  `'); drop table users; --{"\\`,
];
const ODD_DAYS = ['0000-01-01', '0013-01-01', '9999-12-31'];
const oddValuesFor = (text) => {
  if (!/^\d{4}-\d\d-\d\d/.test(text)) return ODD_TEXTS;
  if (!text.includes('T')) return ODD_DAYS;
  return ODD_DAYS.flatMap((day) => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]);
};

test('far dates, lone surrogates and NUL break no route, nor a later read', async () => {
  const owner = await newFullAccount(server);
  await owner.buy('pro_annual');
  const reads = ['/profile', '/entitlement', '/reminders', `/cases/${owner.caseId}/prep-pack`];

  for (const route of routes.filter(({ method }) => method !== 'DELETE')) {
    for (const request of variantsOf(requestOf(route, owner), oddValuesFor)) {
      // A stale edit would be dropped before its odd value was stored.
      await server.query(
        ['cases', 'deadlines', 'prep_entries']
          .map((table) => `update ${table} set updated_at = '-infinity'`)
          .join(';'),
      );
      const replies = [await sendAs(owner.call, route, request)];
      if (replies[0].status === 202) await owner.whenEnded(replies[0].body.id);
      if (replies[0].status >= 400) errorBodySchema.parse(replies[0].body);
      else replies.push(...(await Promise.all(reads.map((path) => owner.call('GET', path)))));
      const worst = Math.max(...replies.map(({ status }) => status));
      expect.soft(worst, `${route.name} ${JSON.stringify(request)}`).toBeLessThan(500);
    }
  }
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.each(oddValuesFor('2027-01-04T'))(
  'a phone whose clock says %s can sign in',
  async (disclaimerAcceptedAt) => {
    const email = `${randomUUID()}@example.com`;
    await server.call('POST', '/auth/request-code', { email });
    const code = lastCode(server.outbox, email);
    const { body } = await server.call('POST', '/auth/verify', {
      email,
      code,
      disclaimerAcceptedAt,
    });
    const profile = await sessionOf(server.url, body.token).read('/profile');
    expect(Date.parse(profile.disclaimerAcceptedAt)).toBeLessThanOrEqual(Date.now());
  },
);
