import { expect, expectAccessible, newEmail, test } from './support/fixtures';
import { endSessionDuringSave } from './support/session';

const openEmailForm = async (page) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await page.getByRole('button', { name: 'Sign in with email' }).click();
};

const requestCode = async (page, email) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
};

test('the disclaimer must be accepted before signing in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('not a substitute for the advice of an attorney')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('checkbox').press('Space');
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeEnabled();
});

test('a newcomer signs in with the mailed code, sets up a profile and stays signed in', async ({
  page,
  guestApi,
}) => {
  const email = newEmail();
  await openEmailForm(page);
  await requestCode(page, 'ana@');
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await expectAccessible(page);
  await requestCode(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  const [mail] = await (await guestApi.get('/dev/mail', { params: { to: email } })).json();
  const [code] = mail.text.match(/\d{6}/);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Your name').fill('Ana Reyes');
  await page.getByRole('button', { name: /^State,/ }).click();
  await expect(page.getByRole('radio', { name: 'Full support' })).toHaveCount(6);
  await expectAccessible(page);
  await page.getByLabel('Search').fill('tx');
  await page.getByRole('radio', { name: 'Texas' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  const casesTab = page.getByRole('tab', { name: 'Cases', selected: true });
  await expect(casesTab).toBeVisible();
  await page.reload();
  await expect(casesTab).toBeVisible();
});

test('a dropped connection offers a retry at each step, and the code is not wasted', async ({
  page,
}) => {
  await openEmailForm(page);
  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await page.route('**/profile', (route) => route.abort(), { times: 1 });

  await requestCode(page, newEmail());
  await expect(page.getByText('Evenhand could not be reached')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Fill in from the outbox' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('a test login signs in with one tap', async ({ page, guestApi }) => {
  const [login] = await (await guestApi.get('/dev/logins')).json();
  await openEmailForm(page);
  await page.getByRole('button', { name: login.email }).click();
  await expect(page.getByRole('tab', { name: 'Cases' })).toBeVisible();
});

test('a session that the server has ended leads back to Welcome', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await endSessionDuringSave(page, api);
  await expect(page.getByText('Sign in with the same email')).toBeVisible();
});
