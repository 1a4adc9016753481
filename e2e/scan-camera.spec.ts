import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shown } from './support/cases';
import { test as base, expect, expectAccessible } from './support/fixtures';
import { button, contractFile } from './support/scanning';

// Chromium plays a JPEG as its camera, if the file is named as a video.
const test = base.extend({
  launchOptions: async ({ launchOptions }, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'evenhand-camera-'));
    const video = join(folder, 'page.mjpeg');
    await copyFile(contractFile('photo-1.jpg'), video);
    const camera = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
      '--deny-permission-prompts',
    ];
    await provide({ ...launchOptions, args: [...launchOptions.args, ...camera] });
    await rm(folder, { recursive: true });
  },
});

test('the camera takes pages in a row, and repeated or missing ones are named', async ({
  page,
  context,
  openApp,
}) => {
  test.slow();
  await context.grantPermissions(['camera']);
  await openApp('Scan');
  await button(page, /^Camera/).click();
  await button(page, 'Take photo').click();
  await expect(shown(page, '1 page so far')).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(shown(page, '2 pages so far')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, 'Analyze').click();
  await expect(shown(page, 'Page 2 repeated an earlier page')).toBeVisible({ timeout: 240_000 });
  await expect(page.getByRole('group', { name: 'Renews automatically' })).toHaveCount(1);

  await expect(shown(page, 'Pages 2 and 3 may be missing')).toBeVisible();
  await button(page, 'Back to your pages').click();
  await expect(page.getByRole('heading', { name: '2 pages' })).toBeVisible();
});

test('a refused camera leads to Settings, or back to the other sources', async ({
  page,
  openApp,
}) => {
  await openApp('Scan');
  await button(page, /^Camera/).click();
  await button(page, 'Open Settings').click();
  await expect(shown(page, "this site's settings")).toBeVisible();
  await button(page, 'Use photos or a file').click();
  await expect(button(page, /^PDF/)).toBeVisible();
});
