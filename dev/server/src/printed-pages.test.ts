import { PDFDocument } from '@cantoo/pdf-lib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LONG_STATEMENT, newAuthor, NUMBERED_WORDS } from './testing/document-author';
import { startTestServer } from './testing/test-server';

const STATES = ['CA', 'TX', 'NY', 'FL', 'IL', 'AZ'];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const withPro = async (caseFields) => {
  const author = await newAuthor(server, caseFields);
  await author.buy('pro_monthly');
  return author;
};

const print = async (state, code, answers) => {
  const author = await withPro({ state });
  return author.textOf((await author.generate(code.toLowerCase(), { answers })).body);
};

test('a California deposit letter gives day 21, asks for proof and names the owner and manager', async () => {
  const text = await print('CA', 'demand_letter', { amount: '2400', movedOutOn: '11/30/2026' });
  expect(text).toContain('security deposit of $2,400');
  expect(text).toContain('Day 21 was December 21, 2026');
  expect(text).toMatch(/send me [^.]*receipts[^.]*photographs/);
  expect(text).toContain('To Harbor View LLC and Bayside Management, Inc.');
});

test.each(STATES)(
  'an answer in %s prints exactly the three responses, and the name as typed',
  async (state) => {
    const text = await print(state, `answer_${state}`, {
      yourName: 'Nguyễn Thị Hằng',
      defenses: [],
    });
    expect(text).toContain('Nguyễn Thị Hằng');
    expect(text.match(/Defendant [^.]*? paragraph[\d ]*[.,]/g)).toEqual([
      'Defendant admits the allegations of paragraph 1.',
      'Defendant denies the allegations of paragraph 2.',
      expect.stringMatching(
        /^Defendant (has no|lacks|is without) (knowledge|information).* 3[.,]$/,
      ),
    ]);
    expect(text).not.toMatch(/general denial|Evenhand|\byour?\b/i);
  },
);

test('a character that cannot be printed is named, in the answers or in the case', async () => {
  const author = await withPro({ opposingParty: '大華 Market' });
  const replies = [
    await author.generate('answer_ca', { answers: { yourName: '김 Min' } }),
    await author.generate('prep_pack'),
  ];
  expect(replies.map(({ body }) => body.error.message)).toEqual([
    expect.stringContaining('"김"'),
    expect.stringContaining('"大", "華"'),
  ]);
  expect((await author.call('GET', '/documents')).body).toEqual([]);
});

test.each(['TX', 'FL', 'IL', 'AZ'])(
  'a claim in %s prints each of 400 words once',
  async (state) => {
    const text = await print(state, `small_claims_${state}`, { reason: LONG_STATEMENT });
    expect(text.match(/word\d+/g)).toEqual(NUMBERED_WORDS);
  },
);

/** Line numbers stand left of this, in points. */
const MARGIN = 90;

/** Each piece of text in a PDF, and where on its page it starts. */
const marksOf = async (pdf) =>
  (await PDFDocument.load(pdf))
    .getPages()
    .flatMap((page) => page.extractContents())
    .filter(({ kind }) => kind === 'text')
    .map((mark) => ({
      text: mark.getText().replaceAll('\0', ''),
      x: mark.x,
      y: Math.round(mark.y),
    }))
    .filter(({ text }) => text.trim());

const LONG_CAPTION = {
  yourStreet: '12845 Northwest Old Martin Luther King Junior Boulevard, Building 14, Apt. 2207',
  yourEmail: 'jordan.alexander.reyes.villanueva@students.communitycollege.example.com',
  opposingParty: 'Consolidated Receivables Acquisition and Recovery Trust, '.repeat(3),
  otherDefendants: 'Villanueva Family Landscaping and Irrigation Services, '.repeat(3),
};

test.each([
  ['CA', 28, 8, {}],
  ['CA', 28, 8, LONG_CAPTION],
  ['AZ', 24, 6, { court: 'superior' }],
  ['AZ', 24, 8, { court: 'superior', ...LONG_CAPTION }],
])(
  'an answer in %s sits on %i numbered lines, with the court on line %i (%#)',
  async (state, length, courtLine, answers) => {
    const author = await withPro({ state });
    const { body } = await author.generate(`answer_${state.toLowerCase()}`, { answers });
    const marks = await marksOf((await author.call('GET', `/documents/${body.id}/pdf`)).body);
    const numbers = marks.filter(({ x }) => x < MARGIN);
    const words = marks.filter(({ x, y }) => x > MARGIN && y >= numbers.at(-1).y);
    const lineOf = (word) => Number(numbers.find(({ y }) => y === word.y)?.text);
    const text = words.slice(words.findIndex(({ text }) => text.includes('answers')));

    expect(numbers.at(-1).text).toBe(String(length));
    expect(lineOf(words.find(({ text }) => text.includes('SUPERIOR')))).toBe(courtLine);
    expect(text.length).toBeGreaterThan(length);
    expect(text.filter((word) => !lineOf(word))).toEqual([]);
  },
);

test('a title stays on the first page, under a long caption', async () => {
  const author = await withPro({ state: 'IL' });
  const answers = { ...LONG_CAPTION, yourName: 'Jordan Alexander Reyes Villanueva '.repeat(3) };
  const [first] = await author.pagesOf((await author.generate('answer_il', { answers })).body);
  expect(first).toContain('APPEARANCE');
});

test("the prep pack has its five parts and the user's own entries", async () => {
  const author = await withPro({
    type: 'debt_lawsuit',
    state: 'TX',
    court: 'justice',
    servedOn: '2026-12-26',
  });
  const now = new Date().toISOString();
  const exhibit = {
    caseId: author.caseId,
    kind: 'exhibit',
    target: 'amount',
    text: 'Bank statement <b>May</b>',
    createdAt: now,
    updatedAt: now,
  };
  await author.call('PUT', `/prep-entries/${crypto.randomUUID()}`, exhibit);
  const text = await author.textOf((await author.generate('prep_pack')).body);
  expect(text).toMatch(
    /Responding to a debt lawsuit.*Timeline.*Checklist.*Exhibit index.*two-minute outline/,
  );
  for (const words of [
    'Mon, Jan 11, 2027',
    'Not set yet',
    exhibit.text,
    'not a substitute for the advice of an attorney',
  ])
    expect(text).toContain(words);
});

test('an answer that looks like markup or a PDF command is printed as it was typed', async () => {
  const author = await newAuthor(server);
  await author.buy('document');
  const opposingParty = '<b>Acme</b> {{x}} $& ) Tj /JS (a) %%EOF';
  const { body } = await author.generate('validation_letter', { answers: { opposingParty } });
  expect(await author.textOf(body)).toContain(opposingParty);
});
