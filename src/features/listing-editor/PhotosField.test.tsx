import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { StoredPhoto } from '@/services/photoStore';
import { apiMock } from '@/testing/apiMock';
import { createDeferred } from '@/testing/createDeferred';
import { pressButton } from '@/testing/forms';
import {
  getPublishRequests,
  LIBRARY_PHOTO,
  mockEditorApi,
  openEditor,
  publishListing,
} from '@/testing/listingEditor';

const PENDING_PHOTO = { fileName: 'lens.jpg', url: null };
const TWO_PHOTOS = ['a', 'b'].map((name) => ({ fileName: name, url: `/media/${name}.jpg` }));

beforeEach(mockEditorApi);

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
  const services = await openEditor();
  jest.mocked(services.photoPicker.pickFromLibrary).mockResolvedValue([LIBRARY_PHOTO]);
  jest.mocked(services.photoStore.savePhoto).mockReturnValue(storedPhoto.promise);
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
