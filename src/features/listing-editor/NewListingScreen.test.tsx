import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { NewListing } from '@/api/listings';
import type { StoredPhoto } from '@/services/photoStore';
import type { Services } from '@/services/services';
import { apiMock } from '@/testing/apiMock';
import { createDeferred } from '@/testing/createDeferred';
import { createListingFormValues } from '@/testing/createListingFormValues';
import { createPlace } from '@/testing/createPlace';
import { pressButton } from '@/testing/forms';
import { createMockServices } from '@/testing/mockServices';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { useDraftStore } from './draftStore';
import type { ListingFormValues } from './formValues';
import { NewListingScreen } from './NewListingScreen';

const CAIRO = { lat: 30.05, lng: 31.24 };
const JOD = { code: 'JOD', name: 'Jordanian Dinar', nameAr: 'دينار أردني' };
const EGP = { code: 'EGP', name: 'Egyptian Pound', nameAr: 'جنيه مصري' };
const USD = { code: 'USD', name: 'US Dollar', nameAr: 'دولار أمريكي' };
const LIBRARY_PHOTO = { uri: 'file:///IMG_1.HEIC', width: 4032, height: 3024 };
const PENDING_PHOTO = { fileName: 'lens.jpg', url: null };
const TWO_PHOTOS = ['a', 'b'].map((name) => ({ fileName: name, url: `/media/${name}.jpg` }));
let services: Services;

beforeEach(() => {
  services = createMockServices();
  apiMock.onGet('/places/nearest').reply(200, createPlace());
  apiMock
    .onGet('/places/currencies')
    .reply(({ params }) => [200, { items: [params.lat === CAIRO.lat ? EGP : JOD, USD] }]);
  apiMock.onPost('/media').reply(201, { url: '/media/uploaded.jpg' });
  apiMock.onPost('/listings').reply(201, { id: 'listing-1' });
});

/** Opens the editor on a valid draft with `overrides`, or with no draft for null. */
async function openEditor(overrides: Partial<ListingFormValues> | null = {}): Promise<void> {
  useDraftStore.setState({ draft: overrides && createListingFormValues(overrides) });
  renderWithProviders(<NewListingScreen />, { services });
  await screen.findByRole('button', { name: /Change currency/ });
}

async function publishListing(): Promise<void> {
  await pressButton('Publish');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/listings/listing-1'));
}

async function moveListingToCairo(): Promise<void> {
  await pressButton(/Jabal Amman/);
  fireEvent(screen.getByLabelText(/Drag the pin/), 'pinChange', CAIRO);
  await pressButton('Use this spot');
}

function getPublishRequests(): NewListing[] {
  const requests = apiMock.history.post.filter(({ url }) => url === '/listings');
  return requests.map(({ data }) => JSON.parse(data));
}

