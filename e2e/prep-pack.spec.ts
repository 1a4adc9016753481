import {
  A_MORNING,
  answerDialog,
  onServer,
  press,
  remindersOn,
  seedCase,
  seedDeadline,
  shown,
} from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
import { leaseWith } from './support/scanning';

const DEBT_SUIT = { court: 'justice', servedOn: '2026-12-26', amountCents: 321_000 };
const DEPOSIT_CLAIM = {
  type: 'small_claims',
  state: 'CA',
  role: 'plaintiff',
  claimKind: 'deposit',
  amountCents: 240_000,
  aroseOn: '2026-11-30',
};

const openPack = async (page, view = 'Checklist') => {
  await press(page, /^Card suit/);
  await press(page, /^Prep pack/);
  await page.getByRole('tab', { name: view }).click();
};

const write = async (page, text) => {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await answerDialog(page, 'Done');
};

test.beforeEach(({ page }) => page.clock.setSystemTime(A_MORNING));

test('a pack is ticked through, and its ticks outlast a change to the case', async ({
  page,
  api,
  openApp,
}) => {
  test.slow();
  const caseId = await seedCase(api, DEBT_SUIT);
  await seedDeadline(api, {
    caseId,
    title: 'Answer due',
    kind: 'answer_due',
    dueAt: '2027-01-11T22:00:00.000Z',
    followsCase: true,
    estimate: true,
  });
  await openApp();
  await openPack(page);
  await expect(shown(page, /Source: Texas Rules of Civil Procedure/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add my own step');
  await write(page, 'Ask for the day off');

  await expect.poll(remindersOn(page)).toHaveLength(2);
  await page.getByRole('checkbox', { name: /^File your answer/ }).click();
  await answerDialog(page, 'Yes, it is filed');
  await expect.poll(remindersOn(page)).toEqual([]);

  const folded = page.getByRole('button', { name: /\d+ of \d+ done/, expanded: false });
  while (await folded.count()) await folded.first().click();
  await page.getByRole('checkbox', { name: /^Go to court/ }).click();
  await answerDialog(page, 'Yes, I went');
  for (const box of await page.getByRole('checkbox').all()) await box.check();
  await expect(shown(page, /^(\d+) of \1 steps done$/)).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Edit case');
  await page.getByLabel('Served on').fill('2026-12-28');
  await press(page, 'Save');
  await expect(shown(page, 'Every step is done')).toBeVisible();

  const readPack = onServer(api, `/cases/${caseId}/prep-pack`);
  await expect.poll(onServer(api, '/cases')).toMatchObject([{ servedOn: '2026-12-28' }]);
  const items = (await readPack()).sections.flatMap((section) => section.items);
  expect(items.filter(({ done }) => !done)).toEqual([]);
  expect(items.filter(({ own }) => own)).toMatchObject([{ text: 'Ask for the day off' }]);
});

test.describe('on a phone set to Hawaii', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the hearing is "Not set yet", and then dates are counted from it and follow it', async ({
    page,
    api,
    openApp,
  }) => {
    await seedCase(api, DEBT_SUIT);
    await openApp();
    await openPack(page);
    await press(page, /^Keep track of your deadlines/);
    await expect(shown(page, /Not set yet.*Watch .* the court's notice/)).toBeVisible();

    await page.getByRole('tab', { name: 'Timeline' }).click();
    const jury = page.getByRole('listitem').filter({ hasText: 'ask for a jury' });
    await expect(jury).toContainText('Not set yet');
    await expectAccessible(page);

    await press(page, 'Add the hearing date');
    await page.getByLabel('Hearing date', { exact: true }).fill('2027-04-20');
    await press(page, 'Save');
    await jury.getByRole('button', { name: /^Save as a deadline/ }).click();
    await expect(jury).toContainText(/Tue, Apr 6, 2027.*Saved/);

    await press(page, 'Back');
    await press(page, /^Hearing.*Apr 20/);
    await page.getByLabel('Due date').fill('2027-04-27');
    await page.getByLabel('Time', { exact: true }).fill('09:30');
    await press(page, 'Save');
    await expect
      .poll(onServer(api, '/deadlines'))
      .toMatchObject([
        { dueAt: '2027-04-13T21:00:00.000Z' },
        { title: 'Hearing', dueAt: '2027-04-27T14:30:00.000Z' },
      ]);
    await expect
      .poll(onServer(api, '/cases'))
      .toMatchObject([{ hearingOn: '2027-04-27', status: 'hearing_set' }]);
  });
});

test("exhibits, a scan's clause among them, fill the gaps and the outline", async ({
  page,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api, DEPOSIT_CLAIM);
  const pages = [leaseWith('renewal')];
  await api.post('/scans', { data: { caseId, title: 'My lease', pages } });
  await expect.poll(onServer(api, '/scans')).toMatchObject([{ status: 'done' }]);
  await openApp();
  await openPack(page, 'Evidence');
  const gaps = page.getByText('Gap: no exhibit yet');
  await expectAccessible(page);
  const gapsAtFirst = await gaps.count();

  await page
    .getByRole('button', { name: /^Add exhibit/ })
    .nth(1)
    .click();
  await write(page, 'Check 1041');
  await page
    .getByRole('button', { name: /^Add exhibit/ })
    .first()
    .click();
  await press(page, /automatically renew/);
  await answerDialog(page, 'Close');
  await expect(page.getByRole('button', { name: /^Exhibit 2: My lease, page 1/ })).toBeVisible();
  await expect(gaps).toHaveCount(gapsAtFirst - 2);

  await press(page, 'Exhibit 1: Check 1041');
  await answerDialog(page, 'Remove');
  await answerDialog(page, 'Yes, remove');
  await page.getByRole('tab', { name: 'Outline' }).click();
  await expect(shown(page, /Exhibit 1: My lease/)).toBeVisible();
  await press(page, /^Why you are here/);
  await write(page, 'My landlord kept my deposit.');
  await expectAccessible(page);

  await expect
    .poll(onServer(api, '/prep-entries'))
    .toMatchObject([
      { kind: 'exhibit' },
      { kind: 'outline', text: 'My landlord kept my deposit.' },
    ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('certified mail');
});
