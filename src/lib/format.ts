import { getLanguageDirection, getLocale, i18n } from './i18n';
import { getNumberFormat } from './i18n/intlFormats';
import { isolateText } from './text';

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return getNumberFormat(getLocale(), options).format(value);
}

export function formatDistance(kilometers: number): string {
  return i18n.t('distance', { kilometers });
}

/** Formats an average rating and its review count: "★ 4.9 (12)". */
export function formatRating(average: number, reviewCount: number): string {
  const rating = formatNumber(average, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  return `★ ${rating} (${formatNumber(reviewCount)})`;
}

/** Joins details with the language's separator and omits absent ones: "0.5 km · 12 min ago". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details
    .flatMap((detail) => (detail ? [isolateText(detail, getLanguageDirection())] : []))
    .join(i18n.t('detailSeparator'));
}
