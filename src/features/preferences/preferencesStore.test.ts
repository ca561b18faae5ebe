import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { resetMemberData } from '@/features/session/memberData';
import { createAccount } from '@/testing/createAccount';

import {
  applyServerPreferences,
  getDeviceLanguage,
  getPreferences,
  loadPreferences,
  updatePreferences,
  usePreferencesStore,
} from './preferencesStore';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

const serverPreferences = createAccount().preferences;

beforeEach(() => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['fr', 'ar'], 'ar'],
  [['fr'], 'en'],
])('the device languages %j give %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValueOnce(locales as ReturnType<typeof getLocales>);

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});

test('a change and its pending sync survive a restart', async () => {
  updatePreferences({ theme: 'dark' });
  const storedState = await AsyncStorage.getItem('basta.preferences');
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.setItem('basta.preferences', storedState ?? '');

  await loadPreferences();

  expect(usePreferencesStore.getState()).toMatchObject({
    theme: 'dark',
    unsyncedChanges: { theme: 'dark' },
  });
});

test("an unsynced change is merged over the server's copy", () => {
  updatePreferences({ language: 'ar' });

  applyServerPreferences({ ...serverPreferences, language: 'en', theme: 'dark' });

  expect(getPreferences()).toMatchObject({ language: 'ar', theme: 'dark' });
});

test('an older server copy does not replace a newer one', () => {
  applyServerPreferences({
    ...serverPreferences,
    theme: 'dark',
    updatedAt: '2027-01-01T00:00:01Z',
  });

  applyServerPreferences({
    ...serverPreferences,
    theme: 'light',
    updatedAt: '2027-01-01T00:00:00Z',
  });

  expect(getPreferences().theme).toBe('dark');
});

test('a sign-out keeps only the language and theme', async () => {
  updatePreferences({ language: 'ar', theme: 'dark', notifyMessages: false });

  await resetMemberData();

  expect(usePreferencesStore.getState()).toEqual({
    ...usePreferencesStore.getInitialState(),
    language: 'ar',
    theme: 'dark',
  });
});
