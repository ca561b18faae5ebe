import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  MAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} from './environment';

/** Runs the real server on a fresh database, and serves the output of `npm run build:preview`. */
export function createConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return {
    outputDir: OUTPUT_DIRECTORY,
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    retries: 0,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Amman',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
    webServer: [
      {
        name: 'API',
        command: `npm run dev:server -- --reset --no-reload ${hasDemoData ? '' : '--no-seed'}`,
        cwd: ROOT_DIRECTORY,
        url: `${API_URL}/health`,
        env: {
          API_PORT,
          DATABASE_URL: getDatabaseUrl(),
          MAIL_DIRECTORY,
          RATELIMIT_ENABLED: 'false',
        },
        timeout: 180_000,
      },
      {
        name: 'Preview',
        command: `npx sirv dist/preview --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        cwd: ROOT_DIRECTORY,
        url: PREVIEW_URL,
      },
    ],
  };
}
