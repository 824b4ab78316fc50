import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  FAKE_PROVIDERS_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/servers';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const serverOptions = {
  reuseExistingServer: !process.env.CI,
  timeout: 400_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Chromium treats a page that was served offline as foreign to the loopback API.
    permissions: ['local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    ...[
      { width: 390, height: 844 },
      { width: 320, height: 640 },
    ].map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testMatch: '*.screenshots.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'poetry -C server run python -m dev --temporary',
      url: `${API_URL}/health`,
      stderr: 'ignore',
      env: {
        API_PORT: String(API_PORT),
        FAKE_PROVIDERS_PORT: String(FAKE_PROVIDERS_PORT),
        // The tests name sample players, and never call a real provider.
        PROVIDER_RECORDINGS_DIRECTORY: '',
        LIVE_PROVIDERS: '',
      },
    },
    {
      ...serverOptions,
      command: `metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      // Waiting for the bundle keeps its compilation out of the first test.
      url: `${PREVIEW_URL}/dev/preview.bundle?platform=web&dev=false`,
      env: { API_PORT: String(API_PORT), PREVIEW_DEV_MODE: 'false' },
    },
  ],
});
