import { onServer, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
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
