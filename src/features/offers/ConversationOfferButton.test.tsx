import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Conversation } from '@/api/conversations';
import type { Offer } from '@/api/offers';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { createConversation } from '@/testing/chatFactories';
import { createOffer } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { ConversationOfferButton } from './ConversationOfferButton';

const { listing } = createConversation();
const reservedListing = { ...listing, status: 'reserved' } as const;

test.each<[string, Partial<Conversation>, Offer['status'] | null, boolean]>([
  ['no offer', {}, null, true],
  ['a declined offer', {}, 'declined', true],
  ['a pending offer', {}, 'pending', false],
  ['an accepted offer', {}, 'accepted', false],
  ['a block', { isBlockedByViewer: true }, null, false],
  ['a listing reserved for someone else', { listing: reservedListing }, null, false],
  [
    'a listing reserved for the viewer',
    { listing: { ...reservedListing, isReservedForViewer: true } },
    null,
    true,
  ],
])('visibility with %s', async (_name, overrides, status, isExpected) => {
  const items = status ? [createOffer({ status })] : [];
  apiMock.onGet('/conversations/conversation-1/offers').reply(200, { items, nextCursor: null });
  renderWithProviders(<ConversationOfferButton conversation={createConversation(overrides)} />);

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await waitFor(() => expect(screen.queryByText('Make an offer') !== null).toBe(isExpected));
});

describe('an open offer', () => {
  function renderButton(offer: Offer): void {
    const page = { items: [offer], nextCursor: null };
    apiMock.onGet('/conversations/conversation-1/offers').reply(200, page);
    apiMock.onGet('/offers/offer-1').reply(200, offer);
    renderWithProviders(<ConversationOfferButton conversation={createConversation()} />);
  }

  test.each([
    ['pending', 'View offer', 'Accept'],
    ['accepted', 'View deal', 'Cancel deal'],
  ] as const)(
    'that is %s opens by "%s" with its actions',
    async (status, label, expectedAction) => {
      renderButton(createOffer({ status }));

      fireEvent.press(await screen.findByRole('button', { name: label }));

      expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
    },
  );
});
