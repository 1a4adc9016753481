import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PAGE_SIZE } from '@evenhand/api';
import { runScan } from '@evenhand/server/features/scans/run-scan';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { fromNow } from './testing/client';
import { contractOf, fixture, formOf, RENEWAL, SHORT_CONTRACT } from './testing/contracts';
import { startTestServer } from './testing/test-server';

const FIVE_FLAGS = ['arbitration', 'auto_renewal', 'hidden_fee', 'one_sided', 'personal_guarantee'];
const AS_TEXT = { pages: [SHORT_CONTRACT] };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.stop());

const used = async (user) => (await user.read('/profile')).freeScansUsed;
const hasFolder = (...path) => existsSync(join(server.settings.FILES_DIR, ...path));
const useReviewer = (user, mode) => user.call('POST', '/dev/reviewer', { mode });

const scanAtOnce = (user, count) =>
  Promise.all(
    Array.from({ length: count }, async () => {
      const { body } = await user.call('POST', '/scans', AS_TEXT);
      return body.error?.code ?? (await user.whenEnded(body.id)).status;
    }),
  ).then((endings) => endings.sort());

/** Starts a scan whose review waits for `release`. */
const startHeldScan = async (user) => {
  const { review } = server.services.reviewer;
  let release;
  const held = vi
    .spyOn(server.services.reviewer, 'review')
    .mockImplementationOnce(
      (request) => new Promise((end) => (release = () => end(review(request)))),
    );
  const { body } = await user.call('POST', '/scans', AS_TEXT);
  await expect.poll(() => release).toBeDefined();
  held.mockRestore();
  const finish = async () => {
    release();
    const itsJobs = () =>
      server.query('select from graphile_worker.jobs where key like $1', `%${body.id}`);
    await expect.poll(itsJobs).toEqual([]);
  };
  return { id: body.id, release: finish };
};

test.each(['pdf', 'docx'])(
  'clean.%s gives its five flags, in its own words',
  async (sourceType) => {
    const user = await server.newUser();
    const scan = await user.scan(formOf([fixture(`clean.${sourceType}`)]));
    expect(scan).toMatchObject({
      status: 'done',
      sourceType,
      reviewer: 'built_in',
      unreadPages: [],
    });
    expect(scan.flags.map(({ category }) => category).sort()).toEqual(FIVE_FLAGS);
    expect(scan.riskScore).toBe(scan.flags.reduce((sum, { severity }) => sum + severity * 4, 0));

    const { text } = await user.read(`/scans/${scan.id}/text`);
    for (const { quote, start, end } of scan.flags) {
      expect(text.slice(start, end).replace(/\s+/g, ' ')).toBe(quote);
    }
    expect(await used(user)).toBe(1);
  },
);

test.each([
  [415, 'unsupported_format', fixture('contract.txt')],
  [422, 'file_empty', Buffer.alloc(0)],
  [422, 'file_locked', fixture('user-password.pdf')],
  [422, 'file_damaged', fixture('clean.pdf').subarray(0, 2_000)],
])('a file refused with %i %s leaves no scan and no file', async (status, code, file) => {
  const user = await server.newUser();
  expect(await user.call('POST', '/scans', formOf([file]))).toMatchObject({
    status,
    body: { error: { code } },
  });
  expect([await user.read('/scans'), await used(user), hasFolder(user.id)]).toEqual([[], 0, false]);
});

test.each([
  ['unreadable', ' . '],
  ['not_a_contract', 'Mash the bananas, stir in the butter and bake for one hour. '.repeat(4)],
  [
    'not_english',
    'El inquilino pagará la renta el primer día de cada mes y no podrá subarrendar la vivienda. '.repeat(
      8,
    ),
  ],
  [
    'urgent_court_paper',
    'SUPERIOR COURT OF CALIFORNIA\nAcme Bank, Plaintiff, v. Ana Ruiz, Defendant\nCase No. 26CV0123\nREQUEST FOR ENTRY OF DEFAULT',
  ],
])('text that fails as %s gets no score and spends nothing', async (errorCode, page) => {
  const user = await server.newUser();
  expect(await user.scan({ pages: [page] })).toMatchObject({
    status: 'failed',
    errorCode,
    riskScore: null,
    flags: [],
  });
  expect(await used(user)).toBe(0);
});

