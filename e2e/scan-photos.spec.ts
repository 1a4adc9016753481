import { onServer, shown } from './support/cases';
import { expect, expectAccessible, test } from './support/fixtures';
import { blankPhoto, button, contractFile, pick } from './support/scanning';
import { endSessionDuringSave } from './support/session';

const PHOTOS = [1, 2, 3].map((number) => contractFile(`photo-${number}.jpg`));
const WHILE_READING = { timeout: 240_000 };

const thumbnailSizes = (page) =>
  button(page, /^Page \d/)
    .locator('img')
    .evaluateAll((images) => images.map((image) => [image.naturalWidth, image.naturalHeight]));

const dragBy = async (page, target, across, down) => {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  // A thumbnail lifts once it has been held. A timer in the page cannot overtake that hold's own.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 10 });
  await page.mouse.up();
};

test.describe.configure({ timeout: 300_000 });
test.beforeEach(({ openApp }) => openApp('Scan'));

test('three photos are read on the device, and only their text is sent', async ({
  page,
  context,
  api,
}) => {
  // Registering for push is the last write of the app's start.
  await expect.poll(onServer(api, '/profile')).toMatchObject({ pushToken: expect.any(String) });
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await pick(page, 'Photos', PHOTOS);
  await button(page, 'Analyze').click();

  const renewal = page.getByRole('group', { name: 'Renews automatically' });
  await expect(renewal).toContainText('Automatic renewal', WHILE_READING);
  await expect(renewal).toContainText(/renews .* 60 days/);
  await expect(renewal).toContainText(/What to ask for\s*Ask /);
  await expect(shown(page, /^3 of 3 pages read, \d+ clauses checked/)).toBeVisible();

  const [upload, ...others] = requests.filter(
    (request) => !['GET', 'OPTIONS'].includes(request.method()),
  );
  expect(others).toEqual([]);
  expect(upload.postDataJSON()).toEqual({
    requestId: expect.any(String),
    pages: ['Lockers', '$79.00', 'Accessibility'].map((words) => expect.stringContaining(words)),
  });
  expect(upload.postData().length).toBeLessThan(10_000);
  const hosts = requests.map((request) => new URL(request.url()).hostname);
  expect(hosts.filter((host) => !['', 'localhost', '127.0.0.1'].includes(host))).toEqual([]);

  await button(page, 'Back').click();
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();
});

test('with no recognition on the device, a photo goes to the server only on request', async ({
  page,
  context,
  api,
}) => {
  await context.route('**/recognizer/**', (route) => route.abort());
  await pick(page, 'Photos', PHOTOS[0]);
  await expect(shown(page, "This phone can't read")).toBeVisible();

  await button(page, 'Analyze').click();
  await button(page, 'Cancel').click();
  expect(await onServer(api, '/scans')()).toEqual([]);

  await button(page, 'Analyze on server').click();
  await button(page, 'Send photos').click();
  await expect(page.getByRole('group', { name: 'Renews automatically' })).toBeVisible(
    WHILE_READING,
  );
});

test('Cancel during the reading keeps the pages, and nothing follows when it ends', async ({
  page,
  context,
}) => {
  let endReading;
  const ended = new Promise((resolve) => (endReading = resolve));
  await context.route('**/recognizer/**', (route) => ended.then(() => route.abort()));
  await pick(page, 'Photos', PHOTOS[0]);
  await button(page, 'Analyze').click();
  await expect(shown(page, 'Reading page 1 of 1')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Analyze')).toBeEnabled();

  endReading();
  await expect(shown(page, "This phone can't read")).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();
});

test('pages with no text ask for a retake, and can be reordered and removed', async ({ page }) => {
  const widths = async () => (await thumbnailSizes(page)).map(([width]) => width);
  await pick(
    page,
    'Photos',
    [301, 302, 303].map((width) => blankPhoto(`${width}.svg`, width)),
  );
  await expect(shown(page, 'Pages 1, 2 and 3 gave almost no text')).toBeVisible(WHILE_READING);
  await expectAccessible(page);

  await button(page, 'Analyze').click();
  await expect(page.getByRole('alert')).toContainText('Retake the photos');

  await button(page, 'Move page 1 later').click();
  await expect.poll(widths).toEqual([302, 301, 303]);
  await dragBy(page, button(page, /^Page 3/), -240, 0);
  await expect.poll(widths).toEqual([303, 302, 301]);
  await button(page, 'Remove page 2').click();
  await button(page, 'Remove').click();
  await expect.poll(widths).toEqual([303, 301]);
});

test('an unopened photo hides no retake warning, and the server is offered only online', async ({
  page,
  context,
}) => {
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no photo') };
  await pick(page, 'Photos', [broken, blankPhoto('blank.svg', 300)]);
  await expect(shown(page, "This phone can't read page 1")).toBeVisible();
  await expect(button(page, 'Retake page 2')).toBeVisible(WHILE_READING);

  await expect(button(page, 'Analyze on server')).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Analyze on server')).toBeHidden();
});

test('pages kept after a partial review hide neither past scans nor a failed sending', async ({
  page,
}) => {
  await pick(page, 'Photos', PHOTOS[0]);
  await button(page, 'Analyze').click();
  await button(page, 'Back to your pages').click();
  await expect(shown(page, 'Analyzing again uses another scan')).toBeVisible();
  await expect(button(page, 'Delete Membership')).toBeVisible();

  await page.route('**/scans', (route) => route.abort());
  await button(page, 'Analyze on server').click();
  await button(page, 'Send photos').click();
  await expect(shown(page, 'could not be reached')).toBeInViewport();
});

test('photos past the thirtieth are left out, and the user is told', async ({ page }) => {
  await pick(
    page,
    'Photos',
    Array.from({ length: 32 }, (_, index) => blankPhoto(`${index}.svg`, 30)),
  );
  await expect(shown(page, 'leaves out 2 photos')).toBeInViewport();
  await expect(page.getByRole('heading', { name: '30 pages' })).toBeVisible();
  await expect(button(page, 'Add pages from photos')).toBeDisabled();
});

test('a page is cropped and turned, and the crop can be undone', async ({ page }) => {
  await pick(page, 'Photos', blankPhoto('page.svg', 300));
  await button(page, /^Page 1/).click();
  const [top, bottom] = ['top left', 'bottom left'].map((name) =>
    page.getByRole('slider', { name }),
  );
  await dragBy(page, top, 0, ((await bottom.boundingBox()).y - (await top.boundingBox()).y) / 2);
  await expectAccessible(page);
  await button(page, 'Turn').click();
  await button(page, 'Done').click();
  await expect.poll(() => thumbnailSizes(page)).toEqual([[expect.closeTo(200, -1), 300]]);

  await button(page, /^Page 1/).click();
  await button(page, 'No crop').click();
  await button(page, 'Done').click();
  await expect.poll(() => thumbnailSizes(page)).toEqual([[400, 300]]);
});

test('pages wait through an expired session for the same user', async ({ page, api, user }) => {
  await pick(page, 'Photos', blankPhoto('page.svg', 301));
  await expect.poll(() => thumbnailSizes(page)).toEqual([[301, 400]]);

  await endSessionDuringSave(page, api);
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await button(page, 'Sign in with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await button(page, 'Send code').click();
  await button(page, /^Fill in from the outbox/).click();

  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect.poll(() => thumbnailSizes(page)).toEqual([[301, 400]]);
});
