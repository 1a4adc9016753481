import { onServer, seedCase, shown } from './support/cases';
import { test as base, expect, expectAccessible } from './support/fixtures';
import { button, LEASE, leaseWith, pdfOf, pick, review } from './support/scanning';

const test = base.extend({
  permissions: [['clipboard-read', 'clipboard-write'], {}],
  openReviewOf: async ({ page, api, openApp }, provide) => {
    await provide(async (...pages) => {
      const scan = await review(api, 'Birch Row lease', pages);
      await openApp('Scan');
      await button(page, /^Birch Row lease/).click();
      return scan;
    });
  },
});

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
const card = (page, name) => page.getByRole('group', { name });

test('a result leads to a shared message, and then to a check of the revision', async ({
  page,
  openReviewOf,
}) => {
  const { riskScore, flags } = await openReviewOf(
    leaseWith('renewal', 'entry', 'lateFee', 'arbitration'),
  );
  await expect(page.getByRole('img', { name: `Risk score ${riskScore} out of 100` })).toBeVisible();
  await expect(shown(page, '1 more flag below')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Ask for changes').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: /arbitration/ }).click();
  const pointsLeft = flags.find(({ category }) => category === 'arbitration').severity * 4;
  await expect(
    page.getByRole('status', { name: `from ${riskScore} to ${pointsLeft}.` }),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Write the message').click();
  const editor = page.getByRole('textbox', { name: 'Message' });
  const written = await editor.inputValue();
  for (const { category, replacement } of flags)
    expect(written.includes(replacement)).toBe(category !== 'arbitration');
  await editor.fill(`${written}\n555-0100`);
  await button(page, 'Share').click();
  await expect.poll(() => clipboardOf(page)).toBe(`${written}\n555-0100`);

  await button(page, /^Check the revision/).click();
  await pick(
    page,
    'PDF',
    await pdfOf(
      'second draft.pdf',
      leaseWith('renewal', 'smallLateFee', 'arbitration', 'guarantee'),
    ),
  );
  await button(page, 'Analyze').click();
  await button(page, /^See what changed/).click();
  await expect(card(page, /^Removed: /)).toContainText('without notice');
  await expect(card(page, /^Softened: /)).toContainText(/\$200.*\$90/);
  await expect(card(page, /^New: /)).toContainText('unconditionally guarantees');
  await expect(card(page, /^Unchanged: /)).toHaveCount(2);
  await expectAccessible(page);
});

test('a flag jumps to its passage deep in a long contract, and back', async ({
  page,
  openReviewOf,
}) => {
  const housekeeping = (sheet) =>
    Array.from(
      { length: 30 },
      (_, rule) =>
        `Room ${sheet * 100 + rule} has ${'a window and '.repeat((rule * sheet) % 13)}a smoke alarm that Landlord tests each year.`,
    ).join('\n\n');
  await openReviewOf(
    leaseWith('entry'),
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(housekeeping).join('\n\n'),
    `${LEASE.renewal}\n\n${housekeeping(11)}`,
  );

  await button(card(page, 'Renews automatically'), /Read in place/).click();
  await expect(shown(page, /will automatically renew/)).toBeInViewport();
  expect(await page.getByText('smoke alarm').count()).toBeLessThan(150);
  await expectAccessible(page);

  await button(page, 'Show earlier text').click();
  await expect(shown(page, /^Room 901 /)).toBeInViewport();
  await button(page, 'Previous flagged passage').click();
  await expect(shown(page, /may enter the home/)).toBeInViewport();
  await button(page, /: They can come in/).click();
  await expect(page.getByRole('dialog')).toContainText('What to ask for');
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await expect(card(page, 'Renews automatically')).toBeInViewport();
});

test('flags are filtered, shared and shown with their points', async ({ page, openReviewOf }) => {
  const { flags } = await openReviewOf(leaseWith('renewal', 'lateFee'));
  await button(page, 'How this score was made').click();
  await expect(page.getByRole('dialog').getByText(/^\+/)).toHaveText(
    flags.map(({ severity }) => `+${severity * 4}`),
  );
  await button(page, 'Close').click();

  await page.getByRole('radio', { name: 'Hidden fee' }).click();
  await expect(card(page, 'Renews automatically')).toBeHidden();
  await expect(card(page, 'Late fee')).toContainText('The law in Texas');
  await button(page, 'Share').click();
  await expect.poll(() => clipboardOf(page)).toMatch(/late fee of \$200[^]*not legal advice/);
});

test('a clause is quoted whole on a small phone', async ({ page, openReviewOf }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openReviewOf(
    `${leaseWith()}\n\nDisputes. Any dispute between Landlord and Tenant that arises from this Lease, the home, the deposit, a repair or any charge, whether during the term or after Tenant has moved out, and whether it rests on contract, statute or any other ground, shall be decided only by final and binding arbitration.`,
  );
  const quote = shown(page, /^“Any dispute/);
  expect(await quote.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});

test('one severe clause is named beside a low score', async ({ page, openReviewOf }) => {
  await openReviewOf(leaseWith('guarantee'));
  await expect(card(page, 'Risk score')).toContainText('Low overall, 1 severe clause');
});

test('an unread page is named beside the score and in the reader', async ({
  page,
  openReviewOf,
}) => {
  await openReviewOf(leaseWith(), '');
  await expect(card(page, 'Risk score')).toContainText(
    /Low in the pages read.*1 of 2 pages read.*Page 2 could not be read/,
  );
  await button(page, 'Read the contract').click();
  await expect(shown(page, 'No flagged passages')).toBeVisible();
  await expect(shown(page, 'Page 2 could not be read')).toBeInViewport();
});

test('a fair contract has no flags, and still shows the disclaimer', async ({
  page,
  openReviewOf,
}) => {
  await openReviewOf(leaseWith());
  await expect(shown(page, 'No flagged clauses')).toBeVisible();
  await expect(shown(page, 'not a substitute for the advice of an attorney')).toBeVisible();
});

test('correcting the side and the kind reviews again at no charge', async ({
  page,
  openReviewOf,
}) => {
  await openReviewOf(leaseWith('entry'));
  await button(page, /^Change your side/).click();
  await page.getByRole('radio', { name: 'Landlord' }).click();
  await page.getByRole('radio', { name: 'Business lease' }).click();
  await button(page, 'Review again').click();
  await expect(shown(page, 'Your side: “Landlord”')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Business lease')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '1 of 3')).toBeVisible();
});

test('a renewal flag and the start date make a deadline in a new case', async ({
  page,
  api,
  openReviewOf,
}) => {
  const year = new Date().getFullYear() + 1;
  await openReviewOf(leaseWith('renewal'));
  await button(page, 'Remind me in time').click();
  await page.getByLabel('Start date').fill(`${year}-02-01`);
  await button(page, 'Save deadline').click();
  await expect(shown(page, new RegExp(`Deadline saved: .*Nov 2, ${year}`))).toBeVisible();

  await expect.poll(onServer(api, '/scans')).toMatchObject([{ caseId: expect.any(String) }]);
  const [{ caseId }] = await onServer(api, '/scans')();
  expect(await onServer(api, '/cases')()).toMatchObject([
    { id: caseId, type: 'contract', opposingParty: 'Birch Row Homes LLC' },
  ]);
  expect(await onServer(api, '/deadlines')()).toMatchObject([
    { caseId, dueAt: expect.stringContaining(`${year}-11-02`) },
  ]);
});

test('a scan is renamed and saved to a case', async ({ page, api, openReviewOf }) => {
  const caseId = await seedCase(api, { title: 'Moving house' });
  await openReviewOf(leaseWith('renewal'));

  await button(page, 'More actions').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Apartment 4');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Apartment 4' })).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Save to a case').click();
  await button(page, /^Moving house/).click();
  await expect.poll(onServer(api, '/scans')).toMatchObject([{ title: 'Apartment 4', caseId }]);
});

test('a failed move is shown beside the case that was chosen', async ({
  page,
  api,
  openReviewOf,
}) => {
  for (let number = 1; number <= 15; number++) await seedCase(api, { title: `Case ${number}` });
  const { id } = await openReviewOf(leaseWith());
  await button(page, 'More actions').click();
  await button(page, 'Save to a case').click();
  await page.route(`**/scans/${id}`, (route) => route.abort());
  await button(page, /^Case \d/)
    .nth(11)
    .click();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a scan deleted on another phone leads back to the list', async ({ page, api, openApp }) => {
  const { id } = await review(api, 'Old lease', [leaseWith()]);
  await openApp('Scan');
  await expect(button(page, /^Old lease/)).toBeVisible();
  await api.delete(`/scans/${id}`);
  await button(page, /^Old lease/).click();
  await button(page, 'Go to my scans').click();
  await expect(button(page, /^PDF/)).toBeVisible();
  await expect(button(page, /^Old lease/)).toBeHidden();
});
