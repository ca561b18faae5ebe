import { randomUUID } from 'node:crypto';

import { expect, signInDemoMember, test } from './sceneTest';
import { createListing } from '../support/api';
import { API_URL } from '../support/environment';

test('detail for a buyer', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/', { member: await signInDemoMember('layla') });
  await page.getByText('Blue reading chair').click();
  await expect(page.getByText(t('listings:detail.wants'))).toBeVisible();
  await capture(page, 'listing-detail');

  await page.getByText(t('listings:detail.wants')).hover();
  await page.mouse.wheel(0, 1000);
  await capture(page, 'listing-detail-scrolled');
});

test('second photo in the viewer', async ({ openApp, t, capture }) => {
  const page = await openApp('/mine', { member: await signInDemoMember('layla') });
  await page.getByText('Nikkormat film camera').click();
  await page.getByRole('button', { name: t('photo.label', { position: 2, total: 2 }) }).click();
  await expect(page.getByRole('button', { name: t('close') })).toBeVisible();
  await capture(page, 'listing-photo-viewer');
});

test('own listings and owner actions', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/mine', { member: await signInDemoMember('layla') });
  await expect(page.getByText('Nikkormat film camera')).toBeVisible();
  await capture(page, 'mine-active');

  await page.getByText('Nikkormat film camera').click();
  await expect(page.getByText(t('listings:detail.wants'))).toBeVisible();
  await capture(page, 'listing-owner');

  await page.getByText(t('listings:detail.wants')).hover();
  await page.mouse.wheel(0, 1000);
  await capture(page, 'listing-owner-scrolled');

  await page.getByRole('button', { name: t('listings:actions.completed') }).click();
  await expect(page.getByText(t('listings:statusSheet.someoneElse'))).toBeVisible();
  await capture(page, 'listing-owner-complete');
});

test('deleting from the row menu', async ({ openApp, t, capture }) => {
  const page = await openApp('/mine', { member: await signInDemoMember('layla') });
  const title = 'Nikkormat film camera';
  await page.getByRole('button', { name: t('listings:mine.more', { title }) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'mine-menu');

  await page.getByRole('button', { name: t('delete') }).click();
  await expect(page.getByText(t('listings:deleteSheet.title'))).toBeVisible();
  await capture(page, 'mine-menu-delete');
});

test('reserved and completed listings', async ({ createMember, openApp, t, capture }) => {
  const member = await createMember();
  const listing = await createListing(member);
  await member.api.patch(`/listings/${listing.id}`, { status: 'reserved' });
  const page = await openApp('/mine', { member });
  await page.getByRole('radio', { name: t('listings:statuses.reserved') }).click();
  await expect(page.getByText(listing.title)).toBeVisible();
  await capture(page, 'mine-reserved');

  await page.getByText(listing.title).click();
  await expect(page.getByText(t('listings:detail.reservedByYou'))).toBeVisible();
  await capture(page, 'listing-reserved');

  await page.getByRole('button', { name: t('listings:actions.completed') }).click();
  await page.getByRole('dialog').getByText(t('listings:statusSheet.completed.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'listing-completed');
});

test('a listing that loads, then fails', async ({ createPage, t, capture }) => {
  const page = await createPage({ member: await signInDemoMember('layla') });
  await page.route(`${API_URL}/listings/*`, () => undefined);
  await page.goto(`/listings/${randomUUID()}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'listing-loading');

  await page.route(`${API_URL}/listings/*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('loadFailed'))).toBeVisible();
  await capture(page, 'listing-error');
});

test('no own listings', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/mine', { member: await createMember() });
  await expect(page.getByText(t('listings:mine.empty.active.title'))).toBeVisible();
  await capture(page, 'mine-empty');
});

test('longest text', async ({ createMember, openApp, t, capture }) => {
  const seller = await createMember({ displayName: 'Abdulrahman Al-Hussein bin Abdulaziz' });
  const listing = await createListing(seller, {
    title:
      'عندي iPhone 13 Pro Max للبيع مع الشاحن الأصلي والعلبة وغطاءين وسماعات بحالة ممتازة'.slice(
        0,
        80,
      ),
    type: 'both',
    priceMinor: 2_500_000_050,
    wants: 'A laptop, a tablet, or a mirrorless camera with a lens. '.repeat(3),
  });
  const page = await openApp(`/listings/${listing.id}`, { member: await createMember() });
  await expect(page.getByText(t('listings:detail.wants'))).toBeVisible();
  await capture(page, 'listing-longest-text');
});

test('no longer available', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp(`/listings/${randomUUID()}`, { member: await createMember() });
  await expect(page.getByText(t('listings:unavailable.title'))).toBeVisible();
  await capture(page, 'listing-unavailable');
});
