import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/servePreview.ts',
  // A development build reports React's and MobX's warnings, which fail a test.
  metadata: { previewMode: 'development' },
  timeout: 600_000,
  // A reused page would keep the variant that `captureScreen` emulates.
  use: { reusesPages: false },
});
