import { resetMemberData } from '@/features/session/memberData';

import { addRecentSearch, clearRecentSearches, useRecentSearchStore } from './recentSearchStore';

beforeEach(clearRecentSearches);

test('a repeated search moves to the top', () => {
  ['bike', 'sofa', 'Bike '].forEach(addRecentSearch);

  expect(useRecentSearchStore.getState().searches).toEqual(['Bike', 'sofa']);
});

test('only the newest six searches are kept', () => {
  Array.from('abcdefg').forEach(addRecentSearch);

  expect(useRecentSearchStore.getState().searches).toEqual(Array.from('gfedcb'));
});

test('sign-out erases the searches', async () => {
  addRecentSearch('bike');

  await resetMemberData();

  expect(useRecentSearchStore.getState().searches).toEqual([]);
});
