import { randomUUID } from 'node:crypto';
import { REMINDER_OFFSETS, type CaseInput, type DeadlineInput, type Reminder } from '@evenhand/api';
import type { APIRequestContext, Page } from '@playwright/test';

/** Thursday, January 7, 2027, at 9 a.m. in Texas. */
export const A_MORNING = new Date('2027-01-07T15:00:00Z');

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

const seed = async (api: APIRequestContext, path: string, data: object) => {
  const id = randomUUID();
  await api.put(`${path}/${id}`, { data: { ...data, updatedAt: new Date().toISOString() } });
  return id;
};

export const seedCase = (api: APIRequestContext, facts: Partial<CaseInput> = {}) =>
  seed(api, '/cases', { title: 'Card suit', type: 'debt_lawsuit', state: 'TX', ...facts });

export const seedDeadline = (api: APIRequestContext, deadline: Partial<DeadlineInput>) =>
  seed(api, '/deadlines', {
    title: 'Mail the copies',
    kind: 'filing',
    dueAt: inDays(10),
    reminderOffsets: REMINDER_OFFSETS,
    ...deadline,
  });

/** For `expect.poll`. */
export const onServer = (api: APIRequestContext, path: string) => async (): Promise<unknown> =>
  (await api.get(path)).json();

/** For `expect.poll`. */
export const remindersOn = (page: Page) => () => page.evaluate<Reminder[]>('fakePush.scheduled');

const named = (page: Page, role: 'button' | 'radio', name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });

export const press = (page: Page, name: string | RegExp) => named(page, 'button', name).click();

export const choose = (page: Page, name: string | RegExp) => named(page, 'radio', name).click();

export const answerDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Leaves out the screens underneath, which stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
