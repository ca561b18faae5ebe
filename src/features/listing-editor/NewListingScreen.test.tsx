import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { pressButton } from '@/testing/forms';
import {
  CAIRO,
  getPublishRequests,
  LIBRARY_PHOTO,
  mockEditorApi,
  openEditor,
  publishListing,
} from '@/testing/listingEditor';

import { useDraftStore } from './draftStore';

beforeEach(mockEditorApi);

async function moveListingToCairo(): Promise<void> {
  await pressButton(/Jabal Amman/);
  fireEvent(screen.getByLabelText(/Drag the pin/), 'pinChange', CAIRO);
  await pressButton('Use this spot');
}

describe('publishing', () => {
  test('sends what the member entered, at their home', async () => {
    const services = await openEditor(null);
    jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([LIBRARY_PHOTO]);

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
    const services = await openEditor();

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
