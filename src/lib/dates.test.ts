import { formatDay, formatListTime, formatMonthYear, formatRelativeTime } from './dates';
import { i18n, setHomeCountry } from './i18n';

// Times without an offset are local, so the expectations hold in every time zone.
const now = new Date('2026-03-18T15:00:00');

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['2026-03-18T15:02:00', 'Just now'],
  ['2026-03-18T14:48:00', '12 min ago'],
  ['2026-03-18T12:00:00', '3 h ago'],
  ['2026-03-17T09:00:00', 'Yesterday'],
  ['2026-03-14T09:00:00', '4 days ago'],
  ['2026-01-02T09:00:00', '2 Jan'],
  ['2025-01-02T09:00:00', '2 Jan 2025'],
])('the relative time of %s is %p', (date, expected) => {
  expect(formatRelativeTime(date, now)).toBe(expected);
});

test.each([
  ['2026-03-18T10:38:00', '10:38'],
  ['2026-03-17T23:59:00', 'Yesterday'],
  ['2026-03-14T09:00:00', 'Sat'],
  ['2026-01-02T09:00:00', '2 Jan'],
])('the list time of %s is %p', (date, expected) => {
  expect(formatListTime(date, now)).toBe(expected);
});

test.each([
  ['2026-03-18T00:01:00', 'Today'],
  ['2026-03-17T23:59:00', 'Yesterday'],
  ['2026-01-02T09:00:00', '2 January'],
])('the day of %s is %p', (date, expected) => {
  expect(formatDay(date, now)).toBe(expected);
});

test.each([
  ['JO', 'آذار ٢٠٢٦'],
  ['SA', 'مارس ٢٠٢٦'],
])('the Arabic month for the home country %s is %p', async (countryCode, expected) => {
  await i18n.changeLanguage('ar');
  setHomeCountry(countryCode);

  expect(formatMonthYear(now)).toBe(expected);
});
