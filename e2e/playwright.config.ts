import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_NETWORK_FLAGS } from './support/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: './test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // In a process of its own, the PDF's frame takes clicks on a dialog that has only just opened.
      args: [...QUIET_NETWORK_FLAGS, '--disable-site-isolation-trials'],
    },
  },
});
