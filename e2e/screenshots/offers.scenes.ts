import { type Item, publishItem } from './itemPhotos';
import { test as base, expect, signInDemoMember } from './sceneTest';
import type { Member } from '../support/api';
import { createConversation, sendMessages } from '../support/chat';
import { makeOffer } from '../support/offers';

const SCRIPTS = {
  en: {
    seller: 'Layla',
    buyer: 'Omar',
    wants: 'A film camera or a floor lamp',
    question: 'Is it available?',
    chair: 'Blue reading chair',
    camera: 'Film camera',
    stool: 'Wooden bar stool',
    skateboard: 'Cruiser skateboard',
    tent: 'Two-person tent',
  },
  ar: {
    seller: 'ليلى',
    buyer: 'عمر',
    wants: 'كاميرا فيلم أو مصباح أرضي',
    question: 'هل ما زال متوفرًا؟',
    chair: 'كرسي قراءة أزرق',
    camera: 'كاميرا فيلم',
    stool: 'كرسي بار خشبي',
    skateboard: 'لوح تزلج',
    tent: 'خيمة لشخصين',
  },
};

interface Trade {
  seller: Member;
  buyer: Member;
  chairId: string;
  conversationId: string;
  script: (typeof SCRIPTS)['en'];
  /** Publishes listings of the buyer, and returns their IDs. */
  createBuyerListings: (...items: Item[]) => Promise<string[]>;
}

const test = base.extend<{ trade: Trade }>({
  trade: async ({ createMember, language }, provide) => {
    const script = SCRIPTS[language];
    const seller = await createMember({ displayName: script.seller });
    const buyer = await createMember({ displayName: script.buyer });
    const fields = { title: script.chair, type: 'both', wants: script.wants } as const;
    const chairId = await publishItem(seller, 'chair', fields);
    const conversationId = await createConversation(buyer, chairId);
    await sendMessages(buyer, conversationId, [script.question]);
    const createBuyerListings = (...items: Item[]): Promise<string[]> =>
      Promise.all(items.map((item) => publishItem(buyer, item, { title: script[item] })));
    await provide({ seller, buyer, chairId, conversationId, script, createBuyerListings });
  },
});

test('offer sheet', { tag: '@main' }, async ({ trade, openApp, t, capture }) => {
  await trade.createBuyerListings('tent', 'skateboard', 'stool');
  await trade.createBuyerListings('camera');
  const page = await openApp(`/listings/${trade.chairId}`, { member: trade.buyer });
  await page.getByRole('button', { name: t('offers:makeOffer') }).click();
  await page.getByRole('textbox', { name: t('offers:sheet.price') }).fill('41');
  await capture(page, 'offers-sheet-price');

  await page.getByRole('radio', { name: t('offers:sheet.kinds.swap') }).click();
  await page.getByRole('checkbox', { name: trade.script.camera }).click();
  await page.getByRole('radio', { name: t('offers:sheet.cash.viewerPays') }).click();
  await page.getByRole('textbox', { name: t('offers:sheet.cash.paid') }).fill('10');
  await capture(page, 'offers-sheet-swap');
});

test('nothing to offer', async ({ trade, openApp, t, capture }) => {
  const page = await openApp(`/conversations/${trade.conversationId}`, { member: trade.buyer });
  await page.getByRole('button', { name: t('offers:makeOffer') }).click();
  await page.getByRole('radio', { name: t('offers:sheet.kinds.swap') }).click();
  await expect(page.getByText(t('offers:sheet.empty.buyer.title'))).toBeVisible();
  await capture(page, 'offers-sheet-empty');
});

test('swap', { tag: '@main' }, async ({ trade, openApp, t, capture }) => {
  const { seller, buyer, conversationId } = trade;
  const priceOffer = await makeOffer(buyer, conversationId, { amountMinor: 3000 });
  await seller.api.post(`/offers/${priceOffer.id}/decline`);
  const listingIds = await trade.createBuyerListings('camera');
  await makeOffer(buyer, conversationId, { listingIds, amountMinor: 1000 });
  const page = await openApp(`/conversations/${conversationId}`, { member: seller });
  await expect(page.getByText(t('offers:card.statuses.declined'))).toBeVisible();
  await capture(page, 'offers-pending');

  await page.goto('/chats');
  await expect(page.getByText(trade.script.camera)).toBeVisible();
  await capture(page, 'offers-chat-row');
  await page.getByText(trade.script.camera).click();

  await page.getByRole('button', { name: t('offers:actions.accept'), exact: true }).click();
  await expect(page.getByText(t('offers:card.nextSteps.swap'))).toBeVisible();
  await capture(page, 'offers-accepted');

  await page.getByRole('button', { name: t('offers:actions.cancel') }).click();
  await expect(page.getByText(t('offers:cancel.title'))).toBeVisible();
  await capture(page, 'offers-cancel');
  await page.getByRole('button', { name: t('offers:cancel.keep') }).click();

  await buyer.api.patch(`/listings/${listingIds[0]}`, { status: 'completed' });
  await expect(page.getByText(t('reviews:complete.title'))).toBeVisible();
  await capture(page, 'offers-complete-prompt');

  await seller.api.patch(`/listings/${trade.chairId}`, { status: 'completed' });
  await expect(page.getByRole('radiogroup', { name: t('reviews:rating') })).toBeVisible();
  await capture(page, 'reviews-prompt');

  await page.getByRole('radio', { name: t('reviews:starCount', { count: 4 }) }).click();
  await expect(page.getByText(t('reviews:review.description'))).toBeVisible();
  await capture(page, 'reviews-sheet');
});

