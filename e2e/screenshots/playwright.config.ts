import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/servePreview.ts',
  timeout: 600_000,
});
