import { getBubble, sendMessages } from './support/chat';
import { expect, test } from './support/chatTest';
import {
  getSystemNotifications,
  openBrowseWithSocket,
  setAppVisibility,
  tapSystemNotification,
} from './support/push';

test('acceptance check 5: a message to an app in the background raises a system notification', async ({
  seller,
  buyer,
  conversationId,
  createPage,
}) => {
  const page = await createPage({ member: seller });
  await openBrowseWithSocket(page);
  await setAppVisibility(page, 'hidden');

  await sendMessages(buyer, conversationId, ['Is it available?']);

  await expect
    .poll(() => getSystemNotifications(page))
    .toMatchObject([{ title: 'Omar', body: 'Is it available?' }]);
});

test('tapping a system notification opens its conversation', async ({
  seller,
  buyer,
  conversationId,
  createPage,
}) => {
  const page = await createPage({ member: seller });
  await openBrowseWithSocket(page);
  await setAppVisibility(page, 'hidden');
  await sendMessages(buyer, conversationId, ['Is it available?']);

  await tapSystemNotification(page);

  await expect(getBubble(page, 'Is it available?')).toBeVisible();
});

test('a message on another screen shows a banner that opens the conversation', async ({
  seller,
  buyer,
  conversationId,
  createPage,
}) => {
  const page = await createPage({ member: seller });
  await openBrowseWithSocket(page);

  await sendMessages(buyer, conversationId, ['Is it available?']);
  await page.getByRole('button', { name: 'Omar Is it available?' }).click();

  await expect(page).toHaveURL(`/conversations/${conversationId}`);
});

test('acceptance check 7: reserving notifies the buyer, and the notification opens the chat', async ({
  seller,
  buyer,
  listingId,
  conversationId,
  createPage,
}) => {
  await sendMessages(buyer, conversationId, ['Is it available?']);
  const page = await createPage({ member: buyer });
  await openBrowseWithSocket(page);

  await seller.api.patch(`/listings/${listingId}`, { status: 'reserved' });
  await page.getByRole('button', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: /Unread.*Listing reserved.*Reading chair/ }).click();

  await expect(page.getByText('This item is reserved.')).toBeVisible();
});

test('marking all as read clears the bell', async ({ seller, buyer, conversationId, openApp }) => {
  await sendMessages(buyer, conversationId, ['Is it available?']);
  const page = await openApp('/', { member: seller });
  await page.getByRole('button', { name: 'Notifications, 1' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a toggle that is off suppresses the system notification and keeps the count', async ({
  seller,
  buyer,
  conversationId,
  createPage,
}) => {
  await seller.api.put('/preferences', { notifyMessages: false });
  const page = await createPage({ member: seller });
  await openBrowseWithSocket(page);
  await setAppVisibility(page, 'hidden');

  await sendMessages(buyer, conversationId, ['Is it available?']);

  await expect(page.getByRole('button', { name: 'Notifications, 1' })).toBeVisible();
  expect(await getSystemNotifications(page)).toEqual([]);
});

test('the app stores its push token with the server', async ({ seller, createPage }) => {
  const page = await createPage({ member: seller });

  const [response] = await Promise.all([
    page.waitForResponse(/\/account\/push-token$/),
    page.goto('/'),
  ]);

  const [token] = await page.evaluate(() => window.fakePush.registeredTokens);
  expect([response.status(), response.request().postDataJSON()]).toEqual([204, { token }]);
});
