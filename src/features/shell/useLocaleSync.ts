import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePreferencesStore } from '@/features/preferences/preferencesStore';
import { useSessionStore } from '@/features/session/sessionStore';
import { getLanguage, getLanguageDirection, i18n, setHomeCountry } from '@/lib/i18n';
import { useServices } from '@/services/ServicesContext';

import { startDirectionReload } from './directionReload';

/** Applies the chosen language and the member's country to text, numbers and layout direction. */
export function useLocaleSync(): void {
  const { layoutDirection } = useServices();
  const language = usePreferencesStore((state) => state.language);
  const homeCountryCode = useSessionStore((state) => state.account?.homeCountryCode ?? null);
  const pathname = usePathname();

  const applyLanguage = useEffectEvent(async () => {
    await i18n.changeLanguage(language);
    const direction = getLanguageDirection();
    if (direction !== layoutDirection.getDirection()) {
      await startDirectionReload(layoutDirection, { direction, pathname });
    }
  });

  useEffect(() => {
    if (language !== getLanguage()) void applyLanguage();
  }, [language]);

  useEffect(() => setHomeCountry(homeCountryCode), [homeCountryCode]);
}
