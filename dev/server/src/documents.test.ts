import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { documentSchema } from '@evenhand/api';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { findVersion, TEMPLATE_VERSIONS } from '../../../packages/law/src/templates/versions';
import { LONG_STATEMENT, newAuthor, NUMBERED_WORDS } from './testing/document-author';
import { startTestServer } from './testing/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const withCredits = async (count, caseFields) => {
  const author = await newAuthor(server, caseFields);
  for (let bought = 0; bought < count; bought++) await author.buy('document');
  return author;
};

const regenerate = (author, { id, answers }, changes) =>
  author.call(
    'POST',
    `/documents/${id}/regenerate`,
    changes && { answers: { ...answers, ...changes } },
  );

const isStored = ({ pdfRef }) => existsSync(join(server.settings.FILES_DIR, pdfRef));

test('in Ohio, answers are disabled with a note and the letters remain', async () => {
  const author = await withCredits(1, { type: 'debt_lawsuit', state: 'OH' });
  const { body: templates } = await author.call('GET', '/templates?state=OH');
  const disabled = { available: false, note: expect.stringContaining('Not available in Ohio') };
  expect(templates.filter(({ kind }) => kind === 'answer')).toMatchObject(Array(6).fill(disabled));
  expect(templates.filter(({ available }) => available).map(({ code }) => code)).toEqual([
    'small_claims_general',
    'demand_letter',
    'validation_letter',
    'prep_pack',
  ]);
  expect((await author.generate('answer_tx')).status).toBe(422);
  expect((await author.generate('validation_letter')).status).toBe(200);
});

test('a final takes one credit, and regenerating takes none', async () => {
  const author = await withCredits(1);
  const letter = documentSchema.parse((await author.generate('demand_letter')).body);
  expect(letter).toMatchObject({ status: 'final', paid: true, purchaseId: expect.any(String) });
  expect(await author.credits()).toBe(0);

  const { body: again } = await regenerate(author, letter);
  expect(again).toMatchObject({
    status: 'final',
    purchaseId: letter.purchaseId,
    templateVersion: 1,
  });
  expect(await author.credits()).toBe(0);
  await expect.poll(() => [letter, again].map(isStored)).toEqual([false, true]);
});

test('regenerating takes only the corrections, or a whole new set of answers', async () => {
  const author = await withCredits(1);
  const { body: letter } = await author.generate('demand_letter');
  const answersAfter = async (answers) =>
    (await author.call('POST', `/documents/${letter.id}/regenerate`, { answers })).body.answers;
  const { details, ...others } = letter.answers;
  expect(await answersAfter(null)).toEqual(letter.answers);
  expect(await answersAfter({})).toEqual(letter.answers);
  expect(await answersAfter({ amount: '99' })).toEqual({ ...others, details, amount: '$99' });
  expect(await answersAfter(others)).toEqual(others);
});

test('a document keeps the version that made it after a newer one is released', async () => {
  const author = await withCredits(3);
  const { body: final } = await author.generate('demand_letter');
  const { body: draft } = await author.generate('demand_letter', { final: false });
  const wording = await author.textOf(final);

  const first = findVersion('demand_letter');
  const papers = [{ footer: '', blocks: [{ type: 'paragraph', text: LONG_STATEMENT }] }];
  TEMPLATE_VERSIONS.push({
    ...first,
    version: first.version + 1,
    steps: (state) => first.steps(state).filter(({ key }) => key === 'recipient'),
    write: () => ({ title: 'Reworded', format: { style: 'letter' }, papers }),
  });
  onTestFinished(() => TEMPLATE_VERSIONS.pop());

  const { body: newer } = await author.generate('demand_letter');
  expect(newer).toMatchObject({ templateVersion: first.version + 1, title: 'Reworded' });
  for (const { body } of [
    await regenerate(author, final),
    await author.generate('demand_letter', {
      id: draft.id,
      templateVersion: newer.templateVersion,
    }),
  ]) {
    expect(body).toMatchObject({ templateVersion: first.version, answers: final.answers });
    expect(await author.textOf(body)).toBe(wording);
  }
});

test('a draft is free and watermarked, and the same ID turns it into the final', async () => {
  const author = await newAuthor(server);
  const { body: draft } = await author.generate('demand_letter', { final: false });
  const { id } = draft;
  expect((await author.generate('demand_letter', { id })).status).toBe(402);
  expect((await author.call('PATCH', `/documents/${id}`, { status: 'final' })).status).toBe(422);
  expect((await regenerate(author, draft)).body).toMatchObject({ status: 'draft', paid: false });
  expect(await author.textOf(draft)).toContain('DRAFT');

  await author.buy('document');
  const { body: final } = await author.generate('demand_letter', { id });
  await author.generate('demand_letter', { id, final: false });
  expect((await author.call('GET', `/documents?caseId=${author.caseId}`)).body).toEqual([final]);
  expect(await author.textOf(final)).not.toContain('DRAFT');
});

test('four finals at once with one credit give one document', async () => {
  const author = await withCredits(1);
  const replies = await Promise.all([1, 2, 3, 4].map(() => author.generate('demand_letter')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 402, 402, 402]);
  expect((await author.call('GET', '/documents')).body).toHaveLength(1);
  expect(await author.credits()).toBe(0);
});

