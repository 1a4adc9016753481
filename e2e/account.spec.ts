import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { expect, expectAccessible, test } from './support/fixtures';

const storedOnPhone = (page) => page.evaluate(() => JSON.stringify(localStorage));

test.beforeEach(({ openApp }) => openApp('Account'));

test('Account shows the plan and allowance, with or without the server', async ({
  page,
  user,
  openApp,
}) => {
  await expect(page.getByText('Free plan', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => storedOnPhone(page)).toContain('documentCredits');

  await page.route(/\/(profile|entitlement)$/, (route) => route.abort());
  await openApp('Account');
  await expect(page.getByText(user.email)).toBeVisible();
  await expect(page.getByText('0 of 3 free scans used').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Free scans left: 3')).toBeVisible();
  await expect(page.getByLabel('Document credits: 0')).toBeVisible();
});

test('a plan that did not load is not shown as the free plan', async ({ page, api, openApp }) => {
  await api.post('/dev/purchases', { data: { productId: 'pro_monthly' } });
  await page.addInitScript(() => localStorage.removeItem('evenhand.cache'));
  await page.route('**/entitlement', (route) => route.abort());
  await openApp('Account');
  await expect(page.getByRole('alert')).toContainText('Your plan did not load');
  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeHidden();

  await page.unroute('**/entitlement');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Evenhand Pro' }).click();
  await expect(page.getByText('To change or cancel Pro')).toBeVisible();
});

test('a profile edit is not lost without a question, and shows once saved', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('Ana María Reyes');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: /^State,/ }).click();
  await page.getByRole('radio', { name: 'Ohio' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Ana María Reyes' })).toBeVisible();
  await expect(page.getByLabel('State: OH')).toBeVisible();
});

test("the appearance follows the phone's while the app is open", async ({ page }) => {
  await expect(page.getByText('Edit profile')).toHaveCSS('color', 'rgb(15, 23, 42)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByText('Edit profile')).toHaveCSS('color', 'rgb(226, 232, 240)');
});

test('the dark appearance outlasts a restart', async ({ page, openApp }) => {
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await openApp('Account');
  await expect(page.getByText('Edit profile')).toHaveCSS('color', 'rgb(226, 232, 240)');
  await expectAccessible(page);
});

test('a sheet closes when it is pulled down far enough', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Appearance' });
  const pull = async (distance) => {
    await title.hover();
    const { x, y } = await title.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 10 });
    await page.mouse.up();
  };
  await page.getByRole('button', { name: 'Appearance' }).click();
  await pull(50);
  await expect(title).toBeVisible();
  await pull(200);
  await expect(title).toBeHidden();
});

test('a failure is shown above a sheet that was opened meanwhile', async ({ page }) => {
  const sheet = page.getByRole('dialog');
  await page.route('**/account/export', (route) => sheet.waitFor().then(() => route.abort()));
  await page.getByRole('button', { name: 'Export all data' }).click();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect(sheet.getByText('The export did not finish')).toBeVisible();
  await expect(page.getByText('The export did not finish')).toHaveCount(1);
});

test('a question too long for the window scrolls, and keeps its buttons in reach', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.setViewportSize({ width: 320, height: 280 });
  await expect(page.getByRole('heading', { name: 'Delete your account?' })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test('the app says where text goes on this server', async ({ page }) => {
  await page.getByRole('button', { name: 'What is stored and sent' }).click();
  await expect(page.getByText('Your text goes to no outside AI service')).toBeVisible();
});

test('the export is a ZIP that holds the profile', async ({ page, user }) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all data' }).click();
  const zip = await JSZip.loadAsync(await readFile(await (await download).path()));
  const records = await Promise.all(zip.file(/\.json$/).map((file) => file.async('text')));
  expect(records.join()).toContain(user.email);
});

for (const [action, confirmation] of [
  ['Sign out', 'Sign out'],
  ['Delete account', 'Delete everything'],
]) {
  test(`"${action}" ends the session and wipes the phone`, async ({ page, api, user }) => {
    await expect.poll(() => storedOnPhone(page)).toContain(user.email);
    await page.getByRole('button', { name: action }).click();
    await page.getByRole('dialog').getByRole('button', { name: confirmation }).click();

    await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
    for (const trace of Object.values(user))
      await expect.poll(() => storedOnPhone(page)).not.toContain(trace);
    expect((await api.get('/profile', { failOnStatusCode: false })).status()).toBe(401);
  });
}