test('counter-offer from the listing strip', async ({ trade, openApp, t, capture }) => {
  const { seller, buyer, conversationId } = trade;
  const listingIds = await trade.createBuyerListings('camera');
  await makeOffer(buyer, conversationId, { listingIds });
  const page = await openApp(`/conversations/${conversationId}`, { member: seller });
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', { name: t('offers:current.viewOffer') }).click();
  await expect(sheet.getByTestId('offer-card')).toBeVisible();
  await capture(page, 'offers-current');

  await sheet.getByRole('button', { name: t('offers:actions.counter') }).click();
  await page.getByRole('radio', { name: t('offers:sheet.cash.otherPays') }).click();
  await page.getByRole('button', { name: t('offers:sheet.sendCounter') }).click();
  await expect(sheet.getByRole('alert')).toBeVisible();
  await capture(page, 'offers-sheet-counter');

  await page.getByRole('textbox', { name: t('offers:sheet.cash.received') }).fill('15');
  await page.getByRole('button', { name: t('offers:sheet.sendCounter') }).click();
  await expect(sheet.getByRole('button', { name: t('offers:actions.withdraw') })).toBeVisible();
  await expect(sheet).toHaveCount(1);
  await capture(page, 'offers-current-countered');
});

test('invalidated offer and a swap of three', async ({ trade, openApp, t, capture }) => {
  const { seller, buyer, conversationId } = trade;
  const listingIds = await trade.createBuyerListings('camera', 'stool', 'skateboard');
  await makeOffer(buyer, conversationId, { listingIds: listingIds.slice(0, 1) });
  await seller.api.patch(`/listings/${trade.chairId}`, { condition: 'fair' });
  await makeOffer(buyer, conversationId, { listingIds, amountMinor: 2000, payer: 'seller' });
  const page = await openApp(`/conversations/${conversationId}`, { member: buyer });
  await expect(page.getByText(t('offers:card.endReasons.listing_edited'))).toBeVisible();
  await capture(page, 'offers-sent');
});

test('deal confirmation', async ({ trade, openApp, t, capture }) => {
  const completion = { status: 'completed', counterpartyId: trade.buyer.account.id };
  await trade.seller.api.patch(`/listings/${trade.chairId}`, completion);
  const page = await openApp(`/conversations/${trade.conversationId}`, { member: trade.buyer });
  await expect(page.getByText(t('reviews:confirm.message'))).toBeVisible();
  await capture(page, 'reviews-confirm-deal');
});

test('member profile', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const { account } = await signInDemoMember('layla');
  const page = await openApp(`/members/${account.id}`, { member: await signInDemoMember('omar') });
  await expect(page.getByRole('button', { name: 'Nikkormat film camera' })).toBeVisible();
  await capture(page, 'members-listings');

  await page.getByRole('radio', { name: t('members:sections.reviews') }).click();
  await capture(page, 'members-reviews');
});

test('new member profile', async ({ createMember, openApp, t, capture }) => {
  const { account } = await createMember();
  const page = await openApp(`/members/${account.id}`, { member: await createMember() });
  await expect(page.getByText(t('members:empty.listings.title'))).toBeVisible();
  await capture(page, 'members-empty');
});

test('unavailable member profile', async ({ createMember, openApp, t, capture }) => {
  const [viewer, blocker] = [await createMember(), await createMember()];
  await blocker.api.post('/blocks', { userId: viewer.account.id });
  const page = await openApp(`/members/${blocker.account.id}`, { member: viewer });
  await expect(page.getByText(t('members:unavailable.message'))).toBeVisible();
  await capture(page, 'members-unavailable');
});
