import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { SCREEN_SIZES } from '@/dev/preview/screen-sizes';

const { CHROMIUM_PATH, DATABASE_URL, E2E_API_URL, E2E_PREVIEW_URL, PATH = '' } = process.env;
const { E2E_PREVIEW_PORT = '8091', E2E_SERVER_PORT = '8090' } = process.env;

export const ROOT_DIRECTORY = resolve(__dirname, '../../..');
export const API_URL = E2E_API_URL ?? `http://127.0.0.1:${E2E_SERVER_PORT}`;
const PREVIEW_URL = E2E_PREVIEW_URL ?? `http://127.0.0.1:${E2E_PREVIEW_PORT}`;

// The headless shell comes first: a full browser also builds a window for each test's context.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const path = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** A database of its own, on the PostgreSQL server of DATABASE_URL. */
function getTestDatabaseUrl(): string {
  const url = new URL(DATABASE_URL ?? 'postgres://127.0.0.1:5432/raseed');
  url.pathname += '_e2e';
  return url.toString();
}

const djangoServer = {
  command: [
    'mkdir -p test-results',
    'poetry -C server run python -m dev.create_database',
    'poetry -C server run python manage.py migrate',
    'poetry -C server run python manage.py flush --no-input',
    `poetry -C server run python manage.py runserver 127.0.0.1:${E2E_SERVER_PORT} --noreload 2> test-results/server.log`,
  ].join(' && '),
  cwd: ROOT_DIRECTORY,
  env: { DATABASE_URL: getTestDatabaseUrl(), DJANGO_SETTINGS_MODULE: 'dev.settings' },
  url: `${API_URL}/health`,
  timeout: 180_000,
};

const previewServer = {
  command: `cd dev && npx expo export --platform web && cd .. && node scripts/serve-preview.mjs ${E2E_PREVIEW_PORT}`,
  cwd: ROOT_DIRECTORY,
  env: { EXPO_OFFLINE: '1' },
  url: PREVIEW_URL,
  timeout: 900_000,
};

/** Starts each of the two servers unless E2E_API_URL or E2E_PREVIEW_URL names a running one. */
export const BASE_CONFIG = {
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: [...(E2E_API_URL ? [] : [djangoServer]), ...(E2E_PREVIEW_URL ? [] : [previewServer])],
  use: {
    baseURL: PREVIEW_URL,
    viewport: SCREEN_SIZES.phone,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The headless shell's default hinting spaces letters unevenly.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
} satisfies PlaywrightTestConfig;
