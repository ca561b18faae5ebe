import type { Listing } from '@/api/listings';

/** Returns another member's active listing. It also serves wherever a summary is expected. */
export function createListing(overrides: Partial<Listing> = {}): Listing {
  const photos = ['front', 'side'].map((name) => ({
    url: `/media/${name}.jpg`,
    thumbnailUrl: `/media/${name}-thumbnail.jpg`,
    placeholder: 'data:image/webp;base64,',
    width: 1600,
    height: 1200,
  }));
  return {
    id: 'listing-1',
    ownerId: 'member-2',
    title: 'Reading chair',
    description: 'Solid oak legs, no stains.',
    category: 'home',
    condition: 'like-new',
    type: 'both',
    status: 'active',
    priceMinor: 45_000,
    currency: 'JOD',
    wants: 'A film camera',
    photo: photos[0] ?? null,
    photos,
    photoUrls: photos.map((photo) => photo.url),
    distanceKm: 1.5,
    lat: 31.96,
    lng: 35.91,
    publicLat: 31.96,
    publicLng: 35.91,
    placeName: 'Amman',
    placeNameAr: 'عمّان',
    owner: {
      id: 'member-2',
      displayName: 'Omar',
      avatarUrl: null,
      ratingAverage: 4.9,
      ratingCount: 12,
      isDeleted: false,
      createdAt: '2026-03-10T09:00:00Z',
    },
    counterpartyId: null,
    createdAt: '2026-04-10T09:00:00Z',
    updatedAt: '2026-04-10T09:00:00Z',
    ...overrides,
  };
}
