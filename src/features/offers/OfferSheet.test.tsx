import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { Listing } from '@/api/listings';
import type { OfferTerms } from '@/api/offers';
import { apiMock } from '@/testing/apiMock';
import { createConversation, OTHER_MEMBER_ID } from '@/testing/chatFactories';
import { createListing } from '@/testing/createListing';
import { createOffer } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { OfferSheet } from './OfferSheet';

const OFFERS_PATH = '/conversations/conversation-1/offers';
const TITLES = ['Bike', 'Lamp', 'Stool', 'Tent'];

interface SheetOptions extends Partial<ComponentProps<typeof OfferSheet>> {
  type?: Listing['type'];
  buyerTitles?: string[];
}

async function renderSheet({
  type = 'both',
  buyerTitles = TITLES,
  ...props
}: SheetOptions = {}): Promise<void> {
  const items = buyerTitles.map((title) => createListing({ id: title, title }));
  apiMock.onGet('/listings/listing-1').reply(200, createListing({ type }));
  apiMock.onGet(/^\/members\/.+\/listings$/).reply(200, { items, nextCursor: null });
  apiMock.onPost('/conversations').reply(200, createConversation());
  apiMock.onPost(/\/(offers|counter)$/).reply(201, createOffer());
  renderWithProviders(<OfferSheet isOpen onClose={jest.fn()} listingId="listing-1" {...props} />);
  await screen.findByText('Reading chair');
}

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function sendPrice(price: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your price'), price);
  await pressControl('button', 'Send offer');
}

function getSentTerms(path = OFFERS_PATH): OfferTerms[] {
  return apiMock.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}

async function expectSentTerms(terms: Partial<OfferTerms>, path?: string): Promise<void> {
  await waitFor(() => expect(getSentTerms(path)).toEqual([expect.objectContaining(terms)]));
}

// FlatList renders from a timer, which must fire inside `act`.
beforeEach(() => void jest.useFakeTimers());

describe('price offer', () => {
  test('converts Arabic digits to minor units', async () => {
    await renderSheet();

    await sendPrice('٣٨٫٥');

    await expectSentTerms({ kind: 'price', amountMinor: 38_500, currency: 'JOD' });
  });

  test('opens the conversation after sending from a listing', async () => {
    await renderSheet();

    await sendPrice('40');

    await waitFor(() =>
      expect(router.navigate).toHaveBeenCalledWith('/conversations/conversation-1'),
    );
  });

  test('takes a suggested price', async () => {
    await renderSheet();

    await pressControl('radio', 'JOD 36');

    expect(screen.getByLabelText('Your price')).toHaveDisplayValue('36');
  });

  test('names the cause of an unreadable price', async () => {
    await renderSheet();

    await sendPrice('1,250');

    expect(await screen.findByText(/thousands or decimals/)).toBeOnTheScreen();
  });

  test('is the only kind for a sale listing', async () => {
    await renderSheet({ type: 'sale' });

    expect(screen.queryByRole('radio', { name: 'Offer a swap' })).toBeNull();
  });
});

describe('failure', () => {
  async function failOnce(): Promise<void> {
    apiMock.onPost(OFFERS_PATH).networkErrorOnce();
    await renderSheet();
    await sendPrice('40');
    await screen.findByText(/Can't connect/);
  }

  test('a retry of the same terms keeps the client ID', async () => {
    await failOnce();

    await pressControl('button', 'Send offer');

    await waitFor(() => expect(router.navigate).toHaveBeenCalled());
    const [first, second] = getSentTerms();
    expect(second).toEqual(first);
  });

  test('changed terms get a new client ID', async () => {
    await failOnce();

    await sendPrice('41');

    await waitFor(() => expect(router.navigate).toHaveBeenCalled());
    const [first, second] = getSentTerms();
    expect(second?.clientId).not.toBe(first?.clientId);
  });

  test('an offer that is already open can be reached', async () => {
    apiMock.onPost(OFFERS_PATH).reply(409, { code: 'offer_already_open', message: '' });
    await renderSheet();
    await sendPrice('40');

    await pressControl('button', 'See the open offer');

    await waitFor(() =>
      expect(router.navigate).toHaveBeenCalledWith('/conversations/conversation-1'),
    );
  });
});

describe('swap offer', () => {
  test('sends the chosen items with cash from the other member', async () => {
    await renderSheet({ type: 'exchange' });

    await pressControl('checkbox', 'Lamp');
    await pressControl('checkbox', 'Bike');
    await pressControl('radio', 'They add');
    fireEvent.changeText(screen.getByLabelText('Amount you receive'), '5');
    await pressControl('button', 'Send offer');

    await expectSentTerms({ listingIds: ['Lamp', 'Bike'], amountMinor: 5000, payer: 'seller' });
  });

  test('needs an item', async () => {
    await renderSheet({ type: 'exchange' });

    await pressControl('button', 'Send offer');

    expect(await screen.findByText('Choose at least one item.')).toBeOnTheScreen();
  });

  test('takes at most three items', async () => {
    await renderSheet({ type: 'exchange' });

    for (const title of ['Bike', 'Lamp', 'Stool']) await pressControl('checkbox', title);

    expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeDisabled();
  });

  test('is prefilled from a match', async () => {
    await renderSheet({ initialItems: [{ id: 'Tent', title: 'Tent', photo: null }] });

    await pressControl('button', 'Send offer');

    await expectSentTerms({ kind: 'swap', listingIds: ['Tent'], amountMinor: 0 });
  });

  test('leads a member with nothing to offer to post an item', async () => {
    await renderSheet({ type: 'exchange', buyerTitles: [] });

    await pressControl('button', 'Post an item');

    expect(router.navigate).toHaveBeenCalledWith('/listings/new');
  });

  test("lets the seller choose among the buyer's listings", async () => {
    const conversation = { id: 'conversation-1', buyerId: OTHER_MEMBER_ID };
    await renderSheet({ type: 'exchange', conversation });

    await screen.findByText(/^You get/);

    expect(apiMock.history.get.at(-1)?.url).toBe(`/members/${OTHER_MEMBER_ID}/listings`);
  });
});

test('a counter-offer starts from the terms that it replaces', async () => {
  const counteredOffer = createOffer({ amountMinor: 7500, payer: 'seller' });
  await renderSheet({ conversation: createConversation(), counteredOffer });

  await pressControl('button', 'Send counter-offer');

  await expectSentTerms(
    { listingIds: ['listing-camera'], amountMinor: 7500, payer: 'seller' },
    '/offers/offer-1/counter',
  );
});
