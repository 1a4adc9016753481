import type { APIRequestContext, Page } from '@playwright/test';
import { press } from './cases';

/** Ended any sooner, a background request could sign the app out before Save is pressed. */
export const endSessionDuringSave = async (page: Page, api: APIRequestContext) => {
  await page.route('**/profile', async (route) => {
    if (route.request().method() === 'PUT') await api.post('/auth/sign-out');
    await route.continue();
  });
  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, /^Edit profile/);
  await press(page, 'Save');
};
