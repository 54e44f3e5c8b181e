import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './support/addresses';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DEMO_DATA_OPTION = process.env.E2E_DEMO_DATA === '0' ? '--no-demo-data' : '--demo-data';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

function defineScreenshotProject(name, options) {
  return { name, testDir: 'screenshots', use: { deviceScaleFactor: 2, ...options } };
}

export default defineConfig({
  outputDir: '.output',
  // The tests share one database and one server clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    defineScreenshotProject('light', { colorScheme: 'light' }),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('small-es', {
      colorScheme: 'light',
      viewport: SMALL_PHONE,
      locale: 'es-AR',
    }),
    defineScreenshotProject('small-pt', {
      colorScheme: 'dark',
      viewport: SMALL_PHONE,
      locale: 'pt-BR',
    }),
  ],
  webServer: [
    {
      command: `node scripts/run-python.mjs -m dev serve-e2e-api ${API_PORT} ${DEMO_DATA_OPTION}`,
      cwd: '..',
      url: `${API_URL}/health`,
      timeout: 240_000,
    },
    {
      command: `sirv mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: '..',
      url: PREVIEW_URL,
    },
  ],
});
