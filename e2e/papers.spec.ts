import { answerDialog, onServer, seedCase, seedDeadline, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectPresentable } from './support/presentable';
import { blankPhoto, button, contractFile, paperFile, pick } from './support/scanning';

const readPapers = async (page, file) => {
  await button(page, /^Got court papers/).click();
  await pick(page, 'PDF', file);
  await button(page, 'Read my papers').click();
};

test.beforeEach(({ openApp }) => openApp('Scan'));

test('a summons is read for free, and its fields are confirmed in a new case', async ({
  page,
  api,
}) => {
  await readPapers(page, await paperFile('tx-justice-debt-claim'));
  await expect(page.getByRole('heading', { name: 'A court summons' })).toBeVisible();
  for (const field of [
    'Justice Court',
    '264100318877',
    'Bluestem Portfolio Partners',
    '$2,918.64',
  ]) {
    await expect(shown(page, field)).toBeVisible();
  }
  await expectAccessible(page);

  await button(page, 'Confirm the details').click();
  await expect(page.getByRole('textbox', { name: 'Case number' })).toHaveValue('264100318877');
  expect(await onServer(api, '/scans')()).toEqual([]);
});

test('a default paper sent to Scan points to the clerk, with no score, deadline or charge', async ({
  page,
  api,
}) => {
  await pick(page, 'PDF', await paperFile('default-ca-request-for-entry'));
  await button(page, 'Analyze').click();
  await expect(page.getByRole('alert')).toContainText('call the court clerk and legal aid today');
  await expect(button(page, 'Find free legal aid')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Risk score/ })).toBeHidden();
  expect(await onServer(api, '/deadlines')()).toEqual([]);

  await button(page, 'Back').click();
  await expect(shown(page, '0 of 3')).toBeVisible();
});

test('pages added after a reading are not discarded without a question', async ({ page }) => {
  await readPapers(page, await paperFile('letter-validation-notice'));
  await expect(button(page, 'Start a case')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Remove this file').click();
  await pick(page, 'Photos', blankPhoto('page.svg', 300));
  await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard changes?');
});

test('a contract among the papers goes on to Scan without being picked again', async ({ page }) => {
  await readPapers(page, contractFile('clean.pdf'));
  await button(page, 'Scan this contract').click();
  await button(page, 'Analyze').click();
  await expect(page.getByRole('group', { name: 'Renews automatically' })).toBeVisible();
});

test('a summons scanned inside a case fills in that case, and keeps what was typed', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api, { opposingParty: 'The card company' });
  await openApp();
  await button(page, /^Card suit/).click();
  await page.getByRole('tab', { name: 'Scans' }).click();
  await button(page, 'Scan a contract').click();
  await pick(page, 'PDF', await paperFile('tx-justice-debt-claim'));
  await button(page, 'Analyze').click();
  await button(page, 'Fill in this case').click();
  await expect(
    page.getByRole('checkbox', { name: /Bluestem.*The card company/ }),
  ).not.toBeChecked();
  await expectPresentable(page, 'Fill in your case');

  await button(page, 'Save to case').click();
  await page.getByLabel('Served on').fill('2024-01-04');
  await button(page, 'Save').click();
  await expect.poll(onServer(api, '/cases')).toMatchObject([
    {
      title: 'Card suit',
      opposingParty: 'The card company',
      caseNumber: '264100318877',
      court: 'justice',
      servedOn: '2024-01-04',
    },
  ]);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Cases' })).toBeVisible();
});

test('a paper with the number of a case moves its deadline only after asking', async ({
  page,
  api,
  openApp,
}) => {
  const dueAt = '2027-01-20T21:00:00.000Z';
  const facts = {
    state: 'FL',
    court: 'small_claims',
    caseNumber: '2026 SC 051263 O',
    appearOn: '2027-01-20',
  };
  const caseId = await seedCase(api, facts);
  await seedDeadline(api, { caseId, title: 'Go to court', dueAt, followsCase: true });
  await openApp('Scan');
  await readPapers(page, await paperFile('fl-small-claims-pretrial'));
  await button(page, 'Fill in this case').click();
  await expect(shown(page, 'Stays on Wed, Jan 20')).toBeVisible();

  await page.getByRole('checkbox', { name: /^Date on the papers/ }).click();
  await button(page, 'Save to case').click();
  await expect(page.getByRole('dialog')).toContainText(/from Wed, Jan 20.* to Wed, Jan 27/);
  await answerDialog(page, 'Go back');
  expect(await onServer(api, '/cases')()).toMatchObject([facts]);

  await button(page, 'Save to case').click();
  await answerDialog(page, 'Change');
  await expect(page.getByRole('heading', { name: 'Card suit' })).toBeVisible();
  await expect
    .poll(onServer(api, '/deadlines'))
    .toMatchObject([{ dueAt: expect.stringMatching(/^2027-01-27/) }]);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Scan', exact: true })).toBeVisible();
});
