import type { Place } from '@/api/places';

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    name: 'Amman',
    nameAr: 'عمّان',
    countryCode: 'JO',
    countryName: 'Jordan',
    countryNameAr: 'الأردن',
    lat: 31.955,
    lng: 35.945,
    ...overrides,
  };
}
