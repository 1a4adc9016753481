import { press, seedCase } from './support/cases';
import { buyCredit, openDocuments, seedDocument } from './support/documents';
import { expect, expectAccessible, test } from './support/fixtures';

const checkOut = async (page, offer, decision) => {
  await page.getByRole('radio', { name: offer }).click();
  await page.getByRole('button', { name: / for \$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: decision }).click();
};

const entitlementOf = async (api) => (await api.get('/entitlement')).json();

test.beforeEach(async ({ page, openApp }) => {
  await openApp('Account');
  await page.getByRole('button', { name: 'Get Pro or a document credit' }).click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('the Paywall states the cap, and buying Pro closes it', async ({ page, api }) => {
  await expect(page.getByText('Up to 100 scans a month')).toBeVisible();
  await expect(page.getByText('Scans need Pro, not a document credit')).toBeVisible();
  await expectAccessible(page);

  await checkOut(page, 'a year', 'Succeed');
  await expect(page.getByText('Pro plan', { exact: true })).toBeVisible();
  expect(await entitlementOf(api)).toMatchObject({ pro: true });
});

test('each single document adds one credit', async ({ page }) => {
  await checkOut(page, 'One final document', 'Succeed');
  await expect(page.getByLabel('Document credits: 1')).toBeVisible();
  await page.getByRole('button', { name: 'Get Pro or a document credit' }).click();
  await checkOut(page, 'One final document', 'Succeed');
  await expect(page.getByLabel('Document credits: 2')).toBeVisible();
});

test('a payment that arrives late is not asked for twice', async ({ page, api, openApp }) => {
  await seedDocument(api, { caseId: await seedCase(api), templateCode: 'answer_tx' });
  await openApp();
  await openDocuments(page);
  await press(page, /^Defendant's Original Answer/);
  await press(page, /final/);
  await expect(page.getByRole('radio', { name: 'Single document' })).toBeChecked();

  await buyCredit(api);
  await press(page, /^Buy one document/);
  await expect(page.getByRole('button', { name: 'Mark filed' })).toBeEnabled();
  expect(await entitlementOf(api)).toMatchObject({ documentCredits: 0 });
});

test('a canceled or failed purchase says so and grants nothing', async ({ page, api }) => {
  await checkOut(page, 'a month', 'Cancel');
  await expect(page.getByText('Purchase canceled')).toBeVisible();
  await checkOut(page, 'a month', 'Fail');
  await expect(page.getByText('The payment was declined')).toBeVisible();
  expect(await entitlementOf(api)).toMatchObject({ pro: false, documentCredits: 0 });
});

test('Restore finds a plan bought elsewhere', async ({ page, api }) => {
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();

  await api.post('/dev/purchases', { data: { productId: 'pro_monthly' } });
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Pro plan', { exact: true })).toBeVisible();
});

test('Restore answers even when the prices did not load', async ({ page, openApp }) => {
  await page.route('**/billing/offers', (route) => route.abort());
  await openApp('Account');
  await page.getByRole('button', { name: 'Get Pro or a document credit' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Nothing to restore')).toBeInViewport();
});

test('buying needs a connection', async ({ page, context }) => {
  const buy = page.getByRole('button', { name: / for \$/ });
  await context.setOffline(true);
  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();
  await expect(buy).toBeDisabled();
  await context.setOffline(false);
  await expect(buy).toBeEnabled();
});