test('eight scans at once by a free user give exactly three reviews', async () => {
  const user = await server.newUser();
  await user.buy('document');
  expect(await scanAtOnce(user, 8)).toEqual([
    ...Array(3).fill('done'),
    ...Array(5).fill('scan_allowance_used'),
  ]);
  expect(await user.read('/scans')).toHaveLength(3);
  expect(await used(user)).toBe(3);
});

test('a request sent again gives the same scan, though not to another user', async () => {
  const [user, other] = [await server.newUser(), await server.newUser()];
  const request = { ...AS_TEXT, requestId: randomUUID() };
  const [first, second] = await Promise.all([user.scan(request), user.scan(request)]);
  expect([second, await user.scan(request), await used(user)]).toEqual([first, first, 1]);
  expect((await other.scan(request)).id).not.toBe(first.id);
});

test('Pro has a hundred scans a month, and keeps its free ones', async () => {
  // The clock stands still, so that the month cannot end meanwhile.
  vi.setSystemTime(fromNow(0));
  const user = await server.newUser();
  await user.buy('pro_annual');
  await user.scan();
  await server.query('update users set pro_scans_used = 98 where id = $1', user.id);
  expect(await scanAtOnce(user, 3)).toEqual(['done', 'done', 'monthly_cap_reached']);
  expect(await scanAtOnce(user, 1)).toEqual(['monthly_cap_reached']);

  vi.setSystemTime(fromNow(31 * 1_440));
  expect(await scanAtOnce(user, 1)).toEqual(['done']);
  expect(await used(user)).toBe(0);
});

test('a failed scan spends nothing, and Retry tapped twice spends one', async () => {
  const user = await server.newUser();
  await useReviewer(user, 'failing');
  const { id, ...failed } = await user.scan(formOf([fixture('clean.docx')]));
  expect(failed).toMatchObject({ status: 'failed', errorCode: 'review_failed', riskScore: null });
  expect(await used(user)).toBe(0);

  await useReviewer(user, 'real');
  const retry = () => user.call('POST', `/scans/${id}/retry`);
  await Promise.all([retry(), retry()]);
  expect(await user.whenEnded(id)).toMatchObject({
    status: 'done',
    errorCode: null,
    errorMessage: null,
  });
  expect((await retry()).body.status).toBe('done');
  expect(await used(user)).toBe(1);
});

test('Retry needs room in the allowance', async () => {
  const user = await server.newUser();
  const failed = await user.scan({ pages: [''] });
  await scanAtOnce(user, 3);
  expect((await user.call('POST', `/scans/${failed.id}/retry`)).status).toBe(402);
  expect(await user.read(`/scans/${failed.id}`)).toEqual(failed);
});

test('a scan that two workers finish is stored and counted once', async () => {
  const user = await server.newUser();
  const { id, release } = await startHeldScan(user);
  await runScan(server.services, id);
  const first = await user.whenEnded(id);
  await release();
  expect([await user.whenEnded(id), await used(user)]).toEqual([first, 1]);
});

test('a scan that three workers have died on fails', async () => {
  const user = await server.newUser();
  const { id, release } = await startHeldScan(user);
  await server.query('update scans set attempts = 3 where id = $1', id);
  await runScan(server.services, id);
  await release();
  expect([(await user.whenEnded(id)).errorCode, await used(user)]).toEqual(['review_failed', 0]);
});

test('a scan deleted before it is done stays deleted and spends nothing', async () => {
  const user = await server.newUser();
  const { id, release } = await startHeldScan(user);
  await user.call('DELETE', `/scans/${id}`);
  await release();
  expect([await user.read('/scans'), await used(user)]).toEqual([[], 0]);
});

