import type { Language } from '@/lib/i18n';

import { test as base, expect, signInDemoMember } from './sceneTest';
import { createListing, type Member, uploadImage } from '../support/api';
import { createConversation, sendMessages } from '../support/chat';

const SCRIPTS = {
  en: {
    title: 'Two-person tent',
    seller: 'Nour',
    question: 'Hi, is the tent still available?',
    answer: "Yes, and I've reserved it for you. Shall we meet here?",
    agreement: 'Great, see you at six.',
    unsent: "I'll bring the bike.",
  },
  ar: {
    title: 'خيمة لشخصين',
    seller: 'نور',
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
    const buyer = await createMember();
    const { id: listingId } = await createListing(seller, { title: script.title });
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
  const photoUrl = await uploadImage(seller, 'message');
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
