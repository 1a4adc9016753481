import {
  A_MORNING,
  answerDialog,
  choose,
  inDays,
  onServer,
  press,
  remindersOn,
  seedCase,
  seedDeadline,
  shown,
} from './support/cases';
import { pdfsKeptOn, seedDocument, startDocument } from './support/documents';
import { expect, expectAccessible, test } from './support/fixtures';

const startCase = async (page, type) => {
  await press(page, 'New case');
  await page.getByLabel('Title').fill('Card suit');
  await choose(page, type);
};

test('a new account starts with no cases and two ways on', async ({ page, openApp }) => {
  await openApp();
  await expect(shown(page, 'No cases yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New case' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Scan a contract');
  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
});

test('a Texas debt suit gets an estimate that follows the case until it is edited', async ({
  page,
  api,
  openApp,
}) => {
  const serveOn = async (day) => {
    await page.getByLabel('Served on').fill(day);
    await press(page, 'Save');
  };
  await page.clock.setSystemTime(A_MORNING);
  await openApp();
  await startCase(page, /^Debt lawsuit/);
  await expectAccessible(page);
  await serveOn('2026-12-26');

  await expect(page.getByRole('group', { name: 'Next step' })).toContainText(
    /4 days left.*verify with the court.*Write my answer/,
  );
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Card suit/ })).toContainText(
    'Mon, Jan 11, 2027 (estimate)',
  );
  await expectAccessible(page);

  await press(page, /^Card suit/);
  await press(page, 'Edit case');
  await serveOn('2026-12-29');
  await press(page, /^Answer due Tue, Jan 12, 2027.*Estimate/);
  await page.getByLabel('Due date').fill('2027-01-14');
  await press(page, 'Save');

  await press(page, 'Edit case');
  await serveOn('2026-12-26');
  await expect(shown(page, 'Answer due: Thu, Jan 14, 2027')).toBeVisible();
  await expect.poll(onServer(api, '/cases')).toMatchObject([{ servedOn: '2026-12-26' }]);
  await expect
    .poll(onServer(api, '/deadlines'))
    .toMatchObject([{ kind: 'answer_due', dueAt: '2027-01-14T22:00:00.000Z', estimate: false }]);
});

test('the editor names each mistake, questions a future date and guards what was typed', async ({
  page,
  api,
  openApp,
}) => {
  await page.clock.setSystemTime(A_MORNING);
  await openApp();
  await startCase(page, /^Small claims/);
  await choose(page, 'Small claims Tap to change');
  await choose(page, /^Debt lawsuit/);
  await page.getByLabel('Amount they ask for').fill('1.200,50');
  await page.getByLabel('Served on').fill('0026-12-26');
  await press(page, 'Save');
  await expect(shown(page, 'Enter an amount like 1,200.50')).toBeVisible();
  await expect(shown(page, 'Check the year')).toBeVisible();

  await page.getByLabel('Amount they ask for').fill('$1,200.50');
  await page.getByLabel('Served on').fill('2027-12-26');
  await expect(shown(page, 'That day has not come yet')).toBeVisible();
  await press(page, 'Save');
  await answerDialog(page, 'Check the date');
  await press(page, 'Back');
  await answerDialog(page, 'Keep editing');

  await page.getByLabel('Served on').fill('2026-12-26');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect.poll(onServer(api, '/deadlines')).toHaveLength(1);
  await expect
    .poll(onServer(api, '/cases'))
    .toMatchObject([{ amountCents: 120_050, servedOn: '2026-12-26' }]);
});

test("neither a stray tick nor a planned filing day ends the answer's reminders", async ({
  page,
  api,
  openApp,
}) => {
  await seedDeadline(api, { caseId: await seedCase(api), kind: 'answer_due' });
  await openApp();
  await press(page, /^Card suit/);
  await page.getByRole('checkbox', { name: /^Done/ }).click();
  await answerDialog(page, 'Not yet');

  await press(page, 'Edit case');
  await page.getByLabel('Day you filed').fill(inDays(3).slice(0, 10));
  await press(page, 'Save');
  await expect(shown(page, 'This date cannot be in the future')).toBeVisible();
  await expect.poll(remindersOn(page)).toHaveLength(3);
});

test('a contract case takes a court and a case number too', async ({ page, api, openApp }) => {
  await openApp();
  await startCase(page, /^Contract/);
  await page.getByLabel('Court name').fill('Justice Court');
  await page.getByLabel('Case number').fill('JP-42');
  await press(page, 'Save');
  await expect
    .poll(onServer(api, '/cases'))
    .toMatchObject([{ courtName: 'Justice Court', caseNumber: 'JP-42' }]);
});

test.describe('outside the six states', () => {
  test.use({ homeState: 'OH' });

  test('there is no estimate, and the date on the papers is asked for', async ({
    page,
    api,
    openApp,
  }) => {
    await page.clock.setSystemTime(A_MORNING);
    await openApp();
    await startCase(page, /^Debt lawsuit/);
    await page.getByLabel('Served on').fill('2026-12-26');
    await expect(shown(page, 'We cannot count this deadline')).toBeVisible();
    await press(page, 'Save');

    await press(page, 'Add the date on my papers');
    await page.getByLabel('Date on the papers').fill('2027-01-25');
    await press(page, 'Save');
    await expect(shown(page, '18 days left')).toBeVisible();
    await expect
      .poll(onServer(api, '/deadlines'))
      .toMatchObject([{ dueAt: expect.stringContaining('2027-01-25'), estimate: false }]);
  });
});

test('the list filters by status, and a swipe offers deletion', async ({ page, api, openApp }) => {
  await seedCase(api, { title: 'Old dispute', status: 'closed' });
  await seedCase(api);
  await openApp();
  await choose(page, /^Closed/);
  await expect(page.getByText('Card suit')).toBeHidden();

  const card = await page.getByRole('button', { name: /^Old dispute/ }).boundingBox();
  await page.mouse.move(card.x + 300, card.y + 40);
  await page.mouse.down();
  await page.mouse.move(card.x + 100, card.y + 40, { steps: 10 });
  await page.mouse.up();
  await press(page, 'Delete');
  await answerDialog(page, 'Delete');

  await press(page, 'Show all cases');
  await expect(shown(page, 'Card suit')).toBeVisible();
  await expect.poll(onServer(api, '/cases')).toMatchObject([{ title: 'Card suit' }]);
});

test('deleting a case takes its documents, deadlines and reminders with it', async ({
  page,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api);
  await seedDeadline(api, { caseId });
  await seedDocument(api, { caseId, templateCode: 'validation_letter' });
  await openApp();
  await startDocument(page, /^Demand letter/);
  await choose(page, 'A refund');
  await press(page, 'Back');
  await expect(shown(page, /validation letter/i)).toBeVisible();
  await expect.poll(pdfsKeptOn(page)).toBe(1);
  await expect.poll(remindersOn(page)).toHaveLength(3);
  await expect.poll(onServer(api, '/reminders')).toHaveLength(3);

  await press(page, 'Delete case');
  await answerDialog(page, 'Delete');

  await expect(shown(page, 'No cases yet')).toBeVisible();
  await expect.poll(remindersOn(page)).toEqual([]);
  await expect.poll(pdfsKeptOn(page)).toBe(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(caseId);
  for (const path of ['/cases', '/documents', '/deadlines', '/reminders'])
    await expect.poll(onServer(api, path)).toEqual([]);
});
