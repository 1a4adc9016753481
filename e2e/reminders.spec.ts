import {
  answerDialog,
  inDays,
  onServer,
  press,
  remindersOn,
  seedCase,
  seedDeadline,
  shown,
} from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';

const eventsOn = (page) => () =>
  page.evaluate(() => JSON.parse(localStorage.getItem('dev.calendar') ?? '[]'));

/** Changes the fake PushGateway as the app makes it, before the app first asks it anything. */
const startPushWith = (page, changes) =>
  page.addInitScript((given) => {
    let phone;
    Object.defineProperty(globalThis, 'fakePush', {
      get: () => phone,
      set: (made) => (phone = Object.assign(made, given)),
    });
  }, changes);

const startDeadline = async (page, day) => {
  await press(page, /^Card suit/);
  await press(page, 'Add deadline');
  await page.getByLabel('Title').fill('Mail the copies');
  await page.getByLabel('Due date').fill(day);
};

test('two reminders are scheduled for a deadline in 3 days, and go when it does', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api);
  await openApp();
  await startDeadline(page, inDays(3).slice(0, 10));
  await expect(shown(page, /Skipped: 7 days before has already passed/)).toBeVisible();
  await page.getByRole('checkbox', { name: '7 days before' }).uncheck();
  await expect(shown(page, '2 reminders will be sent')).toBeVisible();
  await expectAccessible(page);
  const report = page.waitForRequest(
    (request) => request.postDataJSON()?.heldReminders?.length === 2,
  );
  await press(page, 'Save');

  await expect.poll(remindersOn(page)).toHaveLength(2);
  const held = await remindersOn(page)();
  await expect.poll(onServer(api, '/reminders')).toEqual(held);
  expect((await report).postDataJSON()).toEqual({
    pushToken: expect.stringContaining('fake-push-token'),
    heldReminders: held.map(({ id }) => id),
  });

  await press(page, /^Mail the copies/);
  await press(page, 'Delete deadline');
  await answerDialog(page, 'Delete');
  await expect.poll(remindersOn(page)).toEqual([]);
  await expect.poll(onServer(api, '/reminders')).toEqual([]);
});

test('refusing calendar access turns the switch back off, and the deadline is saved', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api);
  await openApp();
  await startDeadline(page, '2099-03-02');
  const toggle = page.getByRole('switch', { name: 'Add to calendar' });
  await toggle.click();
  await answerDialog(page, 'Deny');

  await expect(shown(page, 'Calendar access is off')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  await press(page, 'Save');
  await expect
    .poll(onServer(api, '/deadlines'))
    .toMatchObject([{ title: 'Mail the copies', calendarEventId: null }]);
  expect(await eventsOn(page)()).toEqual([]);
});

test('the calendar event moves with its deadline, and leaves when it is done or deleted', async ({
  page,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api);
  await openApp();
  await startDeadline(page, '2099-03-02');
  await page.getByRole('switch', { name: 'Add to calendar' }).click();
  await answerDialog(page, 'Allow');
  await press(page, 'Save');
  await expect
    .poll(eventsOn(page))
    .toMatchObject([{ title: 'Mail the copies', startsAt: '2099-03-02T22:00:00.000Z' }]);
  const [{ id }] = await eventsOn(page)();

  await press(page, /^Mail the copies/);
  await page.getByLabel('Due date').fill('2099-03-03');
  await press(page, 'Save');
  await expect.poll(eventsOn(page)).toMatchObject([{ id, startsAt: '2099-03-03T22:00:00.000Z' }]);
  await expect.poll(onServer(api, '/deadlines')).toMatchObject([{ calendarEventId: id }]);

  const done = page.getByRole('checkbox', { name: 'Done: Mail the copies' });
  await done.check();
  await expect.poll(eventsOn(page)).toEqual([]);
  await done.uncheck();
  await expect.poll(eventsOn(page)).toHaveLength(1);

  await api.delete(`/cases/${caseId}`);
  await page.reload();
  await expect.poll(eventsOn(page)).toEqual([]);
});

test('a tap on a reminder opens its case, from a cold start too', async ({
  page,
  api,
  openApp,
}) => {
  const first = await seedCase(api);
  const second = await seedCase(api, { title: 'Deposit' });
  await openApp();
  await page.evaluate((caseId) => globalThis.fakePush.tap(caseId), first);
  await expect(page.getByRole('heading', { name: 'Card suit' })).toBeVisible();

  await startPushWith(page, { openedFor: second });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Deposit' })).toBeVisible();
});

test('the switch on Account, and signing out, end the reminders on this phone', async ({
  page,
  api,
  openApp,
}) => {
  await seedDeadline(api, { caseId: await seedCase(api) });
  await openApp('Account');
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await expect
    .poll(onServer(api, '/profile'))
    .toMatchObject({ pushToken: expect.stringContaining('fake-push-token') });

  await toggle.click();
  await expect.poll(remindersOn(page)).toEqual([]);
  await expect.poll(onServer(api, '/profile')).toMatchObject({ pushToken: null });
  await toggle.click();
  await expect.poll(remindersOn(page)).toHaveLength(3);

  await press(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await expect.poll(remindersOn(page)).toEqual([]);
});

test('refused notifications give a banner on Account and alerts inside the app', async ({
  page,
  api,
  openApp,
}) => {
  await seedDeadline(api, { caseId: await seedCase(api), dueAt: inDays(3) });
  await startPushWith(page, { isAllowed: false });
  await openApp('Account');
  await expect(shown(page, 'Notifications are blocked')).toBeVisible();
  expect(await remindersOn(page)()).toEqual([]);

  await page.getByRole('tab', { name: 'Cases' }).click();
  await expect(shown(page, 'Reminder: Mail the copies')).toBeVisible();
  await press(page, 'Open the case');
  await expect(page.getByRole('heading', { name: 'Card suit' })).toBeVisible();
  await expect(page.getByText('Reminder: Mail the copies')).toHaveCount(0);
});
