import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { queryClient } from '@/api/queryClient';
import { listingKeys } from '@/features/listings/queryKeys';
import { apiMock } from '@/testing/apiMock';
import { createListing } from '@/testing/createListing';
import { pressButton } from '@/testing/forms';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { EditListingScreen } from './EditListingScreen';

jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

const LISTING = createListing({ ownerId: 'member-1', priceMinor: 8500 });
const LISTING_PATH = `/listings/${LISTING.id}`;

beforeEach(() => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: LISTING.id });
  apiMock.onGet(LISTING_PATH).reply(200, LISTING);
  apiMock.onPatch(LISTING_PATH).reply(200, LISTING);
});

async function changeTitle(): Promise<void> {
  renderWithProviders(<EditListingScreen />);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Oak reading chair');
}

function isLeavingPrevented(): boolean | undefined {
  return jest.mocked(usePreventRemove).mock.lastCall?.[0];
}

function attemptToLeave(): void {
  const onPrevented = jest.mocked(usePreventRemove).mock.lastCall?.[1];
  act(() => onPrevented?.({ data: { action: { type: 'GO_BACK' } } }));
}

test('saves the change, and the other fields as they were', async () => {
  await changeTitle();

  await pressButton('Save changes');

  await waitFor(() => expect(router.back).toHaveBeenCalled());
  const { priceMinor, currency, wants, photoUrls, lat, lng } = LISTING;
  expect(JSON.parse(apiMock.history.patch[0]?.data)).toMatchObject({
    title: 'Oak reading chair',
    priceMinor,
    currency,
    wants,
    photoUrls,
    lat,
    lng,
  });
});

test('an outdated cached listing gives way to the current one', async () => {
  const outdatedListing = { ...LISTING, title: 'Old title', updatedAt: '2026-04-01T09:00:00Z' };
  queryClient.setQueryData(listingKeys.detail(LISTING.id), outdatedListing);

  renderWithProviders(<EditListingScreen />);

  expect(await screen.findByDisplayValue(LISTING.title)).toBeVisible();
});

test('a refused save is explained and keeps the change', async () => {
  apiMock.onPatch(LISTING_PATH).reply(409, { code: 'listing_closed', message: '' });
  await changeTitle();

  await pressButton('Save changes');

  expect(await screen.findByText(/can't be edited/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oak reading chair');
});

test('a reserved listing warns that a change cancels its accepted offer', async () => {
  apiMock.onGet(LISTING_PATH).reply(200, { ...LISTING, status: 'reserved' });

  renderWithProviders(<EditListingScreen />);

  expect(await screen.findByText(/cancels any accepted offer/)).toBeVisible();
});

test('an unchanged form closes without a question', async () => {
  renderWithProviders(<EditListingScreen />);

  await screen.findByDisplayValue('8.500');

  expect(isLeavingPrevented()).toBe(false);
});

test('removing a photo counts as a change', async () => {
  renderWithProviders(<EditListingScreen />);
  await screen.findByLabelText('Title');

  await pressButton('Photo 2');
  await pressButton('Remove photo');

  await waitFor(() => expect(isLeavingPrevented()).toBe(true));
});

test('cancelling the question keeps the form open', async () => {
  await changeTitle();

  attemptToLeave();
  await pressButton('Cancel');

  expect(isLeavingPrevented()).toBe(true);
  expect(router.back).not.toHaveBeenCalled();
});

test('discarding closes the form without saving', async () => {
  await changeTitle();

  attemptToLeave();
  await pressButton('Discard changes');

  expect(router.back).toHaveBeenCalled();
  expect(apiMock.history.patch).toEqual([]);
});

test('a listing that fails to load offers a retry', async () => {
  apiMock.onGet(LISTING_PATH).reply(503);

  renderWithProviders(<EditListingScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
