export type Language = 'ar' | 'en';

const ARAB_COUNTRY_CODES = new Set(
  'AE BH DJ DZ EG IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' '),
);

/** Returns the BCP 47 tag that decides digits, month names and date order. */
export function resolveLocale(language: Language, homeCountryCode: string | null): string {
  if (language === 'en') return 'en-GB';
  const isArabCountry = homeCountryCode !== null && ARAB_COUNTRY_CODES.has(homeCountryCode);
  return isArabCountry ? `ar-${homeCountryCode}` : 'ar-EG';
}