test('repeats of one request pay once, and a late draft never marks the final', async () => {
  const author = await withCredits(2);
  const id = randomUUID();
  const replies = await Promise.all(
    [true, true, true, false].map((final) => author.generate('demand_letter', { id, final })),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await author.credits()).toBe(1);
  expect(await author.textOf({ id })).not.toContain('DRAFT');
});

test('Pro spends no credit', async () => {
  const author = await withCredits(1);
  await author.buy('pro_monthly');
  expect((await author.generate('prep_pack')).body).toMatchObject({ paid: true, purchaseId: null });
  expect(await author.credits()).toBe(1);
});

test.each([
  ['printer', 'print'],
  ['files', 'put'],
])('nothing is charged or saved when %s.%s fails', async (service, method) => {
  const author = await withCredits(1);
  vi.spyOn(server.services[service], method).mockRejectedValueOnce(new Error('Out of order'));
  expect((await author.generate('demand_letter')).status).toBe(500);
  expect(await author.credits()).toBe(1);
  expect((await author.call('GET', '/documents')).body).toEqual([]);
});

test('corrections stay paid, but another case, template or party needs a new document', async () => {
  const author = await withCredits(1);
  const { body: letter } = await author.generate('demand_letter');
  const { id } = letter;
  const corrected = await regenerate(author, letter, {
    amount: '1200.5',
    opposingParty: 'Harbour View, L.L.C.',
  });
  expect(corrected.body).toMatchObject({ status: 'final', paid: true });
  const refused = [
    await regenerate(author, letter, { opposingParty: 'Summit Roofing' }),
    await author.generate('validation_letter', { id }),
    await author.generate('demand_letter', { id, caseId: await author.saveCase() }),
  ];
  expect(refused.map(({ body }) => body.error.code)).toEqual(Array(3).fill('new_document_needed'));
  expect(await author.textOf(letter)).toMatch(/Harbour View.*\$1,200\.50/);
});

test('a filed document changes only after it is marked as not filed', async () => {
  const author = await withCredits(1);
  const { body: answer } = await author.generate('answer_ca');
  const mark = (status) => author.call('PATCH', `/documents/${answer.id}`, { status });
  await mark('filed');
  expect((await regenerate(author, answer)).body.status).toBe('filed');
  expect((await regenerate(author, answer, { county: 'Marin' })).status).toBe(422);
  await mark('final');
  expect((await regenerate(author, answer, { county: 'Marin' })).body.answers.county).toBe('Marin');
});

test('an answer still regenerates after its case moves to another state', async () => {
  const author = await withCredits(1);
  const { body: answer } = await author.generate('answer_ca');
  await author.saveCase({ state: 'OH' }, author.caseId);
  expect((await regenerate(author, answer)).body).toMatchObject({ state: 'CA', status: 'final' });
});

test("another user's document and case are not found", async () => {
  const [owner, stranger] = await Promise.all([withCredits(1), withCredits(1)]);
  const { body: letter } = await owner.generate('demand_letter');
  const path = `/documents/${letter.id}`;
  const replies = await Promise.all([
    stranger.call('GET', path),
    stranger.call('GET', `${path}/pdf`),
    stranger.call('PATCH', path, { status: 'filed' }),
    stranger.call('DELETE', path),
    regenerate(stranger, letter),
    stranger.generate('demand_letter', { id: letter.id }),
    stranger.generate('demand_letter', { caseId: owner.caseId }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
  expect(await stranger.credits()).toBe(1);
  expect((await owner.call('GET', path)).body).toEqual(letter);
});

test('answers are sealed in the database, and the export holds them with the PDF', async () => {
  const author = await withCredits(1);
  const { id } = (await author.generate('demand_letter')).body;
  const { rows } = await server.services.db.$client.query('select * from documents where id = $1', [
    id,
  ]);
  expect(Object.values(rows[0]).join()).not.toContain('Harbor View');
  const zip = String((await author.call('GET', '/account/export')).body);
  for (const name of ['document.json', 'demand_letter.pdf'])
    expect(zip).toContain(`documents/${id}/${name}`);
});

test('deleting a document or its case removes the PDF, and a late retry brings nothing back', async () => {
  const author = await withCredits(3);
  const [first, second] = [
    (await author.generate('demand_letter')).body,
    (await author.generate('prep_pack')).body,
  ];
  await author.call('DELETE', `/documents/${first.id}`);
  expect((await author.generate('demand_letter', { id: first.id })).status).toBe(404);
  await expect.poll(() => [first, second].map(isStored)).toEqual([false, true]);
  await author.call('DELETE', `/cases/${author.caseId}`);
  await expect.poll(() => isStored(second)).toBe(false);
  expect((await author.call('GET', '/documents')).body).toEqual([]);
  expect(await author.credits()).toBe(1);
});

test.each(['CA', 'NY'])(
  'without a blank, a claim in %s is a free worksheet that says so',
  async (state) => {
    const author = await newAuthor(server, { state });
    const code = `small_claims_${state.toLowerCase()}`;
    const { body: templates } = await author.call('GET', `/templates?state=${state}`);
    expect(templates.find((template) => template.code === code).free).toBe(true);
    const { body: worksheet } = await author.generate(code, {
      answers: { reason: LONG_STATEMENT },
    });
    expect(worksheet).toMatchObject({ status: 'final', paid: false });
    const text = await author.textOf(worksheet);
    expect(text).toContain('This is not the official form');
    expect(text.match(/word\d+/g)).toEqual(NUMBERED_WORDS);
  },
);
