import { readFile } from 'node:fs/promises';
import { PAGE_SIZE } from '@evenhand/api';
import { onServer, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, contractFile, leaseWith, pdfOf, pick, review } from './support/scanning';

const freeScansUsed = async (api) => (await onServer(api, '/profile')()).freeScansUsed;
const isUpload = (request) => request.method() === 'POST' && request.url().endsWith('/scans');

for (const [source, name] of [
  ['PDF', 'clean.pdf'],
  ['Word', 'clean.docx'],
]) {
  test(`a ${source} file is reviewed under its own name, and can be deleted`, async ({
    page,
    api,
    openApp,
  }) => {
    await openApp('Scan');
    await pick(page, source, contractFile(name));
    await button(page, 'Analyze').click();
    await expect(page.getByRole('radio', { name: 'All 5' })).toBeVisible();
    await expect(page.getByRole('heading', { name })).toBeVisible();

    await button(page, 'Back').click();
    await expectAccessible(page);
    await button(page, `Delete ${name}`).click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'Past scans')).toBeHidden();
    expect(await onServer(api, '/scans')()).toEqual([]);
    await expect(shown(page, '1 of 3')).toBeVisible();
  });
}

test('Analyze after a lost reply spends no second scan', async ({ page, api, openApp }) => {
  await openApp('Scan');
  await button(page, 'Try a sample contract').click();
  let posts = 0;
  await page.route('**/scans', async (route) => {
    if (route.request().method() !== 'POST' || posts++ > 0) return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await button(page, 'Analyze').click();
  await expect(page.getByText('could not be reached')).toBeVisible();
  await button(page, 'Analyze').click();

  await expect(page.getByRole('radio', { name: /^All \d/ })).toBeVisible();
  expect(await onServer(api, '/scans')()).toHaveLength(1);
});

test('Cancel stops an upload, keeps the file and spends nothing', async ({
  page,
  context,
  api,
  openApp,
}) => {
  const network = await context.newCDPSession(page);
  const limitUploadsTo = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  const buffer = Buffer.concat([
    await readFile(contractFile('clean.pdf')),
    Buffer.alloc(2_000_000, ' '),
  ]);
  await openApp('Scan');
  await pick(page, 'PDF', { name: 'lease.pdf', mimeType: 'application/pdf', buffer });
  await limitUploadsTo(10_000);
  await Promise.all([page.waitForRequest(isUpload), button(page, 'Analyze').click()]);
  await Promise.all([page.waitForEvent('requestfailed', isUpload), button(page, 'Cancel').click()]);

  await expect(button(page, 'Remove this file')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect([await onServer(api, '/scans')(), await freeScansUsed(api)]).toEqual([[], 0]);

  await limitUploadsTo(-1);
  await button(page, 'Analyze').click();
  await expect(page.getByRole('img', { name: /^Risk score/ })).toBeVisible();
  expect(await freeScansUsed(api)).toBe(1);
});

test('with no free scans left, Analyze opens the Paywall, and goes on after a purchase', async ({
  page,
  api,
  openApp,
}) => {
  for (const title of ['One', 'Two', 'Three']) await review(api, title, [leaseWith('renewal')]);
  await openApp('Scan');
  await expect(shown(page, '3 of 3')).toBeVisible();
  await button(page, 'Try a sample contract').click();
  await button(page, 'Analyze').click();

  await expect(shown(page, 'Scans need Pro')).toBeVisible();
  expect(await onServer(api, '/scans')()).toHaveLength(3);

  await button(page, / for \$/).click();
  await button(page, 'Succeed').click();
  await expect(page.getByRole('group', { name: 'Renews automatically' })).toBeVisible();
  expect(await onServer(api, '/scans')()).toHaveLength(4);
});

test('a failed review shows Retry and spends nothing', async ({ page, context, api, openApp }) => {
  await api.post('/dev/reviewer', { data: { mode: 'failing' } });
  await openApp('Scan');
  await button(page, 'Try a sample contract').click();
  await button(page, 'Analyze').click();

  await expect(shown(page, 'The review could not be finished')).toBeVisible();
  expect(await onServer(api, '/scans')()).toMatchObject([{ status: 'failed' }]);
  expect(await freeScansUsed(api)).toBe(0);

  await context.setOffline(true);
  await expect(button(page, 'Retry')).toBeDisabled();
  await context.setOffline(false);

  await api.post('/dev/reviewer', { data: { mode: 'real' } });
  await button(page, 'Retry').click();
  await expect(page.getByRole('img', { name: /^Risk score/ })).toBeVisible();
  expect(await freeScansUsed(api)).toBe(1);
});

test('a scan in progress counts its pages, and says when the server stops answering', async ({
  page,
  api,
  openApp,
}) => {
  const scan = await review(api, 'Long lease', [leaseWith('renewal')]);
  const underWay = { ...scan, status: 'extracting', pageCount: 12, pagesDone: 5 };
  const address = `**/scans/${scan.id}`;
  await page.route(address, (route) => route.fulfill({ json: underWay }));
  await openApp('Scan');
  await button(page, /^Long lease/).click();
  await expect(shown(page, '5 of 12 pages')).toBeVisible();

  await page.route(address, (route) => route.abort());
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.unroute(address);
  await expect(page.getByRole('img', { name: /^Risk score/ })).toBeVisible();
});

test('a locked, wrong or oversized file is refused with its cause, and spends nothing', async ({
  page,
  api,
  openApp,
}) => {
  const fileOf = (buffer) => ({ name: 'lease.pdf', mimeType: 'application/pdf', buffer });
  await openApp('Scan');
  for (const [file, cause] of [
    [contractFile('user-password.pdf'), 'needs a password'],
    [fileOf(Buffer.from('rent,1200\ndeposit,1200\n')), 'Use PDF, Word or photos'],
  ]) {
    await pick(page, 'PDF', file);
    await expect(page.getByRole('alert')).toBeHidden();
    await button(page, 'Analyze').click();
    await expect(page.getByRole('alert')).toContainText(cause);
    await button(page, 'Remove this file').click();
  }

  await pick(page, 'PDF', fileOf(Buffer.alloc(20 * 1024 ** 2 + 1)));
  await expect(page.getByRole('alert')).toContainText('20 MB at most');
  expect(await onServer(api, '/scans')()).toEqual([]);
});

test('what was sent is still there after its review fails', async ({ page, openApp }) => {
  const spanish =
    'El inquilino pagará la renta el primer día de cada mes y el contrato se renovará por un año si ninguna de las partes avisa por escrito.\n\n';
  await openApp('Scan');
  await pick(page, 'PDF', await pdfOf('contrato.pdf', spanish.repeat(6)));
  await button(page, 'Analyze').click();
  await expect(shown(page, 'does not look like English')).toBeVisible();
  await button(page, 'Back to your pages').click();
  await expect(button(page, 'Remove this file')).toBeVisible();
});

test('before analysis it says where the text goes, and that it needs a connection', async ({
  page,
  context,
  openApp,
}) => {
  await page.route('**/service-info', (route) =>
    route.fulfill({ json: { usesLanguageModel: true } }),
  );
  await openApp('Scan');
  await button(page, 'Try a sample contract').click();
  await expect(shown(page, 'The text will be sent to an AI language model')).toBeVisible();

  await context.setOffline(true);
  await expect(button(page, 'Needs connection')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Analyze')).toBeEnabled();
});

test('past scans load a page at a time as the list is scrolled', async ({ page, api, openApp }) => {
  await api.post('/dev/purchases', { data: { productId: 'pro_monthly' } });
  for (let number = 1; number <= PAGE_SIZE + 1; number++) {
    await api.post('/scans', { data: { title: `Lease ${number}`, pages: [leaseWith()] } });
  }
  await openApp('Scan');
  await expect(async () => {
    await button(page, /^Delete Lease/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await button(page, 'Delete Lease 1').count()).toBe(1);
  }).toPass({ intervals: [200] });
});
