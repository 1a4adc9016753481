import {
  answerDialog,
  choose,
  inDays,
  onServer,
  press,
  remindersOn,
  seedCase,
  seedDeadline,
  shown,
} from './support/cases';
import { buyCredit, expectInkOnPage, fillAddress, pdfOn } from './support/documents';
import { expect, expectAccessible, test } from './support/fixtures';

test.beforeEach(async ({ page, api, openApp }) => {
  const caseId = await seedCase(api, {
    court: 'justice',
    courtName: 'Justice Court, Precinct 1, Place 2',
    county: 'Harris',
    caseNumber: '261200418833',
    opposingParty: 'Lone Mesa Funding, Inc.',
    servedOn: inDays(-3).slice(0, 10),
  });
  await seedDeadline(api, { caseId, title: 'Answer due', kind: 'answer_due' });
  await buyCredit(api);
  await openApp();
  await press(page, /^Card suit/);
  await press(page, /^Prep pack/);
});

test('a Texas answer goes from the prep pack to filed, and meets its deadline', async ({
  page,
  api,
}) => {
  await page.getByRole('button', { name: 'Write my answer' }).first().click();
  await expect(page.getByLabel('Cause number')).toHaveValue('261200418833');
  await press(page, 'Next');

  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await choose(page, /^Go paragraph by paragraph/);
  for (const [index, name] of ['Admit', 'Deny', "Don't know"].entries()) {
    await page
      .getByRole('radiogroup', { name: `Paragraph ${index + 1}` })
      .getByRole('radio', { name })
      .click();
    await press(page, 'Add a paragraph');
  }
  await press(page, 'Next');
  await expect(page.getByRole('alert')).toHaveText('Choose a response to paragraph 4');
  await expectAccessible(page);
  await press(page, 'Remove paragraph 4');
  await press(page, 'Next');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.getByRole('checkbox', { name: /too long to sue/ }).check();
  await press(page, 'Next');
  await fillAddress(page, 'Your mailing address');
  await page.getByLabel('Your phone number').fill('5550100142');
  await choose(page, 'No');
  await press(page, 'Next');
  await page.getByLabel('Who gets the copy?').fill('Dana Whitlock');
  await fillAddress(page, 'Their address');
  await choose(page, 'By certified mail');
  await press(page, 'Review');
  await press(page, 'Generate free draft');

  await expect(pdfOn(page)).toContainText(
    /admits [^.]+ paragraph 1\..+denies [^.]+ paragraph 2\..+lacks knowledge [^.]+ paragraph 3/,
  );
  await expect(pdfOn(page)).toContainText('DRAFT');
  await press(page, 'Next steps');
  await expect(page.getByRole('dialog')).toContainText('File the original with the clerk');
  await answerDialog(page, 'Close');
  await press(page, 'Make final');
  await press(page, 'Mark filed');
  await expect(page.getByRole('dialog')).toContainText('Completes “Answer due”');
  await expect.poll(remindersOn(page)).toHaveLength(3);
  await answerDialog(page, 'Update case');

  await expect(shown(page, /^Filed$/)).toBeVisible();
  await expect
    .poll(onServer(api, '/cases'))
    .toMatchObject([{ status: 'filed', filedOn: expect.any(String) }]);
  await expect.poll(onServer(api, '/deadlines')).toMatchObject([{ done: true }]);
  await expect.poll(remindersOn(page)).toEqual([]);

  await press(page, 'Mark not filed');
  await answerDialog(page, 'I have not filed yet');
  await expect.poll(onServer(api, '/cases')).toMatchObject([{ status: 'open', filedOn: null }]);
  await expect.poll(remindersOn(page)).toHaveLength(3);
});

test('the prep pack is printed, and printed again with its changes for no second credit', async ({
  page,
  api,
}) => {
  const print = () => page.getByRole('button', { name: 'Print as PDF' }).first().click();
  await print();
  await press(page, 'Review');
  await press(page, 'Generate final');
  await expect(pdfOn(page)).toContainText('File your answer');
  await expectInkOnPage(page, 3);

  await press(page, 'Back');
  await press(page, 'Add my own step');
  await page.getByRole('dialog').getByRole('textbox').fill('Ask for the day off');
  await answerDialog(page, 'Done');
  await print();
  await press(page, 'Regenerate for free');
  await expect(pdfOn(page)).toContainText('Ask for the day off');
  expect(await onServer(api, '/documents')()).toMatchObject([
    { kind: 'prep_pack', status: 'final' },
  ]);
});
