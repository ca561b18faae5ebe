import { expect, test } from './sceneTest';

test('set location', { tag: '@main' }, async ({ createMember, openApp, language, t, capture }) => {
  const page = await openApp('/set-location', {
    member: await createMember({ home: { lat: 31.95, lng: 35.92 } }),
  });
  await expect(page.getByTestId('map-pin')).toBeVisible();
  await capture(page, 'location-home');

  await page.getByRole('searchbox').fill(language === 'en' ? 'sa' : 'الس');
  await expect(page.getByText(t('location:search.credit'))).toBeAttached();
  await capture(page, 'location-search');
});

test(
  'location permission denied',
  { tag: '@main' },
  async ({ createMember, openApp, t, capture }) => {
    const page = await openApp('/', { member: await createMember({ home: null }) });
    await expect(page.getByText(t('location:map.positionDenied'))).toBeVisible();
    await expect(page.getByLabel(t('location:areaName'))).not.toHaveValue('');
    await capture(page, 'location-denied');
  },
);
