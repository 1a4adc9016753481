import { answerDialog, choose, press, seedCase, seedDeadline } from './support/cases';
import { openDocuments, pdfOn, seedDocument } from './support/documents';
import { test as base, expect, newEmail } from './support/fixtures';
import { expectPresentable } from './support/presentable';
import { button, contractFile, leaseWith, paperFile, pdfOf, pick } from './support/scanning';

const LONG_NAME = 'Featherstonehaugh-Okonkwo Portfolio Recovery and Investment Holdings LLC';

const test = base.extend({
  viewport: { width: 320, height: 640 },
  /** Presses a button, and checks the screen or sheet that it opens. */
  visit: async ({ page }, provide) => {
    await provide(async (name, heading = name) => {
      await button(page, name).first().click();
      await expectPresentable(page, heading);
    });
  },
});

const openTab = async (page, name, heading) => {
  await page.getByRole('tab', { name, exact: true }).click();
  await expectPresentable(page, heading);
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme}, 320 wide`, () => {
    test.use({ colorScheme });
    test.slow();

    test('the sign-in screens', async ({ page, visit }) => {
      await page.goto('/');
      await page.getByRole('checkbox').click();
      await expectPresentable(page, 'Evenhand');
      await visit('Sign in with email', 'Sign in');
      await page.getByRole('textbox', { name: 'Email' }).fill(`featherstonehaugh.${newEmail()}`);
      await visit('Send code', 'Check your email');
      await visit(/^Fill in from the outbox/, 'About you');
      await page.getByLabel('Your name').fill('Maximiliana-Guadalupe Reyes');
      await visit(/^State,/, 'State');
      await choose(page, /^Texas/);
      await visit('Continue', 'No cases yet');
    });

    test('the case screens', async ({ page, api, openApp, visit }) => {
      const caseId = await seedCase(api, {
        title: LONG_NAME,
        opposingParty: LONG_NAME,
        status: 'hearing_set',
        debtKind: 'credit_card',
        servedOn: '2026-12-26',
      });
      await seedDeadline(api, { caseId, kind: 'answer_due' });
      await openApp();
      await expect(button(page, /^Featherstonehaugh/)).toBeVisible();
      await expectPresentable(page, 'Hello, Ana');
      await visit(/^Featherstonehaugh/);
      await visit('Edit case');
      await press(page, 'Back');
      await visit(/^Mail the copies/, 'Edit deadline');
      await press(page, 'Back');
      await visit('Delete case', 'Delete this case?');
      await answerDialog(page, 'Cancel');
      await openTab(page, 'Scans', 'No scans yet');
      await openTab(page, 'Chat', 'No questions yet');
      await visit(/^Prep pack/);
      for (const view of ['Timeline', 'Evidence', 'Outline'])
        await openTab(page, view, 'Prep pack');
      await visit(/^Why you are here/);
    });

    test('the document screens', async ({ page, api, openApp, visit }) => {
      await seedDocument(api, { caseId: await seedCase(api), templateCode: 'answer_tx' });
      await openApp();
      await openDocuments(page);
      await expectPresentable(page, 'Card suit');
      await visit('Add document', 'What do you need?');
      await press(page, 'Back');
      await press(page, /^Defendant's Original Answer/);
      await expect(pdfOn(page)).toContainText('Page 1');
      await expectPresentable(page, "Defendant's Original Answer");
      await visit('Next steps', 'What to do next');
      await answerDialog(page, 'Close');
      await visit('Edit answers', 'Review');
      for (const step of ['Their copy', 'About you']) await visit('Back one step', step);
    });

    test('the screens that take pages in', async ({ page, openApp, visit }) => {
      await openApp('Scan');
      await expectPresentable(page, 'Scan a contract');
      await visit(/^Got court papers/, 'Got papers?');
      await pick(page, 'PDF', await paperFile('tx-justice-debt-claim'));
      await visit('Read my papers', 'A court summons');
      await openApp('Scan');
      await visit(/^Camera/);
      await press(page, 'Use photos or a file');
      await pick(page, 'Photos', contractFile('photo-1.jpg'));
      await expectPresentable(page, '1 page');
      await visit(/^Page 1/);
    });

    test('the review screens', async ({ page, api, openApp, visit }) => {
      await api.post('/dev/reviewer', { data: { mode: 'failing' } });
      await openApp('Scan');
      await press(page, 'Try a sample contract');
      await visit('Analyze', 'This scan failed');
      await api.post('/dev/reviewer', { data: { mode: 'real' } });
      await visit('Retry', 'What matters most');
      for (const sheet of [
        [/^Late fee/],
        ['How this score was made'],
        [/^Change your side/, 'Whose side?'],
        ['More actions', 'This scan'],
      ]) {
        await visit(...sheet);
        await answerDialog(page, 'Close');
      }
      await visit('Read the contract', 'The whole contract');
      await press(page, 'Back');
      await visit('Ask for changes');
      await visit('Write the message', 'Your message');
      await visit(/^Check the revision/);
      await pick(page, 'PDF', await pdfOf(`${LONG_NAME}.pdf`, leaseWith('renewal', 'guarantee')));
      await press(page, 'Analyze');
      await visit(/^See what changed/, 'What changed');
    });

    test('the assistant and account screens', async ({ page, openApp, visit }) => {
      await openApp('Assistant');
      await expectPresentable(page, 'Ask in your own words');
      await press(page, /^I was sued/);
      await expect(page.getByRole('article', { name: 'Answer' })).toBeVisible();
      await expectPresentable(page, 'Assistant');
      await openTab(page, 'Account', 'Ana Reyes');
      await visit(/^Edit profile/, /profile/i);
      await press(page, 'Back');
      await visit(/^What is stored and sent/, 'Stored and sent');
      await press(page, 'Back');
      await visit(/^Appearance/);
      await answerDialog(page, 'Close');
      await visit(/^Get Pro/, 'What Pro includes');
    });
  });
}
