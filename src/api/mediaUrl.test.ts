import { configureApiClient } from './client';
import { resolveMediaUrl } from './mediaUrl';

configureApiClient({ apiUrl: 'https://api.basta.test', onRefreshRefused: jest.fn() });

it.each([
  ['/media/photo.jpg', 'https://api.basta.test/media/photo.jpg'],
  ['file:///photos/photo.jpg', 'file:///photos/photo.jpg'],
])('resolves the media URL %s to %s', (url, expectedUrl) => {
  expect(resolveMediaUrl(url)).toBe(expectedUrl);
});
