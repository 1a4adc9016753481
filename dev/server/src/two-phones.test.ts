import { randomUUID } from 'node:crypto';
import { createHttp } from '@evenhand/mobile/src/services/api/http';
import { createRecordsApi } from '@evenhand/mobile/src/services/api/recordsApi';
import { createSync } from '@evenhand/mobile/src/services/sync/createSync';
import { ConnectionError } from '@evenhand/mobile/src/utils/errors';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from './testing/test-server';

const HOUR = 3_600_000;
const KINDS = ['cases', 'deadlines', 'prepEntries'];
const A_CASE = { title: 'Card debt', type: 'debt_lawsuit', state: 'TX' };
const A_DEADLINE = { title: 'Answer due', kind: 'answer_due', dueAt: '2099-01-11T22:00:00.000Z' };

let server;

beforeAll(async () => {
  vi.stubEnv('no_proxy', '*');
  server = await startTestServer();
});

afterAll(() => server?.stop());

const signIn = async (email) => (await server.newUser(email)).token;

/** Runs the app's own sync code. On a 'lossy' signal, requests arrive and replies do not. */
const createPhone = async (email, now = Date.now) => {
  const disk = new Map();
  const phone = { signal: 'online', token: await signIn(email), sync: null };

  const http = createHttp({
    baseUrl: server.url,
    getToken: () => phone.token,
    onSessionExpired: () => (phone.token = null),
  });
  const overTheAir =
    (call) =>
    async (...input) => {
      const { signal } = phone;
      if (signal === 'online') return call(...input);
      if (signal === 'lossy') await Promise.allSettled([call(...input)]);
      throw new ConnectionError();
    };
  const api = Object.fromEntries(
    Object.entries(createRecordsApi(http)).map(([name, call]) => [name, overTheAir(call)]),
  );

  const restart = async () => {
    phone.sync = createSync({
      api,
      now,
      ids: { uuid: randomUUID, nanoid: randomUUID },
      storage: {
        getItem: async (key) => disk.get(key) ?? null,
        setItem: (key, value) => disk.set(key, value),
      },
    });
    await Promise.allSettled([phone.sync.flush()]);
  };
  const refresh = () => phone.sync.refresh();

  await restart();
  await refresh();
  return Object.assign(phone, { restart, refresh });
};

/** Two phones of a new user, both holding one case. */
const createPair = async (...clocks) => {
  const email = `${randomUUID()}@example.com`;
  const phones = [await createPhone(email, clocks[0]), await createPhone(email, clocks[1])];
  const shared = phones[0].sync.save('cases', A_CASE);
  for (const phone of phones) await phone.refresh();
  return { email, phones, shared };
};

const reconnect = async (phones) => {
  for (const phone of [...phones, ...phones])
    await Object.assign(phone, { signal: 'online' }).refresh();
};

const seenOn = (phone) =>
  KINDS.flatMap((kind) => phone.sync.read()[kind]).sort((a, b) => a.id.localeCompare(b.id));

const step = fc.record({
  phone: fc.nat(1),
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(20),
  act: fc.constantFrom(
    'add',
    'add',
    'add',
    'edit',
    'edit',
    'edit',
    'edit',
    'remove',
    'refresh',
    'refresh',
    'restart',
    'online',
    'offline',
    'lossy',
  ),
});

