import type { Language } from '@/lib/i18n';

import { publishItem, uploadItemPhoto } from './itemPhotos';
import { test as base, expect, signInDemoMember } from './sceneTest';
import type { Member } from '../support/api';
import { createConversation, sendMessages } from '../support/chat';
import { API_URL } from '../support/environment';

const SCRIPTS = {
  en: {
    title: 'Two-person tent',
    seller: 'Nour',
    buyer: 'Layla',
    question: 'Hi, is the tent still available?',
    answer: "Yes, and I've reserved it for you. Shall we meet here?",
    agreement: 'Great, see you at six.',
    unsent: "I'll bring the bike.",
  },
  ar: {
    title: 'خيمة لشخصين',
    seller: 'نور',
    buyer: 'ليلى',
    question: 'مرحبًا، هل ما زالت الخيمة متوفرة؟',
    answer: 'نعم، وقد حجزتها لك. نلتقي هنا؟',
    agreement: 'ممتاز، أراك الساعة السادسة.',
    unsent: 'سأحضر الدراجة معي.',
  },
};

interface Trade {
  seller: Member;
  buyer: Member;
  listingId: string;
  conversationId: string;
  script: (typeof SCRIPTS)[Language];
}

const test = base.extend<{ trade: Trade }>({
  trade: async ({ createMember, language }, provide) => {
    const script = SCRIPTS[language];
    const seller = await createMember({ displayName: script.seller });
    const buyer = await createMember({ displayName: script.buyer });
    const listingId = await publishItem(seller, 'tent', { title: script.title });
    const conversationId = await createConversation(buyer, listingId);
    await provide({ seller, buyer, listingId, conversationId, script });
  },
});

test('chats', { tag: '@main' }, async ({ openApp, capture }) => {
  const member = await signInDemoMember('layla');
  const { data } = await member.api.get('/conversations');
  const page = await openApp('/chats', { member });
  await expect(page.getByText(data.items[0].listing.title).first()).toBeVisible();
  await capture(page, 'chat-list');
});

test('no chats', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/chats', { member: await createMember() });
  await expect(page.getByText(t('chat:list.emptyTitle'))).toBeVisible();
  await capture(page, 'chat-list-empty');
});

test('new conversation', async ({ trade, openApp, t, capture }) => {
  const page = await openApp(`/conversations/${trade.conversationId}`, { member: trade.buyer });
  await expect(page.getByText(t('chat:noReviews'))).toBeVisible();
  await capture(page, 'chat-new');
});

test('conversation', { tag: '@main' }, async ({ trade, home, openApp, t, capture }) => {
  const { seller, buyer, listingId, conversationId, script } = trade;
  await sendMessages(buyer, conversationId, [script.question]);
  await sendMessages(seller, conversationId, [script.answer, { kind: 'location', ...home }]);
  await sendMessages(buyer, conversationId, [script.agreement]);
  const reservation = { status: 'reserved', counterpartyId: buyer.account.id };
  await seller.api.patch(`/listings/${listingId}`, reservation);

  const page = await openApp(`/conversations/${conversationId}`, { member: buyer });
  await expect(page.getByText(script.answer)).toBeVisible();
  await expect(page.getByText(t('chat:noReviews'))).toBeVisible();
  await capture(page, 'chat-conversation');

  await page.getByText(script.answer).click({ delay: 700 });
  await expect(page.getByText(t('chat:actions.copy'))).toBeVisible();
  await capture(page, 'chat-message-menu');
});

test('blocked member', async ({ trade, openApp, t, capture }) => {
  const { seller, buyer, conversationId, script } = trade;
  await sendMessages(buyer, conversationId, [script.question]);
  const page = await openApp(`/conversations/${conversationId}`, { member: seller });
  await expect(page.getByText(t('chat:noReviews'))).toBeVisible();
  await sendMessages(seller, conversationId, [script.answer]);
  await openApp(`/conversations/${conversationId}`, { member: buyer });
  await expect(page.getByTestId('status-read')).toBeVisible();

  await seller.api.post('/blocks', { userId: buyer.account.id });
  await page.reload();
  await expect(page.getByText(t('chat:composer.blocked'))).toBeVisible();
  await capture(page, 'chat-blocked');
});

