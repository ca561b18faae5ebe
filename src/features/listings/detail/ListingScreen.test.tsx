import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import type { Listing } from '@/api/listings';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { listingKeys } from '../queryKeys';
import { ListingScreen } from './ListingScreen';

const LISTING_URL = '/listings/listing-1';

async function renderListing(overrides: Partial<Listing> = {}): Promise<void> {
  apiMock.onGet(LISTING_URL).reply(200, createListing(overrides));
  renderWithProviders(<ListingScreen />);
  await screen.findByText('Solid oak legs, no stains.');
}

beforeEach(() => jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'listing-1' }));

describe('for a buyer', () => {
  test.each([
    ['price', 'JOD 45'],
    ['category', 'Home'],
    ['condition', 'Like new'],
    ['distance', /^1\.5 km away/],
    ['wants', 'A film camera'],
    ['seller', 'Omar'],
    ['rating and member-since date', '★ 4.9 (12) · Member since March 2026'],
  ])('shows the %s', async (_field, text) => {
    await renderListing();

    expect(screen.getByText(text)).toBeVisible();
  });

  test('shows the list data while the rest loads', () => {
    queryClient.setQueryData(listingKeys.lastOpened, createListing());
    apiMock.onGet(LISTING_URL).reply(() => new Promise(() => undefined));

    renderWithProviders(<ListingScreen />);

    expect(screen.getByRole('heading', { name: 'Reading chair' })).toBeVisible();
  });

  test('opens the conversation with the seller', async () => {
    await renderListing();
    apiMock.onPost('/conversations', { listingId: 'listing-1' }).reply(200, { id: 'chat-1' });

    await pressButton('Chat with seller');

    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/conversations/chat-1'));
  });

  test('has no owner actions', async () => {
    await renderListing();

    expect(screen.queryByRole('button', { name: /Edit|Mark|Delete/ })).toBeNull();
  });

  test('says that the item is reserved for them', async () => {
    await renderListing({ status: 'reserved', counterpartyId: 'member-1' });

    expect(screen.getByText('This item is reserved for you.')).toBeVisible();
  });

  test('replaces a cached listing that is no longer available', async () => {
    queryClient.setQueryData(listingKeys.detail('listing-1'), createListing());
    apiMock.onGet(LISTING_URL).reply(404, { code: 'listing_unavailable', message: '' });

    renderWithProviders(<ListingScreen />);

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('offers a retry after a server error', async () => {
    apiMock.onGet(LISTING_URL).reply(503);

    renderWithProviders(<ListingScreen />);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('for the owner', () => {
  const contact = {
    member: { ...createListing().owner, id: 'member-3', displayName: 'Nour' },
    conversationId: 'chat-3',
  };

  beforeEach(() => apiMock.onGet(`${LISTING_URL}/contacts`).reply(200, { items: [contact] }));

  test('reserves the item for the chosen member', async () => {
    await renderListing({ ownerId: 'member-1' });
    apiMock
      .onPatch(LISTING_URL, { status: 'reserved', counterpartyId: 'member-3' })
      .reply(200, createListing({ ownerId: 'member-1', status: 'reserved' }));
    await pressButton('Mark reserved');
    fireEvent.press(await screen.findByRole('radio', { name: 'Nour' }));

    await pressButton('Reserve');

    expect(await screen.findByText('Marked as reserved')).toBeVisible();
  });

  test('proposes to complete with the member whom the item is reserved for', async () => {
    await renderListing({ ownerId: 'member-1', status: 'reserved', counterpartyId: 'member-3' });

    await pressButton('Mark completed');

    expect(await screen.findByRole('radio', { name: 'Nour' })).toBeChecked();
  });

  test('opens the conversation of a member who asked about the item', async () => {
    await renderListing({ ownerId: 'member-1' });

    fireEvent.press(await screen.findByRole('button', { name: /Nour/ }));

    expect(router.navigate).toHaveBeenCalledWith('/conversations/chat-3');
  });

  test('can only delete a completed listing', async () => {
    await renderListing({ ownerId: 'member-1', status: 'completed' });

    expect(screen.getByRole('button', { name: /Edit|Mark|Delete/ })).toHaveAccessibleName('Delete');
  });

  test('leaves the screen after a confirmed deletion', async () => {
    await renderListing({ ownerId: 'member-1' });
    apiMock.onDelete(LISTING_URL).reply(204);
    await pressButton('Delete');

    await pressButton('Delete listing');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
  });

  test('shows why a deletion failed', async () => {
    await renderListing({ ownerId: 'member-1' });
    apiMock.onDelete(LISTING_URL).networkError();
    await pressButton('Delete');

    await pressButton('Delete listing');

    expect(await screen.findByRole('alert')).toHaveTextContent(/connect/);
  });
});
