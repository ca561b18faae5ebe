import type { Page } from '@playwright/test';

import { createListing } from './support/api';
import { API_URL } from './support/environment';
import { createImage, pickPhotos } from './support/images';
import { expect, test } from './support/test';

async function fillListing(page: Page): Promise<void> {
  const photos = [await createImage({ color: '#C0572B' }), await createImage({ width: 3200 })];
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickPhotos(page, photos, () =>
    page.getByRole('button', { name: 'Choose from gallery' }).click(),
  );
  await expect(page.getByRole('button', { name: /^Photo 2/ })).toBeVisible();
  await page.getByLabel('Title').fill('Film camera');
  await page.getByLabel('Price').fill('150');
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Electronics' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
}

async function publishListing(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page).toHaveURL(/\/listings\/[0-9a-f-]{36}$/);
}

test('acceptance check 2: a published listing shows its photos and price, and is under Mine', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp('/', { member: await createMember() });

  await page.getByRole('button', { name: 'Sell', exact: true }).click();
  await fillListing(page);
  await publishListing(page);

  await expect(page.getByText('SAR 150').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Photo 1 of 2')).toBeVisible();
  await expect(page.getByLabel('Photo 2 of 2')).toBeAttached();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(page.getByRole('radio', { name: 'Active', checked: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'More options for Film camera' })).toBeVisible();
});

test('acceptance check 3: a swap without wants is not published', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp('/listings/new', { member });
  await fillListing(page);

  await page.getByRole('radio', { name: 'Swap', exact: true }).click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText("Say what you'd like in return.")).toBeVisible();
  expect((await member.api.get('/listings/mine')).data.items).toEqual([]);
});

test('a draft whose photos never uploaded is published after a restart', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp('/listings/new', { member: await createMember() });
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await fillListing(page);
  await expect(page.getByRole('button', { name: /didn't upload/ })).toHaveCount(2);

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue('Film camera');
  await publishListing(page);
  await expect(page.getByLabel('Photo 1 of 2')).toBeVisible();
});

test('a retry after a lost response leaves one listing, with the latest title', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp('/listings/new', { member });
  await fillListing(page);
  await page.route(`${API_URL}/listings`, (route) => route.fetch().then(() => route.abort()));
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText("Can't connect")).toBeVisible();

  await page.unrouteAll();
  await page.getByLabel('Title').fill('Nikkormat film camera');
  await publishListing(page);

  const { data } = await member.api.get('/listings/mine');
  expect(data.items).toEqual([expect.objectContaining({ title: 'Nikkormat film camera' })]);
});

test.describe('editing', () => {
  let page: Page;

  test.beforeEach(async ({ createMember, openApp }) => {
    const member = await createMember();
    const listing = await createListing(member);
    page = await openApp(`/listings/${listing.id}`, { member });
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByLabel('Title').fill('Oak reading chair');
  });

  test('a saved change shows on the listing', async () => {
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('heading', { name: 'Oak reading chair' })).toBeVisible();
  });

  test('closing asks before it discards a change', async () => {
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Discard changes' }).click();

    await expect(page.getByRole('heading', { name: 'Reading chair', exact: true })).toBeVisible();
  });
});
