import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8011';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Playwright empties this directory before each run. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results');
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost/basta';

/** Returns a database of this run's own, on the configured PostgreSQL server. */
export function getDatabaseUrl(): string {
  const { TEST_DATABASE_URL, DATABASE_URL } = process.env;
  const url = new URL(TEST_DATABASE_URL || DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/basta_e2e_${API_PORT}`;
  return url.href;
}
