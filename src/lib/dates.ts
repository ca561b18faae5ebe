import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

import { getLocale, i18n } from './i18n';
import { getDateFormat } from './i18n/intlFormats';

/** A Date, or an ISO 8601 string as the API sends it. */
type DateInput = Date | string;

const DAYS_PER_WEEK = 7;

function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  // The default calendar of ar-SA is the Islamic one on some system versions.
  return getDateFormat(`${getLocale()}-u-ca-gregory`, options).format(new Date(date));
}

function formatDayAndMonth(date: DateInput, month: 'short' | 'long', now: Date): string {
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return formatDate(date, { day: 'numeric', month, year });
}

/** "9:38" */
export function formatTime(date: DateInput): string {
  return formatDate(date, { hour: 'numeric', minute: '2-digit' });
}

/** "March 2026" */
export function formatMonthYear(date: DateInput): string {
  return formatDate(date, { month: 'long', year: 'numeric' });
}

/** "Today", "Yesterday" or "2 January" */
export function formatDay(date: DateInput, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.yesterday');
  return formatDayAndMonth(date, 'long', now);
}

/** The timestamp of a list row: "9:38", "Yesterday", "Sat" or "2 Jan" */
export function formatListTime(date: DateInput, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return formatTime(date);
  if (dayCount === 1) return i18n.t('time.yesterday');
  if (dayCount < DAYS_PER_WEEK) return formatDate(date, { weekday: 'short' });
  return formatDayAndMonth(date, 'short', now);
}

/** "Just now", "12 min ago", "3 h ago", "Yesterday", "4 days ago" or "2 Jan" */
export function formatRelativeTime(date: DateInput, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (minuteCount < 60) return i18n.t('time.minutesAgo', { count: minuteCount });

  const hourCount = differenceInHours(now, date);
  if (hourCount < 24) return i18n.t('time.hoursAgo', { count: hourCount });

  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 1) return i18n.t('time.yesterday');
  if (dayCount < DAYS_PER_WEEK) return i18n.t('time.daysAgo', { count: dayCount });
  return formatDayAndMonth(date, 'short', now);
}
