import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { checkAnswers, findVersion, readGiven, templateOf } from '@evenhand/law';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LONG_STATEMENT, newAuthor, NUMBERED_WORDS } from './testing/document-author';
import { startTestServer } from './testing/test-server';

const version = findVersion('small_claims_ca');
const template = templateOf({ templateCode: version.code, state: 'CA' });
const { form } = version.write(
  readGiven(checkAnswers(template, version.examples.usual, '2027-01-07').answers),
);

/** Has the court's names for the fields that the usual example fills, and none of its design. */
const buildStandIn = async () => {
  const blank = await PDFDocument.create();
  const page = blank.addPage([612, 792]);
  const fields = blank.getForm();
  page.drawText('A stand-in for the form of the court', { x: 72, y: 750, size: 12 });
  let y = 740;
  const place = (width, height) => ({ x: 72, y: (y -= height + 3), width, height, borderWidth: 0 });
  for (const { field } of form.entries)
    fields
      .createTextField(field)
      .addToPage(
        page,
        field.includes('FillField')
          ? place(460, 55)
          : place(300, field.includes('CourtInfo') ? 28 : 12),
      );
  for (const name of new Set([
    ...form.ticks,
    ...form.entries.flatMap((entry) => entry.tickIfContinued ?? []),
  ]))
    fields.createCheckBox(name).addToPage(page, place(9, 9));
  for (const name of ['Print', 'Save', 'Reset'])
    fields.createButton(`Last[0].${name}[0]`).addToPage(`${name} this form`, page, place(90, 14));
  return blank.save();
};

let folder, server;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'evenhand-forms-'));
  await writeFile(join(folder, 'sc100.pdf'), await buildStandIn());
  server = await startTestServer({ environment: { COURT_FORMS_DIR: folder } });
});
afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

test('fills the blank for a credit, and drops its buttons', async () => {
  const author = await newAuthor(server);
  expect((await author.generate(version.code)).status).toBe(402);
  await author.buy('document');
  const { body: claim } = await author.generate(version.code, {
    answers: { opposingParty: 'Nguyễn Thị Hằng' },
  });
  expect(claim).toMatchObject({ title: "Plaintiff's Claim (form SC-100)", paid: true });
  const text = await author.textOf(claim);
  expect(text).toMatch(/stand-in.*Jordan Reyes.*Nguyễn Thị Hằng.*2,400.*October 31, 2026/);
  expect(text).not.toMatch(/this form|attachment|worksheet/i);
});

test('what is too long for its box goes on an attachment, with each word once', async () => {
  const author = await newAuthor(server);
  await author.buy('document');
  const opposingParty = 'Harbor View Residential Holdings and Management '.repeat(3).trim();
  const text = await author.textOf(
    (await author.generate(version.code, { answers: { reason: LONG_STATEMENT, opposingParty } }))
      .body,
  );
  expect(text.match(/word\d+/g)).toEqual(NUMBERED_WORDS);
  expect(text).toMatch(/word6 .*Continued on the attachment.*SC-100, Item 3.*word400/);
  expect(text).toContain(opposingParty);
  expect(text).toMatch(/Attachment to form SC-100\. Case number: .*Plaintiff: Jordan Reyes/);
});

test('a blank that lacks a needed field fails, and costs nothing', async () => {
  const author = await newAuthor(server);
  await author.buy('document');
  const { body } = await author.generate(version.code, { answers: version.examples.unusual });
  expect(body.error.code).toBe('document_failed');
  expect(await author.credits()).toBe(1);
});
