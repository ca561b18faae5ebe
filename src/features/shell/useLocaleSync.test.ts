import { act } from '@testing-library/react-native';
import { usePathname } from 'expo-router';

import { updatePreferences } from '@/features/preferences/preferencesStore';
import { getLocale } from '@/lib/i18n';
import { createAccount } from '@/testing/createAccount';
import { renderHookWithProviders } from '@/testing/renderWithProviders';

import { takeDirectionReload } from './directionReload';
import { useLocaleSync } from './useLocaleSync';

beforeEach(() => updatePreferences({ language: 'en' }));

it('reloads right-to-left when the member chooses Arabic', async () => {
  const { services } = renderHookWithProviders(useLocaleSync);

  await act(async () => updatePreferences({ language: 'ar' }));

  expect(services.layoutDirection.reloadWithDirection).toHaveBeenCalledWith('rtl');
});

it('remembers the screen on which the language changed', async () => {
  jest.mocked(usePathname).mockReturnValue('/profile');
  renderHookWithProviders(useLocaleSync);

  await act(async () => updatePreferences({ language: 'ar' }));

  expect(await takeDirectionReload()).toMatchObject({ pathname: '/profile' });
});

it("formats Arabic for the member's country", () => {
  updatePreferences({ language: 'ar' });

  renderHookWithProviders(useLocaleSync, {
    account: createAccount({ homeCountryCode: 'MA' }),
    language: 'ar',
  });

  expect(getLocale()).toBe('ar-MA');
});
