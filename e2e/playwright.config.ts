import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

// Each worker opens up to 15 of PostgreSQL's default 100 connections, and pays for
// starting a browser and the backend's modules.
const MAX_WORKER_COUNT = 3;

const DISABLED_FEATURES = [
  // Each context would start renderers for an address bar and a spare page.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's. These entries of it concern navigation...
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  // ...and these the browser's own requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/servePreview.ts',
  metadata: { previewMode: 'production' },
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 130_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    hasTouch: true,
    isMobile: true,
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        // No name resolves, so the browser cannot reach anything but loopback.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // Software compositing is cheaper than an emulated GPU.
        '--disable-gpu',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        // A page is unloaded before optimized code repays its compilation.
        '--js-flags=--max-opt=1',
      ],
    },
  },
});
