import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SwapMatch } from '@/api/matches';
import { queryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { createMatch } from '@/testing/createMatch';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { matchKeys } from './queryKeys';
import { SwapMatchesBanner } from './SwapMatchesBanner';

function renderBanner(items: SwapMatch[]): void {
  apiMock.onGet('/matches', { params: { listingId: 'own-1' } }).reply(200, { items });
  renderWithProviders(<SwapMatchesBanner listingId="own-1" />);
}

test('counts only the mutual matches when there are any', async () => {
  renderBanner([createMatch(), createMatch({ isMutual: false })]);

  expect(await screen.findByText('1 swap match nearby')).toBeOnTheScreen();
  expect(screen.getByText('They want what you have.')).toBeOnTheScreen();
});

test('counts the one-way matches otherwise', async () => {
  renderBanner([createMatch({ isMutual: false }), createMatch({ isMutual: false })]);

  expect(await screen.findByText('2 swap matches nearby')).toBeOnTheScreen();
  expect(screen.getByText('They have what you want.')).toBeOnTheScreen();
});

test('is hidden without matches', async () => {
  renderBanner([]);

  await waitFor(() => expect(queryClient.getQueryData(matchKeys.list('own-1'))).toEqual([]));

  expect(screen.queryByRole('button')).toBeNull();
});

test('opens the matches of its listing', async () => {
  renderBanner([createMatch()]);

  fireEvent.press(await screen.findByRole('button'));

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/matches',
    params: { listingId: 'own-1' },
  });
});
