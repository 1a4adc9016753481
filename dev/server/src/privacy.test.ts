import { readdirSync } from 'node:fs';
import { clearExpired } from '@evenhand/server/jobs/clear-expired';
import { cancelJobs, queueJobs } from '@evenhand/server/jobs/queue';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { fromNow } from './testing/client';
import { fixture } from './testing/contracts';
import { newFullAccount, TYPED } from './testing/full-account';
import { readEveryFile, readEveryTable, textsIn } from './testing/stored-data';
import { startTestServer } from './testing/test-server';

const OF_NO_USER =
  /migrations$|key_proofs|account_numbers|_private_(tasks|job_queues|known_crontabs)/;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Whatever stored names the account, or a record that does, or is keyed by its address. */
const trace = async ({ id, email }) => {
  const tables = await readEveryTable(server);
  const records = Object.values(tables)
    .flat()
    .filter((row) => row.user_id === id && row.id);
  const marks = [
    id,
    email,
    ...[id, email].map(server.services.vault.digest),
    ...records.map((row) => row.id),
  ];
  return () => walkFor(marks);
};

const walkFor = async (marks) => {
  await server.whenIdle();
  const isMarked = (value) =>
    textsIn(value).some((text) => marks.some((mark) => text.includes(mark)));
  const rows = Object.entries(await readEveryTable(server)).flatMap(([table, all]) =>
    all.filter(isMarked).map((row) => ({ table, row })),
  );
  return { rows, files: readEveryFile(server).filter(isMarked) };
};

const NOTHING = { rows: [], files: [] };

test('a full account has a row in every table that can hold one', async () => {
  const { rows, files } = await (await trace(await newFullAccount(server)))();
  const tables = Object.keys(await readEveryTable(server)).filter((name) => !OF_NO_USER.test(name));
  expect(new Set(rows.map(({ table }) => table))).toEqual(new Set(tables));
  expect(files).toHaveLength(2);
});

