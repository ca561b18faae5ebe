import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { router } from 'expo-router';

import type { OwnListing } from '@/api/listings';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { MyListingsScreen } from './MyListingsScreen';

const chair: OwnListing = { ...createListing({ ownerId: 'member-1' }), conversationCount: 0 };

async function renderListings(listings: OwnListing[]): Promise<void> {
  apiMock.onGet('/listings/mine').reply(({ params }) => {
    const items = listings.filter((listing) => listing.status === params.status);
    return [200, { items, nextCursor: null }];
  });
  renderWithProviders(<MyListingsScreen />);
  await waitForElementToBeRemoved(() => screen.queryByRole('progressbar'));
}

test('a row shows its number of chats', async () => {
  await renderListings([{ ...chair, conversationCount: 3 }]);

  expect(await screen.findByText(/^3 chats/)).toBeVisible();
});

test('a segment shows the listings of its status', async () => {
  await renderListings([
    chair,
    { ...chair, id: 'listing-2', title: 'City bike', status: 'reserved' },
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'Reserved' }));

  expect(await screen.findByText('City bike')).toBeVisible();
  expect(screen.queryByText('Reading chair')).toBeNull();
});

test('the empty state leads to the editor', async () => {
  await renderListings([]);

  await pressButton('Post an item');

  expect(router.navigate).toHaveBeenCalledWith('/listings/new');
});

test('a reserved row leaves Active before the server answers', async () => {
  await renderListings([chair]);
  apiMock.onPatch('/listings/listing-1').reply(() => new Promise(() => undefined));

  await pressButton('Mark reserved');

  await waitFor(() => expect(screen.queryByText('Reading chair')).toBeNull());
});

test('a failed status change restores the row and says why', async () => {
  await renderListings([chair]);
  apiMock.reset();
  apiMock.onAny().networkError();

  await pressButton('Mark reserved');

  expect(await screen.findByRole('status')).toHaveTextContent(/connect/);
  expect(await screen.findByText('Reading chair')).toBeVisible();
});

test('completing asks for confirmation first', async () => {
  await renderListings([chair]);

  await pressButton('Mark completed');

  expect(await screen.findByText('Sold or swapped?')).toBeVisible();
  expect(apiMock.history.patch).toEqual([]);
});

test("a row's menu opens the editor", async () => {
  await renderListings([chair]);
  await pressButton('More options for Reading chair');

  await pressButton('Edit');

  expect(router.navigate).toHaveBeenCalledWith('/listings/listing-1/edit');
});

test('making a listing available warns about its accepted offer first', async () => {
  await renderListings([{ ...chair, status: 'reserved' }]);
  apiMock.onPatch('/listings/listing-1').reply(200, chair);
  fireEvent.press(screen.getByRole('radio', { name: 'Reserved' }));
  await screen.findByText('Reading chair');
  await pressButton('Make available');
  expect(screen.getByText(/that deal is cancelled/)).toBeVisible();
  expect(apiMock.history.patch).toEqual([]);

  await pressButton('Yes, make it available');

  await waitFor(() => expect(apiMock.history.patch[0]?.data).toBe('{"status":"active"}'));
});
