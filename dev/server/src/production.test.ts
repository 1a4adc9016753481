import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { findVersion } from '@evenhand/law';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, query } from './databases';
import { DEV_SETTINGS } from './dev-server';
import { startOutbox } from './outbox';
import { callerOf, fromNow, lastCode, sendBillingEvent, sessionOf } from './testing/client';
import { fixture, formOf, SHORT_CONTRACT } from './testing/contracts';
import { startLoopback, writes } from './testing/loopback';
import { startDatabaseRelay, startRelay } from './testing/relay';
import { buildRelease } from './testing/release';

const REQUIRED = [
  'DATABASE_URL',
  'ENCRYPTION_KEYS',
  'FILES_DIR',
  'SMTP_URL',
  'MAIL_FROM',
  'BILLING_SECRET',
];

let release, outbox, settings;
beforeAll(async () => {
  release = await buildRelease();
});
beforeEach(async () => {
  const database = await createScratchDatabase();
  outbox = await startOutbox();
  settings = {
    ...DEV_SETTINGS,
    DATABASE_URL: database.url,
    SMTP_URL: outbox.url,
    FILES_DIR: join(release.folder, 'files'),
    LOG_LEVEL: 'debug',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  return () => Promise.all([database.drop(), outbox.stop()]);
});
afterAll(() => release.remove());

const newKey = (name) => `${name}:${randomBytes(32).toString('base64')}`;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

/** Asks the first API for the code and gives it to the last. Resolves with the session on each. */
const signIn = async (apis, email = `${randomUUID()}@example.com`) => {
  await callerOf(apis[0].url)('POST', '/auth/request-code', { email });
  const check = { email, code: lastCode(outbox, email), disclaimerAcceptedAt: fromNow(0) };
  const { status, body } = await callerOf(apis.at(-1).url)('POST', '/auth/verify', check);
  expect(status).toBe(200);
  return apis.map(({ url }) => sessionOf(url, body.token));
};

const stop = ({ child, closed }) => child.kill() && closed;

const refusalOf = async (changes) => {
  const { child, output } = await release.start({ ...settings, ...changes });
  expect([child.exitCode, output]).toEqual([1, expect.stringMatching(/^.+\.\n$/)]);
  return output;
};

test.each(REQUIRED)('the build refuses to start without %s', async (name) => {
  expect(await refusalOf({ [name]: '' })).toBe(`Check the settings: ${name} is not set.\n`);
});

test('the build refuses a folder that it cannot write to', async () => {
  expect(await refusalOf({ FILES_DIR: join(release.folder, 'dist/main.js') })).toContain(
    'FILES_DIR',
  );
});

test('the build has no dev route, and its scans outlast a restart with a new key', async () => {
  const first = await release.start(settings);
  const [user] = await signIn([first]);
  for (const path of ['mail', 'logins', 'purchases', 'reviewer', 'examples/demand_letter']) {
    const login = { email: 'pro@example.com', productId: 'document', mode: 'real' };
    const replies = [
      await user.call('GET', `/dev/${path}`),
      await user.call('POST', `/dev/${path}`, login),
    ];
    expect(statusesOf(replies)).toEqual([404, 404]);
  }
  expect((await user.call('POST', '/billing/checkout', { productId: 'document' })).body).toEqual({
    url: null,
  });
  const scan = await user.scan(formOf([fixture('clean.pdf')]));
  expect(await stop(first)).toEqual([0, null]);

  expect(await refusalOf({ ENCRYPTION_KEYS: newKey('next') })).toContain('lacks the key "dev"');
  expect(await refusalOf({ ENCRYPTION_KEYS: newKey('dev') })).toContain('another secret');

  const second = await release.start({
    ...settings,
    ENCRYPTION_KEYS: `${newKey('next')}, ${settings.ENCRYPTION_KEYS}`,
  });
  const returning = sessionOf(second.url, user.token);
  expect(await returning.read(`/scans/${scan.id}`)).toEqual({ ...scan, status: 'done' });
  expect((await returning.read('/account/export')).includes(fixture('clean.pdf'))).toBe(true);
  await stop(second);
});

test(
  'two APIs and two workers lose nothing to a kill, a cut database and stopped mail',
  { timeout: 480_000 },
  async () => {
    const hold = () => {};
    const [model, relay] = [await startLoopback(hold), await startLoopback(hold)];
    const database = await startDatabaseRelay(settings.DATABASE_URL);
    const mail = await startRelay({ host: '127.0.0.1', port: new URL(outbox.url).port });
    for (const service of [model, relay, database, mail]) onTestFinished(service.stop);
    // A process shows its name to the model and the relay, so that we know what it has in hand.
    const startAs = async (ROLE, name) =>
      Object.assign(
        await release.start({
          ...settings,
          ROLE,
          DATABASE_URL: database.url,
          SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
          AI_BASE_URL: model.url,
          AI_MODEL: name,
          PUSH_RELAY_URL: relay.url,
          PUSH_RELAY_SECRET: name,
        }),
        { name },
      );
    const processes = await Promise.all(
      ['api', 'api', 'worker', 'worker'].map((role, index) => startAs(role, role + index)),
    );
    const [apis, workers] = [processes.slice(0, 2), processes.slice(2)];
    expect(model.received).toEqual([]);

    const [free, pro] = [await signIn(apis), await signIn(apis)];
    for (const [[user], productId] of [
      [free, 'document'],
      [pro, 'pro_monthly'],
    ]) {
      const { userId } = await user.read('/profile');
      await sendBillingEvent(apis[0].url, {
        type: 'purchase',
        purchaseId: userId,
        userId,
        productId,
      });
    }
    const postAtOnce = (sessions, path, bodies) =>
      Promise.all(bodies.map((body, index) => sessions[index % 2].call('POST', path, body)));

    // More scans than one worker has slots, so that both are in mid-scan.
    const uploads = await postAtOnce(free, '/scans', Array(8).fill(formOf([fixture('clean.pdf')])));
    expect(statusesOf(uploads)).toEqual([...Array(3).fill(202), ...Array(5).fill(402)]);
    await postAtOnce(pro, '/scans', Array(11).fill({ pages: [SHORT_CONTRACT] }));
    await expect.poll(() => new Set(model.received.map(({ body }) => body.model)).size).toBe(2);

    const caseId = await free[0].saveCase();
    await free[0].call('PUT', '/profile/push-token', { pushToken: 'a-phone' });
    // Brought forward once saved, since a time that passes on its way to the server is skipped.
    const remindIn = async (seconds) => {
      const id = await free[1].saveDeadline({
        caseId,
        dueAt: fromNow(180),
        reminderOffsets: [120],
      });
      const soon = `now() + interval '${seconds} seconds'`;
      await query(
        settings.DATABASE_URL,
        `update reminders set at = ${soon} where deadline_id = '${id}';
         update graphile_worker._private_jobs set run_at = ${soon} where key like '%${id}%'`,
      );
      return id;
    };
    const deadlineIds = [await remindIn(0)];
    await expect.poll(() => relay.received).not.toEqual([]);

    const victim = workers.find(({ name }) => relay.received.at(-1).authorization.endsWith(name));
    victim.child.kill('SIGKILL');
    const survivors = processes.filter((started) => started !== victim);

    deadlineIds.push(await remindIn(6));
    const answers = findVersion('validation_letter').examples.usual;
    const finals = [1, 2, 3, 4].map(() => ({
      id: randomUUID(),
      caseId,
      templateCode: 'validation_letter',
      answers,
      final: true,
    }));
    const firstTries = finals.map((final, index) =>
      free[index % 2].call('POST', '/documents', final),
    );
    await Promise.race(firstTries);
    database.cut();
    mail.cut();

    // The surviving worker finishes its reviews with nowhere to store them.
    const pushed = new Set();
    relay.answer = ({ body, reply }) => reply.end(() => pushed.add(body.deadlineId));
    model.answer = writes({ flags: [] });
    model.received.forEach(model.answer);
    await Promise.all(firstTries);
    await expect.poll(() => survivors.at(-1).output).toContain('sweep failed');
    const health = async () =>
      statusesOf(await Promise.all(free.map(({ call }) => call('GET', '/health'))));
    expect(await health()).toEqual([500, 500]);

    database.restore();
    await expect.poll(health).toEqual([200, 200]);
    const email = 'ana@example.com';
    expect((await free[0].call('POST', '/auth/request-code', { email })).body.error.code).toBe(
      'mail_failed',
    );
    mail.restore();
    await signIn(apis, email);

    expect(statusesOf(await postAtOnce(free, '/documents', finals))).toEqual([200, 402, 402, 402]);
    const [document, ...others] = await free[0].read('/documents');
    expect([`${await free[1].read(`/documents/${document.id}/pdf`)}`.slice(0, 5), others]).toEqual([
      '%PDF-',
      [],
    ]);

    const scanStatuses = async () =>
      [...(await free[0].read('/scans')), ...(await pro[1].read('/scans'))].map(
        ({ status }) => status,
      );
    await expect.poll(scanStatuses, { interval: 500 }).toEqual(Array(14).fill('done'));
    expect((await free[1].read('/profile')).freeScansUsed).toBe(3);
    await expect.poll(() => pushed).toEqual(new Set(deadlineIds));
    expect((await pro[0].scan()).status).toBe('done');

    const secrets = ['Quillbrook', 'a-phone', answers.opposingParty, email, free[0].token];
    expect(
      secrets.filter((secret) => processes.some(({ output }) => output.includes(secret))),
    ).toEqual([]);
    expect(await Promise.all(survivors.map(stop))).toEqual(Array(3).fill([0, null]));
  },
);
