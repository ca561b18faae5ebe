import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { createDeferred } from '@/testing/createDeferred';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { FavoriteButton } from './FavoriteButton';

const ADD_BUTTON = { name: 'Add to favourites' };
const REMOVE_BUTTON = { name: 'Remove from favourites' };

function renderButton(favoriteIds: string[]): void {
  apiMock.onGet('/favorites/ids').replyOnce(200, { listingIds: favoriteIds });
  // A refetch never answers, so that only the optimistic state is on screen.
  apiMock.onGet('/favorites/ids').reply(() => createDeferred<[number]>().promise);
  renderWithProviders(<FavoriteButton listingId="listing-1" />);
}

test('the heart fills before the server answers', async () => {
  apiMock.onPut('/favorites/listing-1').reply(() => createDeferred<[number]>().promise);
  renderButton([]);

  fireEvent.press(screen.getByRole('button', ADD_BUTTON));

  expect(await screen.findByRole('button', REMOVE_BUTTON)).toBeOnTheScreen();
});

test('a refusal empties the heart again and gives its reason', async () => {
  apiMock.onPut('/favorites/listing-1').reply(422, { code: 'favorite_limit_reached', message: '' });
  renderButton([]);

  fireEvent.press(screen.getByRole('button', ADD_BUTTON));

  expect(await screen.findByText(/Your favourites are full/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', ADD_BUTTON)).toBeOnTheScreen();
});

test('pressing a filled heart removes the favorite', async () => {
  apiMock.onDelete('/favorites/listing-1').reply(204);
  renderButton(['listing-1']);

  fireEvent.press(await screen.findByRole('button', REMOVE_BUTTON));

  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
  expect(await screen.findByRole('button', ADD_BUTTON)).toBeOnTheScreen();
});

test('a second press is sent only after the first has been answered', async () => {
  const response = createDeferred<[number]>();
  apiMock.onPut('/favorites/listing-1').reply(() => response.promise);
  apiMock.onDelete('/favorites/listing-1').reply(204);
  renderButton([]);

  fireEvent.press(screen.getByRole('button', ADD_BUTTON));
  fireEvent.press(await screen.findByRole('button', REMOVE_BUTTON));
  await screen.findByRole('button', ADD_BUTTON);
  expect(apiMock.history.delete).toHaveLength(0);

  response.resolve([204]);

  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});
