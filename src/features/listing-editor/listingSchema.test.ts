import { i18n } from '@/lib/i18n';
import { createListingFormValues } from '@/testing/createListingFormValues';

import type { ListingFormValues } from './formValues';
import { createListingSchema } from './listingSchema';

const schema = createListingSchema(i18n.getFixedT('en', ['editor', 'common']));

function getInvalidFields(overrides: Partial<ListingFormValues>): PropertyKey[] {
  const { error } = schema.safeParse(createListingFormValues(overrides));
  return error?.issues.flatMap((issue) => issue.path) ?? [];
}

test.each<[string, Partial<ListingFormValues>, string]>([
  ['a title of three spaces', { title: '   ' }, 'title'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['a description of 1,001 characters', { description: 'a'.repeat(1001) }, 'description'],
  ['a sale without a price', { price: '' }, 'price'],
  ['an ambiguous price', { price: '1,250' }, 'price'],
  ['a swap without wants', { type: 'exchange', wants: ' ' }, 'wants'],
  ['wants of 201 characters', { type: 'both', wants: 'a'.repeat(201) }, 'wants'],
  ['no photo', { photos: [] }, 'photos'],
  ['seven photos', { photos: Array(7).fill({ fileName: null, url: '/media/a.jpg' }) }, 'photos'],
])('refuses %s', (_description, overrides, expectedField) => {
  expect(getInvalidFields(overrides)).toEqual([expectedField]);
});

test('reports every invalid field at once', () => {
  const overrides = { title: '', price: '', category: null, condition: null };

  expect(getInvalidFields(overrides)).toEqual(['title', 'price', 'category', 'condition']);
});

test('counts an emoji as one character', () => {
  expect(getInvalidFields({ title: '📷'.repeat(80) })).toEqual([]);
});

test('converts a price in Arabic digits to minor units', () => {
  expect(schema.parse(createListingFormValues({ price: '١٢٫٥' })).priceMinor).toBe(12500);
});

test('a swap ignores the hidden price', () => {
  const values = createListingFormValues({ type: 'exchange', wants: 'A bike', price: 'abc' });

  expect(schema.parse(values).priceMinor).toBeNull();
});

test('a sale ignores the hidden wants', () => {
  expect(schema.parse(createListingFormValues({ wants: 'A bike' })).wants).toBeNull();
});
