import { fireEvent, screen } from '@testing-library/react-native';

import type { SavedSearch, SearchFilters } from '@/api/savedSearches';
import { NO_FILTERS } from '@/features/browse/filters';
import { apiMock } from '@/testing/apiMock';
import { createSavedSearch } from '@/testing/createSavedSearch';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { SaveSearchButton } from './SaveSearchButton';

function renderButton(filters: Partial<SearchFilters>, savedSearches: SavedSearch[] = []): void {
  apiMock.onGet('/saved-searches').reply(() => [200, { items: savedSearches }]);
  renderWithProviders(<SaveSearchButton search={{ ...NO_FILTERS, ...filters }} />);
}

test('there is no button without text or filters', () => {
  renderButton({});

  expect(screen.queryByRole('button')).toBeNull();
});

test('pressing saves the search', async () => {
  const savedSearches: SavedSearch[] = [];
  apiMock.onPost('/saved-searches', { ...NO_FILTERS, q: 'road bike' }).reply(() => {
    savedSearches.push(createSavedSearch());
    return [200, createSavedSearch()];
  });
  renderButton({ q: 'road bike' }, savedSearches);

  fireEvent.press(screen.getByRole('button', { name: 'Save search' }));

  expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
});

test('a saved search is recognized despite extra spaces and an unused currency', async () => {
  renderButton({ q: 'road  bike', currency: 'JOD' }, [createSavedSearch()]);

  expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
});

test('pressing again deletes the search', async () => {
  apiMock.onDelete('/saved-searches/search-1').reply(204);
  renderButton({ q: 'road bike' }, [createSavedSearch()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Search saved' }));

  expect(await screen.findByRole('button', { name: 'Save search' })).toBeOnTheScreen();
});

test('a refusal gives its reason', async () => {
  apiMock.onPost('/saved-searches').reply(422, { code: 'saved_search_limit_reached', message: '' });
  renderButton({ q: 'road bike' });

  fireEvent.press(screen.getByRole('button', { name: 'Save search' }));

  expect(await screen.findByText(/Your saved searches are full/)).toBeOnTheScreen();
});
