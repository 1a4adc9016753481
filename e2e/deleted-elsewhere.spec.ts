import { answerDialog, press, remindersOn, seedCase, seedDeadline, shown } from './support/cases';
import { seedDocument } from './support/documents';
import { expect, test } from './support/fixtures';

const EVERYTHING = { records: true, event: true, reminders: 3, pdfs: 1 };
const NOTHING = { records: false, event: false, reminders: 0, pdfs: 0 };

const heldOn = (page) => async () => ({
  reminders: (await remindersOn(page)()).length,
  ...(await page.evaluate(async () => ({
    records: /Card suit|Ana Reyes/.test(JSON.stringify(localStorage)),
    event: /Mail the copies/.test(localStorage['dev.calendar']),
    pdfs: (await (await caches.open('evenhand.pdfs')).keys()).length,
  }))),
});

const comeToTheFront = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

test.beforeEach(async ({ page, api, openApp }) => {
  const caseId = await seedCase(api);
  await seedDeadline(api, { caseId });
  await seedDocument(api, { caseId, templateCode: 'demand_letter' });
  await openApp();
  await press(page, /^Card suit/);
  await press(page, /^Mail the copies/);
  await page.getByRole('switch', { name: 'Add to calendar' }).click();
  await answerDialog(page, 'Allow');
  await press(page, 'Save');
  await expect.poll(heldOn(page)).toEqual(EVERYTHING);
});

test('an account deleted on another phone leaves nothing on this one', async ({ page, api }) => {
  await api.delete('/account');
  await expect.poll(() => comeToTheFront(page).then(heldOn(page))).toEqual(NOTHING);
  await expect(shown(page, 'Sign in with email')).toBeVisible();
  await expect(shown(page, 'Your session has ended')).toBeHidden();
});

test('an ended session keeps everything, until its account is deleted', async ({
  page,
  api,
  guestApi,
  user,
}) => {
  await api.post('/auth/sign-out');
  const notice = shown(page, 'Your session has ended');
  await expect.poll(() => comeToTheFront(page).then(() => notice.isVisible())).toBe(true);
  expect(await heldOn(page)()).toEqual(EVERYTHING);

  const { token } = await (
    await guestApi.post('/dev/logins', { data: { email: user.email } })
  ).json();
  await guestApi.delete('/account', { headers: { Authorization: `Bearer ${token}` } });
  await expect.poll(() => comeToTheFront(page).then(heldOn(page))).toEqual(NOTHING);
});
