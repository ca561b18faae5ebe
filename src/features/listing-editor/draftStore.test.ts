import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMemberStorageKey, resetMemberData } from '@/features/session/memberData';
import { createListingFormValues } from '@/testing/createListingFormValues';

import { saveDraft, useDraftStore } from './draftStore';

test('a draft is written to the device', async () => {
  const draft = createListingFormValues();

  saveDraft(draft);

  const stored = await AsyncStorage.getItem(getMemberStorageKey('draft'));
  expect(JSON.parse(stored ?? '').state).toEqual({ draft });
});

test('a form with no photo and no text leaves no draft', () => {
  saveDraft(createListingFormValues({ photos: [], title: ' ', price: '' }));

  expect(useDraftStore.getState().draft).toBeNull();
});

test('signing out erases the draft', async () => {
  saveDraft(createListingFormValues());

  await resetMemberData();

  expect(useDraftStore.getState().draft).toBeNull();
});
