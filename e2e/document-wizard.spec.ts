import { answerDialog, choose, onServer, press, seedCase, shown } from './support/cases';
import {
  buyCredit,
  fillAddress,
  openDocuments,
  pdfOn,
  seedDocument,
  startDocument,
} from './support/documents';
import { expect, expectAccessible, test } from './support/fixtures';

const REFUND = { type: 'other', opposingParty: 'Sofa Barn', claimKind: 'refund' };

const reviewDemandLetter = async (page) => {
  await startDocument(page, /^Demand letter/);
  await page.getByLabel('How much').fill('1200.5');
  await choose(page, '14 days');
  await press(page, 'Next');
  await page.getByLabel('Why do they owe you?').fill('The sofa never came.');
  await press(page, 'Next');
  await fillAddress(page, 'Their mailing address');
  await press(page, 'Next');
  await fillAddress(page, 'Your mailing address');
  await press(page, 'Review');
};

test('in Ohio the answer is disabled with a note, and the letters are not', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api, { state: 'OH' });
  await openApp();
  await openDocuments(page);
  await press(page, 'Add document');

  const answer = page.getByRole('radio', { name: /^Answer to a lawsuit/ });
  await expect(answer).toBeDisabled();
  await expect(answer).toContainText('Not available in Ohio');
  await expect(page.getByRole('radio', { name: /^Demand letter/ })).toBeEnabled();
  await choose(page, /^Debt validation letter/);
  await expectAccessible(page);
  await press(page, 'Next');
  await expect(page.getByText(/not an answer to a lawsuit/).filter({ visible: true })).toHaveCount(
    1,
  );
});

test('a final letter takes the one credit, and regenerating it takes none', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api, REFUND);
  await buyCredit(api);
  await openApp();
  await reviewDemandLetter(page);
  await expect(shown(page, 'The final uses your 1 document credit.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Generate final');
  await expect(pdfOn(page)).toContainText('a refund of $1,200.50');
  expect(await onServer(api, '/entitlement')()).toMatchObject({ documentCredits: 0 });
  const [first] = await onServer(api, '/documents')();

  await press(page, 'Regenerate');
  await expect(shown(page, 'Regenerated at no charge')).toBeVisible();
  const [second] = await onServer(api, '/documents')();
  expect(second).toMatchObject({ id: first.id, status: 'final' });
  expect(second.pdfRef).not.toBe(first.pdfRef);
  expect(await onServer(api, '/entitlement')()).toMatchObject({ documentCredits: 0 });

  await press(page, 'Mark sent');
  await expect(shown(page, /^Sent$/)).toBeVisible();
});

test('a double tap, a lost reply and a retry after a restart pay once', async ({
  page,
  api,
  openApp,
}) => {
  await Promise.all([seedCase(api, REFUND), buyCredit(api), buyCredit(api)]);
  await openApp();
  await reviewDemandLetter(page);

  const repliesLost = new Set(['GET', 'POST']);
  await page.route('**/documents', async (route) => {
    const method = route.request().method();
    if (!repliesLost.has(method)) return route.continue();
    if (method === 'POST') await route.fetch();
    return route.abort();
  });
  await page.getByRole('button', { name: 'Generate final' }).dblclick();
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await page.reload();
  await openDocuments(page);
  await press(page, /^Demand letter.*In progress/);
  repliesLost.delete('POST');
  await press(page, 'Generate final');
  await expect(pdfOn(page)).toContainText('The sofa never came.');
  expect(await onServer(api, '/documents')()).toHaveLength(1);
  expect(await onServer(api, '/entitlement')()).toMatchObject({ documentCredits: 1 });
});

test('Generate needs a connection, and the answers outlast the Paywall', async ({
  page,
  context,
  api,
  openApp,
}) => {
  await seedCase(api, REFUND);
  await openApp();
  await reviewDemandLetter(page);
  await context.setOffline(true);
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Generate final' })).toBeDisabled();
  await context.setOffline(false);

  await press(page, 'Generate final');
  await press(page, 'Close');
  await expect(shown(page, 'The sofa never came.')).toBeVisible();
  expect(await onServer(api, '/documents')()).toEqual([]);

  await press(page, 'Generate final');
  await choose(page, /One final document/);
  await press(page, / for \$/);
  await answerDialog(page, 'Succeed');
  await expect(pdfOn(page)).toContainText('The sofa never came.');
  await expect(pdfOn(page)).not.toContainText('DRAFT');
});

test('a correction is free, and another opposing party makes a new document', async ({
  page,
  api,
  openApp,
}) => {
  await buyCredit(api);
  await seedDocument(api, {
    caseId: await seedCase(api, { state: 'CA' }),
    templateCode: 'demand_letter',
    final: true,
  });
  await openApp();
  await openDocuments(page);
  await press(page, /^Demand letter/);

  const readdress = async (name) => {
    await press(page, 'Edit answers');
    await press(page, 'Edit Who gets the letter');
    await page.getByLabel('Who owes you?').fill(name);
    await press(page, 'Review');
    await press(page, 'Regenerate for free');
  };
  await readdress('Harbour View LLC');
  await expect(pdfOn(page)).toContainText('Harbour View LLC');

  await readdress('Pine Street Rentals');
  await press(page, 'Use these answers for a new one');
  await press(page, 'Generate free draft');
  await expect(pdfOn(page)).toContainText('Pine Street Rentals');
  expect(await onServer(api, '/documents')()).toMatchObject([
    { status: 'draft' },
    { status: 'final', answers: { opposingParty: 'Harbour View LLC' } },
  ]);
});

test('at 320 wide with large text and a keyboard, Next is in reach and a restart loses nothing', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api, REFUND);
  await openApp();
  await startDocument(page, /^Demand letter/);
  // What a keyboard leaves of a 640-high screen, with all text at twice its size.
  await page.setViewportSize({ width: 320, height: 380 });
  await page.addStyleTag({ content: '[dir=auto] { zoom: 2 }' });

  await choose(page, '14 days');
  await press(page, 'Next');
  await expect(page.getByLabel('How much')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText('Fill this in');
  await page.getByLabel('How much').fill('$1,200.50');
  await press(page, 'Next');
  await page.getByLabel('Why do they owe you?').fill('The sofa ne');
  await expect(page.getByRole('button', { name: 'Next', exact: true })).toBeInViewport({
    ratio: 1,
  });

  await page.setViewportSize({ width: 320, height: 640 });
  await page.reload();
  await openDocuments(page);
  await press(page, /^Demand letter.*In progress/);
  await expect(page.getByLabel('Why do they owe you?')).toHaveValue('The sofa ne');
  await press(page, 'Back one step');
  await expect(page.getByLabel('How much')).toHaveValue('$1,200.50');
});