test('unsent messages', async ({ trade, openApp, t, capture }) => {
  const { seller, buyer, conversationId, script } = trade;
  const photoUrl = await uploadItemPhoto(seller, 'tent', 'message');
  await sendMessages(buyer, conversationId, [script.question]);
  await sendMessages(seller, conversationId, [{ kind: 'photo', photoUrl }]);
  const page = await openApp(`/conversations/${conversationId}`, { member: buyer });
  const sendText = async (text: string): Promise<void> => {
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: t('chat:composer.send'), exact: true }).click();
  };

  await seller.api.post('/blocks', { userId: buyer.account.id });
  await sendText(script.agreement);
  await expect(page.getByText(t('errors:member_blocked'))).toBeVisible();
  await page.context().setOffline(true);
  await sendText(script.unsent);
  await capture(page, 'chat-unsent');
});

test('longest text', { tag: '@main' }, async ({ trade, createMember, openApp, t, capture }) => {
  const { buyer, script } = trade;
  const repeatText = (text: string, length: number): string =>
    `${text} `.repeat(length).slice(0, length).trim();
  const seller = await createMember({ displayName: repeatText(script.seller, 40) });
  const listingId = await publishItem(seller, 'tent', { title: repeatText(script.title, 80) });
  const conversationId = await createConversation(buyer, listingId);
  const { en, ar } = SCRIPTS;
  await sendMessages(buyer, conversationId, [script.question]);
  await sendMessages(seller, conversationId, [`https://example.com/${'a'.repeat(60)}`]);
  await sendMessages(seller, conversationId, [en.answer, ar.answer]);

  const page = await openApp(`/conversations/${conversationId}`, { member: buyer });
  await expect(page.getByText(t('chat:history.unread'))).toBeAttached();
  await page.getByRole('textbox').fill(repeatText(script.agreement, 2010));
  await capture(page, 'chat-longest-text');
});

test('sharing a location', async ({ trade, home, openApp, t, capture }) => {
  const pathname = `/conversations/${trade.conversationId}`;
  const page = await openApp(pathname, { member: trade.buyer, position: home });
  await page.getByRole('button', { name: t('chat:composer.shareLocation') }).click();
  await expect(page.getByText(t('chat:location.send'))).toBeVisible();
  await capture(page, 'chat-share-location');

  const deniedPage = await openApp(pathname, { member: trade.buyer });
  await deniedPage.getByRole('button', { name: t('chat:composer.shareLocation') }).click();
  await expect(deniedPage.getByRole('dialog')).toBeVisible();
  await capture(deniedPage, 'chat-location-denied');
});

test('deleted member', async ({ trade, home, openApp, t, capture }) => {
  const { seller, buyer, conversationId, script } = trade;
  await sendMessages(buyer, conversationId, [script.question]);
  await sendMessages(seller, conversationId, [script.answer, { kind: 'location', ...home }]);
  await seller.api.delete('/account');

  const page = await openApp(`/conversations/${conversationId}`, { member: buyer });
  await expect(page.getByText(script.answer)).toBeVisible();
  await expect(page.getByText(t('chat:composer.deleted'))).toBeVisible();
  await capture(page, 'chat-deleted-member');
});

test('loading and errors', async ({ trade, createPage, t, capture }) => {
  const { buyer, conversationId, script } = trade;
  await sendMessages(buyer, conversationId, [script.question, script.agreement]);
  const page = await createPage({ member: buyer });

  await page.route(`${API_URL}/conversations/**`, () => undefined);
  await page.goto(`/conversations/${conversationId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'chat-loading');

  await page.unrouteAll();
  await page.route(`${API_URL}/conversations/*/messages*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
  await capture(page, 'chat-history-error');
});
