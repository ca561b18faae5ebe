import type { Page } from '@playwright/test';

import { expect, signInDemoMember, test } from './sceneTest';
import { API_URL } from '../support/environment';

const NEARBY_LISTINGS_URL = `${API_URL}/listings?*`;

async function waitForGrid(page: Page): Promise<void> {
  await expect(page.getByText('Blue reading chair')).toBeVisible();
}

test('grid and filters', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/', { member: await signInDemoMember('layla') });
  await waitForGrid(page);
  await capture(page, 'browse-grid');

  await page.getByRole('button', { name: t('browse:filters.title') }).click();
  await page.getByRole('dialog').getByText(t('listings:categories.home')).click();
  await page.getByLabel(t('browse:filters.maxPrice')).fill('50');
  await capture(page, 'browse-filters');

  await page.getByRole('button', { name: t('browse:filters.apply') }).click();
  await expect(page.getByText('Cruiser skateboard')).toBeHidden();
  await capture(page, 'browse-filters-applied');
});

test('search', async ({ openApp, t, capture }) => {
  const page = await openApp('/', { member: await signInDemoMember('layla') });
  const searchField = page.getByRole('searchbox');
  await searchField.fill('camera');
  await searchField.press('Enter');
  await expect(page.getByText('Nikkormat film camera')).toBeVisible();
  await capture(page, 'browse-search-results');

  await searchField.fill('harpsichord');
  await searchField.press('Enter');
  await expect(page.getByText(t('browse:noResults.title'))).toBeVisible();
  await capture(page, 'browse-search-no-results');

  await searchField.fill('');
  await expect(page.getByText(t('browse:recentSearches'))).toBeVisible();
  await capture(page, 'browse-search-recent');
});

test('empty', { tag: '@main' }, async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/', { member: await createMember() });
  await expect(page.getByText(t('browse:empty.title'))).toBeVisible();
  await capture(page, 'browse-empty');
});

test('loading', async ({ createPage, capture }) => {
  const page = await createPage({ member: await signInDemoMember('layla') });
  await page.route(NEARBY_LISTINGS_URL, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'browse-loading');
});

test('error', async ({ createPage, t, capture }) => {
  const page = await createPage({ member: await signInDemoMember('layla') });
  await page.route(NEARBY_LISTINGS_URL, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText(t('loadFailed'))).toBeVisible();
  await capture(page, 'browse-error');
});

test('offline', async ({ openApp, t, capture }) => {
  const page = await openApp('/', { member: await signInDemoMember('layla') });
  await waitForGrid(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await expect(page.getByText(t('offline.barWithCache'))).toBeVisible();
  await capture(page, 'browse-offline');
});
