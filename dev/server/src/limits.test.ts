import { LIMITS } from '@evenhand/api';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromNow, send } from './testing/client';
import { fixture, formOf } from './testing/contracts';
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

const post = (type, body) => ({
  method: 'POST',
  headers: { authorization: `Bearer ${user.token}`, 'content-type': type },
  body,
  duplex: 'half',
});

/** A real photo whose header claims 20,000 by 20,000 pixels. */
const vastPhoto = () => {
  const photo = fixture('photo-1.jpg');
  let segment = 2;
  while (![0xc0, 0xc2].includes(photo[segment + 1])) segment += 2 + photo.readUInt16BE(segment + 2);
  for (const side of [5, 7]) photo.writeUInt16BE(20_000, segment + side);
  return photo;
};

const swollenWordFile = async () =>
  (await JSZip.loadAsync(fixture('clean.docx')))
    .file('word/document.xml', Buffer.concat(Array(11).fill(MEGABYTE)))
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });

test.each([
  ['31 pages of text', /30 pages/, () => ({ pages: Array(31).fill('A page') })],
  ['31 files', /30 pages/, () => formOf(Array(31).fill(fixture('clean.docx')))],
  ['500 files', /30 pages/, () => formOf(Array(500).fill(Buffer.from('a')))],
  ['PDFs of over 30 pages in all', /30 pages/, () => formOf(Array(16).fill(fixture('clean.pdf')))],
  [
    'one character too many',
    /300,000/,
    () => ({ pages: ['a'.repeat(LIMITS.scanCharacters), 'a'] }),
  ],
  ['megabytes of text', /300,000/, () => ({ pages: ['a'.repeat(3_000_000)] })],
  ['one byte too many', /20 MB/, () => formOf([Buffer.alloc(LIMITS.fileBytes + 1)])],
  ['too many pixels', /megapixels/, () => formOf([vastPhoto()])],
  ['too much once unpacked', /unpacked/, async () => formOf([await swollenWordFile()])],
])('%s: refused with the limit, before anything is stored', async (_, limit, makeBody) => {
  for (const path of ['/scans', '/papers']) {
    const { status, body } = await user.call('POST', path, await makeBody());
    expect([status, body.error?.message]).toEqual([413, expect.stringMatching(limit)]);
  }
  expect([await user.read('/scans'), readEveryFile(server)]).toEqual([[], []]);
});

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
