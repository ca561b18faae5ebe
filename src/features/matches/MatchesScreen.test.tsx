import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SwapMatch } from '@/api/matches';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { createMatch } from '@/testing/createMatch';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { MatchesScreen } from './MatchesScreen';

function renderMatches(items: SwapMatch[]): void {
  apiMock.onGet('/matches').reply(200, { items });
  renderWithProviders(<MatchesScreen />);
}

test('a card says why the listings match', async () => {
  renderMatches([createMatch()]);

  expect(await screen.findByText('Wants: A film camera or a floor lamp')).toBeOnTheScreen();
  expect(screen.getByText('You asked for: a chair')).toBeOnTheScreen();
});

test('one-way matches share one heading', async () => {
  const oneWayMatches = ['a', 'b'].map((id) =>
    createMatch({ isMutual: false, otherListing: createListing({ id }) }),
  );
  renderMatches([createMatch(), ...oneWayMatches]);

  expect(await screen.findAllByText('They have what you want')).toHaveLength(1);
});

test('a photo opens its listing', async () => {
  renderMatches([createMatch()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Reading chair' }));

  expect(router.navigate).toHaveBeenCalledWith('/listings/listing-1');
});

test('"Offer this swap" opens an offer with the own listing selected', async () => {
  const match = createMatch();
  apiMock.onGet('/listings/listing-1').reply(200, createListing());
  apiMock
    .onGet(`/members/${match.ownListing.ownerId}/listings`)
    .reply(200, { items: [match.ownListing], nextCursor: null });
  renderMatches([match]);

  fireEvent.press(await screen.findByRole('button', { name: 'Offer this swap' }));

  expect(await screen.findByRole('checkbox', { name: 'Film camera' })).toBeChecked();
});

test('a skeleton precedes the empty state, which leads to posting an item', async () => {
  renderMatches([]);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Post an item' }));

  expect(router.navigate).toHaveBeenCalledWith('/listings/new');
});

test('a server error shows a retry, not the empty state', async () => {
  apiMock.onGet('/matches').reply(503);
  renderWithProviders(<MatchesScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No matches yet')).toBeNull();
});

test('a deleted listing is reported as unavailable', async () => {
  apiMock.onGet('/matches').reply(404, { code: 'listing_unavailable', message: '' });
  renderWithProviders(<MatchesScreen />);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the offline state is shown without cached matches', async () => {
  onlineManager.setOnline(false);
  renderWithProviders(<MatchesScreen />);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