test('no table, file or log line shows contract text, answers, chat, a code or a token', async () => {
  const account = await newFullAccount(server);
  // A database error quotes the values of its query.
  await server.query(`alter table users add constraint refuses check (email not like 'zanzibar%')`);
  expect((await server.call('POST', '/dev/logins', { email: `${TYPED}@example.com` })).status).toBe(
    500,
  );
  await account.call('GET', `/cases/${TYPED}?token=${account.token}`);

  const answers = textsIn(account.documentRequest.answers).filter((text) => /[a-z] \w/.test(text));
  const secrets = [
    TYPED,
    'zanzibar',
    'Quillbrook',
    'twelve-month',
    'garnish',
    'word/document',
    '%PDF-',
    account.token,
    ...answers,
  ];
  expect(await walkFor(secrets)).toEqual(NOTHING);
  expect(textsIn(await readEveryTable(server))).not.toContain(account.code);

  const logged = server.logLines.flatMap((line) => textsIn(JSON.parse(line))).join('\n');
  expect(logged).toContain('request failed');
  expect(
    [...secrets, account.email, account.code].filter((secret) => logged.includes(secret)),
  ).toEqual([]);

  const headers = { authorization: `Bearer ${account.token}` };
  const reply = await fetch(`${server.url}/scans/${account.textScan.id}/text`, { headers });
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test('the export holds every value and file that the walk finds, under names of our own', async () => {
  const account = await newFullAccount(server);
  const answers = { ...account.documentRequest.answers, opposingParty: `${TYPED} Collections LLC` };
  await account.call('POST', '/documents', { ...account.documentRequest, answers });
  await account.buy('pro_monthly');
  await account.scan();
  const { vault } = server.services;
  const { rows, files } = await (await trace(account))();
  const entries = (await JSZip.loadAsync(await account.read('/account/export'))).file(/./);
  const contents = await Promise.all(entries.map((entry) => entry.async('nodebuffer')));
  const exported = new Set(
    contents
      .filter((_, index) => entries[index].name.endsWith('.json'))
      .flatMap((json) => textsIn(JSON.parse(json))),
  );

  const isBookkeeping =
    /_private_jobs|rate_limits|sign_in_codes|_hash$|scans\.(file_refs|allowance)$/;
  const leftOut = rows
    .flatMap(({ table, row }) =>
      Object.entries(row).map(([column, value]) => [`${table}.${column}`, value]),
    )
    .filter(([column]) => !isBookkeeping.test(column))
    .flatMap(([column, value]) =>
      textsIn(Buffer.isBuffer(value) ? vault.open(value) : value)
        .filter((text) => !exported.has(text))
        .map((text) => `${column}: ${text}`),
    );
  expect(leftOut).toEqual([]);
  expect(
    files.filter(({ bytes }) => !contents.some((content) => content.equals(vault.decrypt(bytes)))),
  ).toEqual([]);
  expect(contents.some((content) => content.equals(fixture('clean.docx')))).toBe(true);
  expect(
    entries.filter(
      ({ unsafeOriginalName }) => !/^[a-z\d/_-]+\.(json|pdf|docx)$/.test(unsafeOriginalName),
    ),
  ).toEqual([]);
});

test('an export that cannot read a file breaks off, and does not pass for whole', async () => {
  const account = await newFullAccount(server);
  await server.services.files.removeFolder(`${account.id}/${account.caseId}`);
  vi.spyOn(console, 'error').mockReturnValueOnce();
  await expect(account.read('/account/export')).rejects.toThrow();
});

test('deleting a case leaves only the note that it was deleted', async () => {
  const { call, read, caseId, deadlineId, prepEntryId, textScan, upload, documentRequest } =
    await newFullAccount(server);
  await call('DELETE', `/cases/${caseId}`);
  await expect
    .poll(() => walkFor([caseId, deadlineId, prepEntryId, textScan.id, documentRequest.id]))
    .toMatchObject({ rows: [{ table: 'public.tombstones' }], files: [] });
  expect(await read('/scans')).toMatchObject([{ id: upload.id }]);
  expect(await read('/chat')).toHaveLength(2);
});

test("deletion hides an account at once, and the purge leaves nothing of it and all of others'", async () => {
  const [leaving, staying] = [await newFullAccount(server), await newFullAccount(server)];
  const tablet = await server.newUser(leaving.email);
  const [findLeaving, findStaying] = [await trace(leaving), await trace(staying)];
  const kept = await findStaying();

  await leaving.call('POST', '/scans', { pages: [fixture('contract.txt').toString()] });
  expect((await leaving.call('DELETE', '/account')).status).toBe(204);
  expect((await tablet.call('GET', '/cases')).status).toBe(401);
  await expect.poll(findLeaving).toEqual(NOTHING);
  expect(readdirSync(server.settings.FILES_DIR)).not.toContain(leaving.id);
  expect(await findStaying()).toEqual(kept);

  const returning = await server.newUser(leaving.email);
  expect([returning.id === leaving.id, await returning.read('/cases')]).toEqual([false, []]);
});

test("a job that ran out of attempts is done after all, and a dead worker's canceled one is dropped", async () => {
  const { db } = server.services;
  const { id } = await server.newUser();
  const jobs = [{ id, at: new Date(fromNow(60)) }];
  const setJobs = (columns) =>
    server.query(`update graphile_worker._private_jobs set ${columns} where key like $1`, `%${id}`);
  await queueJobs(db, 'remove_folder', jobs);
  await setJobs(`locked_at = now(), locked_by = 'dead'`);
  await cancelJobs(db, 'remove_folder', jobs);
  await server.query(`select graphile_worker.force_unlock_workers('{dead}')`);
  await queueJobs(db, 'purge_account', jobs);
  await setJobs('attempts = max_attempts, run_at = now()');

  await clearExpired(server.services);
  await expect.poll(() => walkFor([id])).toEqual(NOTHING);
});
