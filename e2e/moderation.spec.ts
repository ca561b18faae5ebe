import type { Page } from '@playwright/test';

import { signInMember, uploadImage } from './support/api';
import { getBubble, getStoredMessages, sendMessages } from './support/chat';
import { expect, test } from './support/chatTest';
import { waitForMail } from './support/mail';
import { createReport, grantModeratorRole } from './support/moderation';

async function confirmAction(page: Page, label: string, confirmLabel: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('button', { name: confirmLabel, exact: true }).click();
}

test('a moderator removes a reported message from an open conversation', async ({
  seller,
  buyer,
  conversationId,
  createMember,
  openApp,
  openConversation,
}) => {
  const text = `Send the money first to ${conversationId.slice(0, 8)}`;
  await sendMessages(buyer, conversationId, [text]);
  const sellerPage = await openConversation(seller);
  await getBubble(sellerPage, text).click({ delay: 700 });
  await sellerPage.getByRole('button', { name: 'Report message' }).click();
  await sellerPage.getByRole('radio', { name: 'Scam or fraud' }).click();
  await sellerPage.getByRole('button', { name: 'Send report' }).click();
  await expect(sellerPage.getByText('Report sent. Thank you.')).toBeVisible();

  const moderator = await grantModeratorRole(await createMember({ displayName: 'Hala' }));
  const moderatorPage = await openApp('/moderation', { member: moderator });
  await moderatorPage.getByRole('button', { name: text }).click();
  await confirmAction(moderatorPage, 'Remove message', 'Remove');

  await expect(getBubble(sellerPage, 'This message was removed')).toBeVisible();
});

test('a suspended member is signed out and e-mailed, until the suspension is lifted', async ({
  seller,
  buyer,
  listingId,
  createMember,
  openApp,
}) => {
  const report = { targetType: 'listing', targetId: listingId, reason: 'scam' } as const;
  const reportPath = await createReport(buyer, report);
  const moderator = await grantModeratorRole(await createMember({ displayName: 'Hala' }));
  const sellerPage = await openApp('/', { member: seller });
  const moderatorPage = await openApp(reportPath, { member: moderator });

  await confirmAction(moderatorPage, 'Suspend member', 'Suspend');

  await expect(sellerPage).toHaveURL(/sign-in|welcome/);
  expect((await waitForMail(seller.email)).subject).toBe('Your Basta account is suspended');
  await expect(signInMember(seller.email, seller.password)).rejects.toThrow();

  await moderatorPage.goto('/moderation');
  await moderatorPage.getByRole('radio', { name: 'Suspended' }).click();
  await confirmAction(moderatorPage, 'Lift', 'Lift suspension');
  await expect(moderatorPage.getByText('Suspension lifted')).toBeVisible();

  expect((await signInMember(seller.email, seller.password)).account.id).toBe(seller.account.id);
});

test('a moderator loads a private photo once it is reported', async ({
  seller,
  buyer,
  conversationId,
  createMember,
  createPage,
}) => {
  const photoUrl = await uploadImage(buyer, 'message');
  await sendMessages(buyer, conversationId, [{ kind: 'photo', photoUrl }]);
  const [message] = await getStoredMessages(seller, conversationId);
  if (!message) throw new Error('The photo message was not stored.');
  const report = { targetType: 'message', targetId: message.id, reason: 'offensive' } as const;
  const reportPath = await createReport(seller, report);
  const page = await createPage({ member: await grantModeratorRole(await createMember()) });

  const [response] = await Promise.all([
    page.waitForResponse(new RegExp(`${reportPath}/photos/`)),
    page.goto(reportPath),
  ]);

  expect(response.status()).toBe(200);
});

test('a member without the role cannot open the reports', async ({ buyer, openApp }) => {
  const page = await openApp('/moderation', { member: buyer });

  await expect(page.getByText("You aren't allowed to do that.")).toBeVisible();
});
