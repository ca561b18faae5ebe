import { expect, test } from './sceneTest';
import { createListing } from '../support/api';
import { createConversation, sendMessages } from '../support/chat';
import { openBrowseWithSocket, setAppVisibility } from '../support/push';

const texts = {
  en: { name: 'Omar', title: 'Two-person tent', message: 'Could we meet at six by the library?' },
  ar: { name: 'عمر', title: 'خيمة لشخصين', message: 'هل نلتقي الساعة السادسة عند المكتبة؟' },
};

test('notifications', async ({ createMember, createPage, language, t, capture }) => {
  const { name, title, message } = texts[language];
  const [member, seller] = [await createMember(), await createMember({ displayName: name })];
  await member.api.put('/preferences', { language });
  const page = await createPage({ member });
  await page.goto('/notifications');
  await expect(page.getByText(t('notifications:empty.title'))).toBeVisible();
  await capture(page, 'notifications-empty');

  const listing = await createListing(seller, { title });
  const conversationId = await createConversation(member, listing.id);
  await sendMessages(member, conversationId, [message]);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'reserved' });
  await page.getByRole('button', { name: t('notifications:markAllRead') }).click();
  await seller.api.patch(`/listings/${listing.id}`, { status: 'completed' });
  await expect(page.getByText(title)).toHaveCount(2);

  await openBrowseWithSocket(page);
  await sendMessages(seller, conversationId, [message]);
  await expect(page.getByText(message)).toBeVisible();
  await capture(page, 'notifications-banner');

  await page.goto('/notifications');
  await expect(page.getByText(message)).toBeVisible();
  await capture(page, 'notifications-list');
});

test('notification permission denied', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/notifications', { member: await createMember() });
  await expect(page.getByText(t('notifications:empty.title'))).toBeVisible();
  await page.evaluate(() => (window.fakePush.permission = 'blocked'));

  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await expect(page.getByText(t('notifications:permission.openSettings'))).toBeVisible();
  await capture(page, 'notifications-permission-denied');
});