test('deleting a scan removes its files and gives no scan back', async () => {
  const user = await server.newUser();
  const { id } = await user.scan(formOf([fixture('clean.pdf')]));
  expect(hasFolder(user.id, id)).toBe(true);
  expect((await user.call('DELETE', `/scans/${id}`)).status).toBe(204);
  expect((await user.call('GET', `/scans/${id}`)).status).toBe(404);
  await expect.poll(() => hasFolder(user.id, id)).toBe(false);
  expect(await used(user)).toBe(1);
});

test('the side and kind can be corrected at no charge, with no scans left', async () => {
  const user = await server.newUser();
  const { id } = await user.scan(formOf([fixture('clean.docx')]));
  await scanAtOnce(user, 2);
  const correct = (choice) => user.call('PUT', `/scans/${id}/viewpoint`, choice);

  expect((await correct({ userParty: 'Nobody' })).status).toBe(400);
  await correct({ userParty: 'Club' });
  await correct({ contractKind: 'service' });
  expect(await user.read(`/scans/${id}`)).toMatchObject({
    title: 'Service contract',
    viewpoint: { userParty: 'Club', contractKind: 'service' },
  });
  expect(await used(user)).toBe(3);
});

test('a revision is compared with the earlier version, and outlives it', async () => {
  const user = await server.newUser();
  const before = await user.scan();
  const after = await user.scan({ pages: [contractOf(RENEWAL)], revisionOf: before.id });
  const { changes, ...scores } = await user.read(`/scans/${after.id}/revision`);
  expect(scores).toEqual({ scoreBefore: before.riskScore, scoreAfter: after.riskScore });
  expect(Object.fromEntries(changes.map((flag) => [flag.before.category, flag.change]))).toEqual({
    arbitration: 'removed',
    auto_renewal: 'unchanged',
  });

  await user.call('DELETE', `/scans/${before.id}`);
  expect((await user.call('GET', `/scans/${after.id}/revision`)).status).toBe(404);
  expect(await user.read(`/scans/${after.id}`)).toEqual({ ...after, revisionOf: null });
});

test("a scan takes the state given, or its case's, or the profile's, and can be moved", async () => {
  const user = await server.newUser();
  await user.call('PUT', '/profile', { displayName: 'Ana', state: 'TX' });
  const caseId = await user.saveCase({ state: 'FL' });
  const scans = await Promise.all(
    [{ caseId, state: 'ny' }, { caseId }, {}].map((options) =>
      user.scan({ ...AS_TEXT, ...options }),
    ),
  );
  expect(scans.map(({ state }) => state)).toEqual(['NY', 'FL', 'TX']);

  const change = async (fields) => (await user.call('PATCH', `/scans/${scans[2].id}`, fields)).body;
  expect(await change({ caseId, title: 'Gym' })).toMatchObject({ caseId, title: 'Gym' });
  expect(await change({ caseId: null })).toMatchObject({ caseId: null, title: 'Gym' });
  expect(await user.read(`/scans?caseId=${caseId}`)).toHaveLength(2);
});

test('pages of the list skip and repeat nothing, even among scans of one instant', async () => {
  const user = await server.newUser();
  const newest = await user.scan();
  await server.query(
    `insert into scans (id, user_id, source_type, file_refs, page_count, status, allowance, created_at)
     select gen_random_uuid(), $1, 'photos', '{}', 1, 'failed', 'free', now() - interval '1 day'
     from generate_series(1, 60)`,
    user.id,
  );
  const first = await user.read('/scans');
  const nextPage = `/scans?before=${first.at(-1).id}`;
  const second = await user.read(nextPage);
  expect([first[0].id, first.length, second.length]).toEqual([newest.id, PAGE_SIZE, 11]);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(61);

  await user.call('DELETE', `/scans/${first.at(-1).id}`);
  expect((await user.call('GET', nextPage)).status).toBe(404);
});
