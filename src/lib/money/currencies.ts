import { getLanguage } from '../i18n';

const DEFAULT_EXPONENT = 2;

/** The ISO 4217 exponents other than 2. `Intl` differs from the standard, for example for IQD. */
const exponentGroups = [
  { exponent: 0, codes: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF' },
  { exponent: 3, codes: 'BHD IQD JOD KWD LYD OMR TND' },
  { exponent: 4, codes: 'CLF UYW' },
];

const exponents = new Map(
  exponentGroups.flatMap(({ exponent, codes }) =>
    codes.split(' ').map((code): [string, number] => [code, exponent]),
  ),
);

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

/** Returns the number of decimal places between the major and the minor unit. */
export function getCurrencyExponent(currency: string): number {
  return exponents.get(currency) ?? DEFAULT_EXPONENT;
}

/** Returns the customary Arabic abbreviation in Arabic, and otherwise the ISO code. */
export function getCurrencySymbol(currency: string): string {
  return getLanguage() === 'ar' ? (arabicSymbols[currency] ?? currency) : currency;
}
