import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

/** Amman's 10 km circle is a few pixels wide on a map of the whole country. */
const MAX_COUNTRY_VIEW_CIRCLE_RADIUS = 15;

async function saveLocation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
}

test.describe('acceptance check 10: without the location permission', () => {
  test('the map shows the whole country', async ({ createMember, openApp }) => {
    const page = await openApp('/', { member: await createMember({ home: null }) });

    await expect(page.getByText('Location access is off')).toBeVisible();
    await expect(page.getByLabel('Your area')).toHaveValue('Amman');
    const circleRadius = await page.getByTestId('map').locator('circle').last().getAttribute('r');
    expect(Number(circleRadius)).toBeLessThan(MAX_COUNTRY_VIEW_CIRCLE_RADIUS);
  });

  test('a place found by search becomes the home', async ({ createMember, openApp }) => {
    const member = await createMember({ home: null });
    const page = await openApp('/', { member });

    await page.getByRole('searchbox').fill('اربد');
    await page.getByRole('button', { name: 'Irbid Jordan' }).click();
    await saveLocation(page);

    const { data: account } = await member.api.get('/account');
    expect(account).toMatchObject({ homeLabel: 'Irbid', homeLat: expect.closeTo(32.56, 1) });
  });

  test('the point that the pin is dragged to becomes the home', async ({
    createMember,
    openApp,
  }) => {
    const member = await createMember({ home: null });
    const page = await openApp('/', { member });
    await expect(page.getByLabel('Your area')).toHaveValue('Amman');

    await page
      .getByTestId('map-pin')
      .dragTo(page.getByTestId('map'), { targetPosition: { x: 170, y: 400 } });
    await expect(page.getByLabel('Your area')).not.toHaveValue(/^(Amman)?$/);
    await saveLocation(page);

    const { data: account } = await member.api.get('/account');
    expect(account.homeLat).toBeLessThan(31.5);
  });
});

test('with the permission, the pin starts at the device', async ({ createMember, openApp }) => {
  const member = await createMember({ home: null });
  const position = { lat: 29.53, lng: 35.01 };
  const page = await openApp('/', { member, position });

  await expect(page.getByLabel('Your area')).toHaveValue('Aqaba');
  await saveLocation(page);

  const { data: account } = await member.api.get('/account');
  expect(account).toMatchObject({ homeLat: position.lat, homeLng: position.lng });
});

test('in Arabic the radius grows towards the left', async ({ createMember, openApp }) => {
  const page = await openApp('/set-location', { member: await createMember(), language: 'ar' });
  const slider = page.getByRole('slider');

  await slider.dragTo(slider, { targetPosition: { x: 4, y: 20 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '50');
});
