import type { Page } from '@playwright/test';

import { createListing } from './support/api';
import { getStoredMessages, sendMessages, sendText } from './support/chat';
import { expect, test } from './support/chatTest';

async function blockFromMenu(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: `Block ${name}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(`You blocked ${name}`)).toBeVisible();
}

test('acceptance check 11: a blocked member cannot send a message', async ({
  seller,
  buyer,
  conversationId,
  openConversation,
}) => {
  await sendMessages(buyer, conversationId, ['Hello']);
  const buyerPage = await openConversation(buyer);
  await blockFromMenu(await openConversation(seller), 'Omar');

  await sendText(buyerPage, 'Are you there?');

  await expect(buyerPage.getByText("You can't message this member")).toBeVisible();
  expect(await getStoredMessages(seller, conversationId)).toHaveLength(1);
});

test("acceptance check 11: a blocked member's listings are hidden from the blocker", async ({
  seller,
  buyer,
  openApp,
}) => {
  await createListing(buyer, { title: 'Film camera' });
  const page = await openApp('/', { member: seller });
  await page.getByRole('button', { name: /Film camera/ }).click();

  await blockFromMenu(page, 'Omar');

  await expect(page.getByText('Nothing nearby yet')).toBeVisible();
});

test('unblocking brings the listings back', async ({ seller, buyer, openApp }) => {
  await createListing(buyer, { title: 'Film camera' });
  await seller.api.post('/blocks', { userId: buyer.account.id });
  const page = await openApp('/blocked', { member: seller });

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Film camera/ })).toBeVisible();
});
