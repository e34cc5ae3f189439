import {defineConfig} from '@playwright/test';
import which from 'which';

import {API_BASE_URL, API_PORT, PREVIEW_PORT, PREVIEW_URL} from './e2e/support/addresses';

/** The headless shell comes first: it starts a test in a fraction of the time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

const webServerDefaults = {reuseExistingServer: !process.env.CI, timeout: 180_000};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'accessibility', testMatch: 'accessibility.ts'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
  ],
  webServer: [
    {
      ...webServerDefaults,
      command: 'npm --prefix server run dev -- --temporary-database',
      url: `${API_BASE_URL}/health`,
      env: {PORT: String(API_PORT), PUBLIC_BASE_URL: API_BASE_URL, RATE_LIMIT_PER_MINUTE: '100000'},
      gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
    },
    {
      ...webServerDefaults,
      // One bundle loads faster than the dev server's modules. A development build keeps React's warnings.
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
      env: {API_BASE_URL, NODE_ENV: 'development'},
    },
  ],
});
