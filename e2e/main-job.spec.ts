import type { Page } from '@playwright/test';

import { createEmail } from './support/api';
import { moveNorth } from './support/coordinates';
import { createImage, pickPhotos } from './support/images';
import { expect, test } from './support/test';

const PASSWORD = 'a long enough password';
const TITLE = 'Film camera';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Covered screens stay in the document, so only a visible match counts. */
function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Registers, and saves the device's position as the home location. */
async function registerMember(page: Page, displayName: string): Promise<void> {
  await pressButton(page, 'Register');
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Confirm password').fill(PASSWORD);
  await pressButton(page, 'Register');
  await expect(page.getByLabel('Your area')).not.toHaveValue('');
  await pressButton(page, 'Save location');
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

test('two new members complete a sale through the screens alone', async ({ home, openApp }) => {
  test.slow();
  const seller = await openApp('/', { position: home });
  const buyer = await openApp('/', { position: moveNorth(home, 5) });

  await test.step('the seller registers and finds nothing nearby', async () => {
    await registerMember(seller, 'Layla');
    await expectText(seller, 'Nothing nearby yet');
  });

  await test.step('the seller publishes a listing, with the price in Arabic digits', async () => {
    const photos = [await createImage(), await createImage({ color: '#C0572B' })];
    await pressButton(seller, 'Post an item');
    await pressButton(seller, 'Add photos');
    await pickPhotos(seller, photos, () => pressButton(seller, 'Choose from gallery'));
    await expect(seller.getByRole('button', { name: /^Photo 2/ })).toBeVisible();
    await seller.getByLabel('Title').fill(TITLE);
    await seller.getByLabel('Price').fill('١٥٠');
    await pressButton(seller, /^Category/);
    await seller.getByRole('radio', { name: 'Electronics' }).click();
    await seller.getByRole('radio', { name: 'Good' }).click();
    await pressButton(seller, 'Publish');
    await expect(seller.getByLabel('Photo 1 of 2')).toBeVisible();
    await pressButton(seller, 'Back');
  });

  await test.step('the buyer registers 5 km away and finds it', async () => {
    await registerMember(buyer, 'Omar');
    await buyer.getByRole('searchbox').fill('camera');
    await expectText(buyer, /^5 km/);
    await buyer.getByText(TITLE).click();
    await expectText(buyer, 'SAR 150');
  });

  await test.step('they chat live', async () => {
    await seller.getByRole('tab', { name: 'Chats' }).click();
    await pressButton(buyer, 'Chat with seller');
    await sendMessage(buyer, 'Does the light meter work?');
    await pressButton(seller, /Omar.*1 unread message/);
    await sendMessage(seller, 'Yes, I tested it today.');
    await expectText(buyer, 'Yes, I tested it today.');
  });

  await test.step("the seller accepts the buyer's offer, which reserves the item", async () => {
    await pressButton(buyer, 'Make an offer');
    await buyer.getByRole('textbox', { name: 'Your price' }).fill('140');
    await pressButton(buyer, 'Send offer');
    await expectText(seller, 'SAR 140');
    await pressButton(seller, 'Accept');
    await expectText(buyer, 'This item is reserved for you.');
  });

  await test.step('the seller completes the deal, and the buyer reviews it', async () => {
    await pressButton(seller, 'Mark completed');
    await pressButton(seller, 'Yes, mark completed');
    await buyer.getByRole('radio', { name: '5 stars' }).click();
    await pressButton(buyer, 'Post review');
    await expect(buyer.getByRole('button', { name: /Layla.*5\.0/ })).toBeVisible();
  });

  await test.step('the listing is under Completed', async () => {
    await pressButton(seller, 'Back');
    await seller.getByRole('tab', { name: 'Mine' }).click();
    await seller.getByRole('radio', { name: 'Completed' }).click();
    await expect(seller.getByRole('button', { name: `More options for ${TITLE}` })).toBeVisible();
  });
});
