import type { Locator, Page } from '@playwright/test';

import { getBubble, getStoredMessages, sendMessages, sendText } from './support/chat';
import { expect, test } from './support/chatTest';
import { createImage, pickPhotos } from './support/images';

async function expectAfterScrollingUp(page: Page, bubble: Locator): Promise<void> {
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test('acceptance check 5: a message appears within 2 seconds in an open conversation', async ({
  seller,
  buyer,
  listingId,
  openApp,
  openConversation,
}) => {
  const sellerPage = await openConversation(seller);
  const buyerPage = await openApp(`/listings/${listingId}`, { member: buyer });
  await buyerPage.getByRole('button', { name: 'Chat with seller' }).click();

  await sendText(buyerPage, 'Is it available?');

  await expect(getBubble(sellerPage, 'Is it available?')).toBeVisible({ timeout: 2_000 });
});

test('acceptance check 5: the Chats list and its tab show an unread badge of 1', async ({
  seller,
  buyer,
  openApp,
  openConversation,
}) => {
  const sellerPage = await openApp('/chats', { member: seller });
  const buyerPage = await openConversation(buyer);
  await expect(sellerPage.getByText('No chats yet')).toBeVisible();

  await sendText(buyerPage, 'Is it available?');

  const row = sellerPage.getByRole('button', { name: /Omar.*1 unread message.*Is it available/ });
  await expect(row).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();
});

test('acceptance check 6: chatting about the same listing again opens the existing conversation', async ({
  buyer,
  listingId,
  conversationId,
  openApp,
}) => {
  await sendMessages(buyer, conversationId, ['Is it available?']);
  const page = await openApp(`/listings/${listingId}`, { member: buyer });

  await page.getByRole('button', { name: 'Chat with seller' }).click();

  await expect(getBubble(page, 'Is it available?')).toBeVisible();
  expect((await buyer.api.get('/conversations')).data.items).toHaveLength(1);
});

test('acceptance check 7: the buyer sees a banner when the listing is reserved', async ({
  seller,
  buyer,
  listingId,
  conversationId,
  openConversation,
}) => {
  await sendMessages(buyer, conversationId, ['Is it available?']);
  const page = await openConversation(buyer);

  await seller.api.patch(`/listings/${listingId}`, { status: 'reserved' });

  await expect(page.getByText('This item is reserved.')).toBeVisible();
});

test('acceptance check 8: a message written offline shows a clock, then is delivered exactly once', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  const sellerPage = await openConversation(seller);
  const buyerPage = await openConversation(buyer);
  await buyerPage.context().setOffline(true);
  await sendText(buyerPage, 'I can come at six');
  await expect(buyerPage.getByTestId('status-queued')).toBeVisible();

  await buyerPage.context().setOffline(false);

  await expect(buyerPage.getByTestId('status-read')).toBeVisible();
  await expect(getBubble(sellerPage, 'I can come at six')).toHaveCount(1);
  expect(await getStoredMessages(seller, conversationId)).toHaveLength(1);
});

