import { fireEvent, screen } from '@testing-library/react-native';
import type * as React from 'react';

import type * as ListingCardModule from '@/features/listings/ListingCard';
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

afterEach(clearSearch);

test('a keystroke in the search field renders no card', async () => {
  await renderGrid(10);
  expect(mockOnCardRender).toHaveBeenCalled();
  mockOnCardRender.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'b');

  expect(mockOnCardRender).not.toHaveBeenCalled();
});

test('of 5,000 listings, only those near the viewport are mounted', async () => {
  await renderGrid(5000);

  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThanOrEqual(40);
});
