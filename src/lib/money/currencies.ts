import { code as findCurrency } from 'currency-codes';

import { getLanguage } from '../i18n';

const DEFAULT_EXPONENT = 2;

const arabicSymbols: Partial<Record<string, string>> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  EUR: 'يورو',
  ILS: 'شيكل',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  MRU: 'أوقية',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SYP: 'ل.س',
  TND: 'د.ت',
  USD: 'دولار',
  YER: 'ر.ي',
};

/** Returns the ISO 4217 exponent. `Intl` differs from the standard, for example for IQD. */
export function getCurrencyExponent(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_EXPONENT;
}

/** Returns the customary Arabic abbreviation in Arabic, and otherwise the ISO code. */
export function getCurrencySymbol(currency: string): string {
  return getLanguage() === 'ar' ? (arabicSymbols[currency] ?? currency) : currency;
}
