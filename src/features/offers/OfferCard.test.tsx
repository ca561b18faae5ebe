import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Offer } from '@/api/offers';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { VIEWER_ID } from '@/testing/chatFactories';
import { createListing } from '@/testing/createListing';
import { pressButton } from '@/testing/forms';
import { createOffer, createOfferItem } from '@/testing/offerFactories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { applyOfferUpdate } from './cacheUpdates';
import { OfferCard } from './OfferCard';

async function renderOffer(overrides: Partial<Offer> = {}): Promise<void> {
  apiMock.onGet('/offers/offer-1').reply(200, createOffer(overrides));
  renderWithProviders(<OfferCard offerId="offer-1" />);
  await screen.findByRole('heading');
}

describe('loading', () => {
  test('shows a skeleton until the offer arrives', async () => {
    apiMock.onGet('/offers/offer-1').reply(200, createOffer());
    renderWithProviders(<OfferCard offerId="offer-1" />);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(await screen.findByText('Swap offer')).toBeOnTheScreen();
  });

  test('retries a failed request', async () => {
    apiMock.onGet('/offers/offer-1').replyOnce(503).onGet().replyOnce(200, createOffer());
    renderWithProviders(<OfferCard offerId="offer-1" />);

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Swap offer')).toBeOnTheScreen();
  });

  test('says that it waits for a connection', () => {
    onlineManager.setOnline(false);
    renderWithProviders(<OfferCard offerId="offer-1" />);

    expect(screen.getByText(/when you are back online/)).toBeOnTheScreen();
  });
});

describe('terms', () => {
  test.each([
    ['buyer', 'Film camera + JOD 10'],
    ['seller', 'Reading chair + JOD 10'],
  ] as const)('adds cash from the %s to that side', async (payer, expectedSide) => {
    await renderOffer({ amountMinor: 10_000, payer });

    expect(screen.getByText(expectedSide)).toBeOnTheScreen();
  });

  test('shows the amount of a price offer', async () => {
    await renderOffer({ kind: 'price', buyerItems: [], amountMinor: 38_500 });

    expect(screen.getByText('JOD 38.500')).toBeOnTheScreen();
  });

  test('opens a listing from its photo', async () => {
    await renderOffer();

    await pressButton('Film camera');

    expect(router.navigate).toHaveBeenCalledWith('/listings/listing-camera');
  });

  test('reads in Arabic', async () => {
    apiMock.onGet('/offers/offer-1').reply(200, createOffer());
    renderWithProviders(<OfferCard offerId="offer-1" />, { language: 'ar' });

    expect(await screen.findByRole('button', { name: 'قبول' })).toBeOnTheScreen();
  });
});

describe('status', () => {
  test.each([
    ['declined', 'Declined'],
    ['countered', 'Countered'],
    ['withdrawn', 'Withdrawn'],
    ['invalidated', 'No longer valid'],
    ['cancelled', 'Deal cancelled'],
  ] as const)('a %s offer has a label and no buttons', async (status, expectedLabel) => {
    await renderOffer({ status });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('names the cause of an invalidation', async () => {
    await renderOffer({ status: 'invalidated', endReason: 'listing_edited' });

    expect(screen.getByText('An item in this offer was edited.')).toBeOnTheScreen();
  });

  test('follows a live update', async () => {
    await renderOffer();

    act(() => applyOfferUpdate(queryClient, createOffer({ status: 'completed' })));

    expect(await screen.findByText('Deal completed')).toBeOnTheScreen();
  });
});

describe('decisions', () => {
  test.each([
    ['Accept', 'accept', 'accepted', 'Accepted'],
    ['Decline', 'decline', 'declined', 'Declined'],
  ] as const)('the recipient presses %s', async (label, action, status, expectedLabel) => {
    apiMock.onPost(`/offers/offer-1/${action}`).reply(200, createOffer({ status }));
    await renderOffer();

    await pressButton(label);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('the sender can withdraw but not accept', async () => {
    apiMock.onPost('/offers/offer-1/withdraw').reply(200, createOffer({ status: 'withdrawn' }));
    await renderOffer({ senderId: VIEWER_ID });
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

    await pressButton('Withdraw offer');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('an accept that loses to another offer says why and reloads the card', async () => {
    const refusal = { code: 'offer_listing_unavailable', message: '' };
    apiMock.onPost('/offers/offer-1/accept').reply(409, refusal);
    await renderOffer();
    apiMock.onGet('/offers/offer-1').reply(200, createOffer({ status: 'invalidated' }));

    await pressButton('Accept');

    expect(await screen.findByText(/has been reserved/)).toBeOnTheScreen();
    expect(await screen.findByText('No longer valid')).toBeOnTheScreen();
  });

  test('cancelling a deal asks first', async () => {
    apiMock.onPost('/offers/offer-1/cancel').reply(200, createOffer({ status: 'cancelled' }));
    await renderOffer({ status: 'accepted' });

    await pressButton('Cancel deal');
    expect(apiMock.history.post).toEqual([]);
    await pressButton('Yes, cancel the deal');

    expect(await screen.findByText('Deal cancelled')).toBeOnTheScreen();
  });

  test('keeping a deal sends nothing', async () => {
    await renderOffer({ status: 'accepted' });
    await pressButton('Cancel deal');

    await pressButton('Keep the deal');

    expect(apiMock.history.post).toEqual([]);
  });

  test("completing changes only the viewer's listings", async () => {
    apiMock.onPatch().reply(200, createListing());
    await renderOffer({
      status: 'accepted',
      sellerItem: createOfferItem({ listingId: 'chair', isReserved: true }),
      buyerItems: ['camera', 'lamp'].map((listingId) =>
        createOfferItem({ listingId, isReserved: true }),
      ),
    });

    await pressButton('Mark completed');
    await pressButton('Yes, mark completed');

    await waitFor(() => expect(screen.queryByText('Yes, mark completed')).toBeNull());
    expect(apiMock.history.patch.map(({ url, data }) => [url, data])).toEqual([
      ['/listings/camera', '{"status":"completed"}'],
      ['/listings/lamp', '{"status":"completed"}'],
    ]);
  });

  test('the buyer of a price offer has nothing to complete', async () => {
    await renderOffer({ status: 'accepted', kind: 'price', buyerItems: [] });

    expect(screen.queryByRole('button', { name: 'Mark completed' })).toBeNull();
  });
});
