import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { NewListing } from '@/api/listings';
import { useDraftStore } from '@/features/listing-editor/draftStore';
import type { ListingFormValues } from '@/features/listing-editor/formValues';
import { NewListingScreen } from '@/features/listing-editor/NewListingScreen';
import type { Services } from '@/services/services';

import { apiMock } from './apiMock';
import { createListingFormValues } from './createListingFormValues';
import { createPlace } from './createPlace';
import { pressButton } from './forms';
import { renderWithProviders } from './renderWithProviders';

export const CAIRO = { lat: 30.05, lng: 31.24 };
const JOD = { code: 'JOD', name: 'Jordanian Dinar', nameAr: 'دينار أردني' };
const EGP = { code: 'EGP', name: 'Egyptian Pound', nameAr: 'جنيه مصري' };
const USD = { code: 'USD', name: 'US Dollar', nameAr: 'دولار أمريكي' };
export const LIBRARY_PHOTO = { uri: 'file:///IMG_1.HEIC', width: 4032, height: 3024 };

/** Answers every request of the editor with success. */
export function mockEditorApi(): void {
  apiMock.onGet('/places/nearest').reply(200, createPlace());
  apiMock
    .onGet('/places/currencies')
    .reply(({ params }) => [200, { items: [params.lat === CAIRO.lat ? EGP : JOD, USD] }]);
  apiMock.onPost('/media').reply(201, { url: '/media/uploaded.jpg' });
  apiMock.onPost('/listings').reply(201, { id: 'listing-1' });
}

/** Opens the editor on a valid draft with `overrides`, or with no draft for null. */
export async function openEditor(
  overrides: Partial<ListingFormValues> | null = {},
): Promise<Services> {
  useDraftStore.setState({ draft: overrides && createListingFormValues(overrides) });
  const { services } = renderWithProviders(<NewListingScreen />);
  await screen.findByRole('button', { name: /Change currency/ });
  return services;
}

export async function publishListing(): Promise<void> {
  await pressButton('Publish');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/listings/listing-1'));
}

export function getPublishRequests(): NewListing[] {
  const requests = apiMock.history.post.filter(({ url }) => url === '/listings');
  return requests.map(({ data }) => JSON.parse(data));
}
