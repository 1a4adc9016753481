import { readFile } from 'node:fs/promises';
import { answerDialog, choose, onServer, press, seedCase, shown } from './support/cases';
import {
  expectInkOnPage,
  openDocuments,
  pdfOn,
  pdfsKeptOn,
  seedDocument,
  startDocument,
} from './support/documents';
import { expect, test } from './support/fixtures';

test('an answer from another phone opens after a restart with no server, and calls nobody', async ({
  page,
  context,
  api,
  openApp,
}) => {
  // As in iOS's web view.
  await page.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');
  await seedDocument(api, { caseId: await seedCase(api), templateCode: 'answer_tx' });
  await openApp();
  await expect.poll(pdfsKeptOn(page)).toBe(1);
  await page.waitForFunction(() =>
    ['answer_tx', 'Card suit'].every((kept) => JSON.stringify(localStorage).includes(kept)),
  );

  // A phone holds the app itself, which a browser must load before it goes offline.
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await openDocuments(page);
  await context.setOffline(true);
  const askedByViewer = [];
  page.on(
    'request',
    (request) => request.frame() !== page.mainFrame() && askedByViewer.push(request.url()),
  );

  await press(page, /^Defendant's Original Answer/);
  await expectInkOnPage(page, 1);
  await expectInkOnPage(page, 2);
  await expect(shown(page, 'Needs connection')).toBeVisible();
  expect(askedByViewer).toEqual([]);
});

test('a name that looks like markup stays text, in the page and in the shared file', async ({
  page,
  api,
  openApp,
}) => {
  const opposingParty = '</script><b>A/B</b> `Rentals`';
  const answers = { opposingParty, yourName: 'Nguyễn Thị Hằng' };
  await seedDocument(api, {
    caseId: await seedCase(api),
    templateCode: 'validation_letter',
    answers,
  });
  await openApp();
  await openDocuments(page);
  await press(page, /^Debt validation letter/);
  await expect(pdfOn(page)).toContainText(opposingParty);
  await expect(pdfOn(page)).toContainText(answers.yourName);

  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  expect(file.suggestedFilename()).toBe('Draft-Debt-validation-letter-script-b-A-B-b-Rentals.pdf');
  expect(await readFile(await file.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('deleting a document removes its PDF, and signing out removes the rest', async ({
  page,
  api,
  openApp,
}) => {
  const caseId = await seedCase(api);
  for (const templateCode of ['answer_tx', 'validation_letter'])
    await seedDocument(api, { caseId, templateCode });
  const savedAnswers = () => page.evaluate(() => localStorage['evenhand.documentDrafts']);
  await openApp();
  await startDocument(page, /^Demand letter/);
  await choose(page, 'A refund');
  await press(page, 'Back');
  await expect.poll(savedAnswers).toContain('refund');
  await expect.poll(pdfsKeptOn(page)).toBe(2);

  await press(page, /^Debt validation letter/);
  await press(page, 'Delete document');
  await answerDialog(page, 'Delete');
  await expect.poll(pdfsKeptOn(page)).toBe(1);
  expect(await onServer(api, '/documents')()).toMatchObject([{ kind: 'answer' }]);
  await expect(page.getByRole('button', { name: /^Debt validation letter/ })).toHaveCount(0);

  await openApp('Account');
  await press(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await expect.poll(pdfsKeptOn(page)).toBe(0);
  await expect.poll(savedAnswers).not.toContain('refund');
});
