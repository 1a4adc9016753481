import { answerDialog, inDays, onServer, press, seedCase, shown } from './support/cases';
import { expect, test } from './support/fixtures';

const TYPED = 'The clerk said Monday';

const storageOf = (page) => () => page.evaluate(() => JSON.stringify(localStorage));

const typeAndRestart = async (page, label) => {
  await page.getByLabel(label).fill(TYPED);
  await expect.poll(storageOf(page)).toContain(TYPED);
  await page.reload();
};

const editCase = async (page) => {
  await press(page, /^Card suit/);
  await press(page, 'Edit case');
};

test.describe("a case's notes that a restart interrupted", () => {
  test.beforeEach(async ({ page, api, openApp }) => {
    await seedCase(api, { notes: 'First words' });
    await openApp();
    await editCase(page);
    await typeAndRestart(page, 'Notes');
  });

  test('come back, and can be saved', async ({ page, api }) => {
    await editCase(page);
    await expect(shown(page, 'We kept the text you had not saved')).toBeVisible();
    await press(page, 'Save');
    await expect.poll(onServer(api, '/cases')).toMatchObject([{ notes: TYPED }]);
  });

  test('can be discarded', async ({ page }) => {
    await editCase(page);
    await press(page, 'Back');
    await answerDialog(page, 'Discard');
    await expect.poll(storageOf(page)).not.toContain(TYPED);
  });

  test('give way to notes saved since', async ({ page, api }) => {
    const [saved] = await onServer(api, '/cases')();
    await api.put(`/cases/${saved.id}`, {
      data: { ...saved, notes: 'Newer words', updatedAt: inDays(0) },
    });
    await page.reload();
    await expect.poll(storageOf(page)).toContain('Newer words');
    await editCase(page);
    await expect(page.getByLabel('Notes')).toHaveValue('Newer words');
  });

  test('are wiped at sign-out', async ({ page }) => {
    await page.getByRole('tab', { name: 'Account' }).click();
    await press(page, 'Sign out');
    await answerDialog(page, 'Sign out');
    await expect.poll(storageOf(page)).not.toContain(TYPED);
  });
});

test("a new case's notes and a line of the outline outlast a restart", async ({
  page,
  api,
  openApp,
}) => {
  const openLine = async () => {
    await press(page, /^Card suit/);
    await press(page, /^Prep pack/);
    await page.getByRole('tab', { name: 'Outline' }).click();
    await press(page, /^Why you are here/);
  };
  await seedCase(api);
  await openApp();
  await expect(shown(page, 'Card suit')).toBeVisible();
  await press(page, 'New case');
  await typeAndRestart(page, 'Notes');
  await openLine();
  await typeAndRestart(page, 'In your own words');

  await openLine();
  await answerDialog(page, 'Done');
  await expect.poll(onServer(api, '/prep-entries')).toMatchObject([{ text: TYPED }]);
  await openApp();
  await press(page, 'New case');
  await expect(page.getByLabel('Notes')).toHaveValue(TYPED);
});
