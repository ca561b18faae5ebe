import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type * as React from 'react';

import type * as ListingCardModule from '@/features/listings/ListingCard';
import { i18n } from '@/lib/i18n';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BrowseScreen } from './BrowseScreen';
import { clearSearch } from './browseStore';

const mockOnCardRender = jest.fn();

jest.mock('@/features/listings/ListingCard', () => {
  const { Profiler } = jest.requireActual<typeof React>('react');
  const { ListingCard } = jest.requireActual<typeof ListingCardModule>(
    '@/features/listings/ListingCard',
  );
  return {
    ListingCard: (props: React.ComponentProps<typeof ListingCard>) => (
      <Profiler id={props.listing.id} onRender={mockOnCardRender}>
        <ListingCard {...props} />
      </Profiler>
    ),
  };
});

async function renderGrid(listingCount: number): Promise<void> {
  const items = Array.from({ length: listingCount }, (_, index) =>
    createListing({ id: `listing-${index}`, title: `Item ${index}` }),
  );
  apiMock.onGet('/listings').reply(200, { items, nextCursor: null });
  renderWithProviders(<BrowseScreen />);
  await screen.findByText('Item 0');
}

afterEach(() => act(clearSearch));

test('a keystroke in the search field renders no card', async () => {
  await renderGrid(10);
  expect(mockOnCardRender).toHaveBeenCalled();
  mockOnCardRender.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'b');

  expect(mockOnCardRender).not.toHaveBeenCalled();
});

test('a favorite toggle renders only its own card, at most twice', async () => {
  apiMock.onGet('/favorites/ids').reply(200, { listingIds: ['listing-1'] });
  apiMock.onDelete('/favorites/listing-1').reply(() => new Promise(() => undefined));
  await renderGrid(10);
  const heartButton = await screen.findByRole('button', { name: i18n.t('saved:favorites.remove') });
  mockOnCardRender.mockClear();

  fireEvent.press(heartButton);
  await waitFor(() => expect(heartButton).toHaveAccessibleName(i18n.t('saved:favorites.add')));

  const renderedIds = mockOnCardRender.mock.calls.map(([id]) => id);
  expect(new Set(renderedIds)).toEqual(new Set(['listing-1']));
  expect(renderedIds.length).toBeLessThanOrEqual(2);
});

test('of 5,000 listings, only those near the viewport are mounted', async () => {
  await renderGrid(5000);

  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThanOrEqual(40);
});
