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
import { buyCredit, openDocuments, seedDocument } from './support/documents';
import { expect, test } from './support/fixtures';

// The exported build reaches the API through its own address.
const THE_API = ({ origin, pathname }) =>
  origin === process.env.E2E_API_URL || pathname.startsWith('/api/');

test.describe('notes edited offline', () => {
  const notes = 'The clerk said Monday';
  let caseId;

  test.beforeEach(async ({ page, context, api, openApp }) => {
    caseId = await seedCase(api);
    await openApp();
    await press(page, /^Card suit/);
    await context.setOffline(true);
    await press(page, 'Edit case');
    await page.getByLabel('Notes').fill(notes);
    await press(page, 'Save');
  });

  test('show at once and sync on reconnecting, while Chat waits', async ({
    page,
    context,
    api,
  }) => {
    await expect(shown(page, '1 edit will sync later')).toBeVisible();
    await expect(shown(page, notes)).toBeVisible();
    expect(await onServer(api, '/cases')()).toMatchObject([{ notes: null }]);

    await page.getByRole('tab', { name: 'Chat' }).click();
    await press(page, 'Ask assistant');
    await page.getByLabel('Your question').fill('When is my answer due?');
    const send = page.getByRole('button', { name: 'Send', exact: true });
    await expect(send).toBeDisabled();
    await expect(shown(page, /^Offline/)).toBeVisible();

    await context.setOffline(false);
    await expect.poll(onServer(api, '/cases')).toMatchObject([{ notes }]);
    await expect(send).toBeEnabled();
  });

  test('are kept to copy if another phone deleted the case', async ({ page, context, api }) => {
    await api.delete(`/cases/${caseId}`);
    await context.setOffline(false);

    await press(page, 'Go to my cases');
    await press(page, 'See why');
    await expect(page.getByRole('dialog')).toContainText(`deleted on another phone.${notes}`);
    await answerDialog(page, 'Dismiss');
    await expect(page.getByText('could not be saved')).toHaveCount(0);
  });

  test('bring a warning on signing out', async ({ page }) => {
    await expect(shown(page, '1 edit will sync later')).toBeVisible();
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Account' }).click();
    await press(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('Sign out and lose 1 edit?');
  });
});

test('weeks later and with no server, a case opens and its edits outlast a restart', async ({
  page,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api, { type: 'contract' });
  await seedDeadline(api, { caseId, dueAt: inDays(60) });
  await openApp();
  await page.waitForFunction(() =>
    localStorage.getItem('evenhand.records')?.includes('Mail the copies'),
  );

  await page.route(THE_API, (route) => route.abort());
  await page.clock.setSystemTime(inDays(45));
  await page.reload();
  await press(page, /^Card suit/);
  await expect(page.getByRole('button', { name: /^Mail the copies/ })).toBeVisible();
  await press(page, /^Prep pack/);
  await page.getByRole('checkbox').first().check();

  await page.reload();
  await press(page, /^Card suit/);
  await expect(shown(page, /^1 of \d+ steps done/)).toBeVisible();
  await expect(shown(page, '1 edit will sync later')).toBeVisible();

  await page.unroute(THE_API);
  await expect.poll(onServer(api, '/prep-entries')).toMatchObject([{ kind: 'tick', done: true }]);
});

test('an answer marked filed with no signal meets its deadline, and syncs after a restart', async ({
  page,
  context,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api);
  await seedDeadline(api, { caseId, kind: 'answer_due' });
  await buyCredit(api);
  await seedDocument(api, { caseId, templateCode: 'answer_tx', final: true });
  await openApp();
  await openDocuments(page);
  await press(page, /^Defendant's Original Answer/);
  await context.setOffline(true);
  await press(page, 'Mark filed');
  await answerDialog(page, 'Update case');
  await expect.poll(remindersOn(page)).toEqual([]);
  await page.waitForFunction(() => localStorage['evenhand.cache'].includes('"filed"'));

  await page.route(THE_API, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await openDocuments(page);
  await expect(page.getByRole('button', { name: /^Defendant's.*Filed$/ })).toBeVisible();
  expect(await onServer(api, '/documents')()).toMatchObject([{ status: 'final' }]);

  await page.unroute(THE_API);
  await expect.poll(onServer(api, '/documents')).toMatchObject([{ status: 'filed' }]);
  await expect.poll(onServer(api, '/cases')).toMatchObject([{ status: 'filed' }]);
  await expect.poll(onServer(api, '/deadlines')).toMatchObject([{ done: true }]);
});

test("a form left open does not undo another phone's edit", async ({
  page,
  context,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api);
  await openApp();
  await press(page, /^Card suit/);
  await press(page, 'Edit case');
  await page.getByLabel('Notes').fill('Typed here');

  await context.setOffline(true);
  const [saved] = await onServer(api, '/cases')();
  await api.put(`/cases/${caseId}`, {
    data: { ...saved, caseNumber: 'JP-27-0042', updatedAt: inDays(0) },
  });
  await context.setOffline(false);
  await expect(page.getByText('JP-27-0042').first()).toBeAttached();

  await press(page, 'Save');
  await expect
    .poll(onServer(api, '/cases'))
    .toMatchObject([{ caseNumber: 'JP-27-0042', notes: 'Typed here' }]);
});
