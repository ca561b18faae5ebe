import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync as loadFontsAsync } from 'expo-font';

import { updatePreferences } from '@/features/preferences/preferencesStore';
import { getLanguage } from '@/lib/i18n';
import { createMockServices } from '@/testing/mockServices';

import { startDirectionReload } from './directionReload';
import { launchApp } from './launchApp';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));

beforeEach(async () => {
  await AsyncStorage.clear();
  updatePreferences({ language: 'en' });
});

it('applies the stored language before the first screen', async () => {
  updatePreferences({ language: 'ar' });

  await launchApp(createMockServices());

  expect(getLanguage()).toBe('ar');
});

it('reloads when the layout direction differs from that of the language', async () => {
  const services = createMockServices();
  updatePreferences({ language: 'ar' });

  expect(await launchApp(services)).toBeNull();
  expect(services.layoutDirection.reloadWithDirection).toHaveBeenCalledWith('rtl');
});

it('launches when the previous reload did not change the direction', async () => {
  updatePreferences({ language: 'ar' });
  await launchApp(createMockServices());

  expect(await launchApp(createMockServices())).toEqual({ returnPathname: null });
});

it('returns to the screen of a direction switch in the next launch only', async () => {
  const services = createMockServices();
  await startDirectionReload(services.layoutDirection, { direction: 'ltr', pathname: '/profile' });

  const launches = [await launchApp(services), await launchApp(services)];

  expect(launches).toEqual([{ returnPathname: '/profile' }, { returnPathname: null }]);
});

it('launches when the fonts fail to load', async () => {
  jest.mocked(loadFontsAsync).mockRejectedValueOnce(new Error('The font file is missing.'));

  expect(await launchApp(createMockServices())).not.toBeNull();
});