test('two phones that edit and delete offline end up matching the server', async () => {
  const steps = fc.array(step, { minLength: 20, maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(
    steps,
    fc.constantFrom(-HOUR, 0, HOUR),
    async (script, skew) => {
      let clock = Date.now() - 24 * HOUR;
      const { email, phones, shared } = await createPair(
        () => (clock += 1_000),
        () => (clock += 1_000) + skew,
      );
      const writes = [shared];
      const deleted = new Set();

      for (const [index, { act, kind, pick, ...on }] of script.entries()) {
        const phone = phones[on.phone];
        const records = phone.sync.read();
        const age = ({ id }) => writes.findIndex((write) => write.id === id);
        const choose = (from) => from.toSorted((a, b) => age(a) - age(b))[pick % from.length];
        const [parent, record] = [choose(records.cases), choose(records[kind])];
        const words = { title: `Step ${index}`, text: `Step ${index}` };
        const fresh = {
          cases: A_CASE,
          deadlines: A_DEADLINE,
          prepEntries: { kind: 'item', target: 'filing' },
        }[kind];

        if (act === 'add' && (parent || kind === 'cases'))
          writes.push(phone.sync.save(kind, { ...fresh, ...words, caseId: parent?.id }));
        if (act === 'edit' && record) writes.push(phone.sync.save(kind, { ...record, ...words }));
        if (act === 'remove' && record) {
          phone.sync.remove(kind, record.id);
          deleted.add(record.id);
        }
        if (act === 'restart' || act === 'refresh') await Promise.allSettled([phone[act]()]);
        if (['online', 'offline', 'lossy'].includes(act)) phone.signal = act;
        await Promise.allSettled([phone.sync.flush()]);
      }
      await reconnect(phones);

      const onServer = seenOn(await createPhone(email));
      for (const phone of phones) {
        expect(seenOn(phone)).toEqual(onServer);
        expect(phone.sync.store.getState().queue).toEqual([]);
      }

      const survivors = writes.filter(({ id, caseId }) => !deleted.has(id) && !deleted.has(caseId));
      expect(new Set(onServer.map(({ id }) => id))).toEqual(new Set(survivors.map(({ id }) => id)));
      for (const { id, title, text } of onServer) {
        const versions = survivors.filter((write) => write.id === id);
        const latest = versions.filter((one) =>
          versions.every((other) => other.updatedAt <= one.updatedAt),
        );
        expect(latest.map((write) => write.title ?? write.text)).toContain(title ?? text);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
});

test.each([
  ['a year slow', -365 * 24 * HOUR],
  ['a year fast', 365 * 24 * HOUR],
])('a clock that is %s neither loses its edit nor blocks the next one', async (_, skew) => {
  const { phones } = await createPair(Date.now, () => Date.now() + skew);

  for (const [index, phone] of [phones[1], phones[0], phones[1]].entries()) {
    phone.sync.save('cases', { ...seenOn(phone)[0], notes: `Edit ${index}` });
    await reconnect(phones);
    expect(phones.flatMap(seenOn)).toMatchObject([
      { notes: `Edit ${index}` },
      { notes: `Edit ${index}` },
    ]);
  }
});

test('a refused edit is kept to be shown, and those behind it are still sent', async () => {
  const {
    phones: [first, second],
    shared,
  } = await createPair();
  second.signal = 'offline';
  second.sync.save('cases', { ...shared, notes: 'The clerk said Monday' });
  second.sync.save('cases', { ...A_CASE, title: 'Deposit' });
  first.sync.remove('cases', shared.id);

  await reconnect([first, second]);
  await second.restart();

  expect(seenOn(first)).toMatchObject([{ title: 'Deposit' }]);
  expect(second.sync.store.getState().refusals).toMatchObject([
    { reason: 'It was deleted on another phone.', record: { notes: 'The clerk said Monday' } },
  ]);
});

test('an expired session loses no edit', async () => {
  const { email, phones, shared } = await createPair();
  const [phone] = phones;
  phone.token = 'expired';
  phone.sync.save('deadlines', { ...A_DEADLINE, caseId: shared.id });
  await expect(phone.sync.flush()).rejects.toMatchObject({ code: 'no_session' });

  await phone.restart();
  phone.token = await signIn(email);
  await reconnect(phones);

  expect(phones[1].sync.read().deadlines).toMatchObject([A_DEADLINE]);
  expect(phone.sync.store.getState().refusals).toEqual([]);
});

test.each(['flush', 'refresh'])(
  'a reply to a %s that comes after signing out is dropped',
  async (call) => {
    const { phones, shared } = await createPair();
    const [{ sync }] = phones;
    if (call === 'flush') sync.save('cases', { ...shared, notes: 'Private' });
    const underWay = sync[call]();
    await new Promise(setImmediate);
    sync.clear();
    await underWay;

    expect(sync.store.getState()).toEqual({ known: null, queue: [], refusals: [] });
  },
);
