import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/chromium.mjs';
import { TIME_ZONE } from './support/hours';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    colorScheme: 'light',
    // Nothing is half faded in when a test reads its colours or aims at it.
    contextOptions: { reducedMotion: 'reduce' },
    // A service worker would hide requests from `page.route`. The offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // With none found, Playwright uses the one that it installed.
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
