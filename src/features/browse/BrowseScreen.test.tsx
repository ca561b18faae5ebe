import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, RefreshControl } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createListing } from '@/testing/createListing';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BrowseScreen } from './BrowseScreen';
import { clearSearch, submitSearchText, updateFilters } from './browseStore';
import { addRecentSearch, clearRecentSearches } from './recentSearchStore';

const chair = createListing();
const bike = createListing({ id: 'listing-2', title: 'City bike' });

function replyWithListings(items: ListingSummary[]): void {
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });
}

function getSearchRequests(): Record<string, unknown>[] {
  return apiMock.history.get.filter(({ url }) => url === '/listings').map(({ params }) => params);
}

async function renderLoadedScreen(): Promise<void> {
  replyWithListings([chair]);
  renderWithProviders(<BrowseScreen />);
  await screen.findByText('Reading chair');
}

beforeEach(() => {
  clearSearch();
  clearRecentSearches();
});

describe('the grid', () => {
  test('shows price, type and distance on a card', async () => {
    await renderLoadedScreen();

    expect(screen.getByText('JOD 45')).toBeVisible();
    expect(screen.getByText('Sale or swap')).toBeVisible();
    expect(screen.getByText(/^1\.5 km/)).toBeVisible();
  });

  test("marks the member's own card in place of its distance", async () => {
    replyWithListings([createListing({ ownerId: 'member-1' })]);

    renderWithProviders(<BrowseScreen />);

    expect(await screen.findByText(/^Yours/)).toBeVisible();
  });

  test('calls a sale at no price a giveaway', async () => {
    replyWithListings([createListing({ type: 'sale', priceMinor: 0 })]);

    renderWithProviders(<BrowseScreen />);

    expect(await screen.findByText('Giveaway')).toBeVisible();
  });

  test('opens the listing of a pressed card', async () => {
    await renderLoadedScreen();

    await pressButton(/^Reading chair/);

    expect(router.navigate).toHaveBeenCalledWith('/listings/listing-1');
  });

  test('loads the next page by its cursor', async () => {
    apiMock
      .onGet('/listings')
      .reply(({ params }) => [
        200,
        params.cursor === 'page-2'
          ? { items: [bike], nextCursor: null }
          : { items: [chair], nextCursor: 'page-2' },
      ]);

    renderWithProviders(<BrowseScreen />);

    expect(await screen.findByText('City bike')).toBeVisible();
  });

  test('names the active filters above their results', async () => {
    updateFilters({ category: 'sports', type: 'sale', maxPrice: 50_000, currency: 'JOD' });

    await renderLoadedScreen();

    expect(screen.getByText('Sports · For sale · Up to JOD 50')).toBeVisible();
  });

  test('reloads when it is pulled', async () => {
    await renderLoadedScreen();
    replyWithListings([bike, chair]);

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('City bike')).toBeVisible();
  });
});

describe('states', () => {
  test('a pending request shows the skeleton', () => {
    apiMock.onGet('/listings').reply(() => new Promise(() => undefined));

    renderWithProviders(<BrowseScreen />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('a 503 shows an error whose retry loads the grid', async () => {
    apiMock.onGet('/listings').reply(503);
    renderWithProviders(<BrowseScreen />);
    await screen.findByText("Couldn't load this");
    replyWithListings([chair]);

    await pressButton('Try again');

    expect(await screen.findByText('Reading chair')).toBeVisible();
  });

  test('the empty state widens the radius', async () => {
    replyWithListings([]);
    apiMock.onPatch('/account', { radiusKm: 25 }).reply(200, createAccount({ radiusKm: 25 }));
    renderWithProviders(<BrowseScreen />);
    await screen.findByText('Nothing nearby yet');
    replyWithListings([chair]);

    await pressButton('Widen to 25 km');

    expect(await screen.findByText('Reading chair')).toBeVisible();
  });

  test('offline, the loaded cards stay under the Offline bar', async () => {
    await renderLoadedScreen();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Offline · showing saved results')).toBeVisible();
    expect(screen.getByText('Reading chair')).toBeVisible();
  });

  test('offline, a category that was never loaded shows no cards of another', async () => {
    await renderLoadedScreen();
    act(() => onlineManager.setOnline(false));

    fireEvent.press(screen.getByRole('radio', { name: 'Books' }));

    expect(await screen.findByText("You're offline")).toBeVisible();
    expect(screen.queryByText('Reading chair')).toBeNull();
  });
});

describe('search', () => {
  test('sends one request for a burst of keystrokes', async () => {
    await renderLoadedScreen();

    for (const text of ['b', 'bi', 'bike ']) {
      fireEvent.changeText(screen.getByRole('searchbox'), text);
    }

    await waitFor(() => expect(getSearchRequests().map(({ q }) => q)).toEqual(['', 'bike']));
  });

  test('names the text that has no matches', async () => {
    await renderLoadedScreen();
    replyWithListings([]);

    fireEvent.changeText(screen.getByRole('searchbox'), 'piano');

    expect(await screen.findByText('Nothing within 10 km matches “piano”.')).toBeVisible();
  });

  test("Android's back button clears the text", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    submitSearchText('chair');
    await renderLoadedScreen();

    await act(async () =>
      addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('repeats a recent search', async () => {
    addRecentSearch('bike');
    await renderLoadedScreen();
    replyWithListings([bike]);
    fireEvent(screen.getByRole('searchbox'), 'focus');

    await pressButton('bike');

    expect(await screen.findByText('City bike')).toBeVisible();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('bike');
  });
});

describe('the filter sheet', () => {
  test('sends the maximum price in minor units', async () => {
    await renderLoadedScreen();
    await pressButton('Filters');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '١٢٫٥');

    await pressButton('Show results');

    await waitFor(() =>
      expect(getSearchRequests().at(-1)).toMatchObject({ maxPrice: 12_500, currency: 'JOD' }),
    );
  });

  test('explains an ambiguous price', async () => {
    await renderLoadedScreen();
    await pressButton('Filters');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '1,250');

    await pressButton('Show results');

    expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  });

  test('counts the active filters on its button', async () => {
    await renderLoadedScreen();
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: 'Swap' }));
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '50');

    await pressButton('Show results');

    expect(await screen.findByRole('button', { name: 'Filters, 2' })).toBeVisible();
  });
});
