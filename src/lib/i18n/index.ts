// Hermes has no Intl.PluralRules; without it i18next loses the Arabic two, few and many forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import i18next, { type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateText, type TextDirection } from '../text';
import { getNumberFormat } from './intlFormats';
import { resolveLocale, type Language } from './locale';
import { ar } from './locales/ar';
import { en } from './locales/en';

export type { Language };

const HOME_COUNTRY_CHANGED = 'homeCountryChanged';

let homeCountryCode: string | null = null;

export const i18n = i18next;

export function getLanguage(): Language {
  return i18n.language === 'ar' ? 'ar' : 'en';
}

export function getLanguageDirection(): TextDirection {
  return getLanguage() === 'ar' ? 'rtl' : 'ltr';
}

export function getLocale(): string {
  return resolveLocale(getLanguage(), homeCountryCode);
}

/** Sets the country whose conventions Arabic numbers and dates follow, and re-renders the text. */
export function setHomeCountry(countryCode: string | null): void {
  if (countryCode === homeCountryCode) return;
  homeCountryCode = countryCode;
  i18n.emit(HOME_COUNTRY_CHANGED);
}

/** Formats every interpolated value: numbers get the locale's digits, and text is isolated. */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: unknown) =>
    typeof value === 'number'
      ? getNumberFormat(getLocale()).format(value)
      : isolateText(String(value ?? ''), getLanguageDirection()),
};

void i18n
  .use(valueFormatter)
  .use(initReactI18next)
  .init({
    resources: { ar, en },
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
    react: { bindI18n: `languageChanged ${HOME_COUNTRY_CHANGED}` },
  });
