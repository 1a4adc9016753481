import { A_MORNING, choose, press, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({ timezoneId: 'Pacific/Honolulu' });

const nextStep = (page) => page.getByRole('group', { name: 'Next step' });

const enterService = async (page, servedOn) => {
  await press(page, 'New case');
  await page.getByLabel('Title').fill('Card suit');
  await choose(page, /^Debt lawsuit/);
  await press(page, /^Kind of court/);
  await choose(page, /^Justice Court/);
  await press(page, /^How the papers came/);
  await choose(page, 'Handed to me');
  await page.getByLabel('Served on').fill(servedOn);
  await choose(page, 'No');
};

test.beforeEach(async ({ page, openApp }) => {
  await page.clock.setSystemTime(A_MORNING);
  await openApp();
});

test('a count that ends on a Saturday shows its working and moves to Monday', async ({ page }) => {
  await enterService(page, '2026-12-26');
  await expect(page.getByRole('group', { name: 'How we counted' })).toContainText(
    /Monday, January 11, 2027.*Served Sat Dec 26.*Day 14 is Sat Jan 9.*so Mon Jan 11.*estimate, verify with the court/,
  );
  await press(page, 'Save');
  await expect(shown(page, 'Mon, Jan 11, 2027 at 4:00 p.m. Central time')).toBeVisible();
});

test("the last day is due today by the court's clock, with a word on the clerk", async ({
  page,
}) => {
  await enterService(page, '2026-12-24');
  await press(page, 'Save');
  await expect(nextStep(page)).toContainText(/Due today.*Thu, Jan 7, 2027.*clerk's office closes/);

  const stillYesterdayInHawaii = new Date('2027-01-07T07:00:00Z');
  await page.clock.setSystemTime(stillYesterdayInHawaii);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Card suit/ })).toContainText(
    /Thu, Jan 7, 2027.*Due today/,
  );
});

test('a passed deadline asks about a judgment and has a next step for each answer', async ({
  page,
}) => {
  await enterService(page, '2026-12-01');
  await press(page, 'Save');
  await expect(nextStep(page)).toContainText('December 15, 2026 has passed');
  await expect(
    page.getByRole('radiogroup', { name: 'Is there a judgment against you?' }),
  ).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'No judgment yet');
  await expect(nextStep(page)).toContainText(/File your answer today.*Write my answer/);

  await choose(page, 'There is a judgment');
  await press(page, 'Add the judgment date');
  await page.getByLabel('Judgment date', { exact: true }).fill('2026-12-30');
  await press(page, 'Save');
  await expect(nextStep(page)).toContainText(/6 days left.*Wed, Jan 13, 2027/);
});
