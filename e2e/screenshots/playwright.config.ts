import { defineConfig } from '@playwright/test';
import suite from '../playwright.config';

export default defineConfig(suite, {
  testMatch: 'strip.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
