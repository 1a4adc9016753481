import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttp } from '@evenhand/mobile/src/services/api/http';
import { createRecordsApi } from '@evenhand/mobile/src/services/api/recordsApi';
import { createSync } from '@evenhand/mobile/src/services/sync/createSync';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createScratchDatabase, query } from './databases';
import { sessionOf } from './testing/client';
import { fixture } from './testing/contracts';
import { startTestServer } from './testing/test-server';

const FOLDER = new URL('../fixtures/first-release/', import.meta.url);
const FILES_DIR = mkdtempSync(join(tmpdir(), 'evenhand-files-'));
const readKept = (name) => readFileSync(new URL(name, FOLDER), 'utf8');
const { encryptionKeys, token, waitingScanId, replies } = JSON.parse(readKept('account.json'));

let database, server, user;
beforeAll(async () => {
  vi.stubEnv('no_proxy', '*');
  database = await createScratchDatabase();
  await query(database.url, readKept('database.sql'));
  cpSync(new URL('files', FOLDER), FILES_DIR, { recursive: true });
  const environment = { FILES_DIR, ENCRYPTION_KEYS: encryptionKeys };
  server = await startTestServer({ databaseUrl: database.url, environment });
  user = sessionOf(server.url, token);
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
  rmSync(FILES_DIR, { recursive: true });
});

test.each(Object.keys(replies))('%s reads as it did, in the same session', async (path) => {
  expect(await user.read(path)).toMatchObject(replies[path]);
});

test('its upload and its PDF open', async () => {
  expect((await user.read('/account/export')).includes(fixture('clean.docx'))).toBe(true);
  const [{ id, answers }] = replies['/documents'];
  const pages = await server.services.intake.read([await user.read(`/documents/${id}/pdf`)]);
  expect(pages[0]).toContain(answers.opposingParty);
});

test('its paid document regenerates at no charge', async () => {
  const [{ pdfRef, updatedAt, ...document }] = replies['/documents'];
  expect((await user.call('POST', `/documents/${document.id}/regenerate`)).body).toMatchObject(
    document,
  );
  expect(await user.read('/entitlement')).toMatchObject(replies['/entitlement']);
});

test('the scan that was waiting in its job queue is reviewed', async () => {
  expect((await user.whenEnded(waitingScanId)).status).toBe('done');
});

test('the edits that were waiting on its phone are sent', async () => {
  const disk = new Map(Object.entries(JSON.parse(readKept('phone-storage.json'))));
  const sync = createSync({
    api: createRecordsApi(createHttp({ baseUrl: server.url, getToken: () => token })),
    storage: {
      getItem: async (key) => disk.get(key),
      setItem: (key, value) => disk.set(key, value),
    },
  });
  await sync.refresh();
  expect(sync.store.getState()).toMatchObject({ queue: [], refusals: [] });
  expect(await user.read('/cases')).toMatchObject([{ notes: 'Edited offline' }]);
  expect(await user.read('/deadlines')).toMatchObject([
    ...replies['/deadlines'],
    { title: 'Added offline' },
  ]);
  expect(await user.read('/prep-entries')).toEqual([]);
});
