import { NOT_ADVICE_NOTE } from '@evenhand/api';
import { answerDialog, onServer, press, seedCase, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
import { LEASE, leaseWith, review } from './support/scanning';

const field = (page) => page.getByRole('textbox', { name: 'Your question' });
const newestAnswer = (page) => page.getByRole('article', { name: 'Answer' }).first();

const ask = async (page, question) => {
  await field(page).fill(question);
  await press(page, 'Send');
};

test('a question is answered, followed up, kept, and leads to the screen that helps', async ({
  page,
  api,
  openApp,
}) => {
  await seedCase(api);
  await openApp('Assistant');
  await expect(shown(page, /200 questions a day/)).toBeVisible();
  await expectAccessible(page);

  await ask(page, 'how old does a credt card debt have to be before they cant sue');
  await expect(newestAnswer(page)).toContainText(/^.?In Texas.*4 years.*Source: /);
  await expect(newestAnswer(page)).toContainText(NOT_ADVICE_NOTE);
  await ask(page, 'and in New York?');
  await expect(shown(page, /^In New York.*3 years/)).toBeInViewport();
  await expect(shown(page, /^Legal information, not advice/)).toBeInViewport();
  await expectAccessible(page);

  await openApp('Assistant');
  await newestAnswer(page).getByRole('button', { name: 'Open the prep pack' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Card suit/ })
    .click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('cases that did not load are not taken for no cases', async ({ page, api, openApp }) => {
  await seedCase(api);
  await page.route(/\/cases(\?|$)/, (route) => route.abort());
  await openApp('Assistant');
  await ask(page, 'how do I write a demand letter');
  await press(page, 'Write a demand letter');
  await expect(page.getByRole('dialog', { name: 'For which case?' })).toContainText(
    'This did not load',
  );
});

test('a flag sent from Scan Result gets one answer, about that clause', async ({
  page,
  api,
  openApp,
}) => {
  await review(api, 'My lease', [leaseWith('lateFee')]);
  await openApp('Scan');
  await press(page, /^My lease/);
  await press(page, 'Ask assistant');

  await expect(newestAnswer(page)).toContainText(LEASE.lateFee.replace('Late Fee. ', ''));
  await expect(newestAnswer(page)).toContainText('Texas Property Code');
  expect(await onServer(api, '/chat')()).toHaveLength(2);
});

test('a question that is too long or fails keeps its text', async ({ page, openApp }) => {
  await openApp('Assistant');
  await field(page).fill('a'.repeat(2001));
  await expect(shown(page, /2,001 of 2,000 characters/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();

  await page.route('**/chat', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await ask(page, 'small claims limit?');
  await expect(page.getByRole('alert')).toContainText("Couldn't answer, try again");
  await expect(field(page)).toHaveValue('small claims limit?');

  await page.unroute('**/chat');
  await press(page, 'Send');
  await expect(newestAnswer(page)).toContainText('$20,000');
  await expect(field(page)).toHaveValue('');
});

test('a long thread loads its start on scrolling up, and can be cleared', async ({
  page,
  api,
  openApp,
}) => {
  for (let number = 0; number < 27; number++)
    await api.post('/chat', { data: { message: `thanks ${number}` } });
  await openApp('Assistant');
  await newestAnswer(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, /^thanks 0$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await press(page, 'Clear conversation');
  await answerDialog(page, 'Clear');
  await expect(shown(page, 'Ask in your own words')).toBeVisible();
});
