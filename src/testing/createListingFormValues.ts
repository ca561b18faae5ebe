import { createEmptyValues, type ListingFormValues } from '@/features/listing-editor/formValues';

/** Returns a valid sale listing whose one photo is uploaded. */
export function createListingFormValues(
  overrides: Partial<ListingFormValues> = {},
): ListingFormValues {
  return {
    ...createEmptyValues({ lat: 31.95, lng: 35.92 }, 'JOD'),
    photos: [{ fileName: 'camera.jpg', url: '/media/camera.jpg' }],
    title: 'Film camera',
    price: '150',
    category: 'electronics',
    condition: 'good',
    ...overrides,
  };
}