describe('publishing', () => {
  test('sends what the member entered, at their home', async () => {
    jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([LIBRARY_PHOTO]);
    await openEditor(null);

    await pressButton('Add photos');
    await pressButton('Choose from gallery');
    await screen.findByText('Cover');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Film camera');
    fireEvent.changeText(screen.getByLabelText('Price'), '150');
    await pressButton('Category');
    fireEvent.press(screen.getByRole('radio', { name: 'Electronics' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Good' }));
    await publishListing();

    expect(getPublishRequests()).toEqual([
      {
        clientId: expect.any(String),
        photoUrls: ['/media/uploaded.jpg'],
        title: 'Film camera',
        type: 'sale',
        priceMinor: 150000,
        currency: 'JOD',
        category: 'electronics',
        wants: null,
        condition: 'good',
        description: '',
        lat: 31.95,
        lng: 35.92,
      },
    ]);
  });

  test('is blocked for a swap without wants', async () => {
    await openEditor();

    fireEvent.press(screen.getByRole('radio', { name: 'Swap' }));
    await pressButton('Publish');

    expect(await screen.findByText("Say what you'd like in return.")).toBeVisible();
    expect(getPublishRequests()).toEqual([]);
  });

  test('names the missing choices beside the button', async () => {
    await openEditor({ photos: [], condition: null });

    await pressButton('Publish');

    expect(await screen.findByText('Still needed: Photos · Condition')).toBeVisible();
  });

  test('is blocked offline, and the draft is kept', async () => {
    await openEditor();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(useDraftStore.getState().draft?.title).toBe('Film camera');
  });

  test('deletes the draft and its files', async () => {
    await openEditor();

    await publishListing();

    expect(useDraftStore.getState().draft).toBeNull();
    expect(services.photoStore.deletePhoto).toHaveBeenCalledWith('camera.jpg');
  });

  test('repeats the clientId after a timeout', async () => {
    apiMock.onPost('/listings').timeout();
    await openEditor({ clientId: 'draft-1' });
    await pressButton('Publish');
    await screen.findByText(/Can't connect/);

    apiMock.onPost('/listings').reply(201, { id: 'listing-1' });
    await publishListing();

    expect(getPublishRequests().map(({ clientId }) => clientId)).toEqual(['draft-1', 'draft-1']);
  });

  test('applies the current values to a listing that an earlier attempt stored', async () => {
    apiMock.onPost('/listings').reply(200, { id: 'listing-1', status: 'active' });
    apiMock.onPatch('/listings/listing-1').reply(200, { id: 'listing-1' });
    await openEditor({ title: 'Corrected title' });

    await publishListing();

    expect(JSON.parse(apiMock.history.patch[0]?.data).title).toBe('Corrected title');
  });

  test('creates a new listing when that of an earlier attempt has been completed', async () => {
    apiMock
      .onPost('/listings')
      .reply(({ data }) =>
        JSON.parse(data).clientId === 'draft-1'
          ? [200, { id: 'listing-0', status: 'completed' }]
          : [201, { id: 'listing-1' }],
      );
    await openEditor({ clientId: 'draft-1' });

    await publishListing();

    expect(getPublishRequests()).toHaveLength(2);
  });

  test("shows the server's field error beside its field", async () => {
    const fieldErrors = { title: 'too_short' };
    apiMock.onPost('/listings').reply(422, { code: 'validation_failed', message: '', fieldErrors });
    await openEditor();

    await pressButton('Publish');

    expect(await screen.findByText('This is too short.')).toBeVisible();
  });
});

describe('photos', () => {
  test('a running upload finishes before the listing is sent', async () => {
    const response = createDeferred<[number, unknown]>();
    apiMock.onPost('/media').reply(() => response.promise);
    await openEditor({ photos: [PENDING_PHOTO] });
    await pressButton('Publish');
    await screen.findByRole('button', { name: 'Publish', busy: true });

    await act(async () => response.resolve([201, { url: '/media/slow.jpg' }]));

    await waitFor(() => expect(getPublishRequests()[0]?.photoUrls).toEqual(['/media/slow.jpg']));
  });

  test('publishing is disabled until a picked photo has been compressed', async () => {
    const storedPhoto = createDeferred<StoredPhoto>();
    jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([LIBRARY_PHOTO]);
    jest.mocked(services.photoStore.savePhoto).mockReturnValue(storedPhoto.promise);
    await openEditor();
    await pressButton('Add photos');
    await pressButton('Choose from gallery');
    await screen.findByRole('button', { name: 'Publish', disabled: true });

    await act(async () => storedPhoto.resolve({ fileName: 'lens.jpg', width: 1600, height: 1200 }));

    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  test('a failed upload blocks publishing', async () => {
    apiMock.onPost('/media').networkError();
    await openEditor({ photos: [PENDING_PHOTO] });

    await pressButton('Publish');

    expect(await screen.findByText(/Retry it or remove it/)).toBeVisible();
    expect(getPublishRequests()).toEqual([]);
  });

  test('a refused upload names its cause', async () => {
    apiMock.onPost('/media').reply(422, { code: 'image_corrupt', message: '' });

    await openEditor({ photos: [PENDING_PHOTO] });

    expect(await screen.findByText(/That photo is damaged/)).toBeVisible();
  });

  test('a failed upload can be retried', async () => {
    apiMock.onPost('/media').networkError();
    await openEditor({ photos: [PENDING_PHOTO] });
    await screen.findByText('Retry');

    apiMock.onPost('/media').reply(201, { url: '/media/uploaded.jpg' });
    await pressButton(/didn't upload/);

    expect(await screen.findByText('Cover')).toBeVisible();
  });

  test('a failed upload resumes when the network returns', async () => {
    apiMock.onPost('/media').networkError();
    await openEditor({ photos: [PENDING_PHOTO] });
    await screen.findByText('Retry');
    act(() => onlineManager.setOnline(false));

    apiMock.onPost('/media').reply(201, { url: '/media/uploaded.jpg' });
    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Cover')).toBeVisible();
  });

  test('a failed upload can be removed', async () => {
    apiMock.onPost('/media').networkError();
    await openEditor({ photos: [...TWO_PHOTOS, PENDING_PHOTO] });

    await screen.findByText('Retry');

    await pressButton('Remove photo 3');
    await publishListing();

    expect(getPublishRequests()[0]?.photoUrls).toEqual(['/media/a.jpg', '/media/b.jpg']);
  });

  test('the chosen cover is sent first', async () => {
    await openEditor({ photos: TWO_PHOTOS });

    await pressButton('Photo 2');
    await pressButton('Make it the cover');
    await publishListing();

    expect(getPublishRequests()[0]?.photoUrls).toEqual(['/media/b.jpg', '/media/a.jpg']);
  });

  test('an expired upload is sent again from the device', async () => {
    const fieldErrors = { photoUrls: 'upload_not_found' };
    apiMock
      .onPost('/listings')
      .reply(({ data }) =>
        data.includes('/media/camera.jpg')
          ? [422, { code: 'validation_failed', message: '', fieldErrors }]
          : [201, { id: 'listing-1' }],
      );
    await openEditor();

    await publishListing();

    expect(getPublishRequests()[1]?.photoUrls).toEqual(['/media/uploaded.jpg']);
  });
});

describe('the currency', () => {
  test("follows the listing's country", async () => {
    await openEditor();

    await moveListingToCairo();

    expect(await screen.findByText('EGP')).toBeVisible();
  });

  test('stays once the member has chosen it', async () => {
    await openEditor();
    await pressButton(/Change currency/);
    fireEvent.press(screen.getByRole('radio', { name: /US Dollar/ }));

    await moveListingToCairo();
    await screen.findByRole('button', { name: /Change currency/ });
    await publishListing();

    expect(getPublishRequests()[0]).toMatchObject({ currency: 'USD', priceMinor: 15000, ...CAIRO });
  });
});

describe('the draft', () => {
  test('stores each change', async () => {
    await openEditor(null);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Oak');

    expect(useDraftStore.getState().draft?.title).toBe('Oak');
  });

  test('is deleted by Start over', async () => {
    await openEditor();

    await pressButton('Start over');
    await pressButton('Delete draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(useDraftStore.getState().draft).toBeNull();
  });
});