test('messages that were queued when the app closed are delivered in order at the next launch', async ({
  buyer,
  conversationId,
  openConversation,
}) => {
  const page = await openConversation(buyer);
  const url = page.url();
  await page.context().setOffline(true);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto(url);

  await expect(page.getByTestId('status-sent')).toHaveCount(2);
  const messages = await getStoredMessages(buyer, conversationId);
  expect(messages.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('messages that arrive while offline appear in order after reconnecting', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  const page = await openConversation(buyer);
  await page.context().setOffline(true);
  await sendMessages(seller, conversationId, ['One', 'Two', 'Three']);

  await page.context().setOffline(false);

  // The inverted list holds the newest message first.
  await expect(getBubble(page, /^Layla/)).toHaveText([/^Three/, /^Two/, /^One/]);
});

test("reading on one device clears the badge on the member's other device", async ({
  seller,
  buyer,
  conversationId,
  openApp,
  openConversation,
}) => {
  await sendMessages(buyer, conversationId, ['Hello', 'Is it available?']);
  const otherDevice = await openApp('/chats', { member: seller });
  await expect(otherDevice.getByRole('tab', { name: 'Chats, 2' })).toBeVisible();

  await openConversation(seller);

  await expect(otherDevice.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a double tap on "Chat with seller" opens the conversation once', async ({
  buyer,
  listingId,
  openApp,
}) => {
  const page = await openApp(`/listings/${listingId}`, { member: buyer });
  await page.getByRole('button', { name: 'Chat with seller' }).dblclick();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Chat with seller' })).toBeVisible();
});

test('a read mark leaves the device once the server has acknowledged it', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  await sendMessages(buyer, conversationId, ['Hello']);

  const page = await openConversation(seller);

  const getStoredMarks = (): Promise<string[]> =>
    page.evaluate(() =>
      Object.entries(localStorage).flatMap(([key, value]) =>
        key.endsWith('readMarks') ? value : [],
      ),
    );
  await expect(getBubble(page, 'Hello')).toBeVisible();
  await expect.poll(getStoredMarks).toEqual([expect.stringContaining('"pendingMarks":{}')]);
});

test("a deleted member's old pin leaves a device that was offline", async ({
  seller,
  buyer,
  home,
  conversationId,
  openConversation,
}) => {
  const page = await openConversation(seller);
  const texts = Array.from({ length: 55 }, (_, index) => `Message ${index + 1}.`);
  await sendMessages(buyer, conversationId, [{ kind: 'location', ...home }, ...texts]);
  await getBubble(page, 'Message 55.').hover();
  await page.context().setOffline(true);
  await buyer.api.delete('/account');

  await page.context().setOffline(false);

  await expectAfterScrollingUp(page, getBubble(page, 'This message was removed'));
});

test('a socket whose access token is refused connects after a refresh', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  const tokens = { ...buyer.tokens, accessToken: 'expired' };
  const page = await openConversation({ ...buyer, tokens });

  await sendMessages(seller, conversationId, ['Hello']);

  await expect(getBubble(page, 'Hello')).toBeVisible();
});

test('the app opens Sign in when the server revokes the session of an open socket', async ({
  buyer,
  openConversation,
}) => {
  const page = await openConversation(buyer);

  const headers = { Authorization: `Bearer ${buyer.tokens.refreshToken}` };
  await buyer.api.post('/auth/logout', undefined, { headers });

  await expect(page).toHaveURL(/sign-in/);
});

test('the other member sees a typing indicator', async ({ seller, buyer, openConversation }) => {
  const sellerPage = await openConversation(seller);
  const buyerPage = await openConversation(buyer);
  await sendText(buyerPage, 'Hello');
  await expect(getBubble(sellerPage, 'Hello')).toBeVisible();

  await buyerPage.getByRole('textbox', { name: 'Message' }).fill('Is it');

  await expect(sellerPage.getByText('typing…')).toBeVisible();
});

test('scrolling up loads the history back to the first message', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  const texts = Array.from({ length: 70 }, (_, index) => `Message ${index + 1}.`);
  await sendMessages(buyer, conversationId, texts);
  const page = await openConversation(seller);
  await getBubble(page, 'Message 70.').hover();

  await expectAfterScrollingUp(page, getBubble(page, 'Message 1.'));
});

test('a photo reaches the other member', async ({ seller, buyer, openConversation }) => {
  const sellerPage = await openConversation(seller);
  const buyerPage = await openConversation(buyer);
  await buyerPage.getByRole('button', { name: 'Attach a photo' }).click();

  await pickPhotos(buyerPage, [await createImage()], () =>
    buyerPage.getByRole('button', { name: 'Choose from gallery' }).click(),
  );

  const image = getBubble(sellerPage, /Omar.*Photo/)
    .locator('img')
    .last();
  await expect(image).toHaveJSProperty('naturalWidth', 480);
});

test('a shared location reaches the other member', async ({
  seller,
  buyer,
  conversationId,
  home,
  openConversation,
}) => {
  const sellerPage = await openConversation(seller);
  const buyerPage = await openConversation(buyer);
  await buyerPage.getByRole('button', { name: 'Share my location' }).click();

  await buyerPage.getByRole('button', { name: 'Send location' }).click();

  await expect(getBubble(sellerPage, /Omar.*Shared a location/)).toBeVisible();
  expect(await getStoredMessages(seller, conversationId)).toMatchObject([{ ...home }]);
});
