import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { profileSchema, sessionSchema, type StateCode } from '@evenhand/api';
import { expect, test as base, type APIRequestContext, type Page } from '@playwright/test';
import { keepSignedIn } from './web-app';

type Fixtures = {
  /** The profile's state. Change it with `test.use({ homeState: 'OH' })`. */
  homeState: StateCode;
  /** Calls the server with no session. */
  guestApi: APIRequestContext;
  /** A new account with its profile set up. */
  user: { email: string; token: string; userId: string };
  /** Calls the server as `user`. A refusal throws. */
  api: APIRequestContext;
  /** Opens the app signed in as `user`. Call it after seeding. */
  openApp: (tab?: 'Cases' | 'Scan' | 'Assistant' | 'Account') => Promise<void>;
};

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

const apiOptions = () => ({ baseURL: process.env.E2E_API_URL, failOnStatusCode: true });

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_APP_URL,
  homeState: ['TX', { option: true }],

  guestApi: async ({ playwright }, provide) => {
    const guestApi = await playwright.request.newContext(apiOptions());
    await provide(guestApi);
    await guestApi.dispose();
  },

  user: async ({ guestApi, homeState }, provide) => {
    const email = newEmail();
    const login = await guestApi.post('/dev/logins', { data: { email } });
    const { token } = sessionSchema.parse(await login.json());
    const profile = await guestApi.put('/profile', {
      headers: bearer(token),
      data: { displayName: 'Ana Reyes', state: homeState },
    });
    await provide({ email, token, userId: profileSchema.parse(await profile.json()).userId });
  },

  api: async ({ playwright, user }, provide) => {
    const api = await playwright.request.newContext({
      ...apiOptions(),
      extraHTTPHeaders: bearer(user.token),
    });
    await provide(api);
    await api.dispose();
  },

  openApp: async ({ page, user }, provide) => {
    await keepSignedIn(page, user);
    await provide(async (tab = 'Cases') => {
      await page.goto('/');
      await page.getByRole('tab', { name: tab, exact: true }).click();
    });
  },
});

export const expectAccessible = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
  expect(serious).toEqual([]);
};

export { expect };
