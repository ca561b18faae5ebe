import type { Schemas } from '@/api/types';

import { expect, signInDemoMember, test } from './sceneTest';

test('saved items', { tag: '@main' }, async ({ createMember, openApp, t, capture }) => {
  const { account } = await signInDemoMember('layla');
  const member = await createMember({
    home: { lat: Number(account.homeLat), lng: Number(account.homeLng) },
  });
  const { data } = await member.api.get<Schemas['ListingPage']>('/listings?pageSize=3');
  for (const listing of data.items) await member.api.put(`/favorites/${listing.id}`);
  await member.api.post('/saved-searches', { category: 'books', type: 'exchange' });
  await member.api.post('/saved-searches', { q: 'دراجة أطفال' });
  await member.api.post('/saved-searches', { q: 'lamp', category: 'home', maxPrice: 20_000 });

  const page = await openApp('/saved', { member });
  await expect(page.getByRole('button', { name: t('saved:favorites.remove') })).toHaveCount(3);
  await capture(page, 'saved-favorites');

  await page.getByText(t('saved:searches.title'), { exact: true }).click();
  await expect(page.getByText(t('saved:searches.hint'))).toBeVisible();
  await capture(page, 'saved-searches');
});

test('no saved items', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/saved', { member: await createMember() });
  await expect(page.getByText(t('saved:favorites.emptyTitle'))).toBeVisible();
  await capture(page, 'saved-empty');

  await page.getByText(t('saved:searches.title'), { exact: true }).click();
  await expect(page.getByText(t('saved:searches.emptyTitle'))).toBeVisible();
  await capture(page, 'saved-empty-searches');
});
