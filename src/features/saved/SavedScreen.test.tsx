import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SavedSearch } from '@/api/savedSearches';
import { useBrowseStore } from '@/features/browse/browseStore';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { createSavedSearch } from '@/testing/createSavedSearch';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SavedScreen } from './SavedScreen';

function renderSegment(name: string): void {
  renderWithProviders(<SavedScreen />);
  fireEvent.press(screen.getByText(name));
}

function renderSearches(items: SavedSearch[]): void {
  apiMock.onGet('/saved-searches').reply(200, { items });
  renderSegment('Searches');
}

describe.each([
  { segment: 'Favourites', path: '/favorites', emptyTitle: 'No favourites yet' },
  { segment: 'Searches', path: '/saved-searches', emptyTitle: 'No saved searches' },
])('$segment', ({ segment, path, emptyTitle }) => {
  test('shows a skeleton, then the empty state', async () => {
    apiMock.onGet(path).reply(200, { items: [], nextCursor: null });
    renderSegment(segment);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });

  test('shows a server error with a retry, not the empty state', async () => {
    apiMock.onGet(path).reply(503);
    renderSegment(segment);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText(emptyTitle)).toBeNull();
  });

  test('shows the offline state', async () => {
    onlineManager.setOnline(false);
    renderSegment(segment);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

test('a favorite opens its listing', async () => {
  apiMock.onGet('/favorites').reply(200, { items: [createListing()], nextCursor: null });
  renderSegment('Favourites');

  fireEvent.press(await screen.findByText('Reading chair'));

  expect(router.navigate).toHaveBeenCalledWith('/listings/listing-1');
});

test('a search without text is titled by its first filter', async () => {
  renderSearches([
    createSavedSearch({ q: '', category: 'sports', maxPrice: 50_000, currency: 'JOD' }),
  ]);

  expect(await screen.findByText('Sports')).toBeOnTheScreen();
  expect(screen.getByText(/Up to JOD\s50/)).toBeOnTheScreen();
});

test('a search opens in Browse', async () => {
  renderSearches([createSavedSearch({ category: 'sports' })]);

  fireEvent.press(await screen.findByText('road bike'));

  expect(useBrowseStore.getState().filters).toMatchObject({ q: 'road bike', category: 'sports' });
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('a search is deleted after a confirmation', async () => {
  apiMock.onDelete('/saved-searches/search-1').reply(204);
  renderSearches([createSavedSearch()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Delete search: road bike' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
});
