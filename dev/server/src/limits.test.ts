import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '@evenhand/api';
import { makeWord } from '@evenhand/intake/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromNow, send } from './testing/client';
import { fixture, formOf } from './testing/contracts';
import { OVERSIZED } from './testing/oversized';
import { readEveryFile } from './testing/stored-data';
import { startTestServer } from './testing/test-server';

const MEGABYTE = Buffer.alloc(1024 ** 2, ' ');
const FORM = 'multipart/form-data; boundary=edge';
const FILE_START = '--edge\r\nContent-Disposition: form-data; name="files"; filename="a"\r\n\r\n';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.newUser();
});
afterAll(() => server.stop());

const post = (type, body, { token } = user) => ({
  method: 'POST',
  headers: { authorization: `Bearer ${token}`, 'content-type': type },
  body,
  duplex: 'half',
});

const swollenWordFile = async () => formOf([await makeWord(' '.repeat(11 * MEGABYTE.length))]);

test.each([...OVERSIZED, ['A Word file that unpacks to 11 MB', /unpacked/, swollenWordFile]])(
  '%s: refused with the limit, before anything is stored',
  async (_, limit, makeBody) => {
    const source = await makeBody();
    for (const path of ['/scans', '/papers']) {
      const { status, body } = await user.call('POST', path, source);
      expect([status, body.error?.message]).toEqual([413, expect.stringMatching(limit)]);
    }
    expect([await user.read('/scans'), readEveryFile(server)]).toEqual([[], []]);
  },
);

test.each([
  ['JSON', '/chat', 'application/json', Infinity, 2],
  ['file', '/scans', FORM, Infinity, 20],
  ['row of files', '/scans', FORM, 19, 120],
  ['form where none is taken', '/auth/verify', FORM, Infinity, 2],
])(
  'an endless %s is read no further than its limit',
  async (_, path, type, fileMegabytes, limit) => {
    let megabytes = 0;
    const stream = new ReadableStream({
      pull: (controller) => {
        // Past the limit the sender stalls, so only a refusal can end the request.
        if (megabytes > limit) return new Promise(() => {});
        if (megabytes++ % fileMegabytes === 0) controller.enqueue(Buffer.from(`\r\n${FILE_START}`));
        controller.enqueue(MEGABYTE);
      },
    });
    expect((await send(server.url + path, post(type, stream))).status).toBe(413);
  },
);

test('a slow sender hears the refusal, and keeps its connection', async () => {
  let pieces = 0;
  const stream = new ReadableStream({
    pull: async (controller) => {
      await setTimeout(40);
      if (pieces++ < 100) controller.enqueue(MEGABYTE.subarray(0, 1_000));
      else controller.close();
    },
  });
  const reply = await fetch(`${server.url}/scans`, post(FORM, stream, { token: 'ended' }));
  expect([reply.status, reply.headers.get('connection')]).toEqual([401, 'keep-alive']);
});

/** Sends this much and then stalls, until `end` cuts the form short. */
const startUpload = (sender, megabytes) => {
  let end;
  const stream = new ReadableStream({
    start: (controller) => {
      for (let sent = 0; sent < megabytes; sent++) {
        if (sent % 19 === 0) controller.enqueue(Buffer.from(`\r\n${FILE_START}`));
        controller.enqueue(MEGABYTE);
      }
      end = () => controller.close();
    },
  });
  return { end, reply: send(`${server.url}/scans`, post(FORM, stream, sender)) };
};

test.each([
  ["one user's", [0, 0]],
  ["everyone's", [0, 1, 2]],
])('%s uploads share a limit, and give their room back', async (_, whose) => {
  const senders = [user, await server.newUser(), await server.newUser()];
  const uploads = whose.map((index) => startUpload(senders[index], 100));
  const refusal = await Promise.race(uploads.map(({ reply }) => reply));
  expect(refusal).toMatchObject({ status: 429, body: { error: { code: 'too_often' } } });
  const other = await server.newUser();
  expect((await other.call('POST', '/papers', formOf([fixture('clean.docx')]))).status).toBe(200);

  for (const { end } of uploads) end();
  const replies = await Promise.all(uploads.map(({ reply }) => reply));
  expect(replies.filter(({ status }) => status !== 400)).toEqual([refusal]);
  const later = startUpload(user, 100);
  later.end();
  expect((await later.reply).status).toBe(400);
});

test.each([
  ['broken JSON', 'application/json', '{"pages": ['],
  ['no body', 'application/json', undefined],
  ['JSON of another shape', 'application/json', 'null'],
  ['plain text', 'text/plain', 'A contract'],
  ['a form that was cut short', FORM, `${FILE_START}%PDF-`],
  ['a form with no boundary', 'multipart/form-data', 'a'],
  ['a form with no files', FORM, '--edge--\r\n'],
])('%s is bad input', async (_, type, body) => {
  expect(await send(`${server.url}/scans`, post(type, body))).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_input' } },
  });
});

test.each([
  ['reviews', 300, 'POST', '/scans', { pages: [''] }],
  ['papers', 200, 'POST', '/papers', { pages: [''] }],
  ['chat', 200, 'POST', '/chat', { message: 'Hello' }],
  ['exports', 20, 'GET', '/account/export', undefined],
])('%s stop at %i, for that user alone', async (rule, tries, ...request) => {
  const busy = await server.newUser();
  await busy.call(...request);
  const key = `${rule}:${server.services.vault.digest(busy.id)}`;
  await server.query('update rate_limits set points = $1 where key = $2', tries - 1, key);
  expect((await busy.call(...request)).status).toBeLessThan(300);
  expect(await busy.call(...request)).toMatchObject({
    status: 429,
    body: { error: { code: 'too_often' } },
  });
  expect((await user.call(...request)).status).toBeLessThan(300);
});

test('an export that no ZIP file could hold is refused', async () => {
  const hoarder = await server.newUser();
  const scan = await hoarder.scan(formOf([fixture('clean.pdf')]));
  await truncate(join(server.settings.FILES_DIR, hoarder.id, scan.id, '1.pdf'), 2 ** 32);
  expect(await hoarder.call('GET', '/account/export')).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('4 GB') } },
  });
});

test('a case keeps any text up to its limits exactly, and names the field that is past one', async () => {
  const notes = `</script><img src=x> {{7*7}} =1+1 '; -- \\u0000 ../ Nguyễn 👩🏽‍⚖️\r\n`.padEnd(
    LIMITS.notesCharacters,
    '.',
  );
  const path = `/cases/${await user.saveCase({ title: 'a'.repeat(120), notes })}`;
  const saved = await user.read(path);
  expect(saved.notes).toBe(notes);

  for (const [field, value, message] of [
    ['title', 'a'.repeat(121), 'Title: Use 120 characters at most'],
    ['title', ' ', 'Enter a title'],
    ['notes', 'a'.repeat(LIMITS.notesCharacters + 1), 'Notes: Use 10,000 characters at most'],
    ['servedOn', '2027-02-30', 'Served on: Enter a real date'],
    ['type', undefined, 'Type: This is required'],
    ['role', 'judge', 'Role: Choose one of plaintiff, defendant'],
  ]) {
    const { status, body } = await user.call('PUT', path, {
      ...saved,
      [field]: value,
      updatedAt: fromNow(0),
    });
    expect([status, body.error.message]).toEqual([400, message]);
  }
  expect(await user.read(path)).toEqual(saved);
});
